import { memo } from 'react';

import { openPlayer } from '@/components/people/openMember';
import { describeChange } from '@/components/rating/RatingChange';
import { prefetchProgress } from '@/lib/hooks/useRanking';
import { type Translate, useText } from '@/lib/i18n';
import { matchesStillNeeded } from '@/lib/rules/rating';
import { colors, useAccent } from '@/lib/theme';
import type { LadderEntry } from '@/types/ranking';

import { LadderLine } from './LadderLine';

export const spokenRank = (t: Translate, rank: number | null) =>
  rank === null ? t('matches.ladder.provisional') : t('matches.ladder.rank', { rank });

interface Props {
  entry: LadderEntry;
  viewerId: string;
  /** A last match before this day is no longer recent movement. */
  recentSince: string;
}

export const LadderRow = memo(function LadderRow({ entry, viewerId, recentSince }: Props) {
  const { t } = useText();
  const { accent } = useAccent();
  const { user, rank, rating, ratedMatches, lastChange, lastRatedAt } = entry;
  const hasMoved = lastRatedAt !== null && lastRatedAt >= recentSince;
  const facts = [
    t('matches.ladder.played', { count: ratedMatches }),
    ...(rank === null ? [t('matches.ladder.needs', { count: matchesStillNeeded(ratedMatches) })] : []),
  ];
  const spoken = [
    spokenRank(t, rank),
    user.displayName,
    t('matches.ladder.rating', { rating }),
    hasMoved && describeChange(t, lastChange),
    ...facts,
  ];

  return (
    <LadderLine
      entry={entry}
      facts={facts.join(' · ')}
      spoken={spoken.filter(Boolean).join(', ')}
      hasMoved={hasMoved}
      borderColor={user.id === viewerId ? accent : colors.border}
      onPress={openPlayer(user)}
      onPressIn={() => prefetchProgress(user.id)}
    />
  );
});
