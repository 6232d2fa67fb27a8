import { type LiveEvent, liveEventSchema } from '@/types/live';

// With the probe that follows, these two find a hanging network within ten seconds.
const PING_AFTER_MS = 3500;
const ANSWER_WITHIN_MS = 3000;
const OPEN_WITHIN_MS = 6500;
const OPEN = 1;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

interface LiveChannelOptions {
  url: string;
  token: string;
  onEvent(event: LiveEvent): void;
  /** The socket closed, went silent or never opened. `heardAt` is its last sign of life, if it was ever ready. */
  onDown(outage: { closeCode?: number; heardAt?: number }): void;
}

function readEvent(data: unknown): LiveEvent {
  try {
    return liveEventSchema.parse(JSON.parse(String(data)));
  } catch {
    // A newer server may send what this version cannot read; something changed all the same.
    return { type: 'resync' };
  }
}

/** Keeps one socket open until `close`, reconnecting when it drops or falls silent. */
export function openLiveChannel({ url, token, onEvent, onDown }: LiveChannelOptions) {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let heardAt: number | undefined;
  let failures = 0;

  function schedule(step: () => void, delay: number) {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  }

  function close() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function retryLater(closeCode?: number) {
    close();
    // Jitter keeps a whole club from reconnecting in the same instant after a restart.
    const backoff = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
    schedule(connect, backoff * (0.5 + Math.random() / 2));
    onDown({ closeCode, heardAt });
  }

  function ping() {
    if (socket?.readyState === OPEN) socket.send(JSON.stringify({ type: 'ping' }));
    schedule(retryLater, ANSWER_WITHIN_MS);
  }

  function connect() {
    close();
    heardAt = undefined;
    socket = new WebSocket(url);
    schedule(retryLater, OPEN_WITHIN_MS);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onclose = ({ code }) => retryLater(code);
    socket.onmessage = ({ data }) => {
      heardAt = Date.now();
      failures = 0;
      schedule(ping, PING_AFTER_MS);
      onEvent(readEvent(data));
    };
  }

  connect();
  return {
    close,
    /** Checks an open socket, or skips the wait for the next attempt. */
    wake() {
      if (!socket) connect();
      else if (heardAt) ping();
    },
  };
}
