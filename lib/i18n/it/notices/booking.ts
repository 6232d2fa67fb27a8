import type { bookingNotices as english } from '../../en/notices/booking';

export const bookingNotices: typeof english = {
  booking: {
    reminder: 'Promemoria: giochi su %{court}, %{when}',
    cancelled: 'La prenotazione di %{court}, %{when}, è stata annullata',
    cancelledBy: '%{actor} ha annullato la prenotazione di %{court}, %{when}',
    cancelledBecause: '%{actor} ha annullato la prenotazione di %{court}, %{when}: %{reason}',
    moved:
      '%{actor} ha cambiato la prenotazione di %{formerCourt}, %{formerWhen}: ora è su %{court}, %{when}–%{until}',
    made: {
      one: '%{actor} ha prenotato per te %{court}, %{when}',
      other: '%{actor} ha prenotato per te %{count} date settimanali, la prima su %{court}, %{when}',
    },
  },
  session: {
    joined: '%{actor} partecipa alla sessione su %{court}, %{when}',
    left: '%{actor} ha lasciato la sessione su %{court}, %{when}',
    removed: 'Non fai più parte della sessione su %{court}, %{when}',
    placeFreed: 'Si è liberato un posto nella sessione su %{court}, %{when}',
    openedByConnection: '%{actor} cerca con chi giocare su %{court}, %{when}',
  },
  slot: {
    freed: '%{court} è di nuovo disponibile, %{when}',
  },
};
