import type { socialErrors as englishErrors } from '@/types/errors/social';

import type { social as english } from '../en/social';

export const social: typeof english = {};

export const socialErrors: typeof englishErrors = {
  not_yourself: 'Scegli un’altra persona del club',
  cannot_connect: 'Al momento non puoi entrare in contatto con questa persona',
  cannot_invite: 'Al momento non puoi invitare %{name}',
  already_invited: '%{name} ha già un invito per questa occasione',
  invitee_playing: '%{name} gioca già',
  daily_sends_reached: 'Puoi inviare %{max} richieste e inviti al giorno. Riprova domani',
  invitation_needs_booking: 'Scegli la sessione a cui invitare',
  invitation_needs_time: 'Scegli una tua prenotazione oppure proponi un orario',
  invitation_in_past: 'Scegli un orario non ancora passato',
  invitation_too_far: 'Scegli un orario entro i prossimi %{days} giorni',
  invitation_booking_over: 'Quella prenotazione è già iniziata o è stata annullata',
  invitation_other_format: 'Hai già proposto una partita di un altro formato per quell’orario',
  invitation_expired: 'Questo invito è scaduto',
  invitation_withdrawn: 'Questo invito è stato ritirato',
  invitation_answered: 'Questo invito ha già una risposta',
  invitation_not_accepted: 'Accetta l’invito prima di prenotare il campo',
  invitation_has_court: 'Quella partita ha già un campo',
  link_expired: 'Questo link di invito è scaduto. Chiedine uno nuovo',
  link_revoked: 'Questo link di invito non è più attivo. Chiedine uno nuovo',
};
