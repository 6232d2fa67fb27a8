import { TabScreen } from '@/components/frames/TabScreen';
import { CourtsView } from '@/components/grid/CourtsView';
import { useText } from '@/lib/i18n';

export default function CourtsScreen() {
  const { t } = useText();
  return (
    <TabScreen title={t('common.tabs.courts')} scroll={false} wide>
      <CourtsView />
    </TabScreen>
  );
}
