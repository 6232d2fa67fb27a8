import type { eventNotices as english } from '../../en/notices/events';

export const eventNotices: typeof english = {
  event: {
    reminder: 'Recuerda: %{event} empieza el %{when}',
    changed: 'Hay cambios en %{event}. Revisa los detalles',
    cancelled: 'Se ha cancelado %{event}, %{when}',
    promoted: 'Se ha liberado una plaza: ya estás dentro de %{event}',
    teamRegistered: 'Tu equipo %{team} se ha apuntado a %{event}',
    teamWithdrawn: 'Tu equipo %{team} se ha retirado de %{event}',
  },
  team: {
    invited: '%{actor} te invita al equipo %{team}',
    joined: '%{actor} se ha unido al equipo %{team}',
    removed: 'Ya no estás en el equipo %{team}',
    captained: 'Ahora capitaneas el equipo %{team}',
  },
};
