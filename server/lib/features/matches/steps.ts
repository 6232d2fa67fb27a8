import { sql } from 'kysely';

import type { MatchMove, MatchStatus } from '@/types/matches';

import { waitsFor } from './matchRows';
import type { ClubChange } from '../../platform/context';
import { markAnswered } from '../notifications';

interface Step {
  matchId: string;
  move: MatchMove;
  actorId?: string;
  reason?: string | null;
  createdAt: string;
}

const STATUS_AFTER: Record<MatchMove, MatchStatus> = {
  confirm: 'confirmed',
  uphold: 'confirmed',
  dispute: 'disputed',
  withdraw: 'void',
  void: 'void',
};

/** A rotation asks each player once, so they have answered when none of its games waits for them. */
async function closeRotationQuestions(change: ClubChange, rotationId: string) {
  const players = await change.db
    .selectFrom('matches')
    .innerJoin('matchPlayers', 'matchPlayers.matchId', 'matches.id')
    .select('userId')
    .where('rotationId', '=', rotationId)
    .groupBy('userId')
    .having(sql<boolean>`not bool_or(${waitsFor(sql.ref('matchPlayers.userId'))})`)
    .execute();
  const userIds = players.map(({ userId }) => userId);
  await markAnswered(change, ['rotation.toConfirm', 'rotation.reminder'], { rotationId }, userIds);
}

/** Moves matches on, notes for each how that came about, and closes what was asked about them. */
export async function takeSteps(change: ClubChange, steps: readonly Step[]) {
  const rows = steps.map((step) => ({ ...step, status: STATUS_AFTER[step.move] }));
  const { rows: moved } = await sql<{ rotationId: string | null }>`
    with step as (
      select * from json_to_recordset(${JSON.stringify(rows)})
        as step ("matchId" uuid, move text, "actorId" uuid, reason text, "createdAt" timestamptz, status text)
    ), noted as (
      insert into match_steps (match_id, move, actor_id, reason, created_at)
      select "matchId", move, "actorId", reason, "createdAt" from step
    )
    update matches set status = step.status from step where id = "matchId" returning rotation_id`.execute(
    change.db,
  );

  const subjects = steps.map(({ matchId }) => ({ matchId }));
  await markAnswered(change, ['match.toConfirm', 'match.reminder', 'match.toRule'], subjects);
  for (const rotationId of new Set(moved.flatMap((match) => match.rotationId ?? []))) {
    await closeRotationQuestions(change, rotationId);
  }
}
