import path from 'node:path';

import { Piscina } from 'piscina';

import type { ErrorCode } from '@/types/errors';
import { ROSTER } from '@/types/roster';

import { refusal } from '../../../platform/refusal';

/** A row that is not blank, with its number in the file. */
export interface Line {
  row: number;
  cells: string[];
}

export type Sheet = { lines: Line[] } | { refusal: ErrorCode; row?: number };

/** Room for a title and the header, above the people. */
export const HEAD_LINES = 30;
const PATIENCE_MS = 8000;
const WAITING_MAX = 8;

// One file at a time, off the main thread. A file that outgrows the heap ends only its worker.
const worker = new Piscina({
  filename: path.join(__dirname, 'sheetWorker.cjs'),
  execArgv: [],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 192 },
});

const isTooHeavy = ({ name, code }: NodeJS.ErrnoException) =>
  name === 'AbortError' || code === 'ERR_WORKER_OUT_OF_MEMORY';

/** The rows of a CSV or XLSX file, as text. */
export async function readSheet(file: Uint8Array) {
  if (worker.queueSize >= WAITING_MAX) throw refusal('unavailable');
  const sheet: Sheet = await worker
    .run({ file, rowsMax: ROSTER.fileRows + HEAD_LINES }, { signal: AbortSignal.timeout(PATIENCE_MS) })
    .catch((error: Error) => ({ refusal: isTooHeavy(error) ? 'roster_too_heavy' : 'roster_unreadable' }));
  if ('refusal' in sheet) throw refusal(sheet.refusal, { row: sheet.row, max: ROSTER.fileRows });
  return sheet.lines;
}
