import { ExportButton } from '@/components/admin/numbers/ExportButton';
import { PeriodChoice, usePeriod } from '@/components/admin/numbers/PeriodChoice';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';

export default function ExportsScreen() {
  const { t } = useText();
  const period = usePeriod('all');
  const days = period.preset === 'all' ? undefined : period.days;
  return (
    <Screen title={t('admin.pages.exports')} backTo="/admin">
      <Text tone="secondary">{t('admin.data.exports.intro')}</Text>
      <Card title={t('admin.sections.people')}>
        <Text variant="small" tone="secondary">
          {t('admin.data.exports.membersHint')}
        </Text>
        <ExportButton kind="members" />
      </Card>
      <Card title={t('admin.sections.play')}>
        <PeriodChoice period={period} presets={['all', 'month', 'year', 'other']} />
        <ExportButton kind="bookings" days={days} />
        <ExportButton kind="matches" days={days} />
      </Card>
    </Screen>
  );
}
