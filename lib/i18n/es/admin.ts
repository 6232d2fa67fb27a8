import type { admin as english } from '../en/admin';

export const admin: typeof english = {
  title: 'Administración',
  waiting: {
    one: '%{count} asunto pendiente',
    other: '%{count} asuntos pendientes',
  },
  tiles: {
    requests: 'Solicitudes',
    disputes: 'Disputas',
    reports: 'Denuncias',
  },
  sections: {
    waiting: 'Pendiente',
    play: 'En la arena',
    people: 'Personas',
    club: 'El club',
  },
  pages: {
    courts: 'Pistas',
    hours: 'Horario y reservas',
    blocks: 'Cierres de pistas',
    events: 'Eventos',
    members: 'Miembros',
    links: 'Enlaces de invitación',
    news: 'Noticias',
    club: 'Datos del club',
    audit: 'Registro de actividad',
  },
  members: {
    search: 'Buscar por nombre',
    invitedBy: 'Invitación de %{name}',
    since: 'Miembro desde %{month}',
    approve: 'Aprobar',
    approved: '%{name} ya es miembro',
    noRequests: 'No hay solicitudes',
    noRequestsHint: 'Aquí aparece quien pide unirse.',
    reject: {
      action: 'Rechazar',
      title: '¿Rechazar a %{name}?',
      message: 'Verá que su solicitud no se ha aceptado.',
      done: 'Solicitud rechazada',
    },
    promote: {
      action: 'Nombrar admin',
      title: '¿Nombrar admin a %{name}?',
      message: 'Un admin puede cambiarlo todo en el club, incluido tu rol.',
      done: '%{name} ya es admin',
    },
    demote: {
      action: 'Quitar el rol de admin',
      title: '¿Quitar el rol de admin a %{name}?',
      message: 'Seguirá siendo miembro. Solo un admin puede devolver el rol.',
      done: '%{name} ya no es admin',
    },
    remove: {
      action: 'Expulsar del club',
      title: '¿Expulsar a %{name} del club?',
      message:
        'Se cancelan sus reservas e inscripciones futuras y sale del ranking. Sus partidos se conservan.',
      done: '%{name} ya no es miembro',
    },
    profile: 'Ver perfil',
  },
  audit: {
    empty: 'Aún no hay nada',
    emptyHint: 'Aquí queda lo que cambian los admins.',
    actions: {
      member: {
        approved: 'Solicitud aprobada',
        rejected: 'Solicitud rechazada',
        removed: 'Miembro expulsado',
        promoted: 'Rol de admin concedido',
        demoted: 'Rol de admin retirado',
      },
      report: {
        closed: 'Denuncia cerrada',
      },
      club: {
        changed: 'Ajustes del club modificados',
      },
      link: {
        revoked: 'Enlace de invitación anulado',
      },
      court: {
        added: 'Pista añadida',
        changed: 'Pista modificada',
        deactivated: 'Pista cerrada',
      },
      block: {
        added: 'Horario cerrado',
        removed: 'Cierre quitado',
      },
      booking: {
        cancelled: 'Reserva cancelada',
      },
      match: {
        confirmed: 'Partido confirmado',
        voided: 'Partido anulado',
      },
      event: {
        created: 'Evento creado',
        changed: 'Evento modificado',
        cancelled: 'Evento cancelado',
      },
      news: {
        posted: 'Noticia publicada',
        changed: 'Noticia editada',
        deleted: 'Noticia eliminada',
      },
    },
  },
};
