import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';

import cors from '@fastify/cors';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Files under these folders have a hash of their content in their name. */
const HASHED_FILE = /^(_expo|assets)\//;
const TOP_LEVEL_FILE = /^[\w-]+\.\w+$/;
const OWN_MACHINE = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

interface SiteOptions {
  /** The web build. Without it, only the API is served. */
  webRoot?: string;
  /** Whether browsers reach this server over TLS, its own or a proxy's. */
  encrypted: boolean;
}

async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true, dotfiles: 'ignore' });
  app.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) => {
    const file = request.params['*'];
    if (file === 'api' || file.startsWith('api/')) return reply.callNotFound();
    if (HASHED_FILE.test(file)) return reply.sendFile(file, { maxAge: '365d', immutable: true });
    // Any other address is a screen, which the app itself routes.
    return reply.sendFile(TOP_LEVEL_FILE.test(file) ? file : 'index.html');
  });
}

/** They are the same on every reply, so helmet works them out once. */
function securityHeaders(encrypted: boolean) {
  const setHeaders = helmet({
    strictTransportSecurity: encrypted && { includeSubDomains: false },
    // These were for Internet Explorer, Flash and a filter that browsers have dropped.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The page starts the script that it carries from a blob, which only its own scripts can make.
        scriptSrc: ["'self'", 'blob:'],
        // react-native-web writes its styles into the page, and a picked photo is a blob or data address.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(sample.req, sample, () => {});
  return sample.getHeaders();
}

/** Adds what a browser needs to the API: security headers, and the web app. */
export async function addSite(app: FastifyInstance, { webRoot, encrypted }: SiteOptions): Promise<void> {
  const headers = securityHeaders(encrypted);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
  if (webRoot) return serveWebApp(app, webRoot);
  // In development, Expo serves the web app from another port.
  const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
  await app.register(cors, { origin: OWN_MACHINE, methods, exposedHeaders: ['date'] });
}
