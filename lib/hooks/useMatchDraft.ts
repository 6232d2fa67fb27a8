import { useState } from 'react';

import {
  correctionDraft,
  type DraftSource,
  draftWith,
  isRecent,
  type MatchDraft,
  nextGameDraft,
  occasionDraft,
  rematchDraft,
  resumedDraft,
  withOnly,
} from '@/lib/rules/matchDraft';
import { sideOf } from '@/lib/rules/matchResult';
import { changeDrafts, type KeptDraft, useMatchDrafts } from '@/store/useMatchDrafts';
import { isFormerMember } from '@/types/constants';
import type { Match } from '@/types/matches';
import { occasionKeyOf } from '@/types/occasions';

import { useMatchResult } from './useMatches';
import { useClub, useMe } from './useMe';
import { useNow } from './useNow';
import { useLadderEntries } from './useRanking';
import { useOccasion } from './useRotations';

interface Filled {
  draft: MatchDraft;
  source: DraftSource;
}

export interface DraftStart {
  /** What the form holds when nothing has been entered. Unknown while its source cannot be read. */
  fresh?: Filled;
  /** The unsaved draft for this source. */
  kept?: KeptDraft;
}

const idOf = ({ rematchOf, nextGameOf, correctionOf, ...occasion }: DraftSource) =>
  rematchOf ??
  (nextGameOf && `game after ${nextGameOf}`) ??
  (correctionOf && `correction of ${correctionOf}`) ??
  occasion.invitationId ??
  occasion.agreedMatchId ??
  occasion.bookingId ??
  occasion.eventId;

const BLANK: Filled = { draft: draftWith({ format: 'doubles' }, []), source: {} };

/** What the form can open with, once there is something. */
export function useDraftStart(source: DraftSource) {
  const { rematchOf, nextGameOf, correctionOf } = source;
  const { user } = useMe();
  const { id: clubId, timeZone, role } = useClub();
  const now = useNow();
  const { byClub, restored } = useMatchDrafts();
  const matchId = rematchOf ?? nextGameOf ?? correctionOf;
  const played = useMatchResult(matchId);
  const occasion = useOccasion(source);

  function filledAfter(match: Match): Filled {
    // A shared address may name a match that is none of this member's.
    if (!sideOf(match, user.id) && (role !== 'admin' || rematchOf)) return BLANK;
    if (rematchOf) return { draft: rematchDraft(match, user.id), source };
    return {
      draft: (nextGameOf ? nextGameDraft : correctionDraft)(match, user.id, timeZone),
      source: { ...source, ...occasionKeyOf(match) },
    };
  }

  function findFresh() {
    if (!idOf(source)) return BLANK;
    if (matchId) return played.data && filledAfter(played.data);
    return occasion.data && { draft: occasionDraft(occasion.data, user.id, timeZone, now), source };
  }

  const fresh = findFresh();
  const kept = byClub[clubId]?.find((one) => !idOf(source) || idOf(source) === idOf(one.source));
  const { error, refetch } = matchId ? played : occasion;
  return { data: restored && (fresh ?? kept) ? { fresh, kept } : undefined, error, refetch };
}

/**
 * The form's values. Every edit is also kept on the phone, until `discard`.
 * Today's unsaved draft opens at once. An older one is only offered, so that it cannot date a new match.
 */
export function useMatchDraft({ fresh, kept }: DraftStart) {
  const { id: clubId, timeZone } = useClub();
  const now = useNow();
  const members = useLadderEntries();
  const resumed = ({ draft, source, editedAt }: KeptDraft) => ({
    draft: resumedDraft(draft, editedAt, timeZone, now),
    source,
    isResumed: true,
  });
  const [current, setCurrent] = useState<Filled & { isResumed?: boolean; offered?: KeptDraft }>(() =>
    kept && (!fresh || isRecent(kept.editedAt, now)) ? resumed(kept) : { ...(fresh ?? BLANK), offered: kept },
  );
  const { source, isResumed, offered } = current;
  const draft = withOnly(current.draft, (person) => members?.has(person.id) ?? !isFormerMember(person));

  const without = (gone: DraftSource) => (drafts: KeptDraft[]) =>
    drafts.filter((one) => idOf(one.source) !== idOf(gone));
  const discard = () => changeDrafts(clubId, without(source));
  return {
    draft,
    source,
    isResumed,
    discard,
    older: offered && { editedAt: offered.editedAt, resume: () => setCurrent(resumed(offered)) },
    edit(changes: Partial<MatchDraft>) {
      const edited = { draft: { ...current.draft, ...changes }, source, editedAt: now.toISOString() };
      setCurrent({ ...current, draft: edited.draft });
      changeDrafts(clubId, (drafts) => [edited, ...without(source)(drafts)]);
    },
    startOver() {
      discard();
      setCurrent(fresh ?? { source, draft: { ...draft, sets: BLANK.draft.sets } });
    },
  };
}
