import { useMemo } from 'react';

import type { ConnectionStatus } from '@/types/connections';
import { connectionEndpoints } from '@/types/endpoints/connections';

import { usePagedRead, useRead, useWrite } from './useEndpoint';

export const useConnections = (status: ConnectionStatus) =>
  usePagedRead(connectionEndpoints.list, { status });

/** The ids of the member's connections; empty until they have loaded. */
export function useConnectedIds(): ReadonlySet<string> {
  const userIds = useRead(connectionEndpoints.ids, {}).data?.userIds;
  return useMemo(() => new Set(userIds), [userIds]);
}

/** False until the connections have loaded. */
export const useHasNoConnections = () => useRead(connectionEndpoints.ids, {}).data?.userIds.length === 0;

export const useSuggestions = () => useRead(connectionEndpoints.suggestions, {});
export const useRequestConnection = () => useWrite(connectionEndpoints.request);
export const useEndConnection = () => useWrite(connectionEndpoints.end);
