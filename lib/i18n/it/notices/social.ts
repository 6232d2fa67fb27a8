import type { socialNotices as english } from '../../en/notices/social';

export const socialNotices: typeof english = {
  connection: {
    requested: '%{actor} vuole aggiungerti ai contatti',
    accepted: '%{actor} ora è tra i tuoi contatti',
  },
  member: {
    reported: 'C’è una segnalazione su %{user} da esaminare',
  },
  invitation: {
    received: '%{actor} ti invita a giocare %{when}',
    accepted: '%{actor} ha accettato il tuo invito per %{when}',
    declined: '%{actor} non può giocare %{when}',
    withdrawn: 'L’invito a giocare %{when} è stato ritirato',
    courtBooked: '%{actor} ha prenotato il campo per la vostra partita, %{when}',
  },
};
