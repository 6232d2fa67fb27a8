import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { isPastCutoff } from '@/lib/rules/booking';

import { CancelDeadline } from './CancelDeadline';
import { useClash } from './useClash';
import type { TimeChoice } from './useTimeChoice';

const ICONS = {
  daily_limit: 'today-outline',
  upcoming_limit: 'calendar-outline',
  peak_limit: 'flame-outline',
} as const;

/** What a member should know before taking a time: a clash with their own play, their limits and the cutoff. */
export function BookingTerms({ choice, aboutId }: { choice: TimeChoice; aboutId?: string }) {
  const { t } = useText();
  const club = useClub();
  const { start } = choice.time;
  const isLate = isPastCutoff(club, start, useNow());
  const clash = useClash(choice.time, aboutId);
  // The daily limit is every club's, so it is worth a line only once it is near.
  const standings = choice.allowances.filter(({ code, used }) => code !== 'daily_limit' || used.length > 0);

  return (
    <>
      {clash && <Notice icon="warning" message={clash} />}
      {isLate && (
        <Notice icon="warning" message={t('booking.book.cannotCancel', { hours: club.cancelCutoffHours })} />
      )}
      <Column gap="sm">
        {standings.map(({ code, used, max }) => (
          <FactRow
            key={code}
            icon={ICONS[code]}
            tone={used.length + 1 === max ? 'accent' : undefined}
            text={t(`booking.limits.standing.${code}`, { number: used.length + 1, max })}
          />
        ))}
        {!isLate && <CancelDeadline start={start} />}
      </Column>
    </>
  );
}
