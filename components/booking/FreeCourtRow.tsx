import { MenuRow } from '@/components/ui/MenuRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import type { FreeCourt } from '@/types/courts';

export function FreeCourtRow({ free, onPick }: { free: FreeCourt; onPick: (free: FreeCourt) => void }) {
  const { span } = useClubTime();
  return (
    <MenuRow
      icon="time-outline"
      label={span(free.start, free.end)}
      detail={free.courtName}
      onPress={() => onPick(free)}
    />
  );
}
