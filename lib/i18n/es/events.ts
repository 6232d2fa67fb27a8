import type { eventErrors as englishErrors } from '@/types/errors/events';

import type { events as english } from '../en/events';

export const events: typeof english = {};

export const eventErrors: typeof englishErrors = {
  event_in_past: 'Elige un inicio que aún no haya pasado',
  deadline_after_start: 'La inscripción debe cerrar, como tarde, al empezar',
  capacity_below_registered: 'Las plazas no pueden ser menos que las ya ocupadas (%{count})',
  event_format_fixed: 'El formato y el tamaño del equipo no pueden cambiar si ya hay inscripciones',
  event_cancelled: 'Este evento se ha cancelado',
  event_started: 'Este evento ya ha empezado',
  registration_closed: 'La inscripción a este evento está cerrada',
  not_registered: 'No tienes inscripción en este evento',
  team_needed: 'Este evento es por equipos: elige uno de los tuyos',
  individual_event: 'Este evento es individual, no por equipos',
  captain_only: 'Solo puede hacerlo quien capitanea el equipo',
  wrong_team_size: 'Este evento pide equipos de exactamente %{size}, y este tiene %{count}',
  player_already_entered: 'Alguien de este equipo ya está en este evento con otro equipo',
  team_too_big: 'En un equipo caben como máximo %{max}, contando a quienes aún no han respondido',
  too_many_teams: 'Puedes capitanear como máximo %{max} equipos. Elimina uno antes',
  team_invite_gone: 'Esa invitación al equipo ya no está abierta',
  news_picture_gone: 'Esa imagen ya no está disponible. Elígela de nuevo',
};
