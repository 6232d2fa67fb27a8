import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { useText } from '@/lib/i18n';

export function ProveAddressButton() {
  const { t } = useText();
  return (
    <Button
      compact
      variant="outline"
      label={t('notifications.reach.prove')}
      onPress={() => router.push('/settings/email')}
    />
  );
}
