import { StyleSheet } from 'react-native';

import { usePreferences } from '@/store/usePreferences';

import { accentPairs, colors } from './colors';

export * from './colors';
export * from './measures';

/** The accent pair that the member chose. */
export const useAccent = () => accentPairs[usePreferences((preferences) => preferences.accent)];

export type Colors = Record<keyof typeof colors, string>;

export const useColors = (): Colors => colors;

/** A hook for styles that hold colours. They are made once for each theme. */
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

/** The colours that text and icons may take, all readable on the page, on cards and on raised parts. */
export function useTones() {
  const { accent, partnerText } = useAccent();
  return {
    text: colors.text,
    secondary: colors.secondary,
    muted: colors.muted,
    accent,
    partner: partnerText,
    success: colors.successText,
    danger: colors.dangerText,
    onAccent: colors.onAccent,
    onDanger: colors.onDanger,
  };
}
export type Tone = keyof ReturnType<typeof useTones>;
