import type { bookingNotices as english } from '../../en/notices/booking';

export const bookingNotices: typeof english = {
  booking: {
    reminder: 'Promemoria: giochi su %{court}, %{when}',
    cancelled: 'La prenotazione di %{court}, %{when}, è stata annullata',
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
