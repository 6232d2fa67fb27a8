/** Hebrew, Arabic and the other scripts written from right to left, with the marks that set that direction. */
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** Embeddings and overrides, which turn around whatever follows them. */
const OVERRIDES = /[\u202a-\u202e]/g;
const ISOLATES = /[\u2066-\u2069]/g;

/** A name that was isolated before it became part of a list or a phrase. */
const ISOLATED_PART = /(\u2068[^\u2066-\u2069]*\u2069)/;

function isolatePart(part: string) {
  const plain = part.replace(ISOLATES, '');
  return RIGHT_TO_LEFT.test(plain) ? `\u2068${plain}\u2069` : plain;
}

/** Keeps the direction of someone's words from spilling into the sentence around them. */
export const isolated = (text: string) =>
  text.replace(OVERRIDES, '').split(ISOLATED_PART).map(isolatePart).join('');
