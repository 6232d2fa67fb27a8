export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { row: 10, input: 12, card: 14, sheet: 16, pill: 999 } as const;

export const TOUCH_TARGET = 44;

/** The widest that a screen's column grows in a large window. */
export const COLUMN_WIDTH = 640;

export const fonts = {
  regular: 'Barlow-Regular',
  strong: 'Barlow-SemiBold',
  sport: 'Barlow-BoldItalic',
  icons: 'ionicons',
} as const;
