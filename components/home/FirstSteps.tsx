import { router } from 'expo-router';

import { MenuRow, MenuGroup } from '@/components/ui/MenuRow';
import { SectionHead } from '@/components/ui/SectionHead';
import { useIsAlone } from '@/lib/hooks/useAdmin';
import { useCourtList } from '@/lib/hooks/useCourtAdmin';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { USUAL_HOURS, weekdaySchema } from '@/types/clubs';

/** Leads the founder of a new club, until it has a court and a second member. */
export function FirstSteps() {
  const { t } = useText();
  const club = useClub();
  const hasNoCourts = useCourtList().data?.items.length === 0;
  const isAlone = useIsAlone();
  if (!hasNoCourts && !isAlone) return null;

  const hasOwnHours = weekdaySchema.options.some(
    (day) => club.openingHours[day]?.join() !== USUAL_HOURS.join(),
  );
  const hasFairUse = club.maxUpcomingBookings !== null || club.peak !== null;
  const steps = [
    {
      step: 'courts',
      icon: 'grid-outline',
      isDone: !hasNoCourts,
      href: hasNoCourts ? '/admin/courts?add=1' : '/admin/courts',
    },
    { step: 'hours', icon: 'time-outline', isDone: hasOwnHours, href: '/admin/hours' },
    {
      step: 'rules',
      icon: 'scale-outline',
      isDone: hasFairUse,
      href: hasFairUse ? '/admin/booking-rules' : '/admin/booking-rules?propose=1',
    },
    { step: 'members', icon: 'link-outline', isDone: !isAlone, href: '/invite-link' },
  ] as const;
  return (
    <>
      <SectionHead title={t('courtAdmin.setUp.title')} />
      <MenuGroup>
        {steps.map(({ step, icon, isDone, href }) => (
          <MenuRow
            key={step}
            icon={isDone ? 'checkmark-circle' : icon}
            label={t(`courtAdmin.setUp.${step}`)}
            detail={t(isDone ? 'courtAdmin.setUp.done' : `courtAdmin.setUp.${step}Detail`)}
            onPress={() => router.push(href)}
          />
        ))}
      </MenuGroup>
    </>
  );
}
