import type { InputOf } from '@/types/endpoint';
import { eventEndpoints } from '@/types/events';

import { usePagedRead, useRead, useWrite } from './useEndpoint';

export type EventPeriod = NonNullable<InputOf<typeof eventEndpoints.list>['when']>;

export const useEvents = (when: EventPeriod) => usePagedRead(eventEndpoints.list, { when });
export const useClubEvent = (eventId: string) => useRead(eventEndpoints.get, { eventId });

export const usePublishEvent = () => useWrite(eventEndpoints.create);
export const useChangeEvent = () => useWrite(eventEndpoints.update);
export const useRegister = () => useWrite(eventEndpoints.register);
export const useWithdrawRegistration = () => useWrite(eventEndpoints.withdraw);
