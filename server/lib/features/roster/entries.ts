import { addDays } from 'date-fns/addDays';
import { type Expression, sql, type SqlBool } from 'kysely';

import { foldForSearch } from '@/lib/rules/search';
import type { ParsedInputOf } from '@/types/endpoint';
import type { rosterEndpoints } from '@/types/endpoints/roster';
import { ROSTER, type RosterEntry } from '@/types/roster';

import { digestOf } from './addressDigest';
import { mayBeMailed, queueAskedMails } from './mailing';
import type { Change, ClubChange, ClubReading, MemberChange } from '../../platform/context';
import { withdrawMails } from '../../platform/mail/queue';
import { paginate } from '../../platform/paging';
import { nameContains } from '../../platform/people';
import { refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { loadUser } from '../accounts';
import { audit } from '../audit';

type Input<Name extends keyof typeof rosterEndpoints> = ParsedInputOf<(typeof rosterEndpoints)[Name]>;

const isQueued = sql<boolean>`(mail_asked_by is not null
  or exists (select from queued_mails where subject_id = roster_entries.id))`;
const isRemindable = sql<boolean>`user_id is null and not ${isQueued} and ${mayBeMailed}`;

/** Which of these addresses the club has already. It says nothing of accounts outside the club. */
export async function standingOf({ db, club }: ClubReading, emails: string[]) {
  const { rows } = await sql<{ email: string; standing: 'already_listed' | 'already_member' }>`
    select email, 'already_listed' as standing from roster_entries
    where club_id = ${club.id} and email = any(${emails}::text[])
    union all
    select email, 'already_member' from users join memberships on user_id = users.id
    where club_id = ${club.id} and status = 'active' and email = any(${emails}::text[])
    order by standing`.execute(db);
  return new Map(rows.map(({ email, standing }) => [email, standing]));
}

export const rosterProgress = ({ db, club }: ClubReading) => {
  const count = (condition: Expression<SqlBool>) =>
    sql<number>`count(*) filter (where ${condition})::integer`;
  return db
    .selectFrom('rosterEntries')
    .select([
      count(sql`user_id is not null`).as('joined'),
      count(sql`user_id is null`).as('waiting'),
      count(isQueued).as('queued'),
      count(isRemindable).as('remindable'),
    ])
    .where('clubId', '=', club.id)
    .executeTakeFirstOrThrow();
};

export const listRoster = ({ db, club }: ClubReading, { q, show, ...page }: Input<'list'>) =>
  paginate(
    db
      .selectFrom('rosterEntries')
      .select(['id', 'name', 'email', 'expiresAt', sql<boolean>`user_id is not null`.as('joined')])
      .select(
        sql<RosterEntry['mail']>`case when ${isQueued} then 'queued'
          when mails = 0 then 'none' when mails = 1 then 'sent' else 'reminded' end`.as('mail'),
      )
      .where('clubId', '=', club.id)
      .where('userId', show === 'joined' ? 'is not' : 'is', null)
      .where(nameContains('searchName', q)),
    page,
    { by: ['searchName', 'id'], direction: 'asc' },
  );

/** Only someone who has proven their own address may have others' stored and mailed. */
async function requireSender({ db, userId }: MemberChange, { mailer }: Services, sendsMail: boolean) {
  if (sendsMail && !mailer) throw refusal('roster_mail_off');
  if (!(await loadUser(db, userId)).emailProven) throw refusal('email_unproven');
}

async function askForMails(change: MemberChange, { settings }: Services, which: Expression<SqlBool>) {
  const { numUpdatedRows } = await change.db
    .updateTable('rosterEntries')
    .set({ mailAskedBy: change.userId })
    .where('clubId', '=', change.club.id)
    .where(which)
    .where(isRemindable)
    .executeTakeFirstOrThrow();
  await queueAskedMails(change, settings, change.userId);
  return Number(numUpdatedRows);
}

export async function addEntries(change: MemberChange, services: Services, { rows, mail }: Input<'add'>) {
  const { db, club, userId, now } = change;
  await requireSender(change, services, mail);
  const known = await standingOf(
    change,
    rows.map(({ email }) => email),
  );
  const fresh = rows
    .filter(({ email }) => !known.has(email))
    .map((row) => ({ ...row, digest: digestOf(row.email), folded: foldForSearch(row.name) }));
  if (fresh.length === 0) return { added: 0 };

  const { rows: added } = await sql<{ id: string }>`
    insert into roster_entries (club_id, added_by, expires_at, email, address_digest, name, search_name, level, rating)
    select ${club.id}, ${userId}, ${addDays(now, ROSTER.days).toISOString()}, *
    from json_to_recordset(${JSON.stringify(fresh)})
      as fresh (email text, digest text, name text, folded text, level text, rating integer)
    on conflict do nothing returning id`.execute(db);
  if ((await rosterProgress(change)).waiting > ROSTER.waitingEntries)
    throw refusal('roster_full', { max: ROSTER.waitingEntries });

  if (mail) await askForMails(change, services, sql`id = any(${added.map(({ id }) => id)}::uuid[])`);
  await audit(change, 'roster.imported', { count: added.length });
  return { added: added.length };
}

export async function remind(change: MemberChange, services: Services, { entryId }: Input<'remind'>) {
  await requireSender(change, services, true);
  const reminded = await askForMails(change, services, entryId ? sql`id = ${entryId}` : sql`true`);
  if (reminded === 0) throw refusal('roster_reminded');
  return { reminded };
}

/** Erases entries, with their mail that has not left yet. */
export async function eraseEntries({ db }: Change, which: Expression<SqlBool>) {
  const erased = await db.deleteFrom('rosterEntries').where(which).returning('id').execute();
  if (erased.length > 0) await withdrawMails(db, { subjectIds: erased.map(({ id }) => id) });
  return erased.length;
}

export async function removeEntry(change: MemberChange, { entryId }: Input<'remove'>) {
  if ((await eraseEntries(change, sql`id = ${entryId} and club_id = ${change.club.id}`)) === 0)
    throw refusal('not_found');
  await audit(change, 'roster.removed');
  return {};
}

/** Someone who has left or been turned down is no longer let in by the list. */
export const takeOffRoster = (change: ClubChange, userId: string) =>
  eraseEntries(
    change,
    sql`club_id = ${change.club.id} and (user_id = ${userId}
      or email = (select email from users where id = ${userId} and email_proven_at is not null))`,
  );

export const dropRoster = (change: ClubChange) => eraseEntries(change, sql`club_id = ${change.club.id}`);

/** Erases an address from every club's roster. A refusal of roster mail stays, as its holder asked. */
export async function eraseFromRosters(change: Change, email: string) {
  await eraseEntries(change, sql`email = ${email}`);
  await change.db
    .updateTable('rosterMails')
    .set({ addressDigest: null })
    .where('addressDigest', '=', digestOf(email))
    .execute();
}
