import { useState } from 'react';

import { DurationChips } from '@/components/booking/DurationChips';
import { FreeCourtRow } from '@/components/booking/FreeCourtRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useNextFreeCourts } from '@/lib/hooks/useAvailability';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { allowedDurations } from '@/lib/rules/booking';
import { hasPassed } from '@/lib/rules/ranges';
import type { FreeCourt } from '@/types/courts';

export function NextFreeCourts({ onPick }: { onPick: (free: FreeCourt) => void }) {
  const { t } = useText();
  const club = useClub();
  const now = useNow();
  const [minutes, setMinutes] = useState(club.minSlots * club.slotMinutes);
  const query = useNextFreeCourts(minutes);
  return (
    <List
      header={<DurationChips durations={allowedDurations(club)} value={minutes} onChange={setMinutes} />}
      items={query.data?.items.filter(({ start }) => !hasPassed(start, now)) ?? []}
      keyOf={({ courtId, start }) => courtId + start}
      renderItem={(free) => <FreeCourtRow free={free} onPick={onPick} />}
      empty={
        <QueryView query={query} skeleton={<Skeleton shape="row" />}>
          {() => (
            <EmptyState
              icon="hourglass-outline"
              title={t('booking.nextFree.none')}
              message={t('booking.nextFree.noneMessage')}
            />
          )}
        </QueryView>
      }
    />
  );
}
