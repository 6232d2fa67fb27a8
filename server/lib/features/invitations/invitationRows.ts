import { sql } from 'kysely';

import { currentSince, freePlaces } from '@/lib/rules/invitations';
import type { ParsedInputOf } from '@/types/endpoint';
import type { invitationEndpoints } from '@/types/endpoints/invitations';
import type { Invitation } from '@/types/invitations';

import { type Game, isTo, keyOf, loadGames, matchesOf, playerIdsOf } from './games';
import type { ClubReading, MemberReading, Moment } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { personOf } from '../../platform/people';
import { notFound } from '../../platform/refusal';
import { blockedIds, involves } from '../relations';

const statusNow = ({ nowIso }: Moment) => sql<Invitation['status']>`case
  when status = 'pending' and starts_at <= ${nowIso} then 'expired' else status end`;

const PLACE_IN_LINE = sql<number | null>`case when standby_seq is not null then (
  select count(*) from invitations as ahead
  where (ahead.agreed_match_id = invitations.agreed_match_id or ahead.booking_id = invitations.booking_id)
    and ahead.standby_seq <= invitations.standby_seq) end`;

const RESULT_ID = sql<string | null>`(
  select id from matches
  where (agreed_match_id = invitations.agreed_match_id or booking_id = invitations.booking_id) and status <> 'void'
  order by seq desc limit 1)`;

const invitationsIn = (reading: ClubReading) =>
  reading.db
    .selectFrom('invitations')
    .select([
      'id',
      'kind',
      'format',
      'agreedMatchId',
      'bookingId',
      'note',
      'createdAt',
      statusNow(reading).as('status'),
      personOf('invitations.fromId').as('from'),
      personOf('invitations.toId').as('to'),
      PLACE_IN_LINE.as('standby'),
      sql<boolean>`nudged_at is not null`.as('nudged'),
      RESULT_ID.as('matchId'),
    ])
    .where('clubId', '=', reading.club.id);

type Row = Awaited<ReturnType<ReturnType<typeof invitationsIn>['execute']>>[number];

/** Adds what each row's game says. Whoever is not in a game doesn't learn that a blocked member is. */
async function withGames(reading: MemberReading, rows: Row[]): Promise<Invitation[]> {
  if (rows.length === 0) return [];
  const gameOf = await loadGames(reading, rows);
  const blocked = await blockedIds(reading.db, reading.club.id, reading.userId);
  return rows.map((row) => {
    const game = gameOf(row);
    const { start, booking, players, offeredTimes } = game;
    const plays = playerIdsOf(game).includes(reading.userId);
    return {
      ...row,
      ...keyOf(game),
      start,
      end: booking?.end ?? null,
      courtName: booking?.courtName ?? null,
      players: players.filter(({ id }) => plays || !blocked.includes(id)),
      full: freePlaces(game) === 0,
      offeredTimes: offeredTimes.map((time) => ({
        start: time.start,
        suits: time.tickedBy.includes(row.id),
      })),
    };
  });
}

export const invitationsById = async (reading: MemberReading, ids: string[]) =>
  withGames(reading, await invitationsIn(reading).where('id', 'in', ids).orderBy('seq').execute());

/** Each invitee's latest invitation to a game. */
export async function invitationsTo(reading: MemberReading, game: Game) {
  const latest = reading.db.selectFrom('invitations').select(sql`max(seq)`.as('seq'));
  const rows = await invitationsIn(reading)
    .where(isTo(game))
    .where(sql<boolean>`(seq in ${latest.where(isTo(game)).groupBy('toId')} or status = 'pending')`)
    .orderBy('seq')
    .execute();
  return withGames(reading, rows);
}

/** Only its two members may read or act on a single invitation: for anyone else it is not there. */
export async function findInvitation(reading: MemberReading, { invitationId }: { invitationId: string }) {
  const rows = await invitationsIn(reading)
    .where('id', '=', invitationId)
    .where(involves(reading.userId))
    .execute();
  const [invitation] = await withGames(reading, rows);
  if (!invitation) throw notFound();
  return invitation;
}

/** An answer is due from the caller, or their match lacks its court, or its result once it has begun. */
const isWaiting = ({ userId, nowIso }: MemberReading) => sql<boolean>`case
  when status = 'pending' then to_id = ${userId} and starts_at > ${nowIso}
    and (standby_seq is null or place_offered_at is not null)
    and not exists (select from offered_times
      where agreed_match_id = invitations.agreed_match_id and invitations.id = any(ticked_by))
  when status <> 'accepted' or agreed_match_id is null then false
  when agreed_match_id not in ${matchesOf(userId)} then false
  when starts_at > ${nowIso} then booking_id is null
  else ${RESULT_ID} is null end`;

function pageOfRows(
  reading: MemberReading,
  { box, status, view, bookingId, ...page }: ParsedInputOf<typeof invitationEndpoints.list>,
) {
  let invitations = invitationsIn(reading).where(involves(reading.userId));
  if (box) invitations = invitations.where(box === 'sent' ? 'fromId' : 'toId', '=', reading.userId);
  if (status) invitations = invitations.where(statusNow(reading), '=', status);
  if (bookingId) invitations = invitations.where('bookingId', '=', bookingId);
  if (!view) return paginate(invitations, page, { by: ['invitations.seq'], direction: 'desc' });

  invitations = invitations.where('startsAt', view === 'earlier' ? '<=' : '>', currentSince(reading.now));
  if (view === 'waiting') invitations = invitations.where(isWaiting(reading));
  return paginate(invitations, page, {
    by: ['invitations.startsAt', 'invitations.seq'],
    direction: view === 'earlier' ? 'desc' : 'asc',
  });
}

export async function listInvitations(
  reading: MemberReading,
  filter: ParsedInputOf<typeof invitationEndpoints.list>,
) {
  const { items, nextCursor } = await pageOfRows(reading, filter);
  return { items: await withGames(reading, items), nextCursor };
}
