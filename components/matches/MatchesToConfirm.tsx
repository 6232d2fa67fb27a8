import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Layout';
import { SectionHead } from '@/components/ui/SectionHead';
import { useMatchesToConfirm } from '@/lib/hooks/useMatches';
import { useText } from '@/lib/i18n';

import { GamesToConfirm } from './GamesToConfirm';
import { MatchCard } from './MatchCard';
import { MatchMoves } from './MatchMoves';
import { OwnOutcome } from './Outcome';
import { useTimeToAnswer } from './useTimeToAnswer';

/** Home's cards for results that wait for this member, with one for all of a rotation's. With none, it takes no room. */
export function MatchesToConfirm() {
  const { t } = useText();
  const timeToAnswer = useTimeToAnswer();
  const { items, hasMore, isLoadingMore, loadMore } = useMatchesToConfirm();
  const [isUnfolded, setUnfolded] = useState(false);
  if (items.length === 0) return null;
  const gamesOf = (rotationId: string) => items.filter((match) => match.rotationId === rotationId);
  const cards = items.filter((match) => !match.rotationId || gamesOf(match.rotationId)[0] === match);

  const folded = isUnfolded ? 0 : cards.length - 1;

  return (
    <Column gap="sm">
      <SectionHead title={t('matches.toConfirm.title')} />
      {(isUnfolded ? cards : cards.slice(0, 1)).map((match) =>
        match.rotationId ? (
          <GamesToConfirm
            key={match.rotationId}
            rotationId={match.rotationId}
            matches={gamesOf(match.rotationId)}
            linksToRotation
          />
        ) : (
          <MatchCard key={match.id} match={match} actions={<MatchMoves match={match} compact />}>
            <OwnOutcome match={match} />
            <FactRow
              icon="hourglass-outline"
              text={t('matches.detail.confirmsIn', { time: timeToAnswer(match) })}
            />
          </MatchCard>
        ),
      )}
      {(folded > 0 || hasMore) && (
        <Button
          label={
            folded > 0 && !hasMore
              ? t('matches.toConfirm.others', { count: folded })
              : t('matches.toConfirm.more')
          }
          variant="plain"
          compact
          loading={isLoadingMore}
          onPress={folded > 0 ? () => setUnfolded(true) : loadMore}
        />
      )}
    </Column>
  );
}
