import { sql } from 'kysely';

import { HOURS_OF_WARNING, whoMayDispute } from '@/lib/rules/matchMoves';
import { minutesAfter } from '@/lib/rules/ranges';

import { pendingMatches, withLineups } from './matchRows';
import type { ClubChange } from '../../platform/context';
import { markAnswered, notify, notifyEach } from '../notifications';

/** Condition on a pending match: its players are due a warning. */
export const needsReminder = (nowIso: string) =>
  sql<boolean>`(not reminded and confirms_at <= ${minutesAfter(nowIso, HOURS_OF_WARNING * 60)})`;

/** Warns those who can still answer. A rotation's first game that is due speaks for all of them. */
export async function remindOfResults(change: ClubChange) {
  const isDue = needsReminder(change.nowIso);
  const dueRotations = pendingMatches(change).clearSelect().select('rotationId').where(isDue);
  const due = withLineups(
    await pendingMatches(change)
      .where(sql<boolean>`(${isDue} or not reminded and rotation_id in ${dueRotations})`)
      .execute(),
  );
  await change.db
    .updateTable('matches')
    .set({ reminded: true })
    .where(sql<boolean>`id = any(${due.map((match) => match.matchId)}::uuid[])`)
    .execute();

  const single = due.filter((match) => !match.rotationId);
  await markAnswered(
    change,
    'match.toConfirm',
    single.map(({ matchId }) => ({ matchId })),
  );
  await notifyEach(
    change,
    'match.reminder',
    single.map((match) => ({
      recipients: whoMayDispute(match),
      references: { matchId: match.matchId, start: match.confirmsAt },
    })),
  );

  for (const rotationId of new Set(due.flatMap((match) => match.rotationId ?? []))) {
    const games = due.filter((match) => match.rotationId === rotationId);
    const recipients = games.flatMap(whoMayDispute);
    await markAnswered(change, 'rotation.toConfirm', { rotationId }, recipients);
    await notify(change, recipients, 'rotation.reminder', { rotationId, start: games[0]?.confirmsAt });
  }
}
