import { DataDownload } from '@/components/departure/DataDownload';
import { LegalSection } from '@/components/legal/LegalSection';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/lib/i18n';

export default function DataDownloadScreen() {
  const { t } = useText();
  return (
    <Screen title={t('deletion.myData')} backTo="/settings">
      <DataDownload />
      <LegalSection title={t('legal.privacy.stored.title')} text={t('legal.privacy.stored.text')} />
    </Screen>
  );
}
