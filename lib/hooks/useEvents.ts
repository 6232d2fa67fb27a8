import type { InputOf } from '@/types/endpoint';
import { eventEndpoints, type RegistrationStatus } from '@/types/events';

import { usePagedRead, useRead, useWrite } from './useEndpoint';

export type EventPeriod = NonNullable<InputOf<typeof eventEndpoints.list>['when']>;

export const useEvents = (when: EventPeriod) => usePagedRead(eventEndpoints.list, { when });
export const useClubEvent = (eventId: string) => useRead(eventEndpoints.get, { eventId });

export const usePublishEvent = () => useWrite(eventEndpoints.create);
export const useChangeEvent = (onSuccess?: () => void) => useWrite(eventEndpoints.update, { onSuccess });
export const useRegister = (onSuccess: (entry: { status: RegistrationStatus }) => void) =>
  useWrite(eventEndpoints.register, { onSuccess });
export const useWithdrawRegistration = (onSuccess?: () => void) =>
  useWrite(eventEndpoints.withdraw, { onSuccess });
