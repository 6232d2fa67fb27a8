export const colors = {
  page: '#1a1a1a',
  card: '#2d2d2d',
  raised: '#3d3d3d',
  border: '#3d3d3d',
  inputEdge: '#8a8a8a',
  scrim: '#00000080',
  text: '#e5e5e5',
  secondary: '#c4c4c4',
  muted: '#a8a8a8',
  /** Labels on an accent, partner, success, medal or pastel fill. */
  onAccent: '#1a1a1a',
  success: '#22c55e',
  successText: '#86efac',
  danger: '#b91c3c',
  dangerText: '#fca5a5',
  onDanger: '#ffffff',
  gold: '#facc15',
  silver: '#d4d4d8',
  bronze: '#e0a370',
} as const;

export const avatarPastels = ['#fde68a', '#c7d2fe', '#a7f3d0', '#fbcfe8', '#bae6fd', '#fed7aa'] as const;

export interface AccentPair {
  accent: string;
  /** For fills and borders. It can be too dim for text, which takes `partnerText`. */
  partner: string;
  partnerText: string;
}

export const accentNames = ['sand', 'tide', 'palm', 'coral'] as const;
export type AccentName = (typeof accentNames)[number];

export const accentPairs: Record<AccentName, AccentPair> = {
  sand: { accent: '#fbbf24', partner: '#a78bfa', partnerText: '#cfc2fe' },
  tide: { accent: '#67e8f9', partner: '#fb923c', partnerText: '#fed0a0' },
  palm: { accent: '#bef264', partner: '#38bdf8', partnerText: '#a5e0fd' },
  coral: { accent: '#ffbfae', partner: '#2dd4bf', partnerText: '#8af0dd' },
};

/** A six-digit colour at 22%, to fill behind text of the same hue. */
export const tint = (color: string) => `${color}38`;

/** A six-digit colour at 45%, for the border of a tinted or highlighted part. */
export const edge = (color: string) => `${color}73`;
