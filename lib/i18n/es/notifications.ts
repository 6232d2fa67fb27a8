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
  needsAnswer: 'Esperan tu respuesta',
  earlier: 'Todo lo demás',
  groups: {
    bookings: 'Reserva',
    matches: 'Resultado',
    events: 'Evento',
    club: 'Club',
    social: 'Miembros',
    invitations: 'Invitación',
  },
  offer: {
    turnOn: 'Activar avisos',
    turnedOn: 'Avisos activados',
    failed: 'No se han podido activar los avisos en este navegador. Inténtalo más tarde',
    notNow: 'Ahora no',
    booking: 'Recibe un recordatorio y entérate al momento si se cancela esta reserva.',
    invitation: 'Entérate al momento cuando respondan, aunque tengas la app cerrada.',
    unreached: 'Con la app cerrada, te perderías una invitación o una reserva cancelada.',
    blocked:
      'Las notificaciones están bloqueadas para este sitio, así que los recordatorios y las invitaciones solo llegan a tu bandeja. Puedes permitirlas en los ajustes del sitio del navegador.',
  },
  homeScreen: {
    intro: 'Un iPhone o iPad solo muestra avisos de una app que esté en su pantalla de inicio.',
    share: 'Toca Compartir en el menú del navegador',
    add: 'Elige «Añadir a pantalla de inicio»',
    open: 'Abre el nuevo icono, inicia sesión y activa los avisos',
  },
  reach: {
    title: 'Con la app cerrada',
    topics: 'De qué te avisamos',
    on: 'Los avisos llegan a este dispositivo',
    off: 'Los avisos están desactivados en este dispositivo',
    failing: 'El último aviso no llegó a este dispositivo',
    remindersOnly: 'Este móvil muestra recordatorios. Los demás avisos llegan con la app abierta',
    unsupported: 'Este navegador no puede mostrar avisos',
    others: {
      one: 'Los avisos llegan a otro dispositivo tuyo',
      other: 'Los avisos llegan a otros %{count} dispositivos tuyos',
    },
    email: 'Correo',
    emailHint: 'Lo urgente que no te llegue como aviso se envía a %{email}',
    unproven: 'Confirma tu dirección para recibir lo urgente por correo',
    prove: 'Confirmar mi dirección',
    noMail: 'Este servidor no envía correo',
    test: 'Enviarme una prueba',
    testSent: 'La prueba está en camino',
  },
  clubReach: {
    title: 'A quién llega lo urgente',
    push: 'Por aviso',
    mail: 'Por correo',
    unreached: 'Solo en la app',
    hint: 'Los miembros activan los avisos o confirman su dirección en Ajustes.',
    noMail: 'Este servidor no envía correo. Quien lo administra puede configurarlo.',
  },
  mail: {
    open: 'Abrir',
    why: 'Recibes esto porque había algo urgente de %{club} sin leer en la app.',
    stop: 'Dejar de recibir estos correos',
    offerTitle: '¿Dejar de recibir estos correos?',
    offerMessage:
      'Las invitaciones y cancelaciones seguirán en la app, y los códigos de acceso se seguirán enviando.',
    doneTitle: 'Estos correos están desactivados',
    doneMessage: 'Puedes volver a activarlos en la app, en Ajustes, Notificaciones.',
  },
  calendar: {
    title: 'Calendario',
    name: 'Vóley playa',
    noCourt: 'Partido, aún sin pista',
    intro:
      'Mira tus reservas, partidos y eventos en tu propio calendario. Un cambio puede tardar un día en aparecer, así que no sirve de aviso.',
    start: 'Crear mi enlace de calendario',
    private: 'Quien tenga este enlace puede ver cuándo juegas.',
    subscribe: 'Suscribirme',
    copy: 'Copiar enlace',
    copied: 'Enlace copiado',
    replace: 'Nuevo enlace',
    replaceTitle: '¿Crear un enlace nuevo?',
    end: 'Anular enlace',
    endTitle: '¿Anular este enlace?',
    endMessage: 'Los calendarios que usen el enlace actual dejarán de recibir tus planes.',
    add: 'Añadir al calendario',
    cannotOpen: 'No se ha podido abrir el calendario',
  },
  urgentNews: {
    label: 'Urgente',
    hint: 'Se fija en Inicio %{days} días y se envía por correo a quien no le llegue el aviso',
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
};

export const deliveryErrors: typeof englishErrors = {
  bad_push_address: 'Solo se puede llegar a un navegador por una dirección HTTPS',
  too_many_tests: 'Puedes enviarte %{max} pruebas por hora',
};
