import { Readable } from 'node:stream';

import { stringify } from 'csv-stringify/sync';

import { translators } from '@/lib/i18n/translator';
import { dayRange } from '@/lib/rules/clubTime';
import type { Days, ExportKind } from '@/types/clubData';

import { bookings, matches, members, type Sheet } from './sheets';
import type { MemberReading } from '../../platform/context';
import type { Services } from '../../platform/services';
import { changeClub } from '../../platform/transactions';
import { loadUser } from '../accounts';
import { audit } from '../audit';

const SHEETS: Record<ExportKind, Sheet> = { members, bookings, matches };
const ALL_TIME = { start: '1900-01-01T00:00:00.000Z', end: '2300-01-01T00:00:00.000Z' };

/** Excel splits a CSV file at the list separator of its region, which is a semicolon where decimals take a comma. */
const DELIMITERS = { en: ',', es: ';', it: ';' };

/** Notes the export in the audit log, and streams it in the admin's language. */
export async function exportCsv(
  services: Services,
  admin: MemberReading,
  kind: ExportKind,
  { from, to }: Partial<Days>,
) {
  const { db, club, userId } = admin;
  const start = from && dayRange(from, club.timeZone).start;
  const end = to && dayRange(to, club.timeZone).end;
  await changeClub(services, club.id, (change) =>
    audit({ ...change, userId }, `export.${kind}`, { start, end }),
  );

  const { language } = await loadUser(db, userId);
  const period = { start: start ?? ALL_TIME.start, end: end ?? ALL_TIME.end };
  async function* text() {
    // The mark tells Excel that the file is UTF-8.
    yield '\ufeff';
    for await (const rows of SHEETS[kind](admin, translators[language], period))
      yield stringify(rows, {
        delimiter: DELIMITERS[language],
        record_delimiter: 'windows',
        escape_formulas: true,
      });
  }
  return Readable.from(text(), { objectMode: false });
}
