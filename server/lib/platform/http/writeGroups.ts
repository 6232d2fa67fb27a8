import { setImmediate as nextTurn } from 'node:timers/promises';

import type { ClubWrite } from './clubWrites';
import type { Outcome } from './idempotency';

/** PostgreSQL allows a transaction 64 locks on average, and each member in a group takes one. */
const GROUP_MAX = 32;
/** A line of this many waits for no more. */
const WORTH_A_COMMIT = 6;
/** While one group waits for the database, the server works on another. More lanes would only make the groups smaller. */
const LANES = 2;

interface Waiting<Input> {
  write: ClubWrite<Input>;
  resolve(outcome?: Outcome): void;
  reject(error: unknown): void;
}

/** Ids are random, so their first digits spread them evenly. */
const laneOf = ({ partId = '0' }: ClubWrite<unknown>) => parseInt(partId.slice(0, 8), 16) % LANES;

/** Removes the next group from a line: the first write of each member in it, in order of arrival. */
function takeGroup<Input>(line: Set<Waiting<Input>>) {
  const byMember = new Map<string, Waiting<Input>>();
  for (const waiting of line) {
    const { userId } = waiting.write.signedIn;
    if (byMember.size === GROUP_MAX) break;
    if (byMember.has(userId)) continue;
    byMember.set(userId, waiting);
    line.delete(waiting);
  }
  return [...byMember.values()];
}

/** Lets the requests that have already reached the server join the line. */
async function gather(line: Set<unknown>) {
  let before;
  do {
    before = line.size;
    // A request is read in one turn, and let in during the next.
    await nextTurn();
    await nextTurn();
  } while (line.size > before && line.size < GROUP_MAX);
}

/**
 * Group commit. A write to a quiet club goes at once. Those that arrive while it commits would only wait for
 * its locks, so they go next together, and share their round trips and their sync of the disk.
 * On a parallel database a club has several such lanes. Each part keeps to one, so its writes keep their order.
 */
export function inGroups<Input>(
  commit: (clubId: string, group: ClubWrite<Input>[]) => Promise<(Outcome | undefined)[]>,
  isParallel: boolean,
) {
  const lines = new Map<string, Set<Waiting<Input>>>();

  async function serve(clubId: string, lane: string, line: Set<Waiting<Input>>) {
    lines.set(lane, line);
    while (line.size > 0) {
      const group = takeGroup(line);
      await commit(
        clubId,
        group.map(({ write }) => write),
      ).then(
        // A turn later, so that the database works on the next group while these are answered.
        (outcomes) => setImmediate(() => group.forEach(({ resolve }, index) => resolve(outcomes[index]))),
        (error: unknown) => group.forEach(({ reject }) => reject(error)),
      );
      if (line.size < WORTH_A_COMMIT) await gather(line);
    }
    lines.delete(lane);
  }

  return (write: ClubWrite<Input>) =>
    new Promise<Outcome | undefined>((resolve, reject) => {
      const waiting = { write, resolve, reject };
      const lane = `${write.clubId} ${isParallel ? laneOf(write) : 0}`;
      const line = lines.get(lane);
      if (line) line.add(waiting);
      else void serve(write.clubId, lane, new Set([waiting]));
    });
}
