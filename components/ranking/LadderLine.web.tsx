import type { CSSProperties } from 'react';

import { rankLook } from '@/components/rating/Place';
import { changeLook } from '@/components/rating/RatingChange';
import { Avatar } from '@/components/ui/Avatar';
import { cardSurface } from '@/components/ui/surfaces';
import { fonts, radius, space, useColors, useTones } from '@/lib/theme';

import type { LadderLineProps } from './ladderLineProps';

/** Bare elements: a fling redraws every row in one frame, and react-native-web's take far longer. */
export function LadderLine(props: LadderLineProps) {
  const { entry, facts, spoken, hasMoved, move, motion, borderColor, onPress, onPressIn } = props;
  const { user, rank, rating, lastChange } = entry;
  const tones = useTones();
  const colors = useColors();
  const place = rankLook(rank, colors);
  const change = changeLook(lastChange);
  return (
    <button
      className="pressable"
      aria-label={spoken}
      onClick={onPress}
      onMouseDown={onPressIn}
      style={{ ...cardSurface(colors), ...styles.row, borderColor }}
      data-enter={motion}
    >
      <span style={{ ...styles.place, color: move && tones[move.tone] }}>
        <span style={{ ...styles.rank, backgroundColor: place.medal, color: tones[place.tone] }}>
          {place.text}
        </span>
        {move?.text}
      </span>
      <Avatar person={user} />
      <span style={{ ...styles.facts, color: tones.muted }}>
        <span dir="auto" style={{ ...styles.name, color: tones.text }}>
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
  place: { flex: 'none', font: `11px/14px ${fonts.strong}`, textAlign: 'center' },
  rank: {
    ...figure('13px/28px'),
    display: 'block',
    minWidth: 28,
    borderRadius: radius.pill,
  },
  facts: { flex: 1, minWidth: 0 },
  name: {
    display: 'block',
    font: `16px/22px ${fonts.strong}`,
    whiteSpace: 'nowrap',
    overflow: 'clip',
    textOverflow: 'ellipsis',
  },
  figures: { textAlign: 'right', fontVariantNumeric: 'tabular-nums' },
  rating: { ...figure('18px/24px'), display: 'block' },
} satisfies Record<string, CSSProperties>;
