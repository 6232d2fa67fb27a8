import type { matchErrors as englishErrors } from '@/types/errors/matches';

import type { matches as english } from '../en/matches';

export const matches: typeof english = {};

export const matchErrors: typeof englishErrors = {
  side_size: 'Cada lado tiene 1 persona en individual y 2 en dobles. Revisa el lado %{side}',
  player_twice: '%{name} aparece dos veces en este partido',
  player_inactive: '%{name} no es miembro activo del club',
  player_unknown: 'La persona %{position} del lado %{side} no es miembro del club',
  recorder_not_playing: 'Solo puedes registrar un partido que hayas jugado',
  set_count: 'Un partido tiene de 1 a %{max} sets',
  set_incomplete: 'Al set %{set} le falta una puntuación',
  set_out_of_range: 'Set %{set}: cada puntuación es un número entero de 0 a %{max}',
  set_tied: 'El set %{set} está empatado %{points}–%{points}. Alguien tiene que ganarlo',
  sets_level: 'Los dos lados han ganado los mismos sets. Añade el set decisivo',
  played_in_future: 'Un partido no puede jugarse en el futuro',
  possible_duplicate: 'Ya hay un partido con estas personas y este resultado',
  opponent_only: 'Solo el lado rival de quien registró el partido puede confirmarlo o impugnarlo',
  recorder_only: 'Solo quien registró este partido puede retirarlo',
  match_already_confirmed: 'Este partido ya está confirmado. Solo un admin del club puede anularlo',
  match_under_dispute: 'Este partido está impugnado. Lo resolverá un admin del club',
  match_already_void: 'Este partido está anulado',
  own_match_ruling: 'Jugaste este partido, así que debe resolverlo otro admin',
  void_needs_reason: 'Indica el motivo para anular un partido confirmado',
};
