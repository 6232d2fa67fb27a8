import { useLocalSearchParams, useNavigation } from 'expo-router';

import { useClubTime } from '@/lib/hooks/useClubTime';
import { instantAt } from '@/lib/rules/clubTime';
import { clockTimeInput } from '@/types/clubs';
import { daySchema } from '@/types/fields';

type Link = { date?: string; time?: string; invitationId?: string; inviteUserId?: string };

/** The day on show and what the booking is for. Both live in the address, so that a reload keeps them. */
export function useCourtsLink() {
  const { today, timeZone } = useClubTime();
  const link = useLocalSearchParams<Link>();
  const navigation = useNavigation<{ setParams: (link: Link) => void }>();
  const date = daySchema.safeParse(link.date).data ?? today;
  const time = clockTimeInput.safeParse(link.time).data;

  return {
    date,
    // Today is left out, so that a tab left open moves on at midnight.
    setDate: (day: string) =>
      navigation.setParams({ date: day === today ? undefined : day, time: undefined }),
    openAt: time && instantAt(date, time, timeZone),
    purpose: { invitationId: link.invitationId, inviteUserId: link.inviteUserId },
    dropPurpose: () => navigation.setParams({ invitationId: undefined, inviteUserId: undefined }),
  };
}
