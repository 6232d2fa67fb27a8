import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { Text } from '@/components/ui/Text';
import { toast, toastProblem } from '@/components/ui/Toast';
import { problemOf } from '@/lib/client/ApiError';
import { turnOnAlerts } from '@/lib/hooks/useAlertSetup';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { usePushStatus } from '@/store/usePushStatus';

function HomeScreenSteps() {
  const { t } = useText();
  const [isShown, setIsShown] = useState(false);
  if (!isShown) {
    return (
      <Button
        compact
        variant="outline"
        label={t('notifications.offer.turnOn')}
        onPress={() => setIsShown(true)}
      />
    );
  }
  return (
    <>
      <Text variant="smallStrong">{t('notifications.homeScreen.intro')}</Text>
      <FactRow icon="share-outline" text={t('notifications.homeScreen.share')} />
      <FactRow icon="add-circle-outline" text={t('notifications.homeScreen.add')} />
      <FactRow icon="notifications-outline" text={t('notifications.homeScreen.open')} />
    </>
  );
}

/** The button that asks the browser, or on an iPhone the steps that have to come first. */
export function TurnOnAlerts() {
  const { t } = useText();
  const isOnline = useOnline();
  const needsHomeScreen = usePushStatus(({ permission }) => permission === 'needsHomeScreen');
  const turningOn = useMutation({
    mutationFn: (outcome: ReturnType<typeof turnOnAlerts>) => outcome,
    onSuccess({ permission, isRegistered }) {
      if (isRegistered) toast(t('notifications.offer.turnedOn'));
      else if (permission === 'granted') toast(t('notifications.offer.failed'), 'danger');
    },
    onError: (error) => toastProblem(problemOf(error)),
  });
  if (needsHomeScreen) return <HomeScreenSteps />;
  return (
    <Button
      compact
      variant="outline"
      label={t('notifications.offer.turnOn')}
      loading={turningOn.isPending}
      disabled={!isOnline}
      // Started here, since a browser asks only inside the tap.
      onPress={() => turningOn.mutate(turnOnAlerts())}
    />
  );
}

export const useCanTurnOnAlerts = () =>
  usePushStatus(({ permission }) => permission === 'undecided' || permission === 'needsHomeScreen');
