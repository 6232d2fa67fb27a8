import { useEffect, useEffectEvent } from 'react';

import { type LiveEventOf, onLiveEvent } from '@/lib/client/liveEvents';
import type { LiveEvent } from '@/types/live';

export { onLiveEvent };

/** Hears one type of live event while the component is mounted. */
export function useLiveEvent<Type extends LiveEvent['type']>(
  type: Type,
  handler: (event: LiveEventOf<Type>) => void,
) {
  const handle = useEffectEvent(handler);
  useEffect(() => onLiveEvent(type, (event) => handle(event)), [type]);
}
