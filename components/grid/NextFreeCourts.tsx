import { useState } from 'react';

import { CourtTimeRow } from '@/components/booking/CourtTimeRow';
import { DurationChips } from '@/components/booking/DurationChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useNextFreeCourts } from '@/lib/hooks/useAvailability';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { allowedDurations } from '@/lib/rules/booking';
import { proposedLength } from '@/lib/rules/bookingWish';
import { hasPassed } from '@/lib/rules/ranges';
import { useLastLength } from '@/store/useLastLength';
import type { FreeCourt } from '@/types/courts';

export function NextFreeCourts({ onPick }: { onPick: (free: FreeCourt) => void }) {
  const { t } = useText();
  const club = useClub();
  const now = useNow();
  const durations = allowedDurations(club);
  const lastLength = useLastLength(({ minutes }) => minutes);
  const [minutes, setMinutes] = useState(proposedLength(durations, lastLength) ?? lastLength);
  const query = useNextFreeCourts(minutes);
  return (
    <List
      header={<DurationChips durations={durations} value={minutes} onChange={setMinutes} />}
      items={query.data?.items.filter(({ start }) => !hasPassed(start, now)) ?? []}
      keyOf={({ courtId, start }) => courtId + start}
      renderItem={(free) => <CourtTimeRow time={free} onPick={onPick} />}
      empty={
        <QueryView query={query} skeleton={<Skeleton shape="row" />}>
          {() => (
            <EmptyState
              icon="hourglass-outline"
              title={t('grid.nextFree.none')}
              message={t('grid.nextFree.noneMessage')}
            />
          )}
        </QueryView>
      }
    />
  );
}
