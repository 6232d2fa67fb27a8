import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { openTab } from '@/components/ui/navigation';
import { useClub } from '@/lib/hooks/useMe';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { clockOf, dayOf } from '@/lib/rules/clubTime';
import type { NextStep } from '@/lib/rules/invitations';
import type { Invitation } from '@/types/invitations';

/** Takes an accepted invitation on: to the grid, the booking, the score sheet or the result. */
export function NextStepButton({ invitation, step }: { invitation: Invitation; step: NextStep }) {
  const { t } = useText();
  const { timeZone } = useClub();
  const online = useOnline();
  const { id: invitationId, start, bookingId, matchId } = invitation;
  const params = { date: dayOf(start, timeZone), time: clockOf(start, timeZone), invitationId };

  const steps = {
    bookCourt: {
      icon: 'calendar',
      disabled: !online,
      onPress: () => openTab({ pathname: '/courts', params }),
    },
    recordResult: {
      icon: 'create',
      disabled: !online,
      onPress: () => router.push({ pathname: '/match/new', params: { invitationId } }),
    },
    seeBooking: { variant: 'outline', onPress: () => router.push(`/booking/${bookingId}`) },
    seeResult: { variant: 'outline', onPress: () => router.push(`/match/${matchId}`) },
  } as const;
  return <Button compact label={t(`social.invitations.${step}`)} {...steps[step]} />;
}
