import type { eventNotices as english } from '../../en/notices/events';

export const eventNotices: typeof english = {
  event: {
    reminder: 'Promemoria: %{event} inizia %{when}',
    changed: 'Ci sono novità su %{event}. Controlla i dettagli',
    cancelled: 'Evento annullato: %{event}, %{when}',
    promoted: 'Si è liberato un posto: ora partecipi a %{event}',
    teamRegistered: 'La tua squadra %{team} si è iscritta a %{event}',
    teamWithdrawn: 'La tua squadra %{team} è stata ritirata da %{event}',
    published: 'Novità: %{event}, %{when}',
    moved: '%{event} passa da %{formerWhen} a %{when}',
    added: '%{actor} ti ha messo in lista per %{event}, %{when}',
    addedToWaitlist: '%{actor} ti ha messo in lista d’attesa per %{event}, %{when}',
    removed: '%{actor} ti ha tolto dalla lista di %{event}, %{when}',
    teamWaitlisted: 'La tua squadra %{team} è in lista d’attesa per %{event}',
    formerTeamWithdrawn: 'La tua squadra è stata ritirata da %{event}',
  },
  courts: {
    closed: 'I campi all’aperto sono chiusi per maltempo durante %{event}, %{when}',
    reopened: 'I campi sono di nuovo aperti. Puoi riprenotare per %{when}',
    reopenedForEvent: 'I campi sono di nuovo aperti per %{event}, %{when}',
  },
};
