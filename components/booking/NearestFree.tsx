import { Column } from '@/components/ui/Layout';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { nearestGaps } from '@/lib/rules/freeGaps';
import { minutesOf } from '@/lib/rules/ranges';
import type { CourtTime } from '@/types/bookings';
import type { Availability, FreeCourt } from '@/types/courts';

import { CourtTimeRow } from './CourtTimeRow';

const OFFERED = 3;

interface Props {
  day: Availability;
  wanted: CourtTime;
  onPick: (free: FreeCourt) => void;
}

export function NearestFree({ day, wanted, onPick }: Props) {
  const { t } = useText();
  const gaps = nearestGaps(day, wanted, minutesOf(wanted), useNow()).slice(0, OFFERED);
  if (gaps.length === 0) return <Text tone="secondary">{t('booking.book.nothingNear')}</Text>;
  return (
    <Column gap="sm">
      <SectionHead title={t('booking.book.nearest')} />
      {gaps.map((free) => (
        <CourtTimeRow key={free.courtId + free.start} time={free} onPick={onPick} />
      ))}
    </Column>
  );
}
