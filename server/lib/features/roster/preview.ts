import { type ChosenColumns, ROSTER, rosterFieldSchema, type RosterPreview } from '@/types/roster';

import { standingOf } from './entries';
import { guessColumns, splitAtHeader, widthOf } from './reading/columns';
import { readRows } from './reading/rows';
import { readSheet } from './reading/sheet';
import type { ClubReading } from '../../platform/context';
import { refusal } from '../../platform/refusal';

/** Who a file would add, and what is wrong with each other row. Nothing of it is stored or logged. */
export async function previewRoster(
  reading: ClubReading,
  file: Uint8Array,
  chosen: ChosenColumns,
): Promise<RosterPreview> {
  const { header, body } = splitAtHeader(await readSheet(file));
  if (body.length === 0) throw refusal('roster_empty');
  if (body.length > ROSTER.fileRows) throw refusal('roster_too_long', { max: ROSTER.fileRows });

  const columns = guessColumns(header, body);
  for (const field of rosterFieldSchema.options) {
    const column = chosen[field];
    if (column !== undefined) columns[field] = column === 'none' ? null : column;
  }
  const rows = readRows(body, columns);

  const known = await standingOf(
    reading,
    rows.flatMap(({ email }) => email ?? []),
  );
  return {
    columns,
    headers: Array.from(
      { length: widthOf(header, body) },
      (_, index) => header[index] || body[0]?.cells[index] || '',
    ),
    rows: rows.map((row) => ({ ...row, problem: row.problem ?? known.get(row.email ?? '') ?? null })),
  };
}
