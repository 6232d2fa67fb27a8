import { useNow } from '@/lib/hooks/useNow';
import { useRotationsUnderWay } from '@/lib/hooks/useRotations';
import { hasPassed, minutesAfter } from '@/lib/rules/ranges';

import { RotationCard } from './RotationCard';

/** People often go home without ending a rotation. */
const HOURS_SHOWN = 18;

/** Home's cards for the rotations that this member is in. With none, it takes no room. */
export function RotationsUnderWay() {
  const now = useNow();
  return useRotationsUnderWay()
    .data?.items.filter(({ startedAt }) => !hasPassed(minutesAfter(startedAt, HOURS_SHOWN * 60), now))
    .map((rotation) => <RotationCard key={rotation.id} rotation={rotation} />);
}
