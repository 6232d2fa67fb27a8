import { useState } from 'react';

import {
  correctionDraft,
  type DraftSource,
  draftWith,
  type MatchDraft,
  occasionDraft,
  rematchDraft,
  resumedDraft,
} from '@/lib/rules/matchDraft';
import { sideOf } from '@/lib/rules/matchResult';
import { changeDrafts, type KeptDraft, useMatchDrafts } from '@/store/useMatchDrafts';
import { bookingEndpoints } from '@/types/bookings';
import type { Match } from '@/types/matches';

import { useRead } from './useEndpoint';
import { useInvitation } from './useInvitations';
import { useMatchResult } from './useMatches';
import { useClub, useMe } from './useMe';
import { useNow } from './useNow';

export interface DraftStart {
  draft: MatchDraft;
  source: DraftSource;
  isResumed: boolean;
}

const idOf = ({ invitationId, bookingId, rematchOf, correctionOf }: DraftSource) =>
  invitationId ?? bookingId ?? rematchOf ?? (correctionOf && `correction of ${correctionOf}`);

const BLANK_START: DraftStart = { draft: draftWith('doubles', []), source: {}, isResumed: false };

/** What the form opens with: the unsaved draft if there is one for this source, else the source's players. */
export function useDraftStart(source: DraftSource) {
  const { bookingId = '', invitationId, rematchOf, correctionOf } = source;
  const { user } = useMe();
  const { id: clubId, timeZone } = useClub();
  const now = useNow();
  const { byClub, restored } = useMatchDrafts();
  const booking = useRead(bookingEndpoints.get, { bookingId }, { enabled: bookingId !== '' });
  const invitation = useInvitation(invitationId);
  const played = useMatchResult(rematchOf ?? correctionOf);

  function draftAfter(match: Match) {
    // A shared address may name a match that this member did not play.
    if (!sideOf(match, user.id)) return BLANK_START.draft;
    return correctionOf ? correctionDraft(match, user.id, timeZone) : rematchDraft(match, user.id);
  }

  function findStart(): DraftStart | undefined {
    const kept = byClub[clubId]?.find((one) => !idOf(source) || idOf(source) === idOf(one.source));
    if (kept) {
      return { ...kept, draft: resumedDraft(kept.draft, kept.editedAt, timeZone, now), isResumed: true };
    }
    if (!idOf(source)) return BLANK_START;
    const booked = booking.data && {
      ...booking.data,
      players: [booking.data.owner, ...booking.data.players],
    };
    const occasion = invitationId ? invitation.data : booked;
    const draft = occasion
      ? occasionDraft(occasion, user.id, timeZone, now)
      : played.data && draftAfter(played.data);
    return draft && { draft, source, isResumed: false };
  }

  const { error, refetch } = invitationId ? invitation : bookingId ? booking : played;
  // Once open, the form stays open, even if its source can no longer be read.
  const [start, setStart] = useState<DraftStart>();
  const found = start ?? (restored ? findStart() : undefined);
  if (found !== start) setStart(found);
  return { data: found, error, refetch };
}

/** The form's values. Every edit is also kept on the phone, until `discard`. */
export function useMatchDraft(start: DraftStart) {
  const { id: clubId } = useClub();
  const now = useNow();
  const [current, setCurrent] = useState(start);
  const others = (kept: KeptDraft[]) => kept.filter(({ source }) => idOf(source) !== idOf(current.source));
  const discard = () => changeDrafts(clubId, others);
  return {
    ...current,
    edit(changes: Partial<MatchDraft>) {
      const draft = { ...current.draft, ...changes };
      setCurrent({ ...current, draft });
      const edited = { draft, source: current.source, editedAt: now.toISOString() };
      changeDrafts(clubId, (kept) => [edited, ...others(kept)]);
    },
    discard,
    startOver() {
      discard();
      setCurrent(BLANK_START);
    },
  };
}
