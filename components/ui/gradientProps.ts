import type { StyleProp, ViewStyle } from 'react-native';

export interface GradientProps {
  from: string;
  to: string;
  /** From the top left to the bottom right, instead of straight down. */
  diagonal?: boolean;
  style: StyleProp<ViewStyle>;
}
