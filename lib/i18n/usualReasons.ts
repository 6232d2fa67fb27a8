import { courtAdmin as en } from './en/courtAdmin';
import { courtAdmin as es } from './es/courtAdmin';
import { courtAdmin as it } from './it/courtAdmin';

/** Which of the reasons that the app offers for a block this is, whatever the language of the admin who picked it. */
export function usualReason(text: string) {
  const isKey = (key: string): key is keyof typeof en.blocks.reasons => key in en.blocks.reasons;
  return Object.keys(en.blocks.reasons)
    .filter(isKey)
    .find((key) => [en, es, it].some(({ blocks }) => blocks.reasons[key] === text));
}
