import { edge, tint, useAccent, useColors } from '@/lib/theme';

export type TintTone = 'accent' | 'partner' | 'success' | 'danger' | 'muted';

/** The fill and border that go behind text of the given tone. */
export function useTinted(tone: TintTone) {
  const colors = useColors();
  const { accent, partner } = useAccent();
  if (tone === 'muted') return { backgroundColor: colors.raised, borderColor: colors.border };
  const color = { accent, partner, success: colors.success, danger: colors.danger }[tone];
  return { backgroundColor: tint(color), borderColor: edge(color) };
}
