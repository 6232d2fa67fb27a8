import path from 'node:path';

import * as z from 'zod';

import { isLoopback } from './lib/platform/loopback';
import { OperatorError } from './lib/platform/operatorError';

const webAddress = z.url({
  protocol: /^https?$/,
  error: 'must be an address that starts with https:// or http://',
});
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/);

const listOf = <Item extends z.ZodType>(item: Item, what: string) =>
  z.string().transform((text, context) => {
    const items = item.array().safeParse(text.split(/\s*,\s*/));
    if (items.success) return items.data;
    context.addIssue(`must be ${what}, separated by commas`);
    return z.NEVER;
  });

/** How many proxies stand in front, or their addresses. Zero means none. */
const trustedProxies = z.string().transform((text, context) => {
  const value = text.toLowerCase();
  if (value === 'true' || value === 'false') return Number(value === 'true');
  if (/^\d$/.test(value)) return Number(value);
  const addresses = proxyAddress.array().safeParse(value.split(/\s*,\s*/));
  if (addresses.success) return addresses.data;
  context.addIssue(
    'must be the number of proxies in front of the server, or their addresses separated by commas',
  );
  return z.NEVER;
});

const variables = z.object({
  PORT: z.coerce.number('must be a whole number from 0 to 65535').int().min(0).max(65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  JWT_SECRET: z.string().optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  PUBLIC_URL: webAddress
    .pipe(
      z
        .string()
        .refine((url) => new URL(url).pathname === '/', 'must have no path, like https://club.example'),
    )
    .transform((url) => new URL(url).origin)
    .optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: trustedProxies.default(0),
  PUSH_GATEWAY_URL: webAddress.optional(),
  WEB_PUSH_ALLOW: listOf(z.union([z.ipv4(), z.ipv6()]), 'IP addresses').optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be the 10 capitals and digits that Apple shows as Team ID')
    .optional(),
  ANDROID_CERT_SHA256: listOf(fingerprint, 'SHA-256 fingerprints like 14:6D:E9:…').optional(),
  APP_ID: z.string().default('club.beachvolleyball.app'),
  RATE_LIMIT_FACTOR: z.coerce.number('must be a number above 0').positive().default(1),
  OPERATOR_CONTACT: z.string().max(500, 'must be at most 500 characters').optional(),
});

export type Config = z.output<typeof variables>;

export const isEncrypted = (config: Config) => Boolean(config.TLS_CERT || config.TRUST_PROXY);

/** Whether only this machine can reach the server: no other address, no proxy in front and no public name. */
export const isPrivate = ({ HOST, TRUST_PROXY, PUBLIC_URL }: Config) =>
  isLoopback(HOST) && !TRUST_PROXY && (!PUBLIC_URL || isLoopback(new URL(PUBLIC_URL).hostname));

function conflictIn(config: Config): string | undefined {
  if (Boolean(config.TLS_CERT) !== Boolean(config.TLS_KEY))
    return 'TLS_CERT and TLS_KEY must be set together.';
  if (config.SMTP_URL && !config.MAIL_FROM) return 'MAIL_FROM must be set when SMTP_URL is.';
  if (!isLoopback(config.HOST) && !isEncrypted(config)) {
    return `HOST=${config.HOST} would serve other machines unencrypted. Set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a TLS proxy.`;
  }
}

/** Reads the environment. Values are trimmed, and an empty one counts as unset. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = variables.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = new Set(error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`));
    throw new OperatorError([...problems].join('\n'));
  }
  const conflict = conflictIn(data);
  if (conflict) throw new OperatorError(conflict);
  return { ...data, DATA_DIR: path.resolve(data.DATA_DIR) };
}
