import type { InputOf } from '@/types/endpoint';
import { eventEndpoints } from '@/types/endpoints/events';
import type { ClubEvent } from '@/types/events';

import { useWrite } from './useEndpoint';
import { usePreviewedChange } from './usePreviewedChange';

export function usePublishEvent(onSaved: (event: ClubEvent) => void) {
  const create = useWrite(eventEndpoints.create);
  return usePreviewedChange(
    (input: InputOf<typeof eventEndpoints.create>) => create.mutateAsync(input),
    onSaved,
  );
}

export const useChangeEvent = (onSuccess?: () => void) => useWrite(eventEndpoints.update, { onSuccess });

export function useEditEvent(onSaved: () => void) {
  const update = useChangeEvent();
  return usePreviewedChange(
    (input: InputOf<typeof eventEndpoints.update>) => update.mutateAsync(input),
    onSaved,
  );
}
