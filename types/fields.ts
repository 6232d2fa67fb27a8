import * as z from 'zod';

import { PAGE_MAX } from './constants';
import type { ErrorCode, ErrorParams } from './errors';

const LONG_TEXT_MAX = 10_000;

/** Options for `refine` that give the failure an error code, which the app translates. */
export const failsWith = (code: ErrorCode, params: ErrorParams = {}, field?: string) => ({
  error: code,
  params,
  path: field ? [field] : [],
});

// Control characters other than tab and line breaks, and halves of a surrogate pair.
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

const bounded = (text: z.ZodString, min: number, max: number) =>
  text
    .refine((value) => !UNSTORABLE.test(value), failsWith('bad_characters'))
    .refine((value) => min === 0 || value !== '', failsWith('required'))
    .refine((value) => [...value].length >= min, failsWith('too_short', { min }))
    .refine((value) => [...value].length <= max, failsWith('too_long', { max }));

// These turn the text around them, too.
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
// Spaces, joiners, marks with no letter to sit on, and the letters that Hangul and braille draw as nothing.
const SHOWS_NOTHING = /^[\s\p{Cf}\p{M}\u115f\u1160\u3164\uffa0\u2800]*$/u;

/** Trims a line and makes each run of white space one space. A line that would show nothing is empty. */
export const tidyLine = (text: string) =>
  SHOWS_NOTHING.test(text)
    ? ''
    : text
        .replace(DIRECTION_CONTROLS, '')
        .normalize()
        .replace(/[\s\u200b]+/g, ' ')
        .trim();

/** One line of text, such as a name. */
export const line = (min: number, max: number) => bounded(z.string().overwrite(tidyLine), min, max);

/** Text that may hold line breaks. */
export const paragraphs = (min = 0, max = LONG_TEXT_MAX) => bounded(z.string().normalize().trim(), min, max);

/** The input or reply of an endpoint that has none. */
export const nothing = z.object({});

export const idSchema = z.guid().toLowerCase();

const withinPlausibleYears = (value: string) => value >= '1970' && value < '2200';

/** An instant sent by a caller, with any offset; handlers receive it in UTC. */
export const instantInput = z.iso
  .datetime({ offset: true, error: 'bad_date', abort: true })
  .overwrite((value) => new Date(value).toISOString())
  .refine(withinPlausibleYears, { ...failsWith('bad_date'), abort: true });

/** An instant in a reply. It always has the form of `toISOString`, so instants compare as strings. */
export const instantSchema = z.string().meta({ format: 'date-time' });

/** A calendar day, YYYY-MM-DD, in the club's time zone. */
export const daySchema = z.iso
  .date({ error: 'bad_date' })
  .refine(withinPlausibleYears, failsWith('bad_date'));

/** A whole number in a query string. */
export const queryInteger = (min: number, max: number) => z.coerce.number<number>().int().min(min).max(max);

/** A boolean in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const SEARCH_MAX = 500;

/** Long enough for a pasted message that ends in a club's link. */
export const searchText = line(0, SEARCH_MAX);

export const pageInput = z.object({
  cursor: z.string().max(1000).optional(),
  limit: queryInteger(1, PAGE_MAX).default(50),
});
export type PageInput = z.output<typeof pageInput>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
