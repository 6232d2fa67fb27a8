import { ClubTimeNote } from '@/components/ui/ClubTimeNote';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import type { TimeRange } from '@/types/bookings';

/** The time in large figures, over its day and court. */
export function CourtTimeHead({ start, end, courtName }: TimeRange & { courtName: string }) {
  const time = useClubTime();
  return (
    <Column gap="xs">
      <Text variant="figure" tone="accent">
        {time.timeRange(start, end)}
      </Text>
      <Text variant="strong">{`${time.day(start)} · ${courtName}`}</Text>
      <ClubTimeNote at={start} />
    </Column>
  );
}
