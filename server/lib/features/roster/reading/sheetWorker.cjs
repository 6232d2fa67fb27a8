// Runs in a worker thread with a bounded heap, which loads it without the TypeScript loader.
const { buffer } = require('node:stream/consumers');

const chardet = require('chardet');
const iconv = require('iconv-lite');
const Papa = require('papaparse');
const { default: readWorkbook } = require('read-excel-file/node');
const yauzl = require('yauzl');

const ZIP = Buffer.from('PK\x03\x04', 'latin1');
const OLD_OFFICE = Buffer.from('d0cf11e0', 'hex');
const UNPACKED_MAX = 40_000_000;
const CELLS_MAX = 5_000_000;
/** A cell that has only a format closes itself, and costs nothing. */
const FILLED_CELL = /<c r="([A-Z]{1,3})(\d{1,7})"[^<>/]*>/g;
const COLUMNS_MAX = 200;
const CELL_MAX = 300;

/** @typedef {import('./sheet').Sheet} Sheet */

/** The cells from A1 to a sheet's furthest values, each of which the reader will make. @param {string} xml */
function cellsSpannedBy(xml) {
  let [rows, columns] = [0, 0];
  for (const [, letters = '', row] of xml.matchAll(FILLED_CELL)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    [rows, columns] = [Math.max(rows, Number(row)), Math.max(columns, column)];
  }
  return rows * columns;
}

/** Counts what a workbook really unpacks to, whatever its index says, and stops at a limit. @param {Buffer} bytes */
async function isTooHeavy(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  let [size, cells] = [0, 0];
  for await (const entry of zip.eachEntry()) {
    if (size + entry.uncompressedSize > UNPACKED_MAX) return true;
    const part = await buffer(await zip.openReadStreamPromise(entry));
    size += part.length;
    cells += cellsSpannedBy(part.toString('latin1'));
    if (cells > CELLS_MAX) return true;
  }
  return false;
}

/** @param {Buffer} bytes @returns {Promise<{ table: unknown[][] } | Sheet>} */
async function fromWorkbook(bytes) {
  if (await isTooHeavy(bytes)) return { refusal: 'roster_too_heavy' };
  const tables = (await readWorkbook(bytes)).map(({ data }) => data);
  const addressesIn = (/** @type {unknown[][]} */ table) =>
    table.filter((cells) => cells.some((cell) => String(cell).includes('@'))).length;
  return { table: tables.sort((a, b) => addressesIn(b) - addressesIn(a))[0] ?? [] };
}

/** @param {Buffer} bytes @returns {{ table: unknown[][] } | Sheet} */
function fromText(bytes) {
  const text = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8').replace(/\r\n?/g, '\n');
  if (text.includes('\0')) return { refusal: 'roster_unreadable' };
  // The list itself, from the row above its first address, shows the delimiter. A title has none.
  const rows = text.split(/\n+/);
  const list = rows.slice(Math.max(0, rows.findIndex((row) => row.includes('@')) - 1)).join('\n');
  const { delimiter } = Papa.parse(list, { skipEmptyLines: 'greedy', comments: 'sep=', preview: 1 }).meta;
  // Blank rows keep their place, so that a row's number is the one that a spreadsheet shows.
  const { data, errors } = Papa.parse(text, { delimiter, comments: 'sep=' });
  const openQuote = errors.find(({ code }) => code === 'MissingQuotes');
  return openQuote ? { refusal: 'roster_open_quote', row: (openQuote.row ?? 0) + 1 } : { table: data };
}

/** @param {{ file: Uint8Array, rowsMax: number }} task @returns {Promise<Sheet>} */
module.exports = async ({ file, rowsMax }) => {
  const bytes = Buffer.from(file);
  const startsWith = (/** @type {Buffer} */ mark) => mark.equals(bytes.subarray(0, mark.length));
  if (startsWith(OLD_OFFICE)) return { refusal: 'roster_old_excel' };
  const read = startsWith(ZIP) ? await fromWorkbook(bytes) : fromText(bytes);
  if (!('table' in read)) return read;

  const lines = [];
  for (const [index, row] of read.table.entries()) {
    const cells = row.slice(0, COLUMNS_MAX).map((cell) =>
      String(cell ?? '')
        .trim()
        .slice(0, CELL_MAX),
    );
    if (cells.some(Boolean)) lines.push({ row: index + 1, cells });
    if (lines.length > rowsMax) return { refusal: 'roster_too_long' };
  }
  return { lines };
};
