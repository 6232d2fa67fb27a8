import path from 'node:path';

import { expect, test } from 'vitest';

import { readConfig } from '@/server/config';

test('with no settings, the server is private to its machine', () => {
  expect(readConfig({ DATABASE_URL: '', PORT: ' ' })).toEqual({
    PORT: 4000,
    HOST: '127.0.0.1',
    DATA_DIR: path.resolve('data'),
    TRUST_PROXY: 0,
    APP_ID: 'club.beachvolleyball.app',
    RATE_LIMIT_FACTOR: 1,
  });
});

test.each([
  [{ PORT: ' 8080\r' }, { PORT: 8080 }],
  [{ PUBLIC_URL: 'HTTPS://Club.Example/' }, { PUBLIC_URL: 'https://club.example' }],
  [{ HOST: '0.0.0.0', TRUST_PROXY: 'True' }, { TRUST_PROXY: 1 }],
  [{ TRUST_PROXY: '10.0.0.0/8, ::1' }, { TRUST_PROXY: ['10.0.0.0/8', '::1'] }],
])('%o is understood', (env, config) => {
  expect(readConfig(env)).toMatchObject(config);
});

test.each([
  [{ PORT: 'http' }, /^PORT must be/],
  [{ PORT: '70000' }, /^PORT must be/],
  [{ DATABASE_URL: 'mysql://db/club' }, /^DATABASE_URL must/],
  [{ SMTP_URL: 'mail.example:25' }, /^SMTP_URL must/],
  [{ SMTP_URL: 'smtp://mail.example' }, /^MAIL_FROM must be set/],
  [{ PUBLIC_URL: 'club.example' }, /^PUBLIC_URL must/],
  [{ PUBLIC_URL: 'https://example.com/club' }, /^PUBLIC_URL must have no path/],
  [{ PUSH_GATEWAY_URL: 'gateway' }, /^PUSH_GATEWAY_URL must/],
  [{ RATE_LIMIT_FACTOR: '0' }, /^RATE_LIMIT_FACTOR must/],
  [{ TRUST_PROXY: 'nginx' }, /^TRUST_PROXY must/],
  [{ TLS_CERT: 'cert.pem' }, /TLS_KEY must be set/],
  [{ HOST: '0.0.0.0' }, /^HOST.*unencrypted/],
  [{ HOST: '0.0.0.0', TRUST_PROXY: 'false' }, /^HOST.*unencrypted/],
])('%o is refused by name', (env, message) => {
  expect(() => readConfig(env)).toThrow(message);
});
