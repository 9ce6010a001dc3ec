import type { AnswerOf, Endpoint, InputOf } from '@organizer/core/api/endpoint';
import { type Problem, problemSchema } from '@organizer/core/api/problem';
import { COOKIE_SESSION_HEADER } from '@organizer/core/api/sessions';
import { MINUTE, SECOND } from '@organizer/core/dates/instant';
import { connection } from '../platform/connection';
import { serverUrl } from './server-address';

const TIMEOUT = 30 * SECOND;
/** Generous, for a large page on a slow line. With none, an answer that stalls halfway would stop sync for good. */
const BODY_TIMEOUT = 5 * MINUTE;

/** The server answered, and said no. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
  ) {
    super(problem.message);
  }
}

export const refusedFor = (error: unknown, code: string): boolean =>
  error instanceof Refused && error.problem.code === code;

export class Unreachable extends Error {
  constructor() {
    super('Can’t reach the server. Check your connection and try again.');
  }
}

export type RequestHeaders = Record<string, string>;
export type Input<E extends Endpoint> = keyof InputOf<E> extends never ? [] : [InputOf<E>];
type Parts = { params?: Record<string, string>; querystring?: Record<string, string>; body?: unknown };

export function urlOf({ url }: Endpoint, { params = {}, querystring }: Parts): string {
  const path = url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name] ?? ''));
  return serverUrl.get() + path + (querystring ? `?${new URLSearchParams(querystring)}` : '');
}

/** A link names the server's public address, which need not be the one that this device reaches it by. */
export const onOwnServer = (link: string): string => serverUrl.get() + link.replace(/^https?:\/\/[^/]+/, '');

/** An answer that is not ours, such as a proxy's error page or a hotel's sign-in, counts as no connection. */
export async function answerOf<T>(request: Promise<Response>): Promise<T> {
  const answer = await request
    .then(async (response) => ({ status: response.status, json: await response.json() }))
    .catch(() => null);
  if (answer?.status === 200) return answer.json;
  const problem = problemSchema.safeParse(answer?.json).data;
  throw answer && problem ? new Refused(answer.status, problem) : new Unreachable();
}

export function send<E extends Endpoint>(
  endpoint: E,
  headers: RequestHeaders,
  ...[input]: Input<E>
): Promise<AnswerOf<E>> {
  const parts = (input ?? {}) as Parts;
  const abort = new AbortController();
  let timer = setTimeout(() => abort.abort(), TIMEOUT);
  const request = fetch(urlOf(endpoint, parts), {
    method: endpoint.method,
    signal: abort.signal,
    body: JSON.stringify(parts.body),
    headers: {
      ...headers,
      ...(parts.body !== undefined && { 'content-type': 'application/json' }),
      ...(connection.usesCookie && { [COOKIE_SESSION_HEADER]: '1' }),
    },
  }).then((response) => {
    clearTimeout(timer);
    timer = setTimeout(() => abort.abort(), BODY_TIMEOUT);
    return response;
  });
  return answerOf<AnswerOf<E>>(request).finally(() => clearTimeout(timer));
}

export const messageOf = (error: unknown): string =>
  error instanceof Refused || error instanceof Unreachable
    ? error.message
    : 'That could not be saved on this device. Please try again.';
