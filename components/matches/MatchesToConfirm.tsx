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

const CARDS_AT_A_TIME = 3;

/** Home's cards for results that wait for this member, with one for all of a rotation's. With none, it takes no room. */
export function MatchesToConfirm() {
  const { t } = useText();
  const timeToAnswer = useTimeToAnswer();
  const { items, hasMore, isLoadingMore, loadMore } = useMatchesToConfirm();
  const [shown, setShown] = useState(CARDS_AT_A_TIME);
  if (items.length === 0) return null;
  const gamesOf = (rotationId: string) => items.filter((match) => match.rotationId === rotationId);
  const cards = items.filter((match) => !match.rotationId || gamesOf(match.rotationId)[0] === match);

  function showMore() {
    setShown(shown + CARDS_AT_A_TIME);
    if (shown + CARDS_AT_A_TIME > cards.length) loadMore();
  }

  return (
    <Column gap="sm">
      <SectionHead title={t('matches.toConfirm.title')} />
      {cards.slice(0, shown).map((match) =>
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
      {(hasMore || cards.length > shown) && (
        <Button
          label={t('matches.toConfirm.more')}
          variant="plain"
          loading={isLoadingMore}
          onPress={showMore}
        />
      )}
    </Column>
  );
}
