import type { Query } from '@tanstack/react-query';

import type { DataChanged, Topic } from '@/types/topics';

import { refreshWhere } from './queryClient';
import { currentScope, pathOf } from './reads';
import { type ReadRule, readTable } from './readTable';

export type Change = Omit<DataChanged, 'type'>;

const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const TURNING_POINT = /"(?:start|end|expiresAt|confirmsAt|registrationDeadline)":"([^"]+)"/g;
/** One commit arrives as several events, which should cost one request. */
const GATHER_MS = 20;
/** Any rating can move everyone's rank, so a club's phones ask one after another. */
const SPREAD_MS = 2000;
const RATING_TOPICS: Topic[] = ['ratings', 'ranking', 'matches'];

const NO_CONTENT: { ids: Set<string>; instants: number[] } = { ids: new Set(), instants: [] };
const contents = new WeakMap<object, typeof NO_CONTENT>();

/** The ids in a cached reply, and the instants at which it may turn into something else. */
function contentOf({ state: { data } }: Query) {
  if (typeof data !== 'object' || data === null) return NO_CONTENT;
  const known = contents.get(data);
  if (known) return known;
  const text = JSON.stringify(data);
  const content = {
    ids: new Set(text.match(ID)),
    instants: [...text.matchAll(TURNING_POINT)].map(([, instant = '']) => Date.parse(instant)),
  };
  contents.set(data, content);
  return content;
}

const ruleOf = (query: Query): ReadRule | undefined => readTable[pathOf(query)];

function isOutdated(query: Query, { topics, ids, userIds }: Change) {
  const rule = ruleOf(query);
  if (!rule || topics.includes('club')) return true;
  const heard = topics.filter((topic) => !rule.ignores?.includes(topic));
  if (heard.length === 0) return false;
  if (heard.some((topic) => rule.any?.includes(topic))) return true;
  // The key holds the reader's id and the read's input.
  const isNamed = (id: string) => query.queryHash.includes(id);
  if (heard.some((topic) => rule.own?.includes(topic)) && (userIds?.some(isNamed) ?? true)) return true;
  return ids?.some((id) => isNamed(id) || contentOf(query).ids.has(id)) ?? true;
}

const isOthersRating = ({ topics, ids = [], userIds = [] }: Change) =>
  topics.every((topic) => RATING_TOPICS.includes(topic)) &&
  ![...ids, ...userIds].includes(currentScope().userId ?? '');

let gathered: Change[] = [];

function applyGathered() {
  const changes = gathered;
  gathered = [];
  const delay = changes.every(isOthersRating) ? Math.random() * SPREAD_MS : 0;
  void refreshWhere((query) => changes.some((change) => isOutdated(query, change)), delay);
}

/** Refetches what the change outdates on screen, and marks the rest of it stale. */
export function applyChange(change: Change) {
  if (gathered.push(change) === 1) setTimeout(applyGathered, GATHER_MS);
}

/** Does the same for what started, ended or ran out between two moments of the server's clock. */
export const applyPassedTime = (from: number, to: number) =>
  refreshWhere(
    (query) =>
      !ruleOf(query)?.ignores?.includes('clock') &&
      contentOf(query).instants.some((instant) => from < instant && instant <= to),
  );
