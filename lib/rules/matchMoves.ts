import type { ErrorCode } from '@/types/errors';
import type { MatchMove, MatchStatus, Side } from '@/types/matches';

import { type Lineup, seatsOf, sideOf, teamOf } from './matchResult';
import { minutesAfter } from './ranges';
import { otherSide } from './rating';

const HOURS_TO_ANSWER = 48;
export const HOURS_OF_WARNING = 12;

/** How many results that one member recorded may be pending or disputed: in all, and with any one other player. */
export const MAX_UNANSWERED = 500;
export const MAX_UNANSWERED_PER_PLAYER = 100;

export const confirmsAtOf = (recordedAt: string) => minutesAfter(recordedAt, HOURS_TO_ANSWER * 60);

interface RecordedMatch extends Lineup {
  recordedBy: string;
  winner: Side;
}

interface OpenMatch extends RecordedMatch {
  status: MatchStatus;
}

export interface MatchActor {
  userId: string;
  /** The club's admins. It may be empty when the actor is not one of them. */
  adminIds: readonly string[];
}

/** The recorder's opponents or, when the recorder did not play, the losers. */
export const whoConfirms = (match: RecordedMatch) =>
  teamOf(match, otherSide(sideOf(match, match.recordedBy) ?? match.winner));

export const whoMayDispute = (match: RecordedMatch) =>
  sideOf(match, match.recordedBy) ? whoConfirms(match) : seatsOf(match);

export const isInvolved = (match: RecordedMatch, userId: string) =>
  match.recordedBy === userId || sideOf(match, userId) !== null;

/** The admins who may rule on a match: those who neither played nor recorded it, or all when there is none. */
export function refereesOf(match: RecordedMatch, adminIds: readonly string[]) {
  const uninvolved = adminIds.filter((id) => !isInvolved(match, id));
  return uninvolved.length > 0 ? uninvolved : adminIds;
}

/** What a member may do with a match now. An overdue match must have been confirmed first. */
export function movesFor(match: OpenMatch, { userId, adminIds }: MatchActor): MatchMove[] {
  if (match.status === 'pending') {
    if (match.recordedBy === userId) return ['withdraw'];
    if (whoConfirms(match).includes(userId)) return ['confirm', 'dispute'];
    return whoMayDispute(match).includes(userId) ? ['dispute'] : [];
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
  request === 'confirm' && match.status === 'confirmed' && whoConfirms(match).includes(userId);

/** Why a request that stands for none of the actor's moves is refused. */
export function whyRefused(request: MatchRequest, match: OpenMatch, actor: MatchActor): ErrorCode {
  const isAdmin = actor.adminIds.includes(actor.userId);
  if (!isAdmin && !isInvolved(match, actor.userId)) return 'forbidden';
  switch (match.status) {
    case 'pending':
      if (request === 'void') return 'recorder_only';
      return sideOf(match, match.recordedBy) ? 'opponent_only' : 'losers_only';
    case 'disputed':
      return isAdmin && request !== 'dispute' ? 'own_match_ruling' : 'match_under_dispute';
    case 'confirmed':
      return isAdmin && request === 'void' ? 'own_match_ruling' : 'match_already_confirmed';
    case 'void':
      return 'match_already_void';
  }
}
