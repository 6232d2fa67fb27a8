import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notificaciones',
  bellUnread: {
    one: 'Notificaciones, 1 sin leer',
    other: 'Notificaciones, %{count} sin leer',
  },
  unread: 'Sin leer',
  markAllRead: 'Marcar todo como leído',
  emptyTitle: 'Todo tranquilo',
  emptyMessage: 'Aquí verás invitaciones, resultados por confirmar y recordatorios.',
  emptyAction: 'Reservar pista',
  leftClub: 'Ya no formas parte de ese club',
  finishFormFirst: 'Es de otro club. Guarda o descarta antes tus cambios',
  deleted: '(ya no existe)',
  types: {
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
    match: {
      toConfirm: '%{actor} ha anotado un partido contra ti. ¿Es correcto el resultado?',
      confirmed: 'Tu partido está confirmado. Mira cómo cambia tu puntuación',
      disputed: '%{actor} ha impugnado tu partido. Lo decidirá un admin',
      toRule: 'Un partido impugnado espera tu decisión',
      voided: 'Uno de tus partidos se ha anulado y no cuenta',
    },
    event: {
      reminder: 'Recuerda: %{event} empieza el %{when}',
      changed: 'Hay cambios en %{event}. Revisa los detalles',
      cancelled: 'Se ha cancelado %{event}, %{when}',
      promoted: 'Se ha liberado una plaza: ya estás dentro de %{event}',
      teamRegistered: 'Tu equipo %{team} se ha apuntado a %{event}',
      teamWithdrawn: 'Tu equipo %{team} se ha retirado de %{event}',
    },
    team: {
      invited: '%{actor} te invita al equipo %{team}',
      joined: '%{actor} se ha unido al equipo %{team}',
      removed: 'Ya no estás en el equipo %{team}',
      captained: 'Ahora capitaneas el equipo %{team}',
    },
    membership: {
      requested: '%{actor} quiere unirse a %{club}',
      approved: '¡Ya formas parte de %{club}! Han aprobado tu solicitud',
      promoted: 'Ahora eres admin de %{club}',
    },
    connection: {
      requested: '%{actor} quiere conectar contigo',
      accepted: '%{actor} ya está en tus contactos',
    },
    member: {
      reported: 'Tienes pendiente una denuncia sobre %{user}',
    },
    news: {
      published: 'Noticias del club: %{news}',
    },
    invitation: {
      received: '%{actor} te invita a jugar el %{when}',
      accepted: '%{actor} ha aceptado tu invitación para el %{when}',
      declined: '%{actor} no puede jugar el %{when}',
      withdrawn: 'Se ha retirado la invitación para jugar el %{when}',
      courtBooked: '%{actor} ha reservado pista para vuestro partido del %{when}',
    },
  },
  teamDeleted: 'Tu equipo con %{actor} se ha eliminado',
  deletedTeamWithdrawn: 'Tu equipo se ha retirado de %{event}',
  cancelledBy: '%{actor} ha cancelado la reserva de %{court}, %{when}',
  cancelledBecause: '%{actor} ha cancelado la reserva de %{court}, %{when}: %{reason}',
};
