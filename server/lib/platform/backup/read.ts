import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { migrations } from '../../../migrations';
import { OperatorError } from '../operatorError';
import { batchSchema, headerSchema, type Batch, type Header } from './format';

async function* valuesIn(file: string): AsyncGenerator<unknown> {
  // A failure reaches the loop below through the destroyed stream.
  const text = pipeline(createReadStream(file), createGunzip(), () => {}).setEncoding('utf8');
  let line = '';
  // Not readline, which also ends a line at U+2028, a character that members' texts may hold.
  for await (const chunk of text) {
    const [rest, ...beginnings] = String(chunk).split('\n');
    line += rest;
    for (const beginning of beginnings) {
      yield JSON.parse(line);
      line = beginning;
    }
  }
}

export async function* batchesIn(file: string): AsyncGenerator<Batch> {
  const values = valuesIn(file);
  await values.next();
  for await (const value of values) yield batchSchema.parse(value);
}

/** Reads the file to its end, so that damage is found before anything is changed, and returns its header. */
export async function checkBackup(file: string): Promise<Header> {
  let first: unknown;
  for await (const value of valuesIn(file)) first ??= value;
  const header = headerSchema.safeParse(first).data;
  if (!header) throw new OperatorError(`${file} is not a backup made by this program.`);
  if (!(header.migration in migrations))
    throw new OperatorError(`${file} was made by a newer release. Upgrade first.`);
  return header;
}
