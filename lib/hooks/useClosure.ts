import { nextClosure } from '@/lib/rules/blocks';
import { blockEndpoints } from '@/types/endpoints/blocks';

import { useRead } from './useEndpoint';
import { useNow } from './useNow';

/** The weather closure that is under way or comes next, or null. */
export function useClosure() {
  const closures = useRead(blockEndpoints.closures, {}).data?.items ?? [];
  return nextClosure(closures, useNow());
}
