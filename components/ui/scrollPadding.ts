import { createContext } from 'react';
import type { ViewStyle } from 'react-native';

/** The padding that a screen or sheet asks of a list which scrolls in its place. */
export const ScrollPadding = createContext<ViewStyle>({});
