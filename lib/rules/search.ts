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
  '’': "'",
};

/** The form in which names are searched and sorted: without case, accents or extra spaces. */
export const foldForSearch = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_SPELLING[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
