import type { socialErrors as englishErrors } from '@/types/errors/social';

import type { social as english } from '../en/social';

export const social: typeof english = {};

export const socialErrors: typeof englishErrors = {
  not_yourself: 'Elige a otra persona del club',
  cannot_connect: 'Ahora no puedes conectar con esta persona',
  cannot_invite: 'Ahora no se puede invitar a %{name}',
  already_invited: '%{name} ya tiene una invitación para esto',
  invitee_playing: '%{name} ya juega',
  daily_sends_reached: 'Puedes enviar %{max} solicitudes e invitaciones al día. Vuelve a intentarlo mañana',
  invitation_needs_booking: 'Elige la sesión a la que invitas',
  invitation_needs_time: 'Elige una de tus reservas o propón una hora',
  invitation_in_past: 'Elige una hora que aún no haya pasado',
  invitation_too_far: 'Elige una hora dentro de los próximos %{days} días',
  invitation_booking_over: 'Esa reserva ya ha empezado o se ha cancelado',
  invitation_other_format: 'Ya has propuesto un partido de otro formato para esa hora',
  invitation_expired: 'Esta invitación ha caducado',
  invitation_withdrawn: 'Esta invitación se ha retirado',
  invitation_answered: 'Esta invitación ya tiene respuesta',
  invitation_not_accepted: 'Acepta la invitación antes de reservar pista',
  invitation_has_court: 'Ese partido ya tiene pista',
  link_expired: 'Este enlace de invitación ha caducado. Pide uno nuevo',
  link_revoked: 'Este enlace de invitación ya no está activo. Pide uno nuevo',
};
