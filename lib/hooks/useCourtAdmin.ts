import { clubSettingsEndpoints, courtEndpoints } from '@/types/courts';
import type { InputOf } from '@/types/endpoint';

import { useRead, useWrite } from './useEndpoint';
import { usePreviewedChange } from './usePreviewedChange';

export const useCourtList = () => useRead(courtEndpoints.list, {});
export const useAddCourt = () => useWrite(courtEndpoints.create);

export function useCourtChange(onSaved: () => void) {
  const preview = useWrite(courtEndpoints.preview);
  const update = useWrite(courtEndpoints.update);
  return usePreviewedChange<InputOf<typeof courtEndpoints.update>>(
    ({ courtId, active }) => (active === false ? preview.mutateAsync({ courtId }) : null),
    update.mutateAsync,
    onSaved,
  );
}

export function useHoursChange(onSaved: () => void) {
  const preview = useWrite(clubSettingsEndpoints.preview);
  const update = useWrite(clubSettingsEndpoints.update);
  return usePreviewedChange<InputOf<typeof clubSettingsEndpoints.preview>>(
    preview.mutateAsync,
    update.mutateAsync,
    onSaved,
  );
}
