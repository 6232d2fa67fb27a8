import { existsSync } from 'node:fs';

import { sql } from 'kysely';

import { type Config, isPrivate } from '../config';
import { requireSignals } from '../lib/platform/database/checks';
import { connectToHolder } from '../lib/platform/dataFolder/claim';
import { databaseFolder, prepareDataFolder } from '../lib/platform/dataFolder/layout';
import { smtpMailer } from '../lib/platform/mail/smtp';
import { explain, OperatorError } from '../lib/platform/operatorError';
import { serverOptions } from '../listener';
import { databaseName, withStorage } from '../storage';

const TIMEOUT_MS = 5000;
const OLDEST_POSTGRES = 15;

/** What works, or what members go without. A check throws for what is wrong. */
type Finding = { works: string } | { missing: string };

async function fetchOk(url: string) {
  const response = await fetch(url, { redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    (error: Error) => explain(`Cannot reach ${url}`)(error.cause ?? error),
  );
  if (!response.ok) throw new OperatorError(`${url} answers ${response.status}.`);
  return response;
}

async function address(config: Config): Promise<Finding> {
  const { PUBLIC_URL, TLS_CERT, TRUST_PROXY } = config;
  await serverOptions(config);
  if (!PUBLIC_URL)
    return { missing: 'Set PUBLIC_URL to the address that members open. Links in mail need it.' };
  const isHttps = PUBLIC_URL.startsWith('https:');
  if (!isHttps && !isPrivate(config)) throw new OperatorError('PUBLIC_URL must start with https://.');
  const answer = await (await fetchOk(`${PUBLIC_URL}/api/health`)).text();
  if (!answer.includes('"status":"ok"')) throw new OperatorError(`Another program answers at ${PUBLIC_URL}.`);
  if (isHttps && !TLS_CERT && !TRUST_PROXY)
    throw new OperatorError('A proxy is in front. Set TRUST_PROXY, or all members share one rate limit.');
  return { works: `${PUBLIC_URL} answers.` };
}

async function database(config: Config): Promise<Finding> {
  const { DATA_DIR, DATABASE_URL } = config;
  await prepareDataFolder(DATA_DIR);
  if (!DATABASE_URL) {
    if (!existsSync(databaseFolder(DATA_DIR)))
      return { works: `The first start will make it in ${DATA_DIR}.` };
    const holder = await connectToHolder(DATA_DIR);
    holder?.destroy();
    if (holder) return { works: `A running server has it open in ${DATA_DIR}.` };
  }
  await withStorage(config, async ({ database }) => {
    await requireSignals(database).catch(explain(`Cannot use ${databaseName(config)}`));
    const { rows } = await sql<{ problem: string | null }>`select case
        when current_setting('server_version_num')::int < ${OLDEST_POSTGRES * 10_000}
          then ${`It must be PostgreSQL ${OLDEST_POSTGRES} or later.`}
        when current_setting('server_encoding') <> 'UTF8' then 'Its encoding must be UTF8.'
        when not exists (select from pg_available_extensions where name = 'btree_gist')
          then 'Its server lacks the btree_gist extension.'
        when not coalesce(has_schema_privilege(current_schema(), 'create'), false)
          then 'The user in DATABASE_URL must own the database.'
      end as problem`.execute(database.db);
    if (rows[0]?.problem) throw new OperatorError(rows[0].problem);
  });
  return { works: `Opened ${databaseName(config)}.` };
}

async function mail(config: Config): Promise<Finding> {
  const { SMTP_URL, MAIL_FROM } = config;
  if (!SMTP_URL || !MAIL_FROM) {
    const meanwhile = isPrivate(config)
      ? 'mail goes to the outbox folder'
      : 'codes and notices by mail are off';
    return { missing: `Set SMTP_URL and MAIL_FROM. Until then, ${meanwhile}.` };
  }
  await smtpMailer(SMTP_URL, MAIL_FROM).verify().catch(explain('The server of SMTP_URL cannot be used'));
  return { works: `${new URL(SMTP_URL).host} lets this server in.` };
}

async function browserAlerts({ PUBLIC_URL }: Config): Promise<Finding> {
  return PUBLIC_URL?.startsWith('https:')
    ? { works: 'They need only this address, and outgoing HTTPS.' }
    : { missing: 'Browsers take alerts only from an https:// PUBLIC_URL.' };
}

async function phoneAlerts({ PUSH_GATEWAY_URL }: Config): Promise<Finding> {
  if (!PUSH_GATEWAY_URL) return { missing: 'Set PUSH_GATEWAY_URL if you hand out your own phone apps.' };
  await fetchOk(`${PUSH_GATEWAY_URL.replace(/(\/api\/push)?\/*$/, '')}/healthz`);
  return { works: 'The gateway answers.' };
}

const CHECKS = {
  Address: address,
  Database: database,
  Mail: mail,
  'Browser alerts': browserAlerts,
  'Phone alerts': phoneAlerts,
};

/** Tries each setting, and sends no mail and no alert. It fails if one is wrong, not if one is missing. */
export async function check(config: Config): Promise<void> {
  const wrong: string[] = [];
  for (const [name, test] of Object.entries(CHECKS)) {
    const [verdict, text] = await test(config).then(
      (finding) => ('works' in finding ? ['ok', finding.works] : ['missing', finding.missing]),
      (error: Error) => ['WRONG', error.message],
    );
    if (verdict === 'WRONG') wrong.push(name);
    console.log(`${verdict?.padEnd(8)}${name}: ${text}`);
  }
  if (wrong.length > 0) throw new OperatorError(`Fix: ${wrong.join(', ')}.`);
}
