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
    timesOffered: '%{actor} te invita a jugar. Marca las horas que te vienen bien',
    nudged: '%{actor} espera tu respuesta para el %{when}',
    nudgedForTimes: '%{actor} espera saber qué horas te vienen bien',
    moved: 'El juego al que te invitaron pasa del %{formerWhen} al %{when}',
    timeFixed: 'El partido al que te invitaron se jugará el %{when}',
    placeFree: 'Hay una plaza libre para ti el %{when}',
    timeMissed: 'El partido se ha fijado para el %{when} y se jugará sin ti',
    standby: '%{actor} queda de suplente para el %{when}',
    ticked: '%{actor} ha marcado las horas que le vienen bien',
    courtBooked: '%{actor} ha reservado pista para vuestro partido del %{when}',
  },
  agreedMatch: {
    reminder: 'Recuerda: vuestro partido del %{when} aún no tiene pista',
    joined: '%{actor} se apunta a vuestro partido del %{when}',
    left: '%{user} se ha dado de baja de vuestro partido del %{when}. Invita a otra persona',
    timeFixed: 'Vuestro partido se jugará el %{when}',
    moved: '%{actor} ha reservado %{court} y vuestro partido pasa del %{formerWhen} al %{when}',
  },
  team: {
    invited: '%{actor} te invita al equipo %{team}',
    joined: '%{actor} se ha unido al equipo %{team}',
    removed: 'Ya no estás en el equipo %{team}',
    captained: 'Ahora capitaneas el equipo %{team}',
    deleted: 'Tu equipo con %{actor} se ha eliminado',
  },
};
