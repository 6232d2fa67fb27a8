import type { LiveEvent } from '@/types/live';

/** What the server sends, and what this app's own writes come to. */
export type AppEvent = LiveEvent | { type: 'write.answered' } | { type: 'write.settled'; saved: boolean };

export type LiveEventOf<Type extends AppEvent['type']> = Extract<AppEvent, { type: Type }>;

const listeners = new Set<(event: AppEvent) => void>();

/** Hears one type of event. Returns how to stop. */
export function onLiveEvent<Type extends AppEvent['type']>(
  type: Type,
  handler: (event: LiveEventOf<Type>) => void,
) {
  const isWanted = (event: AppEvent): event is LiveEventOf<Type> => event.type === type;
  const listener = (event: AppEvent) => {
    if (isWanted(event)) handler(event);
  };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function dispatchLiveEvent(event: AppEvent) {
  for (const listener of listeners) listener(event);
}
