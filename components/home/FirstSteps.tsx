import { router } from 'expo-router';

import { MenuRow } from '@/components/ui/MenuRow';
import { SectionHead } from '@/components/ui/SectionHead';
import { useIsAlone } from '@/lib/hooks/useAdmin';
import { useCourtList } from '@/lib/hooks/useCourtAdmin';
import { useText } from '@/lib/i18n';

/** Leads the founder of a new club, until it has a court and a second member. */
export function FirstSteps() {
  const { t } = useText();
  const hasNoCourts = useCourtList().data?.items.length === 0;
  const isAlone = useIsAlone();
  if (!hasNoCourts && !isAlone) return null;

  const steps = [
    { step: 'courts', icon: hasNoCourts ? 'grid-outline' : 'checkmark-circle', href: '/admin/courts' },
    { step: 'hours', icon: 'time-outline', href: '/admin/hours' },
    { step: 'members', icon: isAlone ? 'link-outline' : 'checkmark-circle', href: '/invite-link' },
  ] as const;
  return (
    <>
      <SectionHead title={t('home.setUp.title')} />
      {steps.map(({ step, icon, href }) => (
        <MenuRow
          key={step}
          icon={icon}
          label={t(`home.setUp.${step}.label`)}
          detail={t(`home.setUp.${step}.detail`)}
          onPress={() => router.push(href)}
        />
      ))}
    </>
  );
}
