import { sql } from 'kysely';

import { freePlaces, OFFER_MINUTES } from '@/lib/rules/invitations';
import { minutesAfter } from '@/lib/rules/ranges';

import { type Game, isTo } from './games';
import { closeQuestions, hasIdOf, pendingTo, tellInvitees } from './status';
import type { ClubChange, Moment } from '../../platform/context';

/** An offer made at or before this instant no longer holds up the next in line. */
export const offersLapsedBy = ({ nowIso }: Moment) => minutesAfter(nowIso, -OFFER_MINUTES);

export async function putOnStandby({ db }: ClubChange, game: Game, invitationId: string) {
  await db
    .updateTable('invitations')
    .set({ standbySeq: sql`(select coalesce(max(standby_seq), 0) + 1 from invitations where ${isTo(game)})` })
    .where('id', '=', invitationId)
    .execute();
}

/** Offers each free place to the next on standby. Once the game is full again, they wait in their old order. */
export async function offerFreePlaces(change: ClubChange, game: Game) {
  const standby = (await pendingTo(change, game)).filter(({ standbySeq }) => standbySeq !== null);
  const offered = standby.filter(({ placeOfferedAt }) => placeOfferedAt !== null);
  const setOffers = (invitations: typeof standby, placeOfferedAt: string | null) =>
    change.db.updateTable('invitations').set({ placeOfferedAt }).where(hasIdOf(invitations)).execute();

  if (freePlaces(game) === 0) {
    if (offered.length > 0) await setOffers(offered, null);
    await closeQuestions(change, offered);
    return;
  }
  const open = offered.filter(
    ({ placeOfferedAt }) => placeOfferedAt && placeOfferedAt > offersLapsedBy(change),
  );
  const next = standby
    .filter(({ placeOfferedAt }) => placeOfferedAt === null)
    .slice(0, Math.max(0, freePlaces(game) - open.length));
  if (next.length === 0) return;
  await setOffers(next, change.nowIso);
  await tellInvitees(change, game, next, 'invitation.placeFree');
}
