import { sql } from 'kysely';

import type { Welcome } from '@/types/roster';

import { unseal } from '../../platform/access/seals';
import type { ClubChange, Moment, SignedIn } from '../../platform/context';
import { withdrawMails } from '../../platform/mail/queue';
import { notFound } from '../../platform/refusal';
import type { Settings } from '../../platform/services';
import { findByEmail } from '../accounts';

/** The entries that wait for someone who has proven their address, with that user. */
export const claimableEntries = ({ db, nowIso }: Moment) =>
  db
    .selectFrom('rosterEntries')
    .innerJoin('users', 'users.email', 'rosterEntries.email')
    .where('emailProvenAt', 'is not', null)
    .where('rosterEntries.userId', 'is', null)
    .where('expiresAt', '>', nowIso);

/** Those whose holder is a member by now, having come in some other way. */
export const holderIsMember = sql<boolean>`exists (select from memberships
  where club_id = roster_entries.club_id and user_id = users.id and status = 'active')`;

export async function offersFor(caller: Moment & SignedIn) {
  const clubs = await claimableEntries(caller)
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['clubId', 'clubs.name as clubName', 'logoUrl'])
    .where('users.id', '=', caller.userId)
    .where((where) => where.not(holderIsMember))
    .orderBy('clubs.searchName')
    .orderBy('clubs.id')
    .execute();
  return { clubs };
}

/** Marks the club's entry for a user's proven address as theirs, if there is one. */
export async function claimEntry(change: ClubChange, userId: string) {
  const { db, club } = change;
  const theirs = claimableEntries(change)
    .select('rosterEntries.id')
    .where('clubId', '=', club.id)
    .where('users.id', '=', userId);
  const entry = await db
    .updateTable('rosterEntries')
    .set({ userId, mailAskedBy: null })
    .where('id', 'in', theirs)
    .returning(['id', 'rating', 'addedBy'])
    .executeTakeFirst();
  if (entry) await withdrawMails(db, { subjectIds: [entry.id] });
  return entry;
}

/** What the link in an entry's mail offers. */
export async function readWelcome({ db, nowIso }: Moment, settings: Settings, token: string) {
  const { userId, ...entry } = await db
    .selectFrom('rosterEntries')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['clubId', 'clubs.name as clubName', 'logoUrl', 'rosterEntries.name', 'email', 'level', 'userId'])
    .where('rosterEntries.id', '=', unseal(settings, 'roster welcome', token))
    .where('expiresAt', '>', nowIso)
    .executeTakeFirstOrThrow(notFound);
  const holder = await findByEmail(db, entry.email);
  // A mail that lies in an inbox for months, or is passed on, must not open an account that is in use.
  const state: Welcome['state'] = userId ? 'used' : holder?.emailProvenAt ? 'hasAccount' : 'open';
  return { ...entry, state, isNew: !holder };
}
