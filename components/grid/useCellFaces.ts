import { useMemo, useState } from 'react';

import { useClubTime } from '@/lib/hooks/useClubTime';
import { useConnectedIds } from '@/lib/hooks/useConnections';
import { useEventsOn } from '@/lib/hooks/useEvents';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import type { GridRow } from '@/lib/rules/gridLayout';
import type { Availability } from '@/types/courts';

import { cellFaces } from './cellFace';

const idsOf = ({ bookings }: Availability) => new Set(bookings.map(({ id }) => id));

/** How each piece of a day looks to this member. It stays the same function until one of them would change. */
export function useCellFaces(day: Availability, rows: GridRow[], passed: string) {
  const text = useText();
  const time = useClubTime();
  const userId = useMe().user.id;
  const connectedIds = useConnectedIds();
  const events = useEventsOn(
    day.date,
    day.blocks.some(({ eventId }) => eventId),
  ).data?.items;

  const [firstSeen, setFirstSeen] = useState(() => ({ date: day.date, ids: idsOf(day) }));
  if (firstSeen.date !== day.date) setFirstSeen({ date: day.date, ids: idsOf(day) });

  return useMemo(
    () => cellFaces(rows, { text, userId, connectedIds, passed, events, firstSeenIds: firstSeen.ids }, time),
    [rows, text, userId, connectedIds, passed, events, firstSeen, time],
  );
}
