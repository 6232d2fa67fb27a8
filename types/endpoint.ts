import type * as z from 'zod';

import type { Page } from './fields';

/** Who may call: anyone, any signed-in user, an active member of the club, or one of its admins. */
export type Access = 'public' | 'user' | 'member' | 'admin';

/**
 * One API route, read by the server, the client and the OpenAPI document.
 * `input` holds every value: those named in `path` travel there, the rest in the query (GET) or the body.
 */
export interface Endpoint<
  Input extends z.ZodType = z.ZodType,
  Reply extends z.ZodType = z.ZodType,
  Caller extends Access = Access,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Caller;
  input: Input;
  reply: Reply;
  /** Status of a success, when it is not 200. */
  status?: 201 | 202;
}

type Definition<Input, Reply, Caller extends Access> = Omit<Endpoint, 'access' | 'input' | 'reply'> & {
  access: Caller;
  input: () => Input;
  reply: () => Reply;
};

/** The schemas are built when they are first read. The app starts sooner, since a call needs only the address. */
export function endpoint<Input extends z.ZodType, Reply extends z.ZodType, Caller extends Access>(
  definition: Definition<Input, Reply, Caller>,
): Endpoint<Input, Reply, Caller> {
  const built: { input?: Input; reply?: Reply } = {};
  return {
    ...definition,
    get input() {
      return (built.input ??= definition.input());
    },
    get reply() {
      return (built.reply ??= definition.reply());
    },
  };
}

/** What a caller passes to an endpoint. */
export type InputOf<E extends Endpoint> = z.input<E['input']>;
/** What the server's handler receives: the input, cleaned and with defaults filled in. */
export type ParsedInputOf<E extends Endpoint> = z.output<E['input']>;
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;

export type PagedEndpoint<Input extends z.ZodType, Item> = Endpoint<Input, z.ZodType<Page<Item>>>;

export const pathParameters = (path: string) =>
  path
    .split('/')
    .filter((segment) => segment.startsWith(':'))
    .map((segment) => segment.slice(1));

/** Splits an input into the filled-in path and the values that travel in the query or the body. */
export function addressOf({ path }: Endpoint, input: unknown) {
  const values: Record<string, unknown> = Object.assign({}, input);
  const inPath = pathParameters(path);
  return {
    url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(values[name]))),
    values: Object.fromEntries(
      Object.entries(values).filter(([name, value]) => value !== undefined && !inPath.includes(name)),
    ),
  };
}

/** The whole address of a read, under /api. */
export function readAddressOf(read: Endpoint, input: unknown) {
  const { url, values } = addressOf(read, input);
  const query = new URLSearchParams(Object.entries(values).map(([name, value]) => [name, String(value)]));
  return `${url}?${query}`;
}
