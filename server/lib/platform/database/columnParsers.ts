import pg from 'pg';

type Parser = (text: string) => unknown;

/** PostgreSQL's numbers for its types. */
const OID = { int8: 20, date: 1082, timestamptz: 1184 };
const ARRAY_OID = { text: 1009, int8: 1016, date: 1182, timestamptz: 1185 };

const readDate: (text: string) => Date = pg.types.getTypeParser(OID.timestamptz);
const splitArray: (text: string) => (string | null)[] = pg.types.getTypeParser(ARRAY_OID.text);

// Sessions are in UTC, so the usual instant, in whole seconds, needs no Date.
const readInstant = (text: string) =>
  text.length === 22 && text.endsWith('+00')
    ? `${text.slice(0, 10)}T${text.slice(11, 19)}.000Z`
    : readDate(text).toISOString();
const arrayOf = (parse: Parser) => (text: string) => splitArray(text).map((item) => item && parse(item));

const parsers: Record<number, Parser> = {
  [OID.int8]: Number,
  [OID.date]: String,
  [OID.timestamptz]: readInstant,
  [ARRAY_OID.int8]: arrayOf(Number),
  [ARRAY_OID.date]: arrayOf(String),
  [ARRAY_OID.timestamptz]: arrayOf(readInstant),
};

/** How a column's text becomes a value: instants and days stay strings, and counts are numbers. */
export const types: pg.CustomTypesConfig = {
  getTypeParser: (oid: number) => parsers[oid] ?? pg.types.getTypeParser(oid),
};
