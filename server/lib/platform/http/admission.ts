import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';

import type { Endpoint } from '@/types/endpoint';
import { accountEndpoints } from '@/types/endpoints/account';

import type { Callers } from '../access/callers';
import type { SignedIn } from '../context';
import type { Db } from '../database/tables';
import { Refusal, refusal } from '../refusal';
import { chooseClub, roleFor } from './clubAccess';
import { gatherInput, parseInput } from './input';
import type { RateLimits } from './rateLimits';

/** Checks who is calling, then whether they may, then their input. */
export class Admission {
  constructor(
    private readonly db: Db,
    private readonly callers: Callers,
    private readonly limits: RateLimits,
  ) {}

  async asUser<Input extends z.ZodType>(endpoint: Endpoint<Input>, request: FastifyRequest) {
    const { userId, sessionId } = await this.identify(endpoint, request);
    return { signedIn: { userId, sessionId }, input: parseInput(endpoint.input, gatherInput(request)) };
  }

  async asMember<Input extends z.ZodType>(endpoint: Endpoint<Input>, request: FastifyRequest) {
    const caller = await this.identify(endpoint, request);
    const sent = gatherInput(request);
    const membership = await chooseClub(this.db, caller, sent, request.headers['x-club-id']);
    const role = roleFor(endpoint.access, membership);
    if (role instanceof Refusal) throw role;
    return {
      signedIn: { userId: caller.userId, sessionId: caller.sessionId },
      clubId: membership.clubId,
      role,
      input: parseInput(endpoint.input, sent),
    };
  }

  private async identify(endpoint: Endpoint, request: FastifyRequest) {
    const signedIn = this.callers.readToken(/^bearer +(.+)/i.exec(request.headers.authorization ?? '')?.[1]);
    const caller = signedIn && (await this.callers.find(signedIn));
    if (!caller) return this.turnAway(request, signedIn);
    if (endpoint !== accountEndpoints.signOut) await this.limits.perUser(request, caller.userId);
    return caller;
  }

  /** `deleted` lets an app that lost the reply to a deletion learn that it went through. */
  private async turnAway(request: FastifyRequest, signedIn: SignedIn | null): Promise<never> {
    await this.limits.badTokens(request);
    const isDeleted = signedIn && (await this.callers.isDeleted(signedIn.userId));
    throw refusal('signed_out', isDeleted ? { deleted: true } : undefined);
  }
}
