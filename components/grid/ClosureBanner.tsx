import { Notice } from '@/components/ui/Notice';
import { useClosure } from '@/lib/hooks/useClosure';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { nextClosure } from '@/lib/rules/blocks';
import { byStart, hasPassed, minutesAfter } from '@/lib/rules/ranges';
import type { Availability } from '@/types/courts';

import { GridBanner } from './GridBanner';

type NextClosure = NonNullable<ReturnType<typeof nextClosure>>;

function useClosureText() {
  const { t, reasonOf } = useText();
  const { span } = useClubTime();
  return ({ start, end, reason }: NextClosure) =>
    t(reason ? 'grid.closure.because' : 'grid.closure.plain', {
      reason: reasonOf(reason),
      when: span(start, end),
    });
}

/** For Home: the weather closure that is under way, or begins within a day. */
export function ClosureBanner() {
  const closure = useClosure();
  const now = useNow();
  const textOf = useClosureText();
  if (!closure || !hasPassed(minutesAfter(closure.start, -24 * 60), now)) return null;
  return <Notice tone="danger" icon="rainy" message={textOf(closure)} />;
}

/** For the grid: what is still to come of a closure on the day on show. */
export function DayClosureBanner({ day }: { day: Availability }) {
  const now = useNow();
  const textOf = useClosureText();
  const closure = nextClosure(day.blocks.filter(({ weather }) => weather).sort(byStart), now);
  return closure && <GridBanner tone="danger" icon="rainy" message={textOf(closure)} />;
}
