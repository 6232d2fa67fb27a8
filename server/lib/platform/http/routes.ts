import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';

import type { Club } from '@/types/clubs';
import type { Endpoint } from '@/types/endpoint';

import type { Callers } from '../access/callers';
import { findClub } from '../access/clubRows';
import {
  type ClubChange,
  type MemberChange,
  type MemberReading,
  type Moment,
  momentOf,
  type SignedIn,
  type UserChange,
} from '../context';
import { clubMemory } from '../live/memory';
import type { SignalFeed } from '../live/signals';
import { Refusal, refusal } from '../refusal';
import type { Services } from '../services';
import { changeUser } from '../transactions';
import { Admission } from './admission';
import { type Admitted, type ClubWrite, commitWrites } from './clubWrites';
import { attemptOf, firstTriesOf, onceByKey, type Outcome } from './idempotency';
import { gatherInput, parseInput, takingAnyBody } from './input';
import type { RateLimits } from './rateLimits';
import { RawReply, serialise } from './replies';
import { inGroups } from './writeGroups';

export { RawReply, serialise };

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

const REMEMBERED_CLUBS = 2000;
const NO_FILE = new Uint8Array();

const outcomeOf = <Reply extends z.ZodType>(endpoint: { reply: Reply }, result: z.input<Reply> | Refusal) =>
  result instanceof Refusal ? result : serialise(endpoint, result);

function replyOf(outcome: Outcome | undefined) {
  if (typeof outcome !== 'string') throw outcome ?? new Error('A write was left without an outcome');
  return new RawReply(outcome);
}

type Handler<Context, Input extends z.ZodType, Result> = (
  context: Context,
  input: z.output<Input>,
  request: FastifyRequest,
) => Promise<Result>;

type WriteHandler<Context, Input extends z.ZodType, Result> = (
  context: Context,
  input: z.output<Input>,
  file: Uint8Array,
) => Promise<Result>;

interface WriteOptions {
  /** Makes the write an upload: reads its body before the transaction begins, as the handler's `file`. */
  readFile?: (request: FastifyRequest, userId: string) => Promise<Uint8Array>;
}

type ClubEndpoint<Input extends z.ZodType, Reply extends z.ZodType> = Endpoint<
  Input,
  Reply,
  'member' | 'admin'
>;

/** Binds endpoints to handlers. Each method checks access, then input, and gives its kind of context. */
export class Routes {
  private readonly recallClub;
  private readonly admission;
  private readonly bodyLimits = new Map<Endpoint, number>();

  constructor(
    readonly api: FastifyInstance,
    readonly services: Services,
    readonly limits: RateLimits,
    readonly feed: SignalFeed,
    callers: Callers,
  ) {
    this.recallClub = clubMemory<Club | undefined>(feed, 'club', REMEMBERED_CLUBS);
    this.admission = new Admission(services.database.db, callers, limits);
  }

  /** Lets an endpoint take a file or a form. Its handler reads that with `readBody`, or ignores it. */
  takeAnyBody(endpoint: Endpoint) {
    takingAnyBody.add(endpoint);
  }

  /** Raises the limit on the JSON body of an endpoint that is mounted after this. */
  takeLargeJson(endpoint: Endpoint, bytes: number) {
    this.bodyLimits.set(endpoint, bytes);
  }

  /** No sign-in and no transaction. */
  anyone<Input extends z.ZodType, Reply extends z.ZodType>(
    endpoint: Endpoint<Input, Reply, 'public'>,
    handle: Handler<Moment, Input, z.input<Reply> | RawReply>,
  ) {
    this.mount(endpoint, async (request) => {
      await this.limits.perAddress(request);
      return handle(this.moment(), parseInput(endpoint.input, gatherInput(request)), request);
    });
  }

  /** Signed in, with no transaction: for reads, and for writes that do slow work before opening their own. */
  user<Input extends z.ZodType, Reply extends z.ZodType>(
    endpoint: Endpoint<Input, Reply, 'user'>,
    handle: Handler<Moment & SignedIn, Input, z.input<Reply> | RawReply>,
  ) {
    this.mount(endpoint, async (request) => {
      const { signedIn, input } = await this.admission.asUser(endpoint, request);
      return handle({ ...this.moment(), ...signedIn }, input, request);
    });
  }

  /** Signed in, in a transaction that holds the user's lock. */
  userWrite<Input extends z.ZodType, Reply extends z.ZodType>(
    endpoint: Endpoint<Input, Reply, 'user'>,
    handle: WriteHandler<UserChange, Input, z.input<Reply>>,
    { readFile }: WriteOptions = {},
  ) {
    if (readFile) this.takeAnyBody(endpoint);
    this.mount(endpoint, async (request) => {
      const { signedIn, input } = await this.admission.asUser(endpoint, request);
      const file = (await readFile?.(request, signedIn.userId)) ?? NO_FILE;
      const write = { attempt: attemptOf(request, signedIn.userId, input, file) };
      const outcomes = await changeUser(this.services, signedIn, async (change) =>
        onceByKey(change, [write], await firstTriesOf(change.db, [write]), (fresh) =>
          Promise.all(fresh.map(async () => serialise(endpoint, await handle(change, input, file)))),
        ),
      );
      return replyOf(outcomes.get(write));
    });
  }

  /** An active member or admin of the request's club, with no transaction. */
  clubRead<Input extends z.ZodType, Reply extends z.ZodType>(
    endpoint: ClubEndpoint<Input, Reply>,
    handle: Handler<MemberReading, Input, z.input<Reply> | RawReply>,
  ) {
    this.mount(endpoint, async (request) => {
      const { signedIn, clubId, role, input } = await this.admission.asMember(endpoint, request);
      const club = await this.recallClub(clubId, '', () => findClub(this.services.database.db, clubId));
      if (!club) throw refusal('not_found');
      const { db, now, nowIso } = this.moment();
      return handle({ db, now, nowIso, club, role, ...signedIn }, input, request);
    });
  }

  /**
   * The same in a transaction that holds the user's lock and the club's.
   * A refusal that is thrown rolls it back. One that is returned is sent after the commit.
   */
  clubWrite<Input extends z.ZodType, Reply extends z.ZodType>(
    endpoint: ClubEndpoint<Input, Reply>,
    handle: WriteHandler<MemberChange, Input, z.input<Reply> | Refusal>,
    {
      readFile,
      afterCommit,
    }: WriteOptions & { afterCommit?: (services: Services, clubId: string) => Promise<void> } = {},
  ) {
    if (readFile) this.takeAnyBody(endpoint);
    this.mount(endpoint, async (request) => {
      const { clubId, signedIn, input } = await this.admission.asMember(endpoint, request);
      const file = (await readFile?.(request, signedIn.userId)) ?? NO_FILE;
      const write = { clubId, signedIn, input, attempt: attemptOf(request, signedIn.userId, input, file) };
      const [outcome] = await commitWrites(
        this.services,
        { clubId, access: endpoint.access },
        [write],
        (admitted, change) =>
          Promise.all(
            admitted.map(async ({ caller }) =>
              outcomeOf(endpoint, await handle({ ...change, ...caller }, input, file)),
            ),
          ),
      );
      await afterCommit?.(this.services, clubId);
      return replyOf(outcome);
    });
  }

  /**
   * The same for writes that come in a rush, which share a transaction if `partOf` names the one part
   * of the club that each touches. So `handle` returns its refusals, and must have written nothing for those.
   */
  groupedClubWrite<Input extends z.ZodType, Reply extends z.ZodType>(
    endpoint: ClubEndpoint<Input, Reply>,
    handle: (group: Admitted<z.output<Input>>[], change: ClubChange) => Promise<(z.input<Reply> | Refusal)[]>,
    partOf: (input: z.output<Input>) => string | undefined,
  ) {
    const commit = (clubId: string, group: ClubWrite<z.output<Input>>[]) =>
      commitWrites(this.services, { clubId, access: endpoint.access }, group, async (admitted, change) =>
        (await handle(admitted, change)).map((result) => outcomeOf(endpoint, result)),
      );
    const commitInGroup = inGroups(commit, this.services.database.isParallel);

    this.mount(endpoint, async (request) => {
      const { clubId, signedIn, input } = await this.admission.asMember(endpoint, request);
      const attempt = attemptOf(request, signedIn.userId, input);
      const write = { clubId, signedIn, input, attempt, partId: partOf(input) };
      return replyOf(write.partId ? await commitInGroup(write) : (await commit(clubId, [write]))[0]);
    });
  }

  private moment() {
    return momentOf(this.services.database.db, this.services.clock());
  }

  private mount(endpoint: Endpoint, answer: (request: FastifyRequest) => Promise<unknown>) {
    const handler = async (request: FastifyRequest, reply: FastifyReply) => {
      const result = await answer(request);
      const raw = result instanceof RawReply ? result : new RawReply(serialise(endpoint, result));
      return raw.sendWith(
        reply.status(raw.status ?? endpoint.status ?? 200).header('cache-control', 'no-store'),
      );
    };
    const { method, path: url } = endpoint;
    this.api.route({ method, url, config: { endpoint }, bodyLimit: this.bodyLimits.get(endpoint), handler });
  }
}
