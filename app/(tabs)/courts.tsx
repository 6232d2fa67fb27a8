import { CourtsView } from '@/components/grid/CourtsView';
import { TabScreen } from '@/components/ui/TabScreen';
import { useText } from '@/lib/i18n';

export default function CourtsScreen() {
  const { t } = useText();
  return (
    <TabScreen title={t('common.tabs.courts')} scroll={false} wide>
      <CourtsView />
    </TabScreen>
  );
}
