import type { InputOf } from '@/types/endpoint';
import { blockEndpoints } from '@/types/endpoints/blocks';

import { usePagedRead, useWrite } from './useEndpoint';
import { usePreviewedChange } from './usePreviewedChange';

export const useBlockSeries = () => usePagedRead(blockEndpoints.series, {});
export const useBlocksOfSeries = (seriesId: string) => usePagedRead(blockEndpoints.list, { seriesId });
export const useRemoveBlock = () => useWrite(blockEndpoints.remove);
export const useReopenCourts = () => useWrite(blockEndpoints.reopen);

export function useNewBlock(onSaved: () => void) {
  const preview = useWrite(blockEndpoints.preview);
  const create = useWrite(blockEndpoints.create);
  return usePreviewedChange(
    (input: InputOf<typeof blockEndpoints.create>) => create.mutateAsync(input),
    onSaved,
    preview.mutateAsync,
  );
}
