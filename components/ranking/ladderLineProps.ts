import type { LadderEntry } from '@/types/ranking';

export interface LadderLineProps {
  entry: LadderEntry;
  facts: string;
  spoken: string;
  /** Whether to show the last change of rating. */
  hasMoved: boolean;
  borderColor: string;
  onPress?: () => void;
  onPressIn: () => void;
}
