import type { memberNotices as english } from '../../en/notices/members';

export const memberNotices: typeof english = {
  membership: {
    requested: '%{actor} quiere unirse a %{club}',
    approved: '¡Ya formas parte de %{club}! Han aprobado tu solicitud',
    promoted: 'Ahora eres admin de %{club}',
  },
};
