import { memo, useState } from 'react';

import { openPlayer } from '@/components/people/openMember';
import { describeChange } from '@/components/rating/RatingChange';
import { prefetchProgress } from '@/lib/hooks/useRanking';
import { type Translate, useText } from '@/lib/i18n';
import { matchesStillNeeded } from '@/lib/rules/rating';
import { useAccent, useColors } from '@/lib/theme';
import type { LadderEntry } from '@/types/ranking';

import { LadderLine } from './LadderLine';
import type { LadderLineProps } from './ladderLineProps';

export const spokenRank = (t: Translate, rank: number | null) =>
  rank === null ? t('matches.ladder.provisional') : t('matches.ladder.rank', { rank });

const climbLook = (climb: number): LadderLineProps['move'] =>
  climb > 0 ? { text: `▲${climb}`, tone: 'success' } : { text: `▼${-climb}`, tone: 'danger' };

interface SeenRank extends Pick<LadderLineProps, 'motion'> {
  userId: string;
  rank: number | null;
  changes: number;
}

/** Notices a rank that changes while its row is on screen. The list also reuses a row for another player. */
function useRankChange({ user, rank }: LadderEntry) {
  const [seen, setSeen] = useState<SeenRank>({ userId: user.id, rank, changes: 0 });
  if (seen.userId !== user.id) setSeen({ ...seen, userId: user.id, rank, motion: undefined });
  else if (seen.rank !== rank) {
    const motion = (rank ?? Infinity) < (seen.rank ?? Infinity) ? 'rise' : 'drop';
    setSeen({ ...seen, rank, changes: seen.changes + 1, motion });
  }
  return seen;
}

interface Props {
  entry: LadderEntry;
  /** Places gained over the week. */
  climb: number;
  viewerId: string;
  /** A last match before this day is no longer recent movement. */
  recentSince: string;
}

export const LadderRow = memo(function LadderRow({ entry, climb, viewerId, recentSince }: Props) {
  const { t } = useText();
  const colors = useColors();
  const { accentText } = useAccent();
  const { motion, changes } = useRankChange(entry);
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
    climb !== 0 &&
      t(climb > 0 ? 'matches.ladder.climbed' : 'matches.ladder.dropped', { count: Math.abs(climb) }),
  ];

  return (
    <LadderLine
      key={changes}
      entry={entry}
      move={climb === 0 ? undefined : climbLook(climb)}
      motion={motion}
      facts={facts.join(' · ')}
      spoken={spoken.filter(Boolean).join(', ')}
      hasMoved={hasMoved}
      borderColor={user.id === viewerId ? accentText : colors.border}
      onPress={openPlayer(user)}
      onPressIn={() => prefetchProgress(user.id)}
    />
  );
});
