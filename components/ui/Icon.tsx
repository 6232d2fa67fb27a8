import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorValue } from 'react-native';

import { type Tone, useTones } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: ColorValue;
}

/** Decorative: screen readers skip it, so what it means must also be in a text or a label. */
export function Icon({ name, size = 20, tone = 'text', color }: Props) {
  const tones = useTones();
  return <Ionicons name={name} size={size} color={color ?? tones[tone]} aria-hidden />;
}
