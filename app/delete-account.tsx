import { AccountDeletion } from '@/components/departure/AccountDeletion';
import { DataDownload } from '@/components/departure/DataDownload';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useDeparturePreview } from '@/lib/hooks/useDeparture';
import { useText } from '@/lib/i18n';

export default function DeleteAccountScreen() {
  const { t } = useText();
  const preview = useDeparturePreview();
  return (
    <Screen title={t('deletion.title')} backTo="/settings" onRefresh={preview.refetch}>
      <Text tone="secondary">{t('deletion.intro')}</Text>
      <DataDownload />
      <QueryView query={preview} skeleton={<Skeleton shape="card" count={2} />}>
        {({ clubs }) => <AccountDeletion clubs={clubs} />}
      </QueryView>
    </Screen>
  );
}
