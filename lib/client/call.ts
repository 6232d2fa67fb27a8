import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { useConnection } from '@/store/useConnection';
import { useCurrentClub } from '@/store/useCurrentClub';
import { noteDeletion } from '@/store/useFarewell';
import { useSession } from '@/store/useSession';
import { addressOf, type Endpoint, type InputOf, type ReplyOf } from '@/types/endpoint';
import type { Problem } from '@/types/errors';
import { errorReplySchema } from '@/types/errors/schemas';

import { ApiError } from './ApiError';
import { forgetEverything } from './forgetEverything';
import { serverOrigin } from './serverOrigin';

const TIMEOUT_MS = 8000;
const UPLOAD_TIMEOUT_MS = 60_000;
const GATEWAY_FAILURES = [502, 503, 504];
/** The Date header counts whole seconds and takes time to arrive, so a smaller difference is noise. */
const CLOCK_NOISE_MS = 5000;

export const bearer = (token: string | null) => (token ? { Authorization: `Bearer ${token}` } : undefined);

function noteReply({ headers }: AxiosResponse) {
  const { clockOffset } = useConnection.getState();
  const measured = Date.parse(String(headers.date)) - Date.now();
  const hasDrifted = Math.abs(measured - clockOffset) > CLOCK_NOISE_MS;
  useConnection.setState({ reachable: true, clockOffset: hasDrifted ? measured : clockOffset });
}

function refusalIn({ status, data }: AxiosResponse): Problem {
  const refusal = errorReplySchema.safeParse(data).data?.error;
  if (refusal) return { code: refusal.code, params: refusal.params };
  return { code: status === 413 ? 'too_large' : 'server_fault' };
}

function isAnsweredByServer(response: AxiosResponse) {
  // The server itself says 503 when only its mail is down, and then names that cause.
  if (GATEWAY_FAILURES.includes(response.status)) return refusalIn(response).code === 'mail_down';
  // A web page in place of data is a Wi-Fi login page.
  return response.status >= 400 || !String(response.headers['content-type']).includes('text/html');
}

/** Sends a request under /api as the signed-in user. Rejects with an `ApiError`. */
export async function send<Reply>(
  request: AxiosRequestConfig,
  token = useSession.getState().token,
): Promise<Reply> {
  const response = await axios
    .request<Reply>({
      baseURL: `${serverOrigin()}/api`,
      timeout: TIMEOUT_MS,
      validateStatus: null,
      // The app has no cookies, and axios would wait to read them before each request.
      withXSRFToken: false,
      ...request,
      headers: { ...bearer(token), ...request.headers },
    })
    .catch(() => null);

  if (!response || !isAnsweredByServer(response)) {
    useConnection.setState({ reachable: false });
    throw new ApiError({ code: 'unreachable' });
  }
  noteReply(response);
  if (response.status < 400) return response.data;

  const problem = refusalIn(response);
  // A late refusal of an earlier token must not end a newer sign-in.
  if (problem.code === 'signed_out' && token && token === useSession.getState().token) {
    void forgetEverything({ wasRevoked: !problem.params?.deleted });
    if (problem.params?.deleted) noteDeletion();
  }
  throw new ApiError(problem);
}

export interface CallOptions {
  /** The club to act in, when it is not the current one. */
  clubId?: string | null;
  idempotencyKey?: string;
  /** Sent as the body, in place of the input. */
  file?: { bytes: ArrayBuffer; type: string };
}

/** Calls an endpoint. Values that its path names travel there, the rest in the query or the body. */
export function call<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { clubId = useCurrentClub.getState().clubId, idempotencyKey, file }: CallOptions = {},
) {
  const { method } = endpoint;
  const { url, values } = addressOf(endpoint, input);
  return send<ReplyOf<E>>({
    method,
    url,
    [method === 'GET' || file ? 'params' : 'data']: values,
    ...(file && { data: file.bytes, timeout: UPLOAD_TIMEOUT_MS }),
    headers: {
      'X-Club-Id': clubId ?? undefined,
      'Idempotency-Key': idempotencyKey,
      ...(file && { 'Content-Type': file.type }),
    },
  });
}
