import { usePreferences } from '@/store/usePreferences';

import { accentPairs, colors } from './colors';

export * from './colors';
export * from './measures';

/** The accent pair that the member chose. */
export const useAccent = () => accentPairs[usePreferences((preferences) => preferences.accent)];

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
