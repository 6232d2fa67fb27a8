import type { eventNotices as english } from '../../en/notices/events';

export const eventNotices: typeof english = {
  event: {
    reminder: 'Promemoria: %{event} inizia %{when}',
    changed: 'Ci sono novità su %{event}. Controlla i dettagli',
    cancelled: 'Evento annullato: %{event}, %{when}',
    promoted: 'Si è liberato un posto: ora partecipi a %{event}',
    teamRegistered: 'La tua squadra %{team} si è iscritta a %{event}',
    teamWithdrawn: 'La tua squadra %{team} è stata ritirata da %{event}',
  },
  team: {
    invited: '%{actor} ti invita nella squadra %{team}',
    joined: '%{actor} ora fa parte della squadra %{team}',
    removed: 'Non fai più parte della squadra %{team}',
    captained: 'Ora guidi tu la squadra %{team}',
  },
};
