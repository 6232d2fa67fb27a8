import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { type ColorValue, StyleSheet, Text } from 'react-native';

import { fonts, type Tone, useTones } from '@/lib/theme';

/** The web build keeps the icons whose names it finds in quotes in the source, with their outline twins. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: ColorValue;
}

/** Decorative: screen readers skip it, so what it means must also be in a text or a label. */
export function Icon({ name, size = 20, tone = 'text', color }: Props) {
  const tones = useTones();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: color ?? tones[tone] }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: fonts.icons, userSelect: 'none' } });
