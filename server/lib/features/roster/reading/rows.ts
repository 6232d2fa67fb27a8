import { tidyLine } from '@/types/fields';
import { displayNameInput, type Level, levelSchema, newEmailInput } from '@/types/people';
import { ratingInput, type RosterColumns, type RosterField, type RosterRow } from '@/types/roster';

import { lettersOf } from './columns';
import type { Line } from './sheet';
import { storedAddress } from '../../accounts';

const LEVELS: Record<Level, RegExp> = {
  beginner: /^(beginners?|novice|principiantes?|iniciacion|basico|base|anfanger(in)?|einsteiger(in)?)$/,
  intermediate: /^(intermediate|intermedi[oa]|medi[oa]|mittel(stufe)?)$/,
  advanced: /^(advanced|expert[oa]?|avanza[dt][oa]|espert[oa]|fortgeschritten(er?)?|profi)$/,
};

/** What people and programs put in a cell to say that it is empty. */
const NO_VALUE = /^([-–—?]+|#?n\/?a|null|none)$/i;

const levelIn = (cell: string) =>
  levelSchema.options.find((level) => LEVELS[level].test(lettersOf(cell))) ?? null;

/** No rating is as low as 1.18, so a mark before three digits groups thousands, and any other starts the decimals. */
function ratingIn(cell: string) {
  const [, thousands = '', units, decimals = '0'] =
    /^\+?(?:(\d)[.,'’ ]?(?=\d{3}(?!\d)))?(\d{1,3})(?:[.,](\d+))?$/.exec(cell.normalize('NFKC')) ?? [];
  return ratingInput.safeParse(Math.round(Number(`${thousands}${units}.${decimals}`))).data ?? null;
}

/** A cell may hold several addresses, of which the first counts, or one that is written as in a mail program. */
function addressIn(cell: string) {
  const [first = ''] = cell.split(/(?<=@[^\s,;]+)(?:\s*(?::::|[,;])|\s+(?=\S+@))/);
  const address = newEmailInput.safeParse(/<(.+)>/.exec(first)?.[1] ?? first.replace(/^mailto:/i, '')).data;
  return address ? storedAddress(address) : null;
}

function readRow({ row, cells }: Line, columns: RosterColumns): RosterRow {
  const cellOf = (field: RosterField) => tidyLine(cells[columns[field] ?? -1] ?? '').replace(NO_VALUE, '');
  const typed = {
    email: cellOf('email'),
    name: `${cellOf('name')} ${cellOf('lastName')}`.trim(),
    level: cellOf('level'),
    rating: cellOf('rating'),
  };
  const read = {
    email: addressIn(typed.email),
    name: displayNameInput.safeParse(typed.name).data ?? null,
    level: typed.level ? levelIn(typed.level) : null,
    rating: typed.rating ? ratingIn(typed.rating) : null,
  };

  const unread = (['email', 'name', 'level', 'rating'] as const).find(
    (field) => typed[field] !== '' && read[field] === null,
  );
  if (typed.email === '') return { row, ...read, problem: 'no_email', cause: null };
  if (unread) return { row, ...read, problem: `bad_${unread}`, cause: typed[unread] };
  return { row, ...read, problem: read.name ? null : 'no_name', cause: null };
}

/** A row for each line. Of those who share an address, the first can be invited and the others point to that row. */
export function readRows(body: Line[], columns: RosterColumns) {
  const firstRows = new Map<string, number>();
  return body.map((line): RosterRow => {
    const person = readRow(line, columns);
    if (person.problem || !person.email) return person;
    const first = firstRows.get(person.email);
    if (first) return { ...person, problem: 'shared_email', cause: String(first) };
    firstRows.set(person.email, person.row);
    return person;
  });
}
