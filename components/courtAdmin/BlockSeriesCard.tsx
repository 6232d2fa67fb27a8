import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Row } from '@/components/ui/Layout';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { hasPassed } from '@/lib/rules/ranges';
import type { BlockSeries } from '@/types/blocks';

interface Props {
  series: BlockSeries;
  activeCourtNames: string[];
  onShowEach: () => void;
  onRemove: () => void;
}

export function BlockSeriesCard({ series, activeCourtNames, onShowEach, onRemove }: Props) {
  const { t, reasonOf } = useText();
  const { span, date } = useClubTime();
  const now = useNow();
  const online = useOnline();
  const { courtNames, count, weeklyUntil } = series;
  const isEveryCourt = courtNames.length > 1 && activeCourtNames.every((name) => courtNames.includes(name));

  return (
    <Card
      typedTitle
      title={reasonOf(series.reason) || t('courtAdmin.blocks.noReason')}
      trailing={hasPassed(series.start, now) && <Badge label={t('courtAdmin.blocks.running')} />}
      actions={
        <Row equal>
          {count > 1 && (
            <Button
              compact
              variant="outline"
              label={t('courtAdmin.blocks.showEach', { count })}
              onPress={onShowEach}
            />
          )}
          <Button
            compact
            variant="dangerLine"
            label={t(count > 1 ? 'courtAdmin.blocks.removeAll' : 'common.remove')}
            accessibilityLabel={t('courtAdmin.blocks.removeOne', {
              court: reasonOf(series.reason),
              time: span(series.start, series.end),
            })}
            disabled={!online}
            onPress={onRemove}
          />
        </Row>
      }
    >
      <FactRow icon="time-outline" text={span(series.start, series.end)} />
      <FactRow
        icon="grid-outline"
        text={isEveryCourt ? t('courtAdmin.blocks.allCourts') : courtNames.join(', ')}
      />
      {weeklyUntil ? (
        <FactRow icon="repeat" text={t('courtAdmin.blocks.weeklyFact', { date: date(weeklyUntil) })} />
      ) : null}
    </Card>
  );
}
