import {
  isRepeatedConfirmation,
  type MatchRequest,
  REQUEST_OF,
  refereesOf,
  whyRefused,
} from '@/lib/rules/matchMoves';
import { seatsOf } from '@/lib/rules/matchResult';
import type { AuditAction } from '@/types/audit';
import type { Match, MatchMove, MatchStatus } from '@/types/matches';
import type { NotificationType } from '@/types/notifications';

import type { MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { announce } from '../../platform/transactions';
import { audit } from '../audit';
import { notify } from '../notifications';
import { addToLedger, removeFromLedger } from '../ranking';
import { actorOf, adminIdsOf, getMatch } from './matchRows';
import { confirmOverdue } from './overdue';
import { takeSteps } from './steps';

const OUTCOMES: Record<MatchMove, { status: MatchStatus; tells: NotificationType; ruling?: AuditAction }> = {
  confirm: { status: 'confirmed', tells: 'match.confirmed' },
  dispute: { status: 'disputed', tells: 'match.disputed' },
  withdraw: { status: 'void', tells: 'match.voided' },
  uphold: { status: 'confirmed', tells: 'match.confirmed', ruling: 'match.confirmed' },
  void: { status: 'void', tells: 'match.voided', ruling: 'match.voided' },
};

async function makeMove(change: MemberChange, match: Match, move: MatchMove, reason: string | null) {
  const { status, tells, ruling } = OUTCOMES[move];
  const { id: matchId, winner } = match;
  const { userId: actorId, nowIso } = change;
  const playerIds = seatsOf(match);

  if (match.status === 'confirmed') {
    if (!reason) throw refusal('void_needs_reason', { field: 'reason' });
    await removeFromLedger(change, matchId);
  }
  if (status === 'confirmed') await addToLedger(change, [{ matchId, playerIds, winner, appliedAt: nowIso }]);
  await takeSteps(change, status, [{ matchId, move, actorId, reason, createdAt: nowIso }]);

  await notify(change, playerIds, tells, { matchId, actorId });
  if (status === 'disputed') {
    await notify(change, refereesOf(match, await adminIdsOf(change)), 'match.toRule', { matchId, actorId });
  }
  if (ruling) await audit(change, ruling, { matchId }, reason);
  // Confirmations are frequent, and onlookers learn of them from `ranking.changed` without a refetch each.
  announce(change, ['matches'], move === 'confirm' ? playerIds : undefined);
}

/** Handles a request to confirm, dispute or void, as whichever move it stands for with this caller. */
export const answerMatch =
  (request: MatchRequest) => async (change: MemberChange, input: { matchId: string; reason?: string }) => {
    await confirmOverdue(change);
    const match = await getMatch(change, input);
    const move = match.moves.find((allowed) => REQUEST_OF[allowed] === request);
    if (move) {
      await makeMove(change, match, move, input.reason || null);
      return getMatch(change, input);
    }
    if (isRepeatedConfirmation(request, match, change.userId)) return match;
    throw refusal(whyRefused(request, match, await actorOf(change)));
  };
