import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  contact: 'Contacto',
  operator: 'Para contactar con quien gestiona este servidor: %{contact}',
  noOperator:
    'Quien gestiona este servidor no ha indicado un contacto. Pregunta a la administración de tu club.',
  privacy: {
    stored: {
      title: 'Qué se guarda',
      text: 'Tu nombre, correo, nivel, categoría, foto, ajustes y un hash de tu contraseña. Tus sesiones y una huella de la red desde la que entraste por última vez, para que ningún extraño pueda dejarte fuera. Lo que haces en un club: tu solicitud y su nota, reservas y los nombres de sus invitados, grupos semanales, partidos, rotaciones, contactos, invitaciones, equipos, inscripciones, noticias y denuncias. Tu móvil guarda una copia para usarla sin conexión hasta que cierras sesión.',
    },
    seen: {
      title: 'Quién lo ve',
      text: 'Los miembros de tu club ven tu nombre, foto, nivel, categoría, puntuación, reservas y partidos, y los admins pueden descargarlos como hoja de cálculo. Los admins solo ven tu correo si lo compartes o si ellos lo pusieron en la lista. Los nombres de los invitados los ven los jugadores de la reserva y los admins, y se borran 30 días después de jugar; en una rotación los ve el club. Quien gestiona este servidor puede leer su base de datos.',
    },
    alerts: {
      title: 'Avisos, correo y calendarios',
      text: 'Si activas los avisos, la dirección que da tu navegador o móvil para recibirlos se guarda hasta que cierras sesión en él. Los avisos los lleva el fabricante de tu navegador o móvil (Apple, Google, Mozilla o Microsoft). Los del navegador van cifrados y solo tu dispositivo puede leerlos; los de la app pasan por Apple o Google, que pueden ver su texto. Lo urgente que no te llegue como aviso se envía a tu correo confirmado, y puedes desactivarlo. Si creas un enlace de calendario, quien lo tenga, también tu proveedor de calendario, puede ver cuándo y dónde juegas; no nombra a nadie más.',
    },
    roster: {
      title: 'Si un club te ha puesto en su lista',
      text: 'Un admin puede poner tu nombre, correo, nivel y puntuación en la lista del club para invitarte. Recibes dos correos como máximo. La entrada se borra a los 90 días si no te unes y, si te unes, cuando dejas el club o eliminas tu cuenta. Se guarda una huella de tu dirección 90 días para contar esos correos, y para siempre si los rechazas.',
    },
    deletion: {
      title: 'Eliminar tu cuenta',
      text: 'En Ajustes puedes descargar tus datos y eliminar tu cuenta. Se borran al instante tu perfil, sesiones, avisos, contactos, invitaciones y notas, y se cancelan tus próximas reservas.',
    },
    kept: {
      title: 'Qué se conserva',
      text: 'Los partidos, las reservas pasadas y el registro de administración quedan ligados a un identificador y aparecen como «Antiguo miembro», porque de ellos dependen la puntuación de los demás y el historial del club. Quien jugó contigo aún podría reconocerte. Tus noticias se quedan, salvo que elijas eliminarlas.',
    },
    backups: {
      title: 'Archivos del servidor y copias',
      text: 'Un servidor con base de datos integrada reescribe sus archivos en un día tras la eliminación, de modo que no quede rastro de ti. Con un servidor PostgreSQL aparte, los datos borrados pueden seguir en sus archivos y registros hasta que quien lo gestiona los limpie. Una copia hecha antes de la eliminación conserva tus datos hasta que la borre.',
    },
    crashes: {
      title: 'Informes de fallos',
      text: 'La app del móvil puede enviar errores y datos del dispositivo a Firebase Crashlytics, de Google. La app no añade tu nombre, correo ni identificador de cuenta. La versión web no envía ninguno.',
    },
  },
  terms: {
    account: {
      title: 'Tu cuenta',
      text: 'Cada cuenta es de una persona. No compartas tu contraseña. Puedes salir de un club o eliminar tu cuenta cuando quieras.',
    },
    conduct: {
      title: 'Juego limpio',
      text: 'Anota resultados reales y cancela las pistas que no vayas a usar. No se permiten el acoso ni el contenido ofensivo. Puedes bloquear o denunciar a un miembro, y la administración puede expulsarlo.',
    },
    service: {
      title: 'Tu club',
      text: 'Cada club fija sus normas y cuotas, y responde de sus pistas y eventos. La app no cobra pagos y a veces puede no estar disponible.',
    },
  },
};
