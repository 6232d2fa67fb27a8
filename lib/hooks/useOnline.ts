import { useConnection } from '@/store/useConnection';

/** False from a request that did not reach the server until one does. */
export const useOnline = () => useConnection(({ reachable }) => reachable);
