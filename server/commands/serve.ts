import { createSecretKey } from 'node:crypto';

import { buildApp } from '../app';
import { serveAppLinks } from '../appLinks';
import { isEncrypted, isPrivate, type Config } from '../config';
import { offerBackups } from '../lib/platform/backup/whileRunning';
import { requireSignals } from '../lib/platform/database/checks';
import { migrate } from '../lib/platform/database/migrate';
import { tidyEmbedded } from '../lib/platform/database/upkeep';
import { watchEmbedded } from '../lib/platform/database/watchdog';
import { emptyOldOutbox, outboxFolder } from '../lib/platform/dataFolder/layout';
import { signingSecret } from '../lib/platform/dataFolder/secret';
import { outboxMailer } from '../lib/platform/mail/outbox';
import { smtpMailer } from '../lib/platform/mail/smtp';
import { explain } from '../lib/platform/operatorError';
import { pushGateway } from '../lib/platform/push/gateway';
import { repeat } from '../lib/platform/repeat';
import type { Database, Mailer, Services } from '../lib/platform/services';
import { drain, listen, renewCertificate, serverOptions } from '../listener';
import { addSite } from '../site';
import { databaseName, withStorage } from '../storage';

const SWEEP_PAUSE_MS = 5000;
const UPKEEP_PAUSE_MS = 60_000;
const SOUND_SECRET_LENGTH = 32;

export interface ServeOptions {
  webRoot?: string;
  /** Keeps the embedded database out of the data folder. */
  inMemory?: boolean;
  beforeListening?: (services: Services) => Promise<void>;
}

function mailerFor(config: Config): Mailer | null {
  if (config.SMTP_URL && !config.PUBLIC_URL && !isPrivate(config))
    console.warn('Notices and invitations by mail are off. Set PUBLIC_URL, which their links start with.');
  if (config.SMTP_URL && config.MAIL_FROM) return smtpMailer(config.SMTP_URL, config.MAIL_FROM);
  if (isPrivate(config)) return outboxMailer(outboxFolder(config.DATA_DIR), console.log);
  console.warn('Sign-in by e-mailed code is off. Set SMTP_URL and MAIL_FROM to turn it on.');
  return null;
}

async function servicesFor(config: Config, database: Database): Promise<Services> {
  const secret = config.JWT_SECRET ?? (await signingSecret(config.DATA_DIR));
  if (secret.length < SOUND_SECRET_LENGTH)
    console.warn(`JWT_SECRET should have ${SOUND_SECRET_LENGTH} characters.`);
  return {
    database,
    clock: () => new Date(),
    mailer: mailerFor(config),
    pushSender: config.PUSH_GATEWAY_URL ? pushGateway(config.PUSH_GATEWAY_URL, config.APP_ID) : null,
    settings: {
      signingKey: createSecretKey(secret, 'utf8'),
      rateLimitFactor: config.RATE_LIMIT_FACTOR,
      publicUrl: config.PUBLIC_URL,
      webPushAllow: config.WEB_PUSH_ALLOW,
      operatorContact: config.OPERATOR_CONTACT,
    },
  };
}

async function keepUp({ DATA_DIR }: Config, { database, clock }: Services, hasDatabaseFiles: boolean) {
  await emptyOldOutbox(DATA_DIR, clock());
  if (hasDatabaseFiles) await tidyEmbedded(database.db, DATA_DIR, clock());
}

/** Ctrl-C under npm arrives twice, from the terminal and from npm, so repeats are ignored. */
function stopSignal(): AbortSignal {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => controller.abort());
  return controller.signal;
}

/** Serves until the process is told to stop. */
export async function serve(
  config: Config,
  { webRoot, inMemory, beforeListening }: ServeOptions,
): Promise<void> {
  const options = await serverOptions(config);
  await withStorage(
    config,
    async ({ database, claim }) => {
      if (claim) offerBackups(claim.control, database.db, config.DATA_DIR);
      await requireSignals(database)
        .then(() => migrate(database.db))
        .catch(explain(`Cannot prepare ${databaseName(config)}`));
      const services = await servicesFor(config, database);
      await beforeListening?.(services);
      const app = await buildApp(services, options);
      try {
        await addSite(app, { webRoot, encrypted: isEncrypted(config) });
        serveAppLinks(app, config);
        const signal = stopSignal();
        const address = await listen(app, config);
        // Mail holds links, and with PORT=0 the address is known only now.
        if (isPrivate(config)) services.settings.publicUrl ??= address;
        const shown = config.PUBLIC_URL ? `${config.PUBLIC_URL} (listening on ${address})` : address;
        console.log(`Beach Volleyball Club${webRoot ? '' : ' (API only)'} is ready at ${shown}`);
        const timing = { signal, onError: (err: unknown) => app.log.error({ err }, 'timed work failed') };
        await Promise.all([
          repeat(() => app.sweep(), { ...timing, pauseMs: SWEEP_PAUSE_MS }),
          repeat(() => keepUp(config, services, Boolean(claim) && !inMemory), {
            ...timing,
            pauseMs: UPKEEP_PAUSE_MS,
          }),
          repeat(() => renewCertificate(app, config), { ...timing, pauseMs: UPKEEP_PAUSE_MS }),
          claim && watchEmbedded(database.db, signal),
        ]);
      } finally {
        await drain(app);
      }
    },
    { inMemory, hasOwnThread: true },
  );
}
