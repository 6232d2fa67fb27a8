import { PeriodChoice, usePeriod } from '@/components/admin/numbers/PeriodChoice';
import { UsageReport } from '@/components/admin/numbers/UsageReport';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useUsage } from '@/lib/hooks/useClubData';
import { useText } from '@/lib/i18n';

export default function UsageScreen() {
  const { t } = useText();
  const period = usePeriod('month');
  const query = useUsage(period.days);
  return (
    <Screen title={t('admin.pages.usage')} backTo="/admin" onRefresh={query.refetch}>
      <PeriodChoice period={period} presets={['month', 'quarter', 'year', 'other']} />
      <QueryView query={query}>{(usage) => <UsageReport usage={usage} />}</QueryView>
    </Screen>
  );
}
