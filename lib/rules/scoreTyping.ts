import { BLANK_SET, readScore, type TypedSet } from './matchDraft';
import { MAX_SETS } from './matchResult';

/** The score boxes are numbered in reading order: set 1 has boxes 0 and 1. */
export const boxOf = (setIndex: number, side: keyof TypedSet) => setIndex * 2 + (side === 'a' ? 0 : 1);

const placeOf = (box: number) =>
  ({ setIndex: Math.floor(box / 2), side: box % 2 === 0 ? 'a' : 'b' }) as const;

/** Undefined for a box of a set that has not been added. */
function scoreIn(sets: readonly TypedSet[], box: number) {
  const { setIndex, side } = placeOf(box);
  return sets[setIndex]?.[side];
}

function withScore(sets: readonly TypedSet[], box: number, score: string) {
  const { setIndex, side } = placeOf(box);
  const all = setIndex < sets.length ? sets : [...sets, BLANK_SET];
  return all.map((set, index) => (index === setIndex ? withLowFirstScore({ ...set, [side]: score }) : set));
}

/** Whether a first digit is all of the score. Sets hardly ever reach 40, and 30 only with the other side close behind. */
const isWholeScore = (digit: string, otherScore = '') =>
  Number(digit) >= (otherScore === '' || Number(otherScore) >= 28 ? 4 : 3);

/** The keys of "3–21" arrive as 32 and 1, which no set could be. */
function withLowFirstScore(set: TypedSet) {
  const [, a, b] = /^([03])(21|15)$/.exec(set.a + set.b) ?? [];
  return a && b ? { a, b } : set;
}

/** The Arabic, Persian and full-width keypads have digits of their own. */
const withPlainDigits = (typed: string) =>
  typed.replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) => String(digit.charCodeAt(0) % 16));

/**
 * What a box's new text does to the sets, and which box to go on in, if any.
 * A text with several scores, such as a pasted "21-15, 21-9", runs on through the empty boxes that follow.
 */
export function typeScore(before: readonly TypedSet[], box: number, typed: string) {
  const text = withPlainDigits(typed);
  const [first = '', ...more] = text.match(/\d{1,2}/g) ?? [];
  let sets = withScore(before, box, first);
  let last = box;
  for (const score of more) {
    if (scoreIn(sets, last + 1) || last + 1 === MAX_SETS * 2) break;
    sets = withScore(sets, ++last, score);
  }

  const score = scoreIn(sets, last) ?? '';
  const isLoneDigit =
    !scoreIn(before, last) && isWholeScore(score, scoreIn(sets, last % 2 === 0 ? last + 1 : last - 1));
  const isFinished = score.length === 2 || isLoneDigit || (score !== '' && /\D$/.test(text));
  if (!isFinished) return { sets, nextBox: last === box ? null : last };

  const needsDecider = last + 1 === sets.length * 2 && readScore(sets).problem?.code === 'sets_level';
  if (needsDecider) sets = [...sets, BLANK_SET];
  return { sets, nextBox: scoreIn(sets, last + 1) === '' ? last + 1 : null };
}
