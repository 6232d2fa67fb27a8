import type { matchErrors as englishErrors } from '@/types/errors/matches';

import type { matches as english } from '../en/matches';

export const matches: typeof english = {};

export const matchErrors: typeof englishErrors = {
  side_size: 'Ogni lato ha 1 persona nel singolo e 2 nel doppio. Controlla il lato %{side}',
  player_twice: '%{name} compare due volte in questa partita',
  player_inactive: '%{name} non è un membro attivo del club',
  player_unknown: 'La persona %{position} del lato %{side} non è un membro del club',
  recorder_not_playing: 'Puoi registrare solo una partita che hai giocato',
  set_count: 'Una partita ha da 1 a %{max} set',
  set_incomplete: 'Al set %{set} manca un punteggio',
  set_out_of_range: 'Set %{set}: ogni punteggio è un numero intero da 0 a %{max}',
  set_tied: 'Il set %{set} è in parità, %{points}–%{points}. Qualcuno deve vincerlo',
  sets_level: 'I due lati hanno vinto lo stesso numero di set. Aggiungi il set decisivo',
  played_in_future: 'Una partita non può essere giocata nel futuro',
  possible_duplicate: 'Esiste già una partita con queste persone e questo punteggio',
  opponent_only: 'Solo il lato avversario di chi ha registrato la partita può confermarla o contestarla',
  recorder_only: 'Solo chi ha registrato questa partita può ritirarla',
  match_already_confirmed: 'Questa partita è già confermata. Solo un admin del club può annullarla',
  match_under_dispute: 'Questa partita è contestata. Deciderà un admin del club',
  match_already_void: 'Questa partita è annullata',
  own_match_ruling: 'Hai giocato questa partita, quindi deve decidere un altro admin',
  void_needs_reason: 'Indica il motivo per annullare una partita confermata',
};
