import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Layout';
import { SectionHead } from '@/components/ui/SectionHead';
import { useMatchesToConfirm } from '@/lib/hooks/useMatches';
import { useText } from '@/lib/i18n';

import { MatchCard } from './MatchCard';
import { MatchMoves } from './MatchMoves';
import { OwnOutcome } from './Outcome';
import { useTimeToAnswer } from './useTimeToAnswer';

/** Home's cards for results that wait for this member. With none, it takes no room. */
export function MatchesToConfirm() {
  const { t } = useText();
  const timeToAnswer = useTimeToAnswer();
  const { items, hasMore, isLoadingMore, loadMore } = useMatchesToConfirm();
  if (items.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHead title={t('matches.toConfirm.title')} />
      {items.map((match) => (
        <MatchCard key={match.id} match={match} actions={<MatchMoves match={match} compact />}>
          <OwnOutcome match={match} />
          <FactRow
            icon="hourglass-outline"
            text={t('matches.detail.confirmsIn', { time: timeToAnswer(match) })}
          />
        </MatchCard>
      ))}
      {hasMore && (
        <Button
          label={t('matches.toConfirm.more')}
          variant="plain"
          loading={isLoadingMore}
          onPress={loadMore}
        />
      )}
    </Column>
  );
}
