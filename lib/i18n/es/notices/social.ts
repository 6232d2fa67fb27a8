import type { socialNotices as english } from '../../en/notices/social';

export const socialNotices: typeof english = {
  connection: {
    requested: '%{actor} quiere conectar contigo',
    accepted: '%{actor} ya está en tus contactos',
  },
  member: {
    reported: 'Tienes pendiente una denuncia sobre %{user}',
  },
  invitation: {
    received: '%{actor} te invita a jugar el %{when}',
    accepted: '%{actor} ha aceptado tu invitación para el %{when}',
    declined: '%{actor} no puede jugar el %{when}',
    withdrawn: 'Se ha retirado la invitación para jugar el %{when}',
    courtBooked: '%{actor} ha reservado pista para vuestro partido del %{when}',
  },
};
