import type { LiveEvent } from '@/types/live';

export type LiveEventOf<Type extends LiveEvent['type']> = Extract<LiveEvent, { type: Type }>;

const listeners = new Set<(event: LiveEvent) => void>();

/** Hears one type of event on the current club's live channel. Returns how to stop. */
export function onLiveEvent<Type extends LiveEvent['type']>(
  type: Type,
  handler: (event: LiveEventOf<Type>) => void,
) {
  const isWanted = (event: LiveEvent): event is LiveEventOf<Type> => event.type === type;
  const listener = (event: LiveEvent) => {
    if (isWanted(event)) handler(event);
  };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function dispatchLiveEvent(event: LiveEvent) {
  for (const listener of listeners) listener(event);
}
