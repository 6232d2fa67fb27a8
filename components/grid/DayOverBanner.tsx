import { Button } from '@/components/ui/Button';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { shiftDay } from '@/lib/rules/clubTime';
import { hasPassed } from '@/lib/rules/ranges';
import type { Availability } from '@/types/courts';

import { GridBanner } from './GridBanner';

/** Late in the evening the tab opens on a day with nothing left to book, so this leads on to the next. */
export function DayOverBanner({ day, onPickDay }: { day: Availability; onPickDay: (date: string) => void }) {
  const { t } = useText();
  const { today } = useClubTime();
  const now = useNow();
  const lastSlot = day.slots.at(-1);
  if (day.date !== today || day.courts.length === 0 || !lastSlot || !hasPassed(lastSlot.start, now))
    return null;
  return (
    <GridBanner tone="muted" message={t('grid.dayOver')}>
      <Button
        compact
        variant="plain"
        label={t('common.tomorrow')}
        onPress={() => onPickDay(shiftDay(today, 1))}
      />
    </GridBanner>
  );
}
