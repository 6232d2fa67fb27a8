import { randomBytes } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';

import type { ParsedInputOf } from '@/types/endpoint';
import type { inviteLinkEndpoints } from '@/types/endpoints/inviteLinks';
import type { LinkPreview } from '@/types/inviteLinks';

import type {
  ClubChange,
  ClubReading,
  MemberChange,
  MemberReading,
  Moment,
  UserChange,
} from '../../platform/context';
import { paginate } from '../../platform/paging';
import { personOf } from '../../platform/people';
import { notFound, refusal } from '../../platform/refusal';
import { lockClub } from '../../platform/transactions';
import { audit } from '../audit';
import { countSends } from '../connections';
import { findMembership, requestMembership } from '../members';

type Input<Name extends keyof typeof inviteLinkEndpoints> = ParsedInputOf<(typeof inviteLinkEndpoints)[Name]>;

const TOKEN_BYTES = 16;

/** A link approves on its maker's authority, so only for as long as they have it. */
const APPROVES = sql<boolean>`approves and exists (
  select from memberships
  where club_id = invite_links.club_id and user_id = invite_links.created_by and role = 'admin'
)`;

const linksIn = ({ db, club }: ClubReading) =>
  db
    .selectFrom('inviteLinks')
    .select(['id', 'token', 'uses', 'expiresAt', APPROVES.as('approves')])
    .select(personOf('inviteLinks.createdBy').as('createdBy'))
    .where('clubId', '=', club.id);

export async function createLink(change: MemberChange, { approves, days }: Input<'create'>) {
  const { db, club, userId, role, now, nowIso } = change;
  if (approves && role !== 'admin') throw refusal('admins_only');
  await countSends(change, 1);
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  const expiresAt = addHours(now, days * 24).toISOString();
  await db
    .insertInto('inviteLinks')
    .values({ clubId: club.id, createdBy: userId, token, approves, createdAt: nowIso, expiresAt })
    .execute();
  return linksIn(change).where('token', '=', token).executeTakeFirstOrThrow();
}

export function listLinks(reading: MemberReading, { everyone, ...page }: Input<'list'>) {
  if (everyone && reading.role !== 'admin') throw refusal('admins_only');
  const working = linksIn(reading).where('revokedAt', 'is', null).where('expiresAt', '>', reading.nowIso);
  return paginate(everyone ? working : working.where('inviteLinks.createdBy', '=', reading.userId), page, {
    by: ['seq'],
    direction: 'desc',
  });
}

export async function revokeLink(change: MemberChange, { linkId }: Input<'revoke'>) {
  const { db, userId, role, nowIso } = change;
  const link = await linksIn(change)
    .select('revokedAt')
    .where('id', '=', linkId)
    .executeTakeFirstOrThrow(notFound);
  if (link.createdBy.id !== userId && role !== 'admin') throw refusal('forbidden');
  if (link.revokedAt) return {};
  await db.updateTable('inviteLinks').set({ revokedAt: nowIso }).where('id', '=', linkId).execute();
  if (role === 'admin') await audit(change, 'link.revoked');
  return {};
}

/** For a member who leaves the club. */
export async function revokeLinksOf({ db, club, nowIso }: ClubChange, userId: string) {
  await db
    .updateTable('inviteLinks')
    .set({ revokedAt: nowIso })
    .where((where) => where.and({ clubId: club.id, createdBy: userId }))
    .where('revokedAt', 'is', null)
    .execute();
}

export const findLink = ({ db, nowIso }: Moment, { token }: Input<'preview'>) =>
  db
    .selectFrom('inviteLinks')
    .innerJoin('clubs', 'clubs.id', 'inviteLinks.clubId')
    .select([
      'clubId',
      'clubs.name as clubName',
      'clubs.logoUrl',
      'inviteLinks.createdBy',
      APPROVES.as('approves'),
      sql<LinkPreview['state']>`case
        when revoked_at is not null then 'revoked' when expires_at <= ${nowIso} then 'expired' else 'open'
      end`.as('state'),
    ])
    .where('token', '=', token)
    .executeTakeFirstOrThrow(notFound);

export async function followLink(unlocked: UserChange, input: Input<'follow'>) {
  const change = await lockClub(unlocked, (await findLink(unlocked, input)).clubId);
  // Read again under the lock: the link may just have been revoked, or its maker demoted.
  const { clubId, state, createdBy, approves } = await findLink(change, input);
  const before = await findMembership(change, change.userId);
  if (before?.status === 'active') return { clubId, status: before.status };
  if (state !== 'open') throw refusal(`link_${state}`);

  const { status } = await requestMembership(change, { invitedBy: createdBy, approved: approves });
  if (status !== before?.status) {
    await change.db
      .updateTable('inviteLinks')
      .set({ uses: sql`uses + 1` })
      .where('token', '=', input.token)
      .execute();
  }
  return { clubId, status };
}
