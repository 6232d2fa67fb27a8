import type { roster as english } from '../en/roster';

export const roster: typeof english = {
  bringIn: 'Trae tu lista de miembros',
  bringInHint: 'Desde una hoja de cálculo. Reciben un correo y entran sin aprobación',
  intro:
    'Trae a tus miembros desde una hoja de cálculo. Cada uno recibe un correo con un enlace y entra sin aprobación ni contraseña.',
  empty: 'Trae a tu club',
  add: 'Añadir personas',
  noMail:
    'Este servidor no puede enviar correos, así que nadie puede confirmar su dirección. Comparte un enlace de invitación que apruebe de antemano.',
  proveFirst: 'Confirma antes tu dirección. Solo así puedes invitar a otros por correo.',
  progress: '%{joined} de %{total} ya están dentro',
  queued: { one: 'Falta 1 correo por salir', other: 'Faltan %{count} correos por salir' },
  dailyCap: 'Salen %{max} al día como máximo, y el resto sigue solo.',
  show: {
    waiting: 'Pendientes',
    joined: 'Dentro',
  },
  nobody: {
    waiting: 'No hay nadie pendiente',
    joined: 'Aún no ha entrado nadie',
  },
  mail: {
    none: 'Sin correo',
    queued: 'Correo en camino',
    sent: 'Invitación enviada',
    reminded: 'Recordatorio enviado',
  },
  lasts: 'La entrada se borra el %{day} si no se une.',
  invite: 'Enviar la invitación',
  remind: 'Enviar el único recordatorio',
  remindAll: { one: 'Escribir a 1 pendiente', other: 'Escribir a %{count} pendientes' },
  remindQuestion: '¿Escribirles ahora?',
  remindWarning:
    'Cada persona recibe como máximo la invitación y un recordatorio, así que dales antes unos días.',
  send: 'Enviar',
  reminded: { one: '1 correo en camino', other: '%{count} correos en camino' },
  remove: 'Quitar de la lista',
  removeQuestion: '¿Quitar a %{name} de la lista?',
  removeWarning:
    'La entrada se borra y su enlace deja de funcionar. Quien ya está dentro sigue siendo miembro.',
  removed: '%{name} ya no está en la lista',
  source: {
    hint: 'Una lista con nombres y correos, y con niveles y puntuaciones si los tienes. Las demás columnas nunca se guardan.',
    pick: 'Elegir un archivo CSV o XLSX',
    paste: 'Pega filas de una hoja de cálculo',
    check: 'Revisar estas filas',
  },
  preview: {
    ready: 'Listos',
    problems: 'Se omiten',
    columns: 'Columnas',
    unused: 'No se usa',
    column: 'Columna %{number}',
    row: 'Fila %{row}',
    another: 'Empezar de nuevo',
    mailNow: 'Enviarles ya la invitación',
    confirm: { one: 'Añadir a 1 persona', other: 'Añadir a %{count} personas' },
    ratingsOnly: 'Guardar puntuaciones iniciales',
    added: { one: '1 persona añadida a la lista', other: '%{count} personas añadidas a la lista' },
  },
  fields: {
    name: 'Nombre',
    lastName: 'Apellidos',
    email: 'Correo',
    level: 'Nivel',
    rating: 'Puntuación inicial',
  },
  problems: {
    no_email: 'No tiene correo. Dale un enlace de invitación',
    bad_email: '“%{cause}” no es una dirección de correo',
    no_name: 'No tiene nombre',
    bad_name: '“%{cause}” no vale como nombre: usa de 2 a 40 caracteres',
    bad_level: '“%{cause}” no es principiante, intermedio ni avanzado. Corrígelo o no uses esa columna',
    bad_rating:
      '“%{cause}” no es una puntuación de %{lowestRating} a %{highestRating}. Corrígela o no uses esa columna',
    shared_email: 'La misma dirección que la fila %{cause}. Cada persona necesita la suya',
    already_member: 'Ya es miembro',
    already_listed: 'Ya está en la lista',
  },
};
