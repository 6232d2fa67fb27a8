import type { deliveryErrors as englishErrors } from '@/types/errors/delivery';

import type { notifications as english } from '../en/notifications';
import { bookingNotices } from './notices/booking';
import { clubNotices } from './notices/club';
import { eventNotices } from './notices/events';
import { matchNotices } from './notices/matches';
import { memberNotices } from './notices/members';
import { socialNotices } from './notices/social';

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
  settings: {
    title: 'Notificaciones',
    intro:
      'Lo que desactives no llegará a tu bandeja ni a tu móvil. Lo que necesite tu respuesta seguirá en Inicio.',
    bookings: {
      label: 'Reservas',
      hint: 'Recordatorios, cancelaciones y quién se une a tus sesiones',
    },
    matches: {
      label: 'Partidos',
      hint: 'Resultados por confirmar y cómo acaban',
    },
    events: {
      label: 'Eventos',
      hint: 'Recordatorios, cambios y plazas de la lista de espera',
    },
    club: {
      label: 'Club',
      hint: 'Noticias, solicitudes y aprobaciones',
    },
    social: {
      label: 'Miembros',
      hint: 'Contactos, invitaciones y equipos',
    },
  },
  types: {
    ...bookingNotices,
    ...clubNotices,
    ...eventNotices,
    ...matchNotices,
    ...memberNotices,
    ...socialNotices,
  },
  andMore: '%{notice} (y %{more} más)',
  versus: '%{one} contra %{other}',
  teamDeleted: 'Tu equipo con %{actor} se ha eliminado',
  deletedTeamWithdrawn: 'Tu equipo se ha retirado de %{event}',
  cancelledBy: '%{actor} ha cancelado la reserva de %{court}, %{when}',
  cancelledBecause: '%{actor} ha cancelado la reserva de %{court}, %{when}: %{reason}',
};

export const deliveryErrors: typeof englishErrors = {};
