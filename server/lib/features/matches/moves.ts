import {
  isRepeatedConfirmation,
  type MatchRequest,
  REQUEST_OF,
  refereesOf,
  whyRefused,
} from '@/lib/rules/matchMoves';
import { seatsOf } from '@/lib/rules/matchResult';
import type { Match } from '@/types/matches';

import { confirmOverdue, confirmWaiting } from './confirming';
import { actorOf, adminIdsOf, getMatch } from './matchRows';
import { takeSteps } from './steps';
import type { MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { audit } from '../audit';
import { notify } from '../notifications';
import { addToLedger, removeFromLedger } from '../ranking';

const NOTICE_OF = {
  dispute: 'match.disputed',
  withdraw: 'match.voided',
  uphold: 'match.confirmed',
  void: 'match.voided',
} as const;

/** A player's objection, or an admin's ruling. */
async function makeMove(
  change: MemberChange,
  match: Match,
  move: keyof typeof NOTICE_OF,
  reason: string | null,
) {
  const { id: matchId, winner } = match;
  const { userId: actorId, nowIso } = change;
  const playerIds = seatsOf(match);

  if (match.status === 'confirmed') {
    if (!reason) throw refusal('void_needs_reason', { field: 'reason' });
    await removeFromLedger(change, matchId);
  }
  if (move === 'uphold') await addToLedger(change, [{ matchId, playerIds, winner, appliedAt: nowIso }]);
  await takeSteps(change, [{ matchId, move, actorId, reason, createdAt: nowIso }]);

  await notify(change, [...playerIds, match.recordedBy], NOTICE_OF[move], { matchId, actorId });
  if (move === 'dispute') {
    await notify(change, refereesOf(match, await adminIdsOf(change)), 'match.toRule', { matchId, actorId });
  }
  if (move === 'uphold' || move === 'void') await audit(change, NOTICE_OF[move], { matchId }, reason);
}

/** Handles a request to confirm, dispute or void, as whichever move it stands for with this caller. */
export const answerMatch =
  (request: MatchRequest) => async (change: MemberChange, input: { matchId: string; reason?: string }) => {
    await confirmOverdue(change);
    const match = await getMatch(change, input);
    if (isRepeatedConfirmation(request, match, change.userId)) return match;
    const move = match.moves.find((allowed) => REQUEST_OF[allowed] === request);
    if (!move) throw refusal(whyRefused(request, match, await actorOf(change)));

    if (move === 'confirm') await confirmWaiting(change, [match.id]);
    else await makeMove(change, match, move, input.reason || null);
    return getMatch(change, input);
  };

/** Takes back a pending result because a corrected one takes its place. */
export const withdrawForCorrection = (change: MemberChange, matchId: string) =>
  takeSteps(change, [{ matchId, move: 'withdraw', actorId: change.userId, createdAt: change.nowIso }]);
