import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';

import { useClubTime } from '@/lib/hooks/useClubTime';
import { instantAt } from '@/lib/rules/clubTime';
import { clockTimeInput } from '@/types/clubs';
import { daySchema } from '@/types/fields';

type Link = { date?: string; time?: string; invitationId?: string; inviteUserId?: string };

/** The day on show, and what the link to the tab asks for. A linked day gives way once the member picks one. */
export function useCourtsLink() {
  const { today, timeZone } = useClubTime();
  const link = useLocalSearchParams<Link>();
  const navigation = useNavigation<{ setParams: (link: Link) => void }>();
  const [picked, setPicked] = useState<string | null>(null);

  const linkedDate = daySchema.safeParse(link.date).data;
  const linkedTime = clockTimeInput.safeParse(link.time).data;
  const date = linkedDate ?? picked ?? today;

  function setDate(day: string, alsoDrop: Link = {}) {
    // Today is not stored, so that a tab left open moves on at midnight.
    setPicked(day === today ? null : day);
    if (Object.keys(link).length > 0) navigation.setParams({ date: undefined, time: undefined, ...alsoDrop });
  }

  return {
    date,
    setDate: (day: string) => setDate(day),
    openAt: linkedTime && instantAt(date, linkedTime, timeZone),
    purpose: { invitationId: link.invitationId, inviteUserId: link.inviteUserId },
    dropPurpose: () => setDate(date, { invitationId: undefined, inviteUserId: undefined }),
  };
}
