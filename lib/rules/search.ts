// Letters that have no accent to strip, with what people type for them on a plain keyboard.
const PLAIN_SPELLING: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

// Accents and vowel marks, invisible characters, and the stroke that stretches Arabic letters.
const ORNAMENTS = /[\p{M}\p{Cf}\u0640]/gu;
// With the letter and the accent that people type as apostrophes.
const PUNCTUATION = /[\p{P}\u02bc`]/gu;

const plainLetters = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ORNAMENTS, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_SPELLING[letter] ?? letter);

/** The form in which names are searched and sorted: without case, marks, punctuation or extra spaces. */
export const foldForSearch = (text: string) =>
  plainLetters(text).replace(PUNCTUATION, '').replace(/\s+/g, ' ').trim();

/** The pieces that a folded name must all hold. Punctuation alone finds nobody. */
export function searchWords(typed: string) {
  const plain = plainLetters(typed);
  const words = plain.replace(PUNCTUATION, ' ').match(/\S+/g) ?? plain.match(/\S+/g) ?? [];
  return [...new Set(words)];
}

/** A test for names that hold each typed word, in any order. */
export function searchFor(typed: string) {
  const words = searchWords(typed);
  return (name: string) => {
    if (words.length === 0) return true;
    const folded = foldForSearch(name);
    return words.every((word) => folded.includes(word));
  };
}
