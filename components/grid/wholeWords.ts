/** About what a letter of Barlow takes, as a share of the type size. */
const LETTER_WIDTH = 0.5;

/**
 * Breaks a text into at most `maxLines` lines, between words only. Draw each as a single line, so that what is too
 * long ends in an ellipsis: left to wrap, a phone would cut a long name in the middle.
 */
export function linesOfWholeWords(text: string, maxLines: number, width: number, fontSize: number) {
  const lineLength = width / (fontSize * LETTER_WIDTH);
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const line = lines.at(-1);
    const staysOnLine = line && (lines.length === maxLines || line.length + word.length < lineLength);
    lines.push(staysOnLine ? `${lines.pop()} ${word}` : word);
  }
  return lines;
}
