import { useEffect, useEffectEvent } from 'react';

import { type AppEvent, type LiveEventOf, onLiveEvent } from '@/lib/client/liveEvents';

/** Hears one type of live event while the component is mounted. */
export function useLiveEvent<Type extends AppEvent['type']>(
  type: Type,
  handler: (event: LiveEventOf<Type>) => void,
) {
  const handle = useEffectEvent(handler);
  useEffect(() => onLiveEvent(type, (event) => handle(event)), [type]);
}
