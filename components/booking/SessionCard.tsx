import { FactRow } from '@/components/ui/FactRow';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { bookingStep } from '@/lib/rules/bookingSteps';
import type { BookingDetail } from '@/types/bookings';
import { LEVELS } from '@/types/constants';

import { BookingCard } from './BookingCard';
import { JoinButton } from './JoinButton';

/** An open session in a list, with how strong its players are. */
export function SessionCard({ session }: { session: BookingDetail }) {
  const { t } = useText();
  const canJoin = bookingStep(session, useMe().user.id, useNow()) === 'join' && session.mayJoin;
  const people = [session.owner, ...session.players];
  const levels = LEVELS.filter((level) => people.some((person) => person.level === level));
  const levelNames = (session.level ? [session.level] : levels)
    .map((level) => t(`common.levels.${level}`))
    .join(', ');
  const ratings = people.map(({ rating }) => rating);
  const ratingRange = [...new Set([Math.min(...ratings), Math.max(...ratings)])].join('–');
  return (
    <BookingCard booking={session} actions={canJoin && <JoinButton booking={session} inList />}>
      <FactRow
        icon="stats-chart-outline"
        text={`${session.level ? t('booking.session.forLevel', { level: levelNames }) : levelNames} · ${ratingRange}`}
      />
      {session.note ? <FactRow icon="chatbubble-outline" text={session.note} numberOfLines={2} /> : null}
    </BookingCard>
  );
}
