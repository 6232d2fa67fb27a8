import { randomUUID } from 'expo-crypto';

import { onSignOut } from '@/store/personal';
import { useCurrentClub } from '@/store/useCurrentClub';
import type { Endpoint, InputOf, ReplyOf } from '@/types/endpoint';
import { writeEndpoints } from '@/types/endpoints/writes';

import { ApiError, problemOf } from './ApiError';
import { call, type CallOptions } from './call';
import { dispatchLiveEvent } from './liveEvents';
import { refreshEverything } from './queryClient';
import { isStillSo } from './readBack';
import { needsClub } from './reads';

const REPEAT_AFTER_MS = 500;

/** By request: the writes on their way, and the keys of those whose reply was lost. */
const inFlight = new Map<string, string>();
const lost = new Map<string, { key: string; isSaved?: true }>();
onSignOut(() => [inFlight, lost].forEach((writes) => writes.clear()));

const isUnreachable = (error: unknown) => problemOf(error).code === 'unreachable';
const wasSaved = async (key: string) => (await call(writeEndpoints.find, { key })).saved;

/** Tells the member what became of the writes that ended in `outcome_unknown`. */
export async function settleLostWrites() {
  for (const [request, attempt] of lost) {
    const saved = attempt.isSaved ? null : await wasSaved(attempt.key).catch(() => null);
    if (saved === null || lost.get(request) !== attempt) continue;
    if (saved) attempt.isSaved = true;
    else lost.delete(request);
    dispatchLiveEvent({ type: 'write.settled', saved });
  }
}

async function deliver<E extends Endpoint>(
  request: string,
  endpoint: E,
  input: InputOf<E>,
  options: CallOptions,
) {
  const send = (idempotencyKey: string) => call(endpoint, input, { ...options, idempotencyKey });

  // Asking again for what was saved, and still stands, must not make a second one. Anything else is a new wish.
  const earlier = lost.get(request);
  if (earlier && (await wasSaved(earlier.key))) {
    const reply = await send(earlier.key);
    if (await isStillSo(endpoint, input, reply)) return reply;
    lost.delete(request);
  }

  const key = inFlight.get(request) ?? lost.get(request)?.key ?? randomUUID();
  inFlight.set(request, key);
  try {
    return await send(key).catch(async (error: unknown) => {
      if (!isUnreachable(error) || endpoint.access === 'public') throw error;
      await new Promise((resolve) => setTimeout(resolve, REPEAT_AFTER_MS));
      const reply = await send(key);
      if ((await isStillSo(endpoint, input, reply)) === false) throw new ApiError({ code: 'changed_since' });
      return reply;
    });
  } catch (error) {
    if (!isUnreachable(error) || endpoint.access === 'public') throw error;
    lost.set(request, { key });
    throw new ApiError({ code: 'outcome_unknown' });
  } finally {
    inFlight.delete(request);
  }
}

/** Sends a write so that it takes effect once, and resolves only to what the server now holds. */
export async function write<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { clubId = useCurrentClub.getState().clubId, file }: Omit<CallOptions, 'idempotencyKey'> = {},
): Promise<ReplyOf<E>> {
  const request = JSON.stringify([
    endpoint.method,
    endpoint.path,
    needsClub(endpoint) && clubId,
    input,
    // A picture is picked anew for each try, so no upload repeats another.
    file && randomUUID(),
  ]);
  try {
    const reply = await deliver(request, endpoint, input, { clubId, file });
    lost.delete(request);
    dispatchLiveEvent({ type: 'write.answered' });
    return reply;
  } catch (error) {
    if (isUnreachable(error) || problemOf(error).code === 'outcome_unknown') throw error;
    lost.delete(request);
    // A refusal, such as "Slot just taken", often means that the screen was out of date.
    if (problemOf(error).code !== 'invalid_input') void refreshEverything();
    throw error;
  }
}
