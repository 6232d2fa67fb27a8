import type { ErrorCode } from '@/types/errors';
import type { MatchMove, MatchStatus } from '@/types/matches';

import { type Lineup, sideOf } from './matchResult';

export const HOURS_TO_ANSWER = 48;

interface OpenMatch extends Lineup {
  status: MatchStatus;
  recordedBy: string;
}

export interface MatchActor {
  userId: string;
  /** The club's admins. It may be empty when the actor is not one of them. */
  adminIds: readonly string[];
}

function isOpponent(match: OpenMatch, userId: string) {
  const side = sideOf(match, userId);
  return side !== null && side !== sideOf(match, match.recordedBy);
}

/** The admins who may rule on a match: those who did not play in it, or all when every one did. */
export function refereesOf(match: Lineup, adminIds: readonly string[]) {
  const uninvolved = adminIds.filter((id) => sideOf(match, id) === null);
  return uninvolved.length > 0 ? uninvolved : adminIds;
}

/** What a member may do with a match now. An overdue match must have been confirmed first. */
export function movesFor(match: OpenMatch, { userId, adminIds }: MatchActor): MatchMove[] {
  if (match.status === 'pending') {
    if (match.recordedBy === userId) return ['withdraw'];
    return isOpponent(match, userId) ? ['confirm', 'dispute'] : [];
  }
  if (match.status === 'void' || !refereesOf(match, adminIds).includes(userId)) return [];
  return match.status === 'disputed' ? ['uphold', 'void'] : ['void'];
}

/** The route through which each move is asked for. */
export const REQUEST_OF = {
  confirm: 'confirm',
  uphold: 'confirm',
  dispute: 'dispute',
  withdraw: 'void',
  void: 'void',
} as const satisfies Record<MatchMove, string>;
export type MatchRequest = (typeof REQUEST_OF)[MatchMove];

/** An opponent who confirms after their partner, or after the 48 h, has what they asked for. */
export const isRepeatedConfirmation = (request: MatchRequest, match: OpenMatch, userId: string) =>
  request === 'confirm' && match.status === 'confirmed' && isOpponent(match, userId);

/** Why a request that stands for none of the actor's moves is refused. */
export function whyRefused(request: MatchRequest, match: OpenMatch, actor: MatchActor): ErrorCode {
  const isAdmin = actor.adminIds.includes(actor.userId);
  if (!isAdmin && sideOf(match, actor.userId) === null) return 'forbidden';
  switch (match.status) {
    case 'pending':
      return request === 'void' ? 'recorder_only' : 'opponent_only';
    case 'disputed':
      return isAdmin && request !== 'dispute' ? 'own_match_ruling' : 'match_under_dispute';
    case 'confirmed':
      return isAdmin && request === 'void' ? 'own_match_ruling' : 'match_already_confirmed';
    case 'void':
      return 'match_already_void';
  }
}
