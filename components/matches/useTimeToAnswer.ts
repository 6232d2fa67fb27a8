import { useClubTime } from '@/lib/hooks/useClubTime';
import { useNow } from '@/lib/hooks/useNow';
import { minutesOf } from '@/lib/rules/ranges';
import type { Match } from '@/types/matches';

/** How long a pending match has left: in whole hours, and in minutes once it is down to two. */
export function useTimeToAnswer() {
  const now = useNow();
  const { duration } = useClubTime();
  return ({ confirmsAt }: Match) => {
    const minutes = Math.max(1, Math.round(minutesOf({ start: now.toISOString(), end: confirmsAt })));
    return duration(minutes > 120 ? Math.floor(minutes / 60) * 60 : minutes);
  };
}
