import { sql } from 'kysely';

import type { ParsedInputOf } from '@/types/endpoint';
import type { rosterEndpoints } from '@/types/endpoints/roster';

import { loadUser, lockHolder, markProven, type Requester, signInProven } from '../features/accounts';
import { audit } from '../features/audit';
import { type Application, requestMembership } from '../features/members';
import { setStartingRating } from '../features/ranking';
import { addEntries, claimableEntries, claimEntry, holderIsMember, readWelcome } from '../features/roster';
import { type ClubChange, type MemberChange, momentOf, type UserChange } from '../platform/context';
import { refusal } from '../platform/refusal';
import type { Job, Services, Settings } from '../platform/services';
import { changeClub, lockClub, transact } from '../platform/transactions';

type Input<Name extends keyof typeof rosterEndpoints> = ParsedInputOf<(typeof rosterEndpoints)[Name]>;

async function startAt(
  change: ClubChange,
  userId: string,
  { rating, addedBy }: { rating: number | null; addedBy: string },
) {
  if (rating && (await setStartingRating(change, userId, rating)))
    await audit({ ...change, userId: addedBy }, 'member.rated', { userId, count: rating });
}

/** Asks to join a club. Someone whose proven address is on its roster is in at once. */
export async function joinClub(
  change: ClubChange & { userId: string },
  { note, shareEmail }: Pick<Application, 'note' | 'shareEmail'> = {},
) {
  const entry = await claimEntry(change, change.userId);
  const membership = await requestMembership(change, { note, shareEmail, listed: entry !== undefined });
  if (entry) await startAt(change, change.userId, entry);
  return membership;
}

/** The link in a roster's mail proves the address, signs in and joins, in one step. */
export function acceptWelcome(
  services: Services,
  requester: Requester,
  { token, displayName, language }: Input<'accept'>,
) {
  const { settings } = services;
  return transact(services, {}, async (unlocked) => {
    const found = await readWelcome(unlocked, settings, token);
    await lockHolder(unlocked, found.email);
    const change = await lockClub(unlocked, found.clubId);
    // Read again under the locks: the entry may just have been used or removed.
    const { state, email, name, level } = await readWelcome(change, settings, token);
    if (state !== 'open') throw refusal('roster_sign_in');

    const holder = { email, displayName: displayName ?? name, level: level ?? undefined, language };
    const signIn = await signInProven(change, settings, requester, holder);
    await joinClub({ ...change, userId: signIn.user.id });
    return signIn;
  });
}

/** The same for someone who is signed in with that address already, and so keeps their password. */
export async function joinByWelcome(change: UserChange, settings: Settings, { token }: Input<'join'>) {
  const { clubId, email } = await readWelcome(change, settings, token);
  if ((await loadUser(change.db, change.userId)).email !== email) throw refusal('roster_sign_in');
  await markProven(change, change.userId);
  await joinClub(await lockClub(change, clubId));
  return { clubId };
}

/** Lists the newcomers. Those who are in already still get their place on the club's old ladder. */
export async function importRoster(change: MemberChange, services: Services, input: Input<'add'>) {
  const added = await addEntries(change, services, input);
  const { rows: members } = await sql<{ userId: string; rating: number }>`
    select distinct on (user_id) user_id, listed.rating
    from json_to_recordset(${JSON.stringify(input.rows)}) as listed (email text, rating integer)
    join users using (email) join memberships on user_id = users.id
    where club_id = ${change.club.id} and status = 'active' and email_proven_at is not null
      and rated_matches = 0 and listed.rating <> starting_rating`.execute(change.db);
  for (const { userId, rating } of members) await startAt(change, userId, { rating, addedBy: change.userId });
  return added;
}

/** Someone on a roster may come in by an invite link or an approval, and prove their address later. */
export const claimMembersEntries: Job = async (services) => {
  const found = await claimableEntries(momentOf(services.database.db, services.clock()))
    .select(['clubId', 'users.id as userId'])
    .where(holderIsMember)
    .execute();
  for (const { clubId, userId } of found) {
    await changeClub(services, clubId, async (change) => {
      const entry = await claimEntry(change, userId);
      if (entry) await startAt(change, userId, entry);
    });
  }
};
