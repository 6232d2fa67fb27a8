import type { ReactNode } from 'react';

import { BookingCard } from '@/components/booking/BookingCard';
import { openAgreedMatch } from '@/components/invitations/openGame';
import type { ScheduleEntry } from '@/types/schedule';

import { AgreedMatchCard } from './AgreedMatchCard';

interface Props {
  entry: Exclude<ScheduleEntry, { kind: 'registration' }>;
  highlight?: 'accent';
  actions?: ReactNode;
}

/** A booking or an agreed match. A match opens its own screen, with or without a court. */
export function GameCard({ entry, highlight, actions }: Props) {
  if (entry.kind === 'invitation')
    return <AgreedMatchCard entry={entry} highlight={highlight} actions={actions} />;
  const { booking, agreedMatchId } = entry;
  const openMatch = agreedMatchId ? () => openAgreedMatch(agreedMatchId) : undefined;
  return <BookingCard booking={booking} highlight={highlight} actions={actions} onPress={openMatch} />;
}
