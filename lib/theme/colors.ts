export const schemes = ['dark', 'light'] as const;
export type Scheme = (typeof schemes)[number];

/** Fills are bright in both schemes, so their labels are dark in both. */
const fills = {
  /** Labels on an accent, partner, success, medal or pastel fill. */
  onAccent: '#1a1a1a',
  success: '#22c55e',
  danger: '#b91c3c',
  onDanger: '#ffffff',
  gold: '#facc15',
  silver: '#d4d4d8',
  bronze: '#e0a370',
  /** Behind a picture with see-through parts. */
  paper: '#ffffff',
  scrim: '#00000080',
};

const dark = {
  ...fills,
  page: '#1a1a1a',
  card: '#2d2d2d',
  raised: '#3d3d3d',
  border: '#3d3d3d',
  inputEdge: '#8a8a8a',
  shadow: '#000000b3',
  text: '#e5e5e5',
  secondary: '#c4c4c4',
  muted: '#a8a8a8',
  successText: '#86efac',
  dangerText: '#fca5a5',
};

export type Colors = typeof dark;

const light: Colors = {
  ...fills,
  page: '#f4f3f0',
  card: '#ffffff',
  raised: '#e4e3df',
  border: '#d9d8d3',
  inputEdge: '#767676',
  shadow: '#00000038',
  text: '#1a1a1a',
  secondary: '#3d3d3d',
  muted: '#575757',
  successText: '#14602e',
  dangerText: '#96112e',
};

export const palettes: Record<Scheme, Colors> = { dark, light };

export const avatarPastels = ['#fde68a', '#c7d2fe', '#a7f3d0', '#fbcfe8', '#bae6fd', '#fed7aa'] as const;

/** `accent` and `partner` fill shapes. Text, icons, dots and thin lines take their `…Text` twins. */
export interface AccentPair {
  accent: string;
  accentText: string;
  partner: string;
  partnerText: string;
}

export const accentNames = ['sand', 'tide', 'palm', 'coral'] as const;
export type AccentName = (typeof accentNames)[number];

export const accentPairs: Record<Scheme, Record<AccentName, AccentPair>> = {
  dark: {
    sand: { accent: '#fbbf24', accentText: '#fbbf24', partner: '#a78bfa', partnerText: '#cfc2fe' },
    tide: { accent: '#67e8f9', accentText: '#67e8f9', partner: '#fb923c', partnerText: '#fed0a0' },
    palm: { accent: '#bef264', accentText: '#bef264', partner: '#38bdf8', partnerText: '#a5e0fd' },
    coral: { accent: '#ffbfae', accentText: '#ffbfae', partner: '#2dd4bf', partnerText: '#8af0dd' },
  },
  light: {
    sand: { accent: '#fbbf24', accentText: '#944a00', partner: '#b6a0fb', partnerText: '#5b21b6' },
    tide: { accent: '#2fd5ee', accentText: '#09657d', partner: '#fb9f52', partnerText: '#9a3412' },
    palm: { accent: '#a3e635', accentText: '#3c690a', partner: '#56c6f9', partnerText: '#075985' },
    coral: { accent: '#ff9d85', accentText: '#ab3017', partner: '#2dd4bf', partnerText: '#0d615a' },
  },
};

/** A six-digit colour at 22%, to fill behind text of the same hue. */
export const tint = (color: string) => `${color}38`;

/** A six-digit colour at 45%, for the border of a tinted or highlighted part. */
export const edge = (color: string) => `${color}73`;
