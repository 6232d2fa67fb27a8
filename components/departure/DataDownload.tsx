import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormError } from '@/components/ui/FormError';
import { Text } from '@/components/ui/Text';
import { problemOf } from '@/lib/client/ApiError';
import { useDataDownload } from '@/lib/hooks/useDeparture';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';

export function DataDownload() {
  const { t } = useText();
  const download = useDataDownload();
  return (
    <Card>
      <Text variant="small" tone="secondary">
        {t('deletion.downloadHint')}
      </Text>
      <Button
        variant="outline"
        icon="download-outline"
        label={t('deletion.download')}
        disabled={!useOnline()}
        loading={download.isPending}
        onPress={() => download.mutate()}
      />
      <FormError problem={download.error && problemOf(download.error)} />
    </Card>
  );
}
