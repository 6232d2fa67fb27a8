import type { teams as english } from '../en/teams';

export const teams: typeof english = {
  title: 'Mis equipos',
  team: 'Equipo',
  create: 'Nuevo equipo',
  createConfirm: 'Crear equipo',
  created: 'Equipo creado',
  createdWithInvites: 'Equipo creado. Cada persona entra cuando acepta.',
  name: 'Nombre del equipo',
  emptyTitle: 'Aún no tienes equipo',
  emptyMessage:
    'Crea uno e invita a la gente con la que juegas. Quien lo capitanea lo inscribe en los eventos por equipos.',
  players: {
    one: '1 integrante',
    other: '%{count} integrantes',
  },
  awaiting: {
    one: '1 invitación pendiente',
    other: '%{count} invitaciones pendientes',
  },
  captain: 'Capitanía',
  invited: 'Invitaciones',
  statuses: {
    pending: 'Sin respuesta',
    declined: 'Ha rechazado',
  },
  invite: 'Invitar a miembros',
  inviteSent: 'Invitaciones enviadas',
  invitedBy: '%{name} te invita a este equipo',
  acceptLabel: 'Aceptar la invitación a %{team}',
  declineLabel: 'Rechazar la invitación a %{team}',
  joined: 'Ya estás en %{team}',
  rename: 'Cambiar el nombre',
  removeLabel: 'Quitar a %{name}',
  removeTitle: '¿Quitar a %{name}?',
  shortHanded: 'Si el equipo se queda corto para un evento, se retira de él.',
  leave: 'Dejar el equipo',
  leaveTitle: '¿Dejar %{team}?',
  successor: '%{name} pasa a capitanearlo.',
  delete: 'Eliminar equipo',
  deleteTitle: '¿Eliminar %{team}?',
  deleteMessage: 'Se avisará a sus integrantes y se retirará de los próximos eventos.',
};
