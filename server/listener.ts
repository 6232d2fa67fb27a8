import { readFile } from 'node:fs/promises';
import { Server as HttpsServer } from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';
import { createSecureContext } from 'node:tls';

import type { FastifyInstance, FastifyServerOptions } from 'fastify';

import type { Config } from './config';
import { errorCode, explain, OperatorError } from './lib/platform/operatorError';

const REQUEST_TIMEOUT_MS = 120_000;
/** After a restart every phone comes back at once, and Node's default would turn away all but 511. */
const WAITING_CONNECTIONS = 4096;
const DRAIN_TIMEOUT_MS = 8000;

async function readCertificate({ TLS_CERT, TLS_KEY }: Config) {
  if (!TLS_CERT || !TLS_KEY) return undefined;
  const pair = {
    cert: await readFile(TLS_CERT).catch(explain('Cannot read TLS_CERT')),
    key: await readFile(TLS_KEY).catch(explain('Cannot read TLS_KEY')),
  };
  try {
    createSecureContext(pair);
  } catch (error) {
    explain('TLS_CERT and TLS_KEY must be a PEM certificate and its own key')(error);
  }
  return pair;
}

export async function serverOptions(config: Config): Promise<FastifyServerOptions> {
  const proxies = config.TRUST_PROXY;
  const https = await readCertificate(config);
  return {
    // Requests are not logged: their addresses hold invite tokens and members' searches.
    logger: { level: 'warn' },
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: typeof proxies === 'number' ? proxies > 0 && ((_address, hop) => hop < proxies) : proxies,
    ...(https && { https }),
  };
}

/** Reads the certificate again, so that a renewed one needs no restart. One that is half written throws, and the last stays. */
export async function renewCertificate({ server }: FastifyInstance, config: Config) {
  const pair = await readCertificate(config);
  if (pair && server instanceof HttpsServer) server.setSecureContext(pair);
}

/** Starts listening, and returns the address. */
export function listen(app: FastifyInstance, { HOST, PORT }: Config): Promise<string> {
  return app.listen({ host: HOST, port: PORT, backlog: WAITING_CONNECTIONS }).catch((error: unknown) => {
    if (errorCode(error) === 'EADDRINUSE')
      throw new OperatorError(`Port ${PORT} is in use. Set PORT to another.`);
    return explain(`Cannot listen on HOST ${HOST} and PORT ${PORT}`)(error);
  });
}

/** Lets requests under way finish, but does not wait for good on a client that has gone quiet. */
export async function drain(app: FastifyInstance): Promise<void> {
  // A kept-alive connection would otherwise stay open after its last reply.
  const closer = setInterval(() => app.server.closeIdleConnections(), 100);
  await Promise.race([app.close(), sleep(DRAIN_TIMEOUT_MS)]).finally(() => clearInterval(closer));
}
