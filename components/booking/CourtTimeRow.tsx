import { MenuRow } from '@/components/ui/MenuRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import type { TimeRange } from '@/types/bookings';

interface Props<Time> {
  time: Time;
  onPick: (time: Time) => void;
}

export function CourtTimeRow<Time extends TimeRange & { courtName: string }>({ time, onPick }: Props<Time>) {
  const { span } = useClubTime();
  return (
    <MenuRow
      icon="time-outline"
      label={span(time.start, time.end)}
      detail={time.courtName}
      onPress={() => onPick(time)}
    />
  );
}
