import type { bookingErrors as englishErrors } from '@/types/errors/booking';

import type { courtAdmin as english } from '../en/courtAdmin';

export const courtAdmin: typeof english = {};

export const bookingErrors: typeof englishErrors = {
  slot_taken: 'Acaban de reservar esta hora',
  session_full: 'Sesión completa',
  slot_past: 'Esa hora ya ha pasado',
  too_far_ahead: 'Se puede reservar con hasta %{days} días de antelación',
  outside_hours: 'Esa hora está fuera del horario de apertura',
  off_slot: 'Una reserva empieza y termina con un turno de la cuadrícula',
  bad_duration: 'Una reserva dura de %{min} a %{max} minutos',
  court_inactive: 'Esa pista está fuera de uso',
  daily_limit: 'Ya tienes %{max} reservas pendientes ese día',
  already_yours: 'Ya tienes esta pista a esa hora',
  booking_cancelled: 'Esa reserva se ha cancelado',
  booking_started: 'Esa reserva ya ha empezado',
  booking_ended: 'Esa reserva ya ha terminado',
  own_session: 'Esta reserva es tuya',
  session_closed: 'No es posible unirse a esa sesión',
  below_joined: 'Son menos que las personas ya apuntadas (%{count})',
  reason_needed: 'Indica un motivo; lo verán quienes juegan',
  slot_is_free: 'Esa hora está libre: ya puedes reservarla',
  watch_limit: 'Puedes seguir hasta %{max} turnos a la vez',
  court_limit: 'Un club puede tener hasta %{max} pistas',
  court_name_taken: 'Ya hay otra pista con ese nombre',
  court_needed: 'Elige una pista o todas',
  no_active_court: 'El club no tiene ninguna pista en uso',
  max_below_min: 'La reserva más larga no puede durar menos que la más corta',
  block_too_long: 'Un cierre puede durar hasta %{days} días',
  repeat_too_long: 'Un cierre puede repetirse hasta %{weeks} semanas',
  repeat_before_start: 'El último día no puede ser anterior al primero',
};
