import { EmptyState } from '@/components/ui/EmptyState';
import { startOver } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/lib/i18n';

export default function NotFoundScreen() {
  const { t } = useText();
  return (
    <Screen title={t('common.gone')}>
      <EmptyState
        icon="flag-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => startOver('/') }}
      />
    </Screen>
  );
}
