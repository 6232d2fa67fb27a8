import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { haptics } from '@/lib/device/haptics';
import { markRatingSeen, type SeenRating, useSeenRatings } from '@/store/useSeenRatings';

import { useClub, useMe } from './useMe';
import { useProgress } from './useRanking';

/** The member's figures before and after newly confirmed matches. Only the screen in front gets them, and only once. */
export function useRatingMoment() {
  const clubId = useClub().id;
  const progress = useProgress(useMe().user.id).data;
  const restored = useSeenRatings((seen) => seen.restored);
  const [moment, setMoment] = useState<{ clubId: string; before: SeenRating }>();

  useFocusEffect(
    useCallback(() => {
      if (!progress || !restored) return;
      const before = useSeenRatings.getState().byClub[clubId];
      markRatingSeen(clubId, progress);
      if (!before || progress.ratedMatches <= before.ratedMatches) return;
      setMoment((shown) => shown ?? { clubId, before });
      haptics.select();
    }, [clubId, progress, restored]),
  );
  const dismiss = useCallback(() => setMoment(undefined), []);
  useFocusEffect(useCallback(() => dismiss, [dismiss]));

  return moment?.clubId === clubId && progress
    ? { before: moment.before, after: progress, dismiss }
    : undefined;
}
