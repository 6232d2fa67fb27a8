import http from 'node:http';
import https from 'node:https';

import { LRUCache } from 'lru-cache';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { generateRequestDetails, getVapidHeaders } from 'web-push';

import type { SubscriptionKeys } from '@/types/devices';

import type { Receipt } from '../services';

const TIMEOUT_MS = 10_000;
/** A signature holds for 12 hours, and Apple asks for no new one within an hour. */
const SIGNATURE_KEPT_MS = 6 * 3_600_000;
/** How the filtering agent words its refusal of a private address. */
const FILTERED = /is not allowed\. Because/;

interface BrowserPush {
  endpoint: string;
  keys: SubscriptionKeys;
  /** At most 3,993 bytes. */
  payload: string;
  keepSeconds: number;
  isUrgent: boolean;
}

interface Sender {
  publicKey: string;
  privateKey: string;
  /** An `https:` or `mailto:` address at which a push service can reach the operator. */
  subject: string;
  /** Private addresses that may be pushed to. */
  allowed: string[];
}

/** Plain HTTP is for a push service on the operator's own network only. Where a name leads is checked at each push. */
export function isPushAddress(endpoint: string, allowed: string[] = []) {
  const url = URL.parse(endpoint);
  if (!url || url.username || url.password) return false;
  return (
    url.protocol === 'https:' ||
    (url.protocol === 'http:' && allowed.includes(url.hostname.replace(/[[\]]/g, '')))
  );
}

function receiptOf({ statusCode: status = 0, headers }: http.IncomingMessage, host: string): Receipt {
  if (status >= 200 && status < 300) return { status: 'taken' };
  if (status === 404 || status === 410) return { status: 'gone' };
  const cause = `${host} answered ${status}`;
  if (status !== 429 && status < 500) return { status: 'refused', cause };
  return { status: 'later', cause, afterSeconds: Number(headers['retry-after']) || undefined };
}

/** Standard Web Push. An endpoint comes from a user, so no redirect is followed and no reply is read. */
export function browserPushSender({ publicKey, privateKey, subject, allowed }: Sender) {
  const agentOptions = { allowIPAddressList: allowed, keepAlive: true };
  const secure = { client: https, agent: new RequestFilteringHttpsAgent(agentOptions) };
  const plain = { client: http, agent: new RequestFilteringHttpAgent(agentOptions) };
  const signatures = new LRUCache<string, string>({
    max: 100,
    ttl: SIGNATURE_KEPT_MS,
    memoMethod: (origin) =>
      getVapidHeaders(origin, subject, publicKey, privateKey, 'aes128gcm').Authorization,
  });

  function post(url: URL, { endpoint, keys, payload, keepSeconds, isUrgent }: BrowserPush) {
    const { client, agent } = url.protocol === 'https:' ? secure : plain;
    return new Promise<http.IncomingMessage>((resolve, reject) => {
      const urgency = isUrgent ? 'high' : 'normal';
      const { headers, body } = generateRequestDetails({ endpoint, keys }, payload, {
        TTL: keepSeconds,
        urgency,
      });
      const request = {
        method: 'POST',
        headers: { ...headers, Authorization: signatures.memo(url.origin) },
        agent,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      };
      client
        .request(url, request, (response) => resolve(response.resume()))
        .on('error', reject)
        .end(body);
    });
  }

  return async (push: BrowserPush): Promise<Receipt> => {
    if (!isPushAddress(push.endpoint, allowed))
      return { status: 'refused', cause: 'The endpoint is not HTTPS' };
    const url = new URL(push.endpoint);
    return post(url, push).then(
      (response) => receiptOf(response, url.host),
      ({ message }: Error) => ({
        status: FILTERED.test(message) ? 'refused' : 'later',
        cause: `${url.host}: ${message}`,
      }),
    );
  };
}
