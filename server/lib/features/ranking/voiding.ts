import { sql } from 'kysely';

import { continueReplay, type LedgerEntry, movedBy, type Replay, startReplay } from '@/lib/rules/replay';

import { withPeople } from './ladder';
import { ratingStatesOf, saveFigures } from './ledger';
import type { ClubChange, ClubReading } from '../../platform/context';
import { manyRows } from '../../platform/database/manyRows';
import type { Db } from '../../platform/database/tables';
import type { Services } from '../../platform/services';
import { changeClub } from '../../platform/transactions';

/** How many matches one transaction rates again. The embedded database serves nobody else meanwhile. */
export const MATCHES_PER_STEP = 1000;

/** A replay, and the last row of the ledger that it has passed. */
interface Progress {
  replay: Replay;
  afterSeq: number;
}

const ENTRY = sql`seq, match_id as "matchId", player_ids as "playerIds", winner,
  ratings_before as "ratingsBefore", k_factors as "kFactors", changes`;

type Entry = LedgerEntry & { seq: number };

/** Undefined if the match is not in the ledger. */
async function startWithout({ db, club }: ClubReading, matchId: string): Promise<Progress | undefined> {
  const [found] = await manyRows<Entry & { played: Replay['played'] }>(
    db,
    sql`select ${ENTRY}, (
        with since as materialized (
          select player_ids from match_ratings
          where club_id = ${club.id} and seq >= voided.seq and player_ids && voided.player_ids)
        select json_object_agg(user_id, rated_matches - (select count(*) from since where user_id = any(player_ids)))
        from memberships where club_id = ${club.id} and user_id = any(voided.player_ids)
      ) as played
      from match_ratings as voided where match_id = ${matchId}`,
  );
  if (!found) return undefined;
  const { seq, played, ...voided } = found;
  return { replay: startReplay(voided, played), afterSeq: seq };
}

/** Moves `progress` on by one step, writing nothing. */
async function advance({ db, club }: ClubReading, progress: Progress) {
  const entries = await manyRows<Entry>(
    db,
    sql`select ${ENTRY} from match_ratings where club_id = ${club.id} and seq > ${progress.afterSeq}
      order by seq limit ${sql.lit(MATCHES_PER_STEP)}`,
  );
  progress.afterSeq = entries.at(-1)?.seq ?? progress.afterSeq;
  return { rewritten: continueReplay(progress.replay, entries), isDone: entries.length < MATCHES_PER_STEP };
}

const playersMovedBy = async (reading: ClubReading, replay: Replay) =>
  movedBy(replay, await ratingStatesOf(reading, Object.keys(replay.drifts)));

async function saveOutcome(change: ClubChange, replay: Replay) {
  const { db, club } = change;
  const states = (await playersMovedBy(change, replay)).map(({ after }) => after);
  await saveFigures(change, states);
  // For its own players it may have been the last match, and the one before is outside the replay.
  await sql`
    update memberships set (last_change, last_rated_at) = (
      select coalesce(min(changes[array_position(player_ids, user_id)]), 0), min(applied_at) from (
        select * from match_ratings where club_id = ${club.id} and user_id = any(player_ids)
        order by seq desc limit 1) as last_match)
    where club_id = ${club.id} and user_id = any(${replay.voided.playerIds}::uuid[])`.execute(db);
  await db.deleteFrom('ratingReplays').where('clubId', '=', club.id).execute();
  // What ratings were a week ago may have changed too, which the event's rows cannot carry.
  change.publish({ type: 'ranking.changed' });
}

/** Rewrites the next rows, then stores how far it came, or after the last ones the players' figures. */
async function takeStep(change: ClubChange, progress: Progress) {
  const { db, club } = change;
  const { rewritten, isDone } = await advance(change, progress);
  await sql`
    update match_ratings set
      expected_a = entry."expectedA", ratings_before = entry."ratingsBefore",
      k_factors = entry."kFactors", changes = entry.changes
    from json_to_recordset(${JSON.stringify(rewritten)})
      as entry ("matchId" uuid, "expectedA" float8, "ratingsBefore" int[], "kFactors" int[], changes int[])
    where match_id = entry."matchId"`.execute(db);
  if (isDone) await saveOutcome(change, progress.replay);
  else
    await sql`
    insert into rating_replays (club_id, after_seq, state)
    values (${club.id}, ${progress.afterSeq}, ${JSON.stringify(progress.replay)})
    on conflict (club_id) do update set after_seq = excluded.after_seq, state = excluded.state`.execute(db);
  return isDone;
}

const storedReplayOf = (db: Db, clubId: string) =>
  db.selectFrom('ratingReplays').where('clubId', '=', clubId);

/** Takes one step of the club's stored replay, if it has one, and says whether more are left. */
async function resume(change: ClubChange) {
  const stored = await storedReplayOf(change.db, change.club.id).selectAll().executeTakeFirst();
  if (!stored) return false;
  const isDone = await takeStep(change, { replay: JSON.parse(stored.state), afterSeq: stored.afterSeq });
  return !isDone;
}

/**
 * Takes a confirmed match out of the ledger, and rates the later ones as if it had never been.
 * When they are more than one step, the rest is left to `finishReplay`.
 */
export async function removeFromLedger(change: ClubChange, matchId: string) {
  // A club has one replay at a time, and this one starts from the results of the last.
  while (await resume(change));
  const progress = await startWithout(change, matchId);
  if (!progress) throw new Error(`Confirmed match ${matchId} is not in the ledger`);
  await change.db.deleteFrom('matchRatings').where('matchId', '=', matchId).execute();
  await takeStep(change, progress);
}

export const isReplaying = async (db: Db, clubId: string) =>
  Boolean(await storedReplayOf(db, clubId).select('clubId').executeTakeFirst());

// Everyone who waits for a club shares one run, so that they do not fill the pool by queueing for its lock.
const runs = new WeakMap<Services, Map<string, Promise<void>>>();

/** Takes a replay's remaining steps, each in its own transaction, so that other work gets its turn. */
export async function finishReplay(services: Services, clubId: string) {
  const running = runs.get(services) ?? new Map<string, Promise<void>>();
  runs.set(services, running);
  async function run() {
    while (await changeClub(services, clubId, resume));
  }
  while (await isReplaying(services.database.db, clubId)) {
    if (!running.has(clubId))
      running.set(
        clubId,
        run().finally(() => running.delete(clubId)),
      );
    await running.get(clubId);
  }
}

export async function previewVoid(reading: ClubReading, { matchId }: { matchId: string }) {
  const progress = await startWithout(reading, matchId);
  if (!progress) return { laterMatches: 0, players: [] };
  let laterMatches = 0;
  for (let isDone = false; !isDone;) {
    const step = await advance(reading, progress);
    laterMatches += step.rewritten.length;
    isDone = step.isDone;
  }
  const shifts = (await playersMovedBy(reading, progress.replay))
    .map(({ before, after }) => ({ userId: before.userId, from: before.rating, to: after.rating }))
    .filter(({ from, to }) => from !== to)
    .sort(
      (one, other) =>
        Math.abs(other.to - other.from) - Math.abs(one.to - one.from) ||
        one.userId.localeCompare(other.userId),
    );
  return { laterMatches, players: await withPeople(reading.db, shifts) };
}
