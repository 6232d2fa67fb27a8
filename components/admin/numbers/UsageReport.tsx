import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Tile, Tiles } from '@/components/ui/Tile';
import { useText } from '@/lib/i18n';
import type { Fullness, Usage } from '@/types/clubData';

import { percentOf, shareOf } from './fullness';
import { HeatMap } from './HeatMap';
import { Meter } from '../Meter';

export function UsageReport({ usage }: { usage: Usage }) {
  const { t } = useText();
  const { week, courts } = usage;
  if (courts.length === 0) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t('admin.data.usage.empty')}
        message={t('admin.data.usage.emptyHint')}
      />
    );
  }

  const total = (kind: keyof Fullness) => courts.reduce((sum, court) => sum + court[kind], 0);
  const full = percentOf({ usedHours: total('usedHours'), openHours: total('openHours') });
  const tile = (figure: Exclude<keyof Usage, 'week' | 'courts'>) => (
    <Tile value={usage[figure]} label={t(`admin.data.usage.${figure}`)} />
  );
  return (
    <>
      <Tiles>
        <Tile value={`${full}%`} label={t('admin.data.usage.full')} tone="accent" />
        {tile('bookings')}
        {tile('cancellations')}
      </Tiles>
      <Tiles>
        {tile('activeMembers')}
        {tile('lapsedMembers')}
        {tile('guests')}
      </Tiles>
      <Card title={t('admin.data.usage.week')}>
        <HeatMap week={week} />
        <Text variant="caption" tone="muted">
          {t('admin.data.usage.weekHint')}
        </Text>
      </Card>
      <Card title={t('admin.data.usage.courts')}>
        {courts.map((court) => (
          <Column key={court.id} gap="xs">
            <Row>
              <Fill>
                <Text variant="smallStrong">{court.name}</Text>
              </Fill>
              <Text variant="small" tone="secondary" tabular>
                {t('admin.data.usage.courtHours', {
                  hours: Math.round(court.usedHours),
                  percent: percentOf(court),
                })}
              </Text>
            </Row>
            <Meter share={shareOf(court)} />
          </Column>
        ))}
      </Card>
    </>
  );
}
