import { Column } from '@/components/ui/Layout';
import { SectionHead } from '@/components/ui/SectionHead';
import type { Action } from '@/components/ui/types';
import type { BookingDetail } from '@/types/bookings';

import { SessionCard } from './SessionCard';

interface Props {
  title: string;
  sessions: BookingDetail[];
  action?: Action;
}

/** An extra on another screen, so it takes no room until it has something to show. */
export function SessionsSection({ title, sessions, action }: Props) {
  if (sessions.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHead title={title} action={action} />
      {sessions.map((session) => (
        <SessionCard key={session.id} session={session} />
      ))}
    </Column>
  );
}
