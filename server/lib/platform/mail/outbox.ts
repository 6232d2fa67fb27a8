import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createTransport } from 'nodemailer';

import type { Mailer } from '../services';
import { messageOf } from './message';

const FROM = 'Beach Volleyball Club <club@localhost>';

const fileEndingFor = (address: string) =>
  `${createHash('sha256').update(address).digest('hex').slice(0, 16)}.eml`;

/** Keeps mail as .eml files, and shows it through `print`, for a server that only its own machine can reach. */
export function outboxMailer(folder: string, print: (text: string) => void): Mailer {
  const composer = createTransport({ streamTransport: true, buffer: true });
  mkdirSync(folder, { recursive: true });
  return {
    async send(mail) {
      const { to, subject, text } = mail;
      const { message } = await composer.sendMail(messageOf(mail, FROM));
      const name = `${Date.now()}-${randomUUID().slice(0, 8)}-${fileEndingFor(to)}`;
      await writeFile(path.join(folder, name), message, { mode: 0o600 });
      print(`Mail to ${to}: ${subject}\n${text}`);
    },
    async forget(address) {
      const ending = fileEndingFor(address);
      const names = (await readdir(folder)).filter((name) => name.endsWith(ending));
      await Promise.all(names.map((name) => rm(path.join(folder, name), { force: true })));
    },
  };
}
