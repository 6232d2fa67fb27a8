import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  contact: 'Contacto',
  operator: 'Para contactar con quien gestiona este servidor: %{contact}',
  noOperator:
    'Quien gestiona este servidor no ha indicado un contacto. Pregunta a la administración de tu club.',
  privacy: {
    stored: {
      title: 'Qué se guarda',
      text: 'Tu nombre, correo, nivel, foto, ajustes y un hash de tu contraseña. Tus sesiones y los tokens de notificación de tus móviles. Lo que haces en un club: reservas, partidos, contactos, invitaciones, equipos, inscripciones, noticias y denuncias. Tu móvil guarda una copia para usarla sin conexión hasta que cierras sesión.',
    },
    seen: {
      title: 'Quién lo ve',
      text: 'Los miembros de tu club ven tu nombre, foto, nivel, puntuación, reservas y partidos. Quien gestiona este servidor puede leer su base de datos. Los correos y las notificaciones pasan por los servicios que los entregan.',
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
      title: 'Copias de seguridad',
      text: 'Una copia hecha antes de eliminar tu cuenta conserva tus datos hasta que quien gestiona este servidor la borre.',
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
