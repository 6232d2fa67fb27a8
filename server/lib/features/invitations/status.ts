import { type Expression, type SqlBool, sql } from 'kysely';

import type { NotificationType } from '@/types/notifications';
import type { References } from '@/types/references';

import { type Game, isTo, referencesOf } from './games';
import type { ClubChange, ClubReading } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { markAnswered, notifyEach } from '../notifications';

const INVITATION_KEYS = ['id', 'fromId', 'toId', 'agreedMatchId', 'bookingId', 'startsAt'] as const;

export const IS_PENDING = sql<boolean>`status = 'pending'`;

export const hasIdOf = (invitations: { id: string }[]) =>
  sql<boolean>`id = any(${invitations.map(({ id }) => id)}::uuid[])`;

/** A game's unanswered invitations, those on standby first and in their order. */
export const pendingTo = ({ db }: ClubReading, game: Game) =>
  db
    .selectFrom('invitations')
    .select([...INVITATION_KEYS, 'standbySeq', 'placeOfferedAt', 'nudgedAt'])
    .where(isTo(game))
    .where(IS_PENDING)
    .orderBy('standbySeq')
    .orderBy('seq')
    .execute();

const QUESTIONS = [
  'invitation.received',
  'invitation.nudged',
  'invitation.moved',
  'invitation.timeFixed',
  'invitation.placeFree',
] as const;

/** Takes the buttons off the inbox rows that ask about these invitations. */
export const closeQuestions = (change: ClubChange, invitations: { id: string; toId: string }[]) =>
  markAnswered(
    change,
    QUESTIONS,
    invitations.map(({ id }) => ({ invitationId: id })),
    invitations.map(({ toId }) => toId),
  );

/** Gives a status to the club's invitations that match and are still to come, and returns them. */
export async function endInvitations(
  change: ClubChange,
  matching: Expression<SqlBool>,
  status: Exclude<Tables['invitations']['status'], 'pending'>,
) {
  const ended = await change.db
    .updateTable('invitations')
    .set({ status, standbySeq: null, placeOfferedAt: null })
    .where('clubId', '=', change.club.id)
    .where('startsAt', '>', change.nowIso)
    .where(matching)
    .returning(INVITATION_KEYS)
    .execute();
  await closeQuestions(change, ended);
  return ended;
}

/** Tells each invitee about their own invitation. The newest notice is the only one that asks for an answer. */
export async function tellInvitees(
  change: ClubChange,
  game: Game,
  invitations: { id: string; toId: string }[],
  type: NotificationType,
  about: References = {},
) {
  const lastOffer = game.offeredTimes.at(-1);
  const offers = lastOffer && { count: game.offeredTimes.length, end: lastOffer.start };
  await closeQuestions(change, invitations);
  await notifyEach(
    change,
    type,
    invitations.map(({ id, toId }) => ({
      recipients: [toId],
      references: { ...referencesOf(game), ...offers, invitationId: id, ...about },
    })),
  );
}
