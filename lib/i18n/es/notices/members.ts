import type { memberNotices as english } from '../../en/notices/members';

export const memberNotices: typeof english = {
  membership: {
    requested: '%{actor} quiere unirse a %{club}',
    approved: '¡Ya formas parte de %{club}! Han aprobado tu solicitud',
    promoted: 'Ahora eres admin de %{club}',
    demoted: 'Ya no eres admin de %{club}. Sigues siendo miembro',
    rejected: '%{club} no ha aceptado tu solicitud',
    removed: 'Un admin te ha dado de baja de %{club}. Tus reservas allí se han cancelado',
  },
};
