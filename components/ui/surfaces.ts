import { type Colors, radius } from '@/lib/theme';

export const cardSurface = (colors: Colors) =>
  ({
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  }) as const;

export const inputSurface = (colors: Colors) =>
  ({
    ...cardSurface(colors),
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderColor: colors.inputEdge,
    borderRadius: radius.input,
  }) as const;
