import type { bookingNotices as english } from '../../en/notices/booking';

export const bookingNotices: typeof english = {
  booking: {
    reminder: 'Recuerda: juegas en %{court}, %{when}',
    cancelled: 'Se ha cancelado la reserva de %{court}, %{when}',
    cancelledBy: '%{actor} ha cancelado la reserva de %{court}, %{when}',
    cancelledBecause: '%{actor} ha cancelado la reserva de %{court}, %{when}: %{reason}',
    moved:
      '%{actor} ha cambiado la reserva de %{formerCourt}, %{formerWhen}: ahora es en %{court}, %{when}–%{until}',
    made: {
      one: '%{actor} te ha reservado %{court}, %{when}',
      other: '%{actor} te ha reservado %{count} fechas semanales; la primera, en %{court}, %{when}',
    },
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
