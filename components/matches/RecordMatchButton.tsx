import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { useText } from '@/lib/i18n';

export function RecordMatchButton() {
  const { t } = useText();
  return (
    <Button
      label={t('matches.record.title')}
      icon="add"
      variant="outline"
      compact
      onPress={() => router.push('/match/new')}
    />
  );
}
