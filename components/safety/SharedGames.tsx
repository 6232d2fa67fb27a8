import { FactRow } from '@/components/ui/FactRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useSchedule } from '@/lib/hooks/useSchedule';
import { useText } from '@/lib/i18n';
import { hasPassed } from '@/lib/rules/ranges';
import { fateAfterBlock } from '@/lib/rules/schedule';
import type { Person } from '@/types/people';

const ICONS = {
  theyLeave: 'person-remove-outline',
  youLeave: 'exit-outline',
  bothStay: 'people-outline',
} as const;
const SHOWN = 5;

/** What blocking this member would do to each coming game that the two share. */
export function SharedGames({ other }: { other: Person }) {
  const { t, nameOf } = useText();
  const { dayTime } = useClubTime();
  const myId = useMe().user.id;
  const now = useNow();
  const shared = useSchedule('upcoming').items.flatMap((entry) => {
    const fate = !hasPassed(entry.start, now) && fateAfterBlock(entry, myId, other.id);
    return fate ? [{ ...entry, fate } as const] : [];
  });
  return shared
    .slice(0, SHOWN)
    .map(({ id, start, fate }) => (
      <FactRow
        key={id}
        icon={ICONS[fate]}
        text={t(`social.safety.${fate}`, { name: nameOf(other), when: dayTime(start) })}
      />
    ));
}
