import { setImmediate as nextTurn } from 'node:timers/promises';

import type { ClubWrite } from './clubWrites';
import type { Outcome } from './idempotency';

/** PostgreSQL allows a transaction 64 locks on average, and each member in a group takes one. */
const GROUP_MAX = 32;

interface Waiting<Input> {
  write: ClubWrite<Input>;
  resolve(outcome?: Outcome): void;
  reject(error: unknown): void;
}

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
    await nextTurn();
  } while (line.size > before && line.size < GROUP_MAX);
}

/**
 * Group commit. A write to a quiet club goes at once. Those that arrive while it commits would only wait for
 * the club's lock, so they go next together, and share their round trips and their sync of the disk.
 */
export function inGroups<Input>(
  commit: (clubId: string, group: ClubWrite<Input>[]) => Promise<(Outcome | undefined)[]>,
) {
  const lines = new Map<string, Set<Waiting<Input>>>();

  async function serve(clubId: string, line: Set<Waiting<Input>>) {
    lines.set(clubId, line);
    while (line.size > 0) {
      const group = takeGroup(line);
      await commit(
        clubId,
        group.map(({ write }) => write),
      ).then(
        (outcomes) => group.forEach(({ resolve }, index) => resolve(outcomes[index])),
        (error: unknown) => group.forEach(({ reject }) => reject(error)),
      );
      await gather(line);
    }
    lines.delete(clubId);
  }

  return (write: ClubWrite<Input>) =>
    new Promise<Outcome | undefined>((resolve, reject) => {
      const waiting = { write, resolve, reject };
      const line = lines.get(write.clubId);
      if (line) line.add(waiting);
      else void serve(write.clubId, new Set([waiting]));
    });
}
