import { sql } from 'kysely';

import { currentSince, MATCH_PLACES } from '@/lib/rules/invitations';
import type { ParsedInputOf } from '@/types/endpoint';
import type { Invitation, invitationEndpoints } from '@/types/invitations';
import type { Person } from '@/types/people';

import type { ClubReading, MemberReading, Moment } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { personOf } from '../../platform/people';
import { notFound } from '../../platform/refusal';
import { involves } from '../relations';

const statusNow = ({ nowIso }: Moment) => sql<Invitation['status']>`case
  when invitations.status = 'pending' and invitations.starts_at <= ${nowIso} then 'expired'
  else invitations.status end`;

/** From-clause for the accepted invitations to the same match as the row at hand. */
const ACCEPTED_ALONGSIDE = sql`invitations sibling
  where sibling.from_id = invitations.from_id and sibling.starts_at = invitations.starts_at
    and sibling.club_id = invitations.club_id and sibling.kind = 'match' and sibling.status = 'accepted'
    and sibling.booking_id is not distinct from invitations.booking_id`;

const PLAYERS = sql<Person[]>`(
  select json_agg(${personOf('seated.userId')} order by seated.seq) from (
    select coalesce(booking.owner_id, invitations.from_id) as user_id, 0 as seq
    union all
    select user_id, seq from booking_players where booking_id = booking.id
    union all
    select sibling.to_id, sibling.seq from ${ACCEPTED_ALONGSIDE} and booking.id is null
  ) seated)`;

const IS_FULL = sql<boolean>`coalesce(
  (select count(*) from booking_players where booking_id = booking.id) >= booking.players_needed
  or (select count(*) from ${ACCEPTED_ALONGSIDE}) >= case invitations.format
    when 'singles' then ${sql.lit(MATCH_PLACES.singles)} when 'doubles' then ${sql.lit(MATCH_PLACES.doubles)} end,
  false)`;

const RESULT_ID = sql<string | null>`(
  select id from (
    select id, seq, status from matches where booking_id = invitations.booking_id
    union all
    select id, seq, status from matches
    where invitation_id = any(array(select sibling.id from ${ACCEPTED_ALONGSIDE}) || invitations.id)
  ) results where status <> 'void' order by seq desc limit 1)`;

const invitationsIn = (reading: ClubReading) =>
  reading.db
    .selectFrom('invitations')
    .leftJoin('reservations as booking', 'booking.id', 'invitations.bookingId')
    .leftJoin('courts', 'courts.id', 'booking.courtId')
    .select([
      'invitations.id',
      'invitations.kind',
      'invitations.format',
      'invitations.startsAt as start',
      'booking.endsAt as end',
      'invitations.bookingId',
      'courts.name as courtName',
      'invitations.note',
      'invitations.createdAt',
      statusNow(reading).as('status'),
      personOf('invitations.fromId').as('from'),
      personOf('invitations.toId').as('to'),
      PLAYERS.as('players'),
      IS_FULL.as('full'),
      RESULT_ID.as('matchId'),
    ])
    .where('invitations.clubId', '=', reading.club.id);

export const invitationsById = (reading: ClubReading, ids: string[]) =>
  invitationsIn(reading).where('invitations.id', 'in', ids).orderBy('invitations.seq');

/** An invitation is its two members' business: for anyone else it is not there. */
export const findInvitation = (
  reading: MemberReading,
  { invitationId }: { invitationId: string },
): Promise<Invitation> =>
  invitationsById(reading, [invitationId]).where(involves(reading.userId)).executeTakeFirstOrThrow(notFound);

/** An answer is due from the caller, or an agreed match lacks its court, or its result once it has begun. */
const isWaiting = ({ userId, nowIso }: MemberReading) => sql<boolean>`case
  when invitations.status = 'pending' then to_id = ${userId} and invitations.starts_at > ${nowIso}
  when invitations.status <> 'accepted' or invitations.kind <> 'match' then false
  when invitations.starts_at > ${nowIso} then booking.id is null
  else ${RESULT_ID} is null end`;

export function listInvitations(
  reading: MemberReading,
  { box, status, view, bookingId, ...page }: ParsedInputOf<typeof invitationEndpoints.list>,
) {
  let invitations = invitationsIn(reading).where(involves(reading.userId));
  if (box) invitations = invitations.where(box === 'sent' ? 'fromId' : 'toId', '=', reading.userId);
  if (status) invitations = invitations.where(statusNow(reading), '=', status);
  if (bookingId) invitations = invitations.where('invitations.bookingId', '=', bookingId);
  if (!view) return paginate(invitations, page, { by: ['invitations.seq'], direction: 'desc' });

  const since = currentSince(reading.now);
  invitations = invitations.where('invitations.startsAt', view === 'earlier' ? '<=' : '>', since);
  if (view === 'waiting') invitations = invitations.where(isWaiting(reading));
  return paginate(invitations, page, {
    by: ['invitations.startsAt', 'invitations.seq'],
    direction: view === 'earlier' ? 'desc' : 'asc',
  });
}
