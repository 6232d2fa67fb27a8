import websocket from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import * as z from 'zod';

import { readToken } from '@/server/lib/platform/access/tokens';
import { networkOf } from '@/server/lib/platform/http/rateLimits';
import { type Hub, sendEvent } from '@/server/lib/platform/live/hub';
import type { Settings } from '@/server/lib/platform/services';
import { inBatches } from '@/server/lib/platform/turns';
import { closeCodes } from '@/types/live';

const MAX_MESSAGE_BYTES = 4096;
const SIGN_IN_WITHIN_MS = 5_000;
const HEARTBEAT_MS = 25_000;
const HANDSHAKES_PER_TURN = 20;
const UNSIGNED_SOCKETS_PER_ADDRESS = 1000;

const clientMessageSchema = z.object({ token: z.string(), type: z.string() }).partial();

function readMessage(data: RawData) {
  try {
    return clientMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    return {};
  }
}

export async function liveChannel(api: FastifyInstance, hub: Hub, settings: Settings) {
  await api.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });

  const awaitingPong = new WeakSet<WebSocket>();
  const heartbeat = setInterval(() => {
    for (const socket of api.websocketServer.clients) {
      if (awaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      awaitingPong.add(socket);
    }
  }, HEARTBEAT_MS);
  api.addHook('onClose', async () => clearInterval(heartbeat));

  const unsigned = new Map<string, number>();
  const countUnsigned = (address: string, step: number) => {
    const count = (unsigned.get(address) ?? 0) + step;
    if (count === 0) unsigned.delete(address);
    else unsigned.set(address, count);
    return count;
  };

  // When every phone reconnects at once, other requests get a turn between the handshakes.
  const awaitTurn = inBatches(HANDSHAKES_PER_TURN, async (requests: FastifyRequest[]) => requests);
  const options = { websocket: true, onRequest: (request: FastifyRequest) => awaitTurn(request) } as const;

  api.get<{ Params: { clubId: string } }>('/clubs/:clubId/live', options, (socket, request) => {
    const ip = networkOf(request);
    const deadline = setTimeout(() => socket.terminate(), SIGN_IN_WITHIN_MS);
    const stopWaiting = () => {
      clearTimeout(deadline);
      countUnsigned(ip, -1);
    };
    socket.once('close', stopWaiting);
    if (countUnsigned(ip, 1) > UNSIGNED_SOCKETS_PER_ADDRESS * settings.rateLimitFactor) {
      return socket.terminate();
    }

    socket.on('pong', () => awaitingPong.delete(socket));
    socket.once('message', (first) => {
      const signedIn = readToken(settings, readMessage(first).token);
      if (!signedIn) return socket.close(closeCodes.signedOut);
      socket.off('close', stopWaiting);
      stopWaiting();
      socket.on(
        'message',
        (data) => readMessage(data).type === 'ping' && sendEvent(socket, { type: 'pong' }),
      );
      void hub.admit(socket, request.params.clubId.toLowerCase(), signedIn);
    });
  });
}
