import { Notice } from '@/components/ui/Notice';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { sideOf } from '@/lib/rules/matchResult';
import type { Match } from '@/types/matches';

import { useTimeToAnswer } from './useTimeToAnswer';

/** What a match waits for, or why it does not count. */
export function StatusNotice({ match }: { match: Match }) {
  const { t, explain, nameOf } = useText();
  const timeToAnswer = useTimeToAnswer();
  const isAdmin = useClub().role === 'admin';

  function afterLastReason(message: string) {
    const { actor, reason } = match.steps.at(-1) ?? {};
    return reason ? `${nameOf(actor)}: ${t('matches.detail.quote', { reason })}\n${message}` : message;
  }

  function nextStepOfDispute() {
    if (match.moves.length > 0) return t('matches.detail.yourRuling');
    return isAdmin ? explain({ code: 'own_match_ruling' }) : t('matches.detail.disputed');
  }

  switch (match.status) {
    case 'pending': {
      const waiting = sideOf(match, match.recordedBy)
        ? 'matches.detail.waiting'
        : 'matches.detail.waitingForLosers';
      const key = match.moves.includes('confirm') ? 'matches.detail.yourAnswer' : waiting;
      return <Notice icon="hourglass-outline" message={t(key, { time: timeToAnswer(match) })} />;
    }
    case 'disputed':
      return <Notice tone="partner" icon="flag-outline" message={afterLastReason(nextStepOfDispute())} />;
    case 'void':
      return <Notice tone="muted" message={afterLastReason(t('matches.detail.void'))} />;
    case 'confirmed':
      return null;
  }
}
