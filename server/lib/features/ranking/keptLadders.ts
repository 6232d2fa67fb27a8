import { sql } from 'kysely';

import { dayOf } from '@/lib/rules/clubTime';
import { leadersOf, narrowed, type PeriodTally, periodStart, withChangedRows } from '@/lib/rules/ladder';
import type { ParsedInputOf } from '@/types/endpoint';
import type { rankingEndpoints } from '@/types/endpoints/ranking';
import type { Ladder } from '@/types/ranking';
import type { Topic } from '@/types/topics';

import { readLadder, talliesSince } from './ladder';
import type { ClubReading } from '../../platform/context';
import { manyRows } from '../../platform/database/manyRows';
import { RawReply } from '../../platform/http/replies';
import { clubMemory, Memory } from '../../platform/live/memory';
import type { SignalFeed } from '../../platform/live/signals';

const REMEMBERED = 100;
const OUTDATING: Topic[] = ['club', 'members', 'people'];

interface Kept {
  day: string;
  ladder: Ladder;
  /** By division. */
  replies: Map<string | undefined, RawReply>;
}

/** Answers for the ladder from memory, which each confirmation brings up to date. */
export function keptLadders(feed: SignalFeed) {
  const ladders = new Memory<Kept>(feed, REMEMBERED);
  const recallTallies = clubMemory<PeriodTally[]>(feed, 'ratings', REMEMBERED);

  feed.on('signal', (signal) => {
    if (signal.kind !== 'event') return;
    const { clubId, event } = signal;
    if (event.type === 'data.changed' && event.topics.some((topic) => OUTDATING.includes(topic)))
      ladders.forget(clubId);
    if (event.type !== 'ranking.changed') return;
    const { rows } = event;
    if (!rows) return ladders.forget(clubId);
    ladders.amend(clubId, ({ day, ladder }) => ({
      day,
      ladder: withChangedRows(ladder, rows),
      replies: new Map(),
    }));
  });

  async function ladderOf(reading: ClubReading) {
    const { club, now } = reading;
    const day = dayOf(now, club.timeZone);
    const recall = () =>
      ladders.recall(club.id, async () => ({ day, ladder: await readLadder(reading), replies: new Map() }));
    if ((await recall()).day !== day) ladders.forget(club.id);
    return recall();
  }

  return {
    async readLadder(reading: ClubReading, { division }: ParsedInputOf<typeof rankingEndpoints.ladder>) {
      const { ladder, replies } = await ladderOf(reading);
      const reply = replies.get(division) ?? new RawReply(JSON.stringify(narrowed(ladder, { division })));
      replies.set(division, reply);
      return reply;
    },

    async readLeaders(
      reading: ClubReading,
      { period, division }: ParsedInputOf<typeof rankingEndpoints.leaders>,
    ) {
      const { db, club, now } = reading;
      const since = periodStart(period, now, club.timeZone);
      const tallying = recallTallies(club.id, since, () =>
        manyRows<PeriodTally>(
          db,
          sql`select user_id as "userId", won as wins, played - won as losses, change from ${talliesSince(club.id, since)} as tally`,
        ),
      );
      const [{ ladder }, tallies] = await Promise.all([ladderOf(reading), tallying]);
      return leadersOf(narrowed(ladder, { division }), tallies);
    },
  };
}
