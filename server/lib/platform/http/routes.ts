import type { Readable } from 'node:stream';

import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';

import type { Club } from '@/types/clubs';
import type { Endpoint } from '@/types/endpoint';

import { chooseClub, roleFor } from './clubAccess';
import { type Admitted, type ClubWrite, commitWrites } from './clubWrites';
import { attemptOf, onceByKey, type Outcome } from './idempotency';
import { gatherInput, parseInput, takingAnyBody } from './input';
import type { RateLimits } from './rateLimits';
import { inGroups } from './writeGroups';
import type { Callers } from '../access/callers';
import { findClub } from '../access/clubRows';
import { readToken } from '../access/tokens';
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

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

const JSON_TYPE = 'application/json; charset=utf-8';
const REMEMBERED_CLUBS = 2000;

/** A reply that is sent as it is: a file, a stream, or JSON that is already serialised. */
export class RawReply {
  constructor(
    readonly body: string | Uint8Array | Readable,
    readonly headers: Record<string, string> = { 'content-type': JSON_TYPE },
    readonly status?: number,
  ) {}
}

/** Passing through the schema drops every field that the contract does not name. */
export const serialise = <Reply extends z.ZodType>({ reply }: { reply: Reply }, result: z.input<Reply>) =>
  JSON.stringify(reply.parse(result));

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

type ClubEndpoint<Input extends z.ZodType, Reply extends z.ZodType> = Endpoint<
  Input,
  Reply,
  'member' | 'admin'
>;

/** Binds endpoints to handlers. Each method checks access, then input, and gives its kind of context. */
export class Routes {
  private readonly recallClub;

  constructor(
    readonly api: FastifyInstance,
    readonly services: Services,
    readonly limits: RateLimits,
    readonly feed: SignalFeed,
    private readonly callers: Callers,
  ) {
    this.recallClub = clubMemory<Club | undefined>(feed, 'club', REMEMBERED_CLUBS);
  }

  /** Lets an endpoint take a file or a form. Its handler reads that with `readBody`, or ignores it. */
  takeAnyBody(endpoint: Endpoint) {
    takingAnyBody.add(endpoint);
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
      const { userId, sessionId } = await this.identify(request);
      const input = parseInput(endpoint.input, gatherInput(request));
      return handle({ ...this.moment(), userId, sessionId }, input, request);
    });
  }

  /** Signed in, in a transaction that holds the user's lock. */
  userWrite<Input extends z.ZodType, Reply extends z.ZodType>(
    endpoint: Endpoint<Input, Reply, 'user'>,
    handle: Handler<UserChange, Input, z.input<Reply>>,
  ) {
    this.mount(endpoint, async (request) => {
      const { userId, sessionId } = await this.identify(request);
      const input = parseInput(endpoint.input, gatherInput(request));
      const write = { attempt: attemptOf(request, userId, input) };
      const outcomes = await changeUser(this.services, { userId, sessionId }, (change) =>
        onceByKey(change, [write], (fresh) =>
          Promise.all(fresh.map(async () => serialise(endpoint, await handle(change, input, request)))),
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
      const { signedIn, clubId, role, input } = await this.enterClub(endpoint, request);
      const club = await this.recallClub(clubId, '', () => findClub(this.services.database.db, clubId));
      if (!club) throw refusal('not_found');
      return handle({ ...this.moment(), ...signedIn, club, role }, input, request);
    });
  }

  /**
   * The same in a transaction that holds the user's lock and the club's.
   * A refusal that is thrown rolls it back. One that is returned is sent after the commit.
   */
  clubWrite<Input extends z.ZodType, Reply extends z.ZodType>(
    endpoint: ClubEndpoint<Input, Reply>,
    handle: Handler<MemberChange, Input, z.input<Reply> | Refusal>,
    { afterCommit }: { afterCommit?: (services: Services, clubId: string) => Promise<void> } = {},
  ) {
    this.mount(endpoint, async (request) => {
      const write = await this.clubWriteOf(endpoint, request);
      const [outcome] = await commitWrites(
        this.services,
        { clubId: write.clubId, access: endpoint.access },
        [write],
        (admitted) =>
          Promise.all(
            admitted.map(async ({ change, input }) =>
              outcomeOf(endpoint, await handle(change, input, request)),
            ),
          ),
      );
      await afterCommit?.(this.services, write.clubId);
      return replyOf(outcome);
    });
  }

  /**
   * The same for writes that come in a rush, which share a transaction unless `goesAlone`.
   * So `handle` returns its refusals, and must have written nothing for those.
   */
  groupedClubWrite<Input extends z.ZodType, Reply extends z.ZodType>(
    endpoint: ClubEndpoint<Input, Reply>,
    handle: (group: Admitted<z.output<Input>>[], change: ClubChange) => Promise<(z.input<Reply> | Refusal)[]>,
    goesAlone: (input: z.output<Input>) => boolean,
  ) {
    const commit = (clubId: string, group: ClubWrite<z.output<Input>>[]) =>
      commitWrites(this.services, { clubId, access: endpoint.access }, group, async (admitted, change) =>
        (await handle(admitted, change)).map((result) => outcomeOf(endpoint, result)),
      );
    const commitInGroup = inGroups(commit);

    this.mount(endpoint, async (request) => {
      const write = await this.clubWriteOf(endpoint, request);
      return replyOf(
        goesAlone(write.input) ? (await commit(write.clubId, [write]))[0] : await commitInGroup(write),
      );
    });
  }

  private moment() {
    return momentOf(this.services.database.db, this.services.clock());
  }

  private async identify(request: FastifyRequest) {
    const token = /^bearer +(.+)/i.exec(request.headers.authorization ?? '')?.[1];
    const signedIn = readToken(this.services.settings, token);
    const caller = signedIn && (await this.callers.find(signedIn));
    if (!caller) throw refusal('signed_out');
    await this.limits.perUser(request, caller.userId);
    return caller;
  }

  private async enterClub<Input extends z.ZodType>(endpoint: Endpoint<Input>, request: FastifyRequest) {
    const caller = await this.identify(request);
    const sent = gatherInput(request);
    const membership = await chooseClub(
      this.services.database.db,
      caller,
      sent,
      request.headers['x-club-id'],
    );
    const role = roleFor(endpoint.access, membership);
    if (role instanceof Refusal) throw role;
    return {
      signedIn: { userId: caller.userId, sessionId: caller.sessionId },
      clubId: membership.clubId,
      role,
      input: parseInput(endpoint.input, sent),
    };
  }

  private async clubWriteOf<Input extends z.ZodType>(endpoint: Endpoint<Input>, request: FastifyRequest) {
    const { clubId, signedIn, input } = await this.enterClub(endpoint, request);
    return { clubId, signedIn, input, attempt: attemptOf(request, signedIn.userId, input) };
  }

  private mount(endpoint: Endpoint, answer: (request: FastifyRequest) => Promise<unknown>) {
    const handler = async (request: FastifyRequest, reply: FastifyReply) => {
      const result = await answer(request);
      const raw = result instanceof RawReply ? result : new RawReply(serialise(endpoint, result));
      reply.status(raw.status ?? endpoint.status ?? 200).header('cache-control', 'no-store');
      return reply.headers(raw.headers).send(raw.body);
    };
    this.api.route({ method: endpoint.method, url: endpoint.path, config: { endpoint }, handler });
  }
}
