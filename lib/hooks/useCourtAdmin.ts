import type { InputOf } from '@/types/endpoint';
import { clubSettingsEndpoints, courtEndpoints } from '@/types/endpoints/courts';

import { useRead, useWrite } from './useEndpoint';
import { usePreviewedChange } from './usePreviewedChange';

export const useCourtList = () => useRead(courtEndpoints.list, {});
export const useAddCourts = () => useWrite(courtEndpoints.createSeveral);

export function useCourtChange(onSaved: () => void) {
  const update = useWrite(courtEndpoints.update);
  return usePreviewedChange(
    (input: InputOf<typeof courtEndpoints.update>) => update.mutateAsync(input),
    onSaved,
  );
}

export function useSettingsChange(onSaved: () => void) {
  const update = useWrite(clubSettingsEndpoints.update);
  return usePreviewedChange(
    (input: InputOf<typeof clubSettingsEndpoints.update>) => update.mutateAsync(input),
    onSaved,
  );
}
