import type { eventNotices as english } from '../../en/notices/events';

export const eventNotices: typeof english = {
  event: {
    reminder: 'Recuerda: %{event} empieza el %{when}',
    changed: 'Hay cambios en %{event}. Revisa los detalles',
    cancelled: 'Se ha cancelado %{event}, %{when}',
    promoted: 'Se ha liberado una plaza: ya estás dentro de %{event}',
    teamRegistered: 'Tu equipo %{team} se ha apuntado a %{event}',
    teamWithdrawn: 'Tu equipo %{team} se ha retirado de %{event}',
    published: 'Novedad: %{event}, %{when}',
    moved: '%{event} pasa del %{formerWhen} al %{when}',
    added: '%{actor} te ha apuntado a %{event}, %{when}',
    addedToWaitlist: '%{actor} te ha puesto en la lista de espera de %{event}, %{when}',
    removed: '%{actor} te ha quitado de la lista de %{event}, %{when}',
    teamWaitlisted: 'Tu equipo %{team} está en la lista de espera de %{event}',
    formerTeamWithdrawn: 'Tu equipo se ha retirado de %{event}',
  },
  courts: {
    closed: 'Las pistas exteriores están cerradas por mal tiempo durante %{event}, %{when}',
    reopened: 'Las pistas vuelven a estar abiertas. Puedes reservar de nuevo el %{when}',
    reopenedForEvent: 'Las pistas vuelven a estar abiertas para %{event}, %{when}',
  },
};
