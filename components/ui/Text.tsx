import {
  Text as NativeText,
  StyleSheet,
  type TextProps,
  type TextStyle,
  useWindowDimensions,
} from 'react-native';

import { fonts, type Tone, useTones } from '@/lib/theme';

export const MAX_TEXT_SCALE = 2;

/** How much larger than its size the member has asked text to be, for a layout that must make room. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);

/** The window's width as text sees it: larger text leaves less. */
export const useRoomForText = () => useWindowDimensions().width / useTextScale();

export type TextVariant = keyof typeof variants;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** For what someone typed, such as a name or a headline: upright and in its own case. */
  typed?: boolean;
  center?: boolean;
  /** Digits of equal width, for scores, ratings and times. */
  tabular?: boolean;
}

const inks: Record<string, TextStyle> = {};

/** In a browser a sheet's style is a class, while an inline one is worked out again at each render. */
const inkOf = (color: string) => (inks[color] ??= StyleSheet.create({ ink: { color } }).ink);

export function Text({ variant = 'body', tone = 'text', typed, center, tabular, style, ...props }: Props) {
  const color = useTones()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      aria-level={props.role === 'heading' ? 2 : undefined}
      {...props}
      style={[
        styles.text,
        variants[variant],
        inkOf(color),
        typed && styles.typed,
        center && styles.center,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const capitals = { fontFamily: fonts.sport, textTransform: 'uppercase', letterSpacing: 0.4 } as const;

const variants = StyleSheet.create({
  display: { ...capitals, fontSize: 28, lineHeight: 32 },
  title: { ...capitals, fontSize: 24, lineHeight: 28 },
  heading: { ...capitals, fontSize: 18, lineHeight: 24 },
  cardTitle: { ...capitals, fontSize: 16, lineHeight: 22 },
  overline: { ...capitals, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: fonts.sport, fontSize: 28, lineHeight: 34, fontVariant: ['tabular-nums'] },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 14 },
});

const styles = StyleSheet.create({
  // Without these bounds, a browser lets one long word push a text out of its row.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  typed: { fontFamily: fonts.strong, textTransform: 'none', letterSpacing: 0 },
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
