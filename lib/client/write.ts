import { randomUUID } from 'expo-crypto';

import { onSignOut } from '@/store/personal';
import { useCurrentClub } from '@/store/useCurrentClub';
import type { Endpoint, InputOf, ReplyOf } from '@/types/endpoint';
import type { Topic } from '@/types/topics';

import { problemOf } from './ApiError';
import { call } from './call';
import { refreshTopics } from './queryClient';

/** Writes whose outcome is not known yet: in flight, or sent with the reply lost. */
const unanswered = new Map<string, { idempotencyKey: string; topics: readonly Topic[]; isLost: boolean }>();

onSignOut(() => unanswered.clear());

/** Once the member has changed the same data in another way, repeating a lost write is a new wish. */
function forgetLostWrites(topics: readonly Topic[]) {
  for (const [request, attempt] of unanswered) {
    if (attempt.isLost && attempt.topics.some((topic) => topics.includes(topic))) unanswered.delete(request);
  }
}

/** Sends a write. A double tap, or a retry after a lost reply, repeats its key and so takes effect once. */
export async function write<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<ReplyOf<E>> {
  const { method, path, topics = [] } = endpoint;
  const request = JSON.stringify([method, path, useCurrentClub.getState().clubId, input]);
  const idempotencyKey = unanswered.get(request)?.idempotencyKey ?? randomUUID();
  unanswered.set(request, { idempotencyKey, topics, isLost: false });
  try {
    const reply = await call(endpoint, input, { idempotencyKey });
    unanswered.delete(request);
    forgetLostWrites(topics);
    void refreshTopics(topics);
    return reply;
  } catch (error) {
    if (problemOf(error).code === 'unreachable') {
      unanswered.set(request, { idempotencyKey, topics, isLost: true });
    } else {
      unanswered.delete(request);
      // A refusal, such as "Slot just taken", often means that the screen was out of date.
      void refreshTopics(topics);
    }
    throw error;
  }
}
