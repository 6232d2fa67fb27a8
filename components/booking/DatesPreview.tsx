import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Fill, Row } from '@/components/ui/Layout';
import { QueryView, type ViewableQuery } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import type { SkippedDate } from '@/types/bookings';
import type { DatePreview } from '@/types/bookingSeries';
import type { Page } from '@/types/fields';

type UseCourt = (time: { courtId: string; start: string }) => void;
type Refused = SkippedDate & Partial<Pick<DatePreview, 'otherCourt'>>;

/** Dates that cannot be had, and why. Those with one cause and no way out share a line. */
export function RefusedDates({ dates, onUseCourt }: { dates: Refused[]; onUseCourt?: UseCourt }) {
  const { t, explain } = useText();
  const { date } = useClubTime();
  const lines = new Map<string, Refused[]>();
  for (const refused of dates) {
    const key = onUseCourt && refused.otherCourt ? refused.start : refused.code;
    lines.set(key, [...(lines.get(key) ?? []), refused]);
  }

  return [...lines].map(([key, alike]) => {
    const [first] = alike;
    if (!first) return null;
    const { start, otherCourt } = first;
    return (
      <Row key={key}>
        <Icon name="close-circle" tone="danger" size={18} />
        <Fill>
          <Text variant="smallStrong">{alike.map((refused) => date(refused.start)).join(', ')}</Text>
          <Text variant="caption" tone="muted">
            {first.code === 'slot_taken' ? t('booking.book.taken') : explain(first)}
          </Text>
        </Fill>
        {onUseCourt && otherCourt && (
          <Fill>
            <Button
              compact
              variant="outline"
              label={t('booking.series.useCourt', { court: otherCourt.name })}
              accessibilityLabel={`${t('booking.series.useCourt', { court: otherCourt.name })}: ${date(start)}`}
              onPress={() => onUseCourt({ courtId: otherCourt.id, start })}
            />
          </Fill>
        )}
      </Row>
    );
  });
}

interface Props {
  query: ViewableQuery<Page<DatePreview>>;
  /** A date on another court than this names it. */
  courtId: string;
  onUseCourt?: UseCourt;
}

export function DatesPreview({ query, courtId, onUseCourt }: Props) {
  const { dayMonth } = useClubTime();
  const labelOf = (free: DatePreview) =>
    free.courtId === courtId ? dayMonth(free.start) : `${dayMonth(free.start)} · ${free.courtName}`;
  return (
    <QueryView query={query} skeleton={<Skeleton shape="row" />}>
      {({ items }) => (
        <Column gap="sm">
          <Row wrap gap="xs">
            {items.map(
              (free) =>
                !free.problem && (
                  <Badge key={free.start} tone="success" icon="checkmark" label={labelOf(free)} />
                ),
            )}
          </Row>
          <RefusedDates
            dates={items.flatMap(({ problem, start, otherCourt }) =>
              problem ? { ...problem, start, otherCourt } : [],
            )}
            onUseCourt={onUseCourt}
          />
        </Column>
      )}
    </QueryView>
  );
}
