import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { usePreferences } from '@/store/usePreferences';

import { accentPairs, type Colors, palettes } from './colors';

export * from './colors';
export * from './measures';

function chosenTheme() {
  const { theme, accent } = usePreferences.getState();
  const systemScheme = Appearance.getColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = theme === 'system' ? systemScheme : theme;
  const colors = palettes[scheme];
  const pair = accentPairs[scheme][accent];
  const tones = {
    text: colors.text,
    secondary: colors.secondary,
    muted: colors.muted,
    accent: pair.accentText,
    partner: pair.partnerText,
    success: colors.successText,
    danger: colors.dangerText,
    onAccent: colors.onAccent,
    onDanger: colors.onDanger,
    onText: colors.page,
  };
  return { scheme, colors, pair, tones };
}

// Every text reads the theme, so it is worked out once for each change and not in each of them.
const useTheme = create(chosenTheme);

function updateTheme() {
  const next = chosenTheme();
  if (next.pair !== useTheme.getState().pair) useTheme.setState(next);
}
usePreferences.subscribe(updateTheme);
Appearance.addChangeListener(updateTheme);

/** For what the platform draws, such as the status bar and the keyboard. Screens use the colours. */
export const useScheme = () => useTheme(({ scheme }) => scheme);

export const useColors = () => useTheme(({ colors }) => colors);

/** The accent pair that the member chose. */
export const useAccent = () => useTheme(({ pair }) => pair);

/** The colours that text and icons may take. Those named `on…` go on that fill, the rest on any surface. */
export const useTones = () => useTheme(({ tones }) => tones);
export type Tone = keyof ReturnType<typeof useTones>;

/** A hook for styles that hold colours. They are made once for each scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colors: Colors) => Styles,
) {
  const made = new WeakMap<Colors, Styles>();
  return function useStyles() {
    const current = useColors();
    const styles = made.get(current) ?? StyleSheet.create(make(current));
    made.set(current, styles);
    return styles;
  };
}
