import type { FastifyInstance, FastifyRequest } from 'fastify';
import type * as z from 'zod';

import type { Endpoint } from '@/types/endpoint';
import { inEnglish } from '@/types/errors';
import { check } from '@/types/errors/fieldProblems';
import { idSchema } from '@/types/fields';

import { Refusal, refusal } from '../refusal';
import { compiled } from './compiled';

/** The endpoints whose body may be of any type. */
export const takingAnyBody = new WeakSet<Endpoint>();

/** Accepts JSON, and takes an empty body as none. Any other body stays unread, and is refused unless expected. */
export function acceptJson(api: FastifyInstance) {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  api.addContentTypeParser('*', async ({ routeOptions: { config } }: FastifyRequest) => {
    if (!config.endpoint || !takingAnyBody.has(config.endpoint)) throw refusal('wrong_type');
  });
}

/** Reads a body that is not JSON. Handlers call it once the caller is known, so that strangers cannot fill the memory. */
export async function readBody({ raw, headers }: FastifyRequest, maxBytes: number, tooLarge: () => Refusal) {
  if (Number(headers['content-length']) > maxBytes) throw tooLarge();
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of raw.iterator({ destroyOnReturn: false })) {
    size += chunk.length;
    if (size > maxBytes) throw tooLarge();
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Gathers path, query and body into the one object that an endpoint's `input` describes, path first. */
export function gatherInput({ method, params, query, body }: FastifyRequest): Record<string, unknown> {
  const sent = (method === 'GET' || method === 'HEAD' ? query : body) ?? {};
  if (typeof sent !== 'object' || Array.isArray(sent)) throw refusal('unreadable');
  const inPath: Record<string, unknown> = Object.assign({}, params);
  for (const [name, value] of Object.entries(inPath)) {
    if (name.endsWith('Id') && !idSchema.safeParse(value).success) throw refusal('not_found');
  }
  return { ...inPath, ...sent, ...inPath };
}

const FIELDS_REPORTED = 30;

export function parseInput<Input extends z.ZodType>(schema: Input, input: unknown): z.output<Input> {
  const checked = check(compiled(schema), input);
  if (checked.ok) return checked.value;
  const problems = Object.entries(checked.problems).slice(0, FIELDS_REPORTED);
  const sentences = problems.map(([field, problem]) =>
    [field, problem && inEnglish(problem)].filter(Boolean),
  );
  throw new Refusal(
    { code: 'invalid_input', params: { fields: Object.fromEntries(problems) } },
    sentences.map((parts) => parts.join(': ')).join('. '),
  );
}
