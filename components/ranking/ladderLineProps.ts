import type { Tone } from '@/lib/theme';
import type { LadderEntry } from '@/types/ranking';

export interface LadderLineProps {
  entry: LadderEntry;
  facts: string;
  spoken: string;
  /** Whether to show the last change of rating. */
  hasMoved: boolean;
  /** Places gained or lost over the week. */
  move?: { text: string; tone: Tone };
  /** How the row arrives, when its rank has just changed. */
  motion?: 'rise' | 'drop';
  borderColor: string;
  onPress?: () => void;
  onPressIn: () => void;
}
