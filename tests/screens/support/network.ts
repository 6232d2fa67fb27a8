import axios from 'axios';
import RealSocket from 'ws';

const sockets = new Set<FakeSocket>();
const state = { isOffline: false, isSilent: false, losesNextReply: false, dropsAfterLoss: false };

/** The app's WebSocket. It relays the real server's events, unless a test silences it or emits its own. */
export class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  isReady = false;
  private real?: RealSocket;

  constructor(url: string) {
    sockets.add(this);
    network.socketsOpened += 1;
    if (state.isOffline) {
      setTimeout(() => this.end(1006));
      return;
    }
    this.real = new RealSocket(url)
      .on('open', () => this.onopen?.())
      .on('message', (data) => state.isSilent || this.receive(String(data)))
      .on('close', (code) => this.end(code))
      .on('error', () => {});
  }

  receive(data: string) {
    this.isReady = true;
    this.onmessage?.({ data });
  }

  end(code: number) {
    if (!sockets.delete(this)) return;
    this.real?.terminate();
    this.onclose?.({ code });
  }

  get readyState() {
    return this.real?.readyState;
  }

  send = (data: string) => this.real?.send(data);
  close = () => this.end(1000);
}

/** Everything between the app and the server. */
export const network = {
  /** Each request of the app, as "GET /me". */
  requests: [] as string[],
  socketsOpened: 0,
  isLive: () => [...sockets].some(({ isReady }) => isReady),
  emit: (event: object) => sockets.forEach((socket) => socket.receive(JSON.stringify(event))),
  /** The socket stays open, but nothing from the server arrives. */
  silenceSocket: (isSilent = true) => void (state.isSilent = isSilent),
  /** The server carries out the next write, and its reply never arrives. */
  loseNextReply: ({ thenOffline = false } = {}) =>
    void Object.assign(state, { losesNextReply: true, dropsAfterLoss: thenOffline }),
  goOffline() {
    state.isOffline = true;
    sockets.forEach((socket) => socket.end(1006));
  },
  /** The app notices by itself, within a few seconds. */
  goOnline: () => void (state.isOffline = false),
  reset() {
    Object.assign(state, { isOffline: false, isSilent: false, losesNextReply: false });
    Object.assign(network, { requests: [], socketsOpened: 0 });
  },
};

const http = axios.getAdapter('http');
axios.defaults.proxy = false;
axios.defaults.adapter = async (request) => {
  network.requests.push(`${request.method.toUpperCase()} ${request.url}`);
  if (state.isOffline) throw new Error('Network Error');
  const isLost = state.losesNextReply && request.method !== 'get';
  if (isLost) state.losesNextReply = false;
  const response = await http(request);
  if (isLost && state.dropsAfterLoss) network.goOffline();
  if (isLost) throw new Error('Network Error');
  return response;
};
