import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';

import { guessColumns, splitAtHeader } from '@/server/lib/features/roster/reading/columns';
import { readRows } from '@/server/lib/features/roster/reading/rows';
import { readSheet } from '@/server/lib/features/roster/reading/sheet';
import { rosterEndpoints } from '@/types/endpoints/roster';

function rowsIn(lines) {
  const { header, body } = splitAtHeader(lines);
  return readRows(body, guessColumns(header, body));
}
const read = async (file) => rowsIn(await readSheet(Buffer.from(file)));
const refusalOf = (file) => read(file).catch(({ problem }) => problem);

const HEADER = ['Name', 'Email', 'Level', 'Rating'];
const TABLE = [
  ['Šime O’Neil', 'sime@example.com', 'Advanced', '1180'],
  ['José Muñoz', 'jose@example.com', 'Beginner', '950'],
  ['Zoë Müller', 'zoe@example.com', '', ''],
];
const PEOPLE = [
  { name: 'Šime O’Neil', email: 'sime@example.com', level: 'advanced', rating: 1180, problem: null },
  { name: 'José Muñoz', email: 'jose@example.com', level: 'beginner', rating: 950, problem: null },
  { name: 'Zoë Müller', email: 'zoe@example.com', level: null, rating: null, problem: null },
];
const csv = (delimiter, table = [HEADER, ...TABLE]) =>
  table.map((cells) => `${cells.join(delimiter)}\r\n`).join('');
const workbook = (...tables) =>
  writeWorkbook(tables.map((data, n) => ({ data, sheet: `Sheet ${n}` }))).toBuffer();

describe('a list as people save it', () => {
  test.each([
    ['commas', csv(',')],
    ['semicolons and a byte order mark', `\ufeff${csv(';')}`],
    ['Windows-1252', iconv.encode(csv(';'), 'win1252')],
    ['UTF-16 with tabs', iconv.encode(csv('\t'), 'utf16le', { addBOM: true })],
    ['mixed line ends', csv(',').replace('\r\n', '\n')],
    ['a sep= line', `sep=;\r\n${csv(';')}`],
    ['a title and blank rows', `Members, summer 2027\r\n\r\n${csv(';').replaceAll('\r\n', '\r\n;;;\r\n')}`],
    [
      'stray spaces and capitals',
      csv(' , ').replace(/Email|\w+@example.com|Advanced/g, (word) => word.toUpperCase()),
    ],
    ['a dot in the thousands', csv(';').replace('1180', '1.180')],
    ['a comma in the thousands', csv(',').replace('1180', '"1,180"')],
  ])('%s', async (_form, file) => expect(await read(file)).toMatchObject(PEOPLE));

  test('a workbook whose list is on its second sheet, under a title', async () => {
    const table = TABLE.map(([name, email, level, rating]) => [name, email, level, Number(rating) || null]);
    const rows = await read(await workbook([['Read me']], [['Members'], [], HEADER, ...table]));
    expect(rows).toMatchObject(PEOPLE);
    expect(rows.map(({ row }) => row)).toEqual([4, 5, 6]);
  });

  test.each([
    'First Name,Last Name,Email\nAna,Ruiz,ana@x.example',
    'Name;Vorname;E-Mail;IBAN\nRuiz;Ana;ana@x.example;DE02',
    'Nombre;Apellidos;Dirección de correo electrónico\nAna;Ruiz;ana@x.example',
    'Cognome;Nome;E-mail\nRuiz;Ana;ana@x.example',
    'Name,Given Name,Family Name,E-mail 1 - Label,E-mail 1 - Value\nA,Ana,Ruiz,* Home,ana@x.example ::: b@x.example',
    'Timestamp,Username,Full name\n2027/01/02 10:00,ana@x.example,Ana Ruiz',
    'Name,Parent email,Email\nAna Ruiz,mum@x.example,Ana Ruiz <ana@x.example>',
    'Our members\nName;Email\nAna Ruiz;ana@x.example',
    'Ana\tRuiz\tana@x.example',
    'ana@x.example,Ana Ruiz',
  ])('finds the columns of %j', async (file) =>
    expect(await read(file)).toMatchObject([{ name: 'Ana Ruiz', email: 'ana@x.example', problem: null }]),
  );

  test('every row that cannot be invited says why', async () => {
    const table = [
      HEADER,
      ['Ana', 'family@x.example'],
      ['Ben', 'FAMILY@x.example'],
      [],
      ['Cy', ''],
      ['Di', 'di at x'],
      ['', 'ed@x.example'],
      ['Flo', 'flo@x.example', 'B+'],
      ['Gus', 'gus@x.example', '', '1.18'],
    ];
    expect((await read(csv(';', table))).map(({ row, problem, cause }) => [row, problem, cause])).toEqual([
      [2, null, null],
      [3, 'shared_email', '2'],
      [5, 'no_email', null],
      [6, 'bad_email', 'di at x'],
      [7, 'no_name', null],
      [8, 'bad_level', 'B+'],
      [9, 'bad_rating', '1.18'],
    ]);
  });
});

describe('what is no list', () => {
  test.each([
    ['roster_unreadable', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['roster_unreadable', zipSync({ 'notes.txt': new Uint8Array(9) })],
    ['roster_old_excel', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['roster_too_heavy', zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(41_000_000) }, { level: 1 })],
    ['roster_open_quote', 'Name,Email\n"Ana,ana@x.example\nBen,ben@x.example'],
    ['roster_too_long', 'Ana,ana@x.example\n'.repeat(6000)],
  ])('is refused as %s', async (code, file) => expect(await refusalOf(file)).toMatchObject({ code }));

  test("a stray value in a sheet's last cell is too heavy, and a mere format there is not", async () => {
    const parts = unzipSync(await workbook([HEADER, ...TABLE]));
    const SHEET = 'xl/worksheets/sheet1.xml';
    const endingIn = (cell) => {
      const xml = strFromU8(parts[SHEET]).replace('</sheetData>', `<row r="4000">${cell}</row></sheetData>`);
      return zipSync({ ...parts, [SHEET]: strToU8(xml) });
    };
    expect((await refusalOf(endingIn('<c r="XFD4000"><v>1</v></c>'))).code).toBe('roster_too_heavy');
    expect(await read(endingIn('<c r="XFD4000" s="0"/>'))).toMatchObject(PEOPLE);
  });

  test('a damaged file is read, or refused with its cause', async () => {
    const files = fc.constantFrom(Buffer.from(csv(';')), await workbook([HEADER, ...TABLE]));
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(files, damage, async (whole, changes) => {
        const file = Buffer.from(whole);
        for (const [place, byte] of changes) file[place % file.length] = byte;
        const outcome = await refusalOf(file);
        if (!Array.isArray(outcome)) expect(outcome.code).toMatch(/^roster_/);
      }),
      { seed: 24, numRuns: 100 },
    );
  });
});

test('whatever the cells hold, no row is dropped, and each row without a problem can be added', () => {
  const cell = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 50 }),
    fc.constantFrom(
      ...HEADER,
      ...TABLE.flat(),
      'Vorname',
      '1.180,5',
      '-',
      '\u200d',
      '<a@b.c>',
      'a@b.c; d@e.f',
      '@',
    ),
    fc.emailAddress(),
  );
  const tables = fc.array(fc.array(cell, { minLength: 1, maxLength: 6 }), { maxLength: 12 });
  fc.assert(
    fc.property(tables, fc.boolean(), (table, hasHeader) => {
      const lines = [...(hasHeader ? [HEADER] : []), ...table].map((cells, index) => ({
        row: index + 1,
        cells,
      }));
      const rows = rowsIn(lines);
      const ready = rows.filter(({ problem }) => !problem);

      if (hasHeader) expect(rows.map(({ row }) => row)).toEqual(lines.slice(1).map(({ row }) => row));
      expect(new Set(ready.map(({ email }) => email)).size).toBe(ready.length);
      for (const { name, email, level, rating } of ready)
        expect(rosterEndpoints.add.input.parse({ rows: [{ name, email, level, rating }] }).rows).toEqual([
          { name, email, level, rating },
        ]);
    }),
    { seed: 21, numRuns: 600 },
  );
});
