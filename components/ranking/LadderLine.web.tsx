import type { CSSProperties } from 'react';

import { changeLook } from '@/components/rating/RatingChange';
import { Avatar } from '@/components/ui/Avatar';
import { cardSurface } from '@/components/ui/Card';
import { colors, fonts, radius, space, useTones } from '@/lib/theme';

import type { LadderLineProps } from './ladderLineProps';
import { rankLook } from './LadderRank';

/** Bare elements: a fling redraws every row in one frame, and react-native-web's take far longer. */
export function LadderLine({
  entry,
  facts,
  spoken,
  hasMoved,
  borderColor,
  onPress,
  onPressIn,
}: LadderLineProps) {
  const { user, rank, rating, lastChange } = entry;
  const tones = useTones();
  const place = rankLook(rank);
  const change = changeLook(lastChange);
  return (
    <button
      className="pressable"
      aria-label={spoken}
      onClick={onPress}
      onMouseDown={onPressIn}
      style={{ ...styles.row, borderColor }}
    >
      <span style={{ ...styles.rank, backgroundColor: place.medal, color: tones[place.tone] }}>
        {place.text}
      </span>
      <Avatar person={user} />
      <span style={styles.facts}>
        <span dir="auto" style={styles.name}>
          {user.displayName}
        </span>
        {facts}
      </span>
      <span style={{ ...styles.figures, color: tones[change.tone] }}>
        <span style={{ ...styles.rating, color: rank === null ? tones.secondary : tones.text }}>
          {rating}
        </span>
        {hasMoved && change.text}
      </span>
    </button>
  );
}

const figure = (size: string) => ({
  font: `${size} ${fonts.sport}`,
  fontVariantNumeric: 'tabular-nums',
  letterSpacing: 0.4,
});

const styles = {
  row: {
    ...cardSurface,
    borderStyle: 'solid',
    borderRadius: radius.row,
    minHeight: 58,
    display: 'flex',
    alignItems: 'center',
    gap: 10,
    padding: `6px ${space.md}px 6px 10px`,
    font: `13px/18px ${fonts.regular}`,
    textAlign: 'left',
  },
  rank: {
    ...figure('13px/28px'),
    flex: 'none',
    minWidth: 28,
    borderRadius: radius.pill,
    textAlign: 'center',
  },
  facts: { flex: 1, minWidth: 0, color: colors.muted },
  name: {
    display: 'block',
    color: colors.text,
    font: `16px/22px ${fonts.strong}`,
    whiteSpace: 'nowrap',
    overflow: 'clip',
    textOverflow: 'ellipsis',
  },
  figures: { textAlign: 'right', fontVariantNumeric: 'tabular-nums' },
  rating: { ...figure('18px/24px'), display: 'block' },
} satisfies Record<string, CSSProperties>;
