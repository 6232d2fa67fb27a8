import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { problemOf } from '@/lib/client/ApiError';
import { useExport } from '@/lib/hooks/useClubData';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { Days, ExportKind } from '@/types/clubData';

export function ExportButton({ kind, days }: { kind: ExportKind; days?: Days }) {
  const { t } = useText();
  const download = useExport(kind, days);
  return (
    <>
      <Button
        variant="outline"
        icon="download-outline"
        label={t(`admin.data.exports.${kind}`)}
        disabled={!useOnline()}
        loading={download.isPending}
        onPress={() => download.mutate()}
      />
      <FormError problem={download.error && problemOf(download.error)} />
    </>
  );
}
