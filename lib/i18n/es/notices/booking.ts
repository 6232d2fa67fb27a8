import type { bookingNotices as english } from '../../en/notices/booking';

export const bookingNotices: typeof english = {
  booking: {
    reminder: 'Recuerda: juegas en %{court}, %{when}',
    cancelled: 'Se ha cancelado la reserva de %{court}, %{when}',
  },
  session: {
    joined: '%{actor} se ha unido a la sesión de %{court}, %{when}',
    left: '%{actor} ha dejado la sesión de %{court}, %{when}',
    removed: 'Te han quitado de la sesión de %{court}, %{when}',
    placeFreed: 'Hay una plaza libre en la sesión de %{court}, %{when}',
    openedByConnection: '%{actor} busca con quién jugar en %{court}, %{when}',
  },
  slot: {
    freed: '%{court} vuelve a estar libre, %{when}',
  },
};
