import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useClubTime } from '@/lib/hooks/useClubTime';
import { instantAt } from '@/lib/rules/clubTime';
import { clockTimeInput } from '@/types/clubs';
import { daySchema } from '@/types/fields';

type Link = { date?: string; time?: string; invitationId?: string; inviteUserId?: string };

/** A new address renders every navigator, so a picked day is drawn first and written there after this long. */
const ADDRESS_DELAY_MS = 300;

/** The day on show and what the booking is for. Both live in the address, so that a reload keeps them. */
export function useCourtsLink() {
  const { today, timeZone } = useClubTime();
  const link = useLocalSearchParams<Link>();
  const navigation = useNavigation<{ setParams: (link: Link) => void }>();
  const [picked, setPicked] = useState<string>();

  useEffect(() => {
    if (!picked) return;
    const timer = setTimeout(() => {
      // Today is left out, so that a tab left open moves on at midnight.
      navigation.setParams({ date: picked === today ? undefined : picked, time: undefined });
      setPicked(undefined);
    }, ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [picked, today, navigation]);

  const date = picked ?? daySchema.safeParse(link.date).data ?? today;
  const time = picked ? undefined : clockTimeInput.safeParse(link.time).data;
  return {
    date,
    setDate: (day: string) => setPicked(day),
    openAt: time && instantAt(date, time, timeZone),
    purpose: { invitationId: link.invitationId, inviteUserId: link.inviteUserId },
    dropPurpose: () => navigation.setParams({ invitationId: undefined, inviteUserId: undefined }),
  };
}
