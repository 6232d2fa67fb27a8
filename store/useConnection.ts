import { create } from 'zustand';

interface Connection {
  /** Whether the last request reached the server. */
  reachable: boolean;
  /** Milliseconds by which the server's clock is ahead of the phone's. */
  clockOffset: number;
}

export const useConnection = create<Connection>(() => ({ reachable: true, clockOffset: 0 }));

/** The server's Unix time, whatever the phone's clock says. */
export const serverTime = () => Date.now() + useConnection.getState().clockOffset;
