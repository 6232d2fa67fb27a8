import type { bookingErrors as englishErrors } from '@/types/errors/booking';

import type { courtAdmin as english } from '../en/courtAdmin';

export const courtAdmin: typeof english = {};

export const bookingErrors: typeof englishErrors = {
  slot_taken: 'Orario appena prenotato',
  session_full: 'Sessione al completo',
  slot_past: 'Quell’orario è già passato',
  too_far_ahead: 'Si può prenotare fino a %{days} giorni prima',
  outside_hours: 'Quell’orario è fuori dall’apertura',
  off_slot: 'Una prenotazione inizia e finisce con un turno della griglia',
  bad_duration: 'Una prenotazione dura da %{min} a %{max} minuti',
  court_inactive: 'Quel campo è fuori uso',
  daily_limit: 'Hai già %{max} prenotazioni in programma quel giorno',
  already_yours: 'Hai già questo campo a quell’ora',
  booking_cancelled: 'Quella prenotazione è stata annullata',
  booking_started: 'Quella prenotazione è già iniziata',
  booking_ended: 'Quella prenotazione è già finita',
  own_session: 'Questa prenotazione è tua',
  session_closed: 'Non è possibile unirsi a quella sessione',
  below_joined: 'Sono meno delle persone già iscritte (%{count})',
  reason_needed: 'Indica un motivo: lo vedrà chi gioca',
  slot_is_free: 'Quell’orario è libero: puoi già prenotarlo',
  watch_limit: 'Puoi seguire fino a %{max} turni alla volta',
  court_limit: 'Un club può avere fino a %{max} campi',
  court_name_taken: 'Un altro campo ha già quel nome',
  court_needed: 'Scegli un campo o tutti',
  no_active_court: 'Il club non ha campi in uso',
  max_below_min: 'La prenotazione più lunga non può durare meno della più breve',
  block_too_long: 'Una chiusura può durare fino a %{days} giorni',
  repeat_too_long: 'Una chiusura può ripetersi fino a %{weeks} settimane',
  repeat_before_start: 'L’ultimo giorno non può precedere il primo',
};
