import type { deletion as english } from '../en/deletion';

export const deletion: typeof english = {
  title: 'Eliminar cuenta',
  intro: 'La eliminación es inmediata y definitiva en todos tus clubes. Revisa antes qué pasará.',
  download: 'Descargar mis datos',
  downloadHint: 'Guarda una copia de tu perfil, reservas y partidos en un archivo JSON.',
  account: 'Tu cuenta',
  accountErased: 'Se borran tu nombre, correo, contraseña, foto, ajustes, avisos, invitaciones y notas.',
  accountKept:
    'Los partidos y las reservas pasadas quedan como «Antiguo miembro», para que la puntuación de los demás siga siendo correcta.',
  groups: {
    cancelled: 'Se cancela',
    erased: 'Se borra',
    kept: 'Se conserva',
  },
  listing: 'Tu puesto en el ranking y en la lista de miembros',
  counts: {
    joinedSessions: {
      one: 'Tu plaza en 1 sesión',
      other: 'Tus plazas en %{count} sesiones',
    },
    registrations: {
      one: '1 inscripción a un evento',
      other: '%{count} inscripciones a eventos',
    },
    teams: {
      one: 'Tu plaza en 1 equipo',
      other: 'Tus plazas en %{count} equipos',
    },
    connections: {
      one: '1 contacto',
      other: '%{count} contactos',
    },
    matches: {
      one: '1 partido',
      other: '%{count} partidos',
    },
    posts: {
      one: '1 noticia',
      other: '%{count} noticias',
    },
    moreBookings: { one: '1 reserva más', other: '%{count} reservas más' },
  },
  closes: 'No hay más miembros, así que el club se cierra y se borran todos sus datos.',
  successor: 'Quién administrará el club',
  successorHint: 'Nadie más administra el club, así que otra persona toma el relevo.',
  candidate: '%{name} · %{level}, %{rating} · desde %{day}',
  takesOver: '%{name} pasa a ser admin de %{club}.',
  removePosts: 'Eliminar mis noticias',
  removePostsHint: 'Si no, las noticias que hayas escrito se quedan en el club.',
  understood: 'Entiendo que no se puede deshacer',
  question: '¿Eliminar tu cuenta?',
  lastWarning: 'La cuenta de %{email} se borra ahora. Nadie podrá recuperarla.',
  confirm: 'Eliminar para siempre',
  deleted: 'Tu cuenta se ha eliminado',
  leave: {
    intro:
      'Conservas tu cuenta y tus otros clubes. Tus partidos siguen con tu nombre, y si vuelves recuperas tu puntuación.',
    start: 'Salir de este club',
    question: '¿Salir de %{club}?',
    warning: 'Tus próximas reservas se cancelan ahora. Para volver, tendrás que unirte de nuevo.',
    confirm: 'Salir',
    done: 'Has salido de %{club}',
  },
  close: {
    intro: 'Conservas tu cuenta y tus otros clubes.',
    start: 'Cerrar este club',
    question: '¿Cerrar %{club}?',
    warning: 'Se borran sus pistas, reservas, partidos, eventos y noticias. No se puede deshacer.',
    confirm: 'Cerrar para siempre',
    done: '%{club} se ha cerrado',
  },
  farewell: {
    erased: 'Tus datos se han borrado del servidor y de este dispositivo.',
    cancelled: {
      one: 'Se ha cancelado 1 reserva y la pista vuelve a estar libre.',
      other: 'Se han cancelado %{count} reservas y las pistas vuelven a estar libres.',
    },
    handedOver: '%{name} administra ahora %{club}.',
    closed: '%{club} se ha cerrado.',
    kept: {
      one: 'Queda 1 partido, como «Antiguo miembro».',
      other: 'Quedan %{count} partidos, como «Antiguo miembro».',
    },
    thanks: 'Gracias por jugar. Puedes volver a registrarte con la misma dirección y empezar de cero.',
  },
  myData: 'Tus datos',
};
