import type { LadderEntry } from '@/types/ranking';

export interface LadderLineProps {
  entry: LadderEntry;
  facts: string;
  spoken: string;
  /** Whether to show the last change of rating. */
  hasMoved: boolean;
  /** Places gained over the week. */
  climb: number;
  /** How the row arrives, when its rank has just changed. */
  motion?: 'rise' | 'drop';
  borderColor: string;
  onPress?: () => void;
  onPressIn: () => void;
}

export const climbLook = (climb: number) =>
  climb > 0
    ? ({ text: `▲${climb}`, tone: 'success' } as const)
    : ({ text: `▼${-climb}`, tone: 'danger' } as const);
