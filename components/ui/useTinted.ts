import { colors, edge, tint, useAccent } from '@/lib/theme';

export type TintTone = 'accent' | 'partner' | 'success' | 'danger' | 'muted';

/** The fill and border that go behind text of the given tone. */
export function useTinted(tone: TintTone) {
  const { accent, partner } = useAccent();
  if (tone === 'muted') return { backgroundColor: colors.raised, borderColor: colors.border };
  const color = { accent, partner, success: colors.success, danger: colors.danger }[tone];
  return { backgroundColor: tint(color), borderColor: edge(color) };
}
