import { sql } from 'kysely';

import { accountsData } from '../../features/accounts';
import { auditData } from '../../features/audit';
import { bookingData } from '../../features/booking';
import { calendarData } from '../../features/calendar';
import { connectionsData } from '../../features/connections';
import { deliveryData } from '../../features/delivery';
import { eventsData } from '../../features/events';
import { imagesData } from '../../features/images';
import { invitationsData } from '../../features/invitations';
import { inviteLinksData } from '../../features/inviteLinks';
import { matchesData } from '../../features/matches';
import { membersData } from '../../features/members';
import { newsData } from '../../features/news';
import { notificationsData } from '../../features/notifications';
import { rosterData } from '../../features/roster';
import { rotationsData } from '../../features/rotations';
import { safetyData } from '../../features/safety';
import { teamsData } from '../../features/teams';
import type { Change } from '../../platform/context';
import type { Fate } from '../../platform/personalData';

export const allPersonalData = [
  accountsData,
  imagesData,
  notificationsData,
  deliveryData,
  membersData,
  auditData,
  bookingData,
  matchesData,
  rotationsData,
  connectionsData,
  invitationsData,
  inviteLinksData,
  safetyData,
  teamsData,
  eventsData,
  newsData,
  calendarData,
  rosterData,
];

/** What account deletion does with every column that refers to a user. */
export const fates: Record<string, Fate> = Object.fromEntries(
  allPersonalData.flatMap((data) => Object.entries(data.fates)),
);

/** Erases or clears every row that refers to the user, as its feature has declared. */
export async function applyFates({ db }: Change, userId: string) {
  for (const [reference, { fate, clears }] of Object.entries(fates)) {
    const table = sql.table(reference.slice(0, reference.indexOf('.')));
    const theirs = sql`${sql.ref(reference)} = ${userId}`;
    if (fate === 'erase') await sql`delete from ${table} where ${theirs}`.execute(db);
    if (!clears) continue;
    const columns = clears.map((column) => sql.ref(column));
    await sql`update ${table} set ${sql.join(columns.map((column) => sql`${column} = null`))}
      where ${theirs} and num_nonnulls(${sql.join(columns)}) > 0`.execute(db);
  }
}
