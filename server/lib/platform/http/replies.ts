import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';
import type * as z from 'zod';

import { compiled } from './compiled';

const JSON_TYPE = 'application/json; charset=utf-8';
const TEXT_TYPE = /^(text\/|application\/json)/;
const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;
/** Anything shorter fits one packet as it is. */
const COMPRESS_FROM = 1400;

const compress = promisify(gzip);

/** A reply that is sent as it is: a file, a stream, or serialised JSON. One that is kept is encoded only once. */
export class RawReply {
  private plain?: Buffer;
  private compressed?: Promise<Buffer>;

  constructor(
    readonly body: string | Uint8Array | Readable,
    readonly headers: Record<string, string> = { 'content-type': JSON_TYPE },
    readonly status?: number,
  ) {}

  async sendWith(reply: FastifyReply) {
    const { body, headers } = this;
    if (
      body instanceof Readable ||
      body.length < COMPRESS_FROM ||
      !TEXT_TYPE.test(headers['content-type'] ?? '')
    )
      return reply.headers(headers).send(body);
    reply.header('vary', 'accept-encoding').headers(headers);
    if (!TAKES_GZIP.test(String(reply.request.headers['accept-encoding'])))
      return reply.send(typeof body === 'string' ? (this.plain ??= Buffer.from(body)) : body);
    const compressed = await (this.compressed ??= compress(body, { level: 1 }));
    return reply.header('content-encoding', 'gzip').send(compressed);
  }
}

/** Passing through the schema drops every field that the contract does not name. */
export const serialise = <Reply extends z.ZodType>({ reply }: { reply: Reply }, result: z.input<Reply>) =>
  JSON.stringify(compiled(reply).parse(result));
