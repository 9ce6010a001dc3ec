import type { AnswerOf, Endpoint } from '@organizer/core/api/endpoint';
import { refreshSession, signOut, type Tokens } from '@organizer/core/api/sessions';
import { connection } from '../platform/connection';
import { databaseAccess } from '../platform/database-access';
import { deviceStorage } from '../platform/device-storage';
import { type Input, Refused, type RequestHeaders, refusedFor, send } from './http';
import { observable } from './observable';
import { restoreServerAddress } from './server-address';

/** An expired sign-in keeps the device's copy and its queue, for when the owner signs in again. */
export type Session =
  { status: 'loading' | 'signed-out' | 'expired' } | { status: 'signed-in'; ownerId: string };

export const session = observable<Session>({ status: 'loading' });

type Saved = Omit<Tokens, 'accessToken'>;

const SAVED = 'session';
const COOKIE_LEFT = 'cookie-left';
let accessToken: Promise<string> | null = null;

const readSaved = async (): Promise<Saved | null> => JSON.parse((await deviceStorage.get(SAVED)) ?? 'null');
const save = ({ ownerId, refreshToken }: Tokens) =>
  deviceStorage.set(SAVED, JSON.stringify({ ownerId, refreshToken }));
const isSignedOut = (error: unknown) => refusedFor(error, 'signed_out');

/** Signing out works offline too. Only the server can take a browser's cookie back, so the next start asks again. */
const signOutAtServer = (refreshToken?: string) =>
  send(signOut, {}, { body: { refreshToken } }).then(
    () => deviceStorage.remove(COOKIE_LEFT),
    () => (connection.usesCookie ? deviceStorage.set(COOKIE_LEFT, 'yes') : undefined),
  );

export async function restoreSession(): Promise<void> {
  await restoreServerAddress();
  // iOS keeps the keychain of a deleted app, so installing it again would be a way past the app lock.
  if (databaseAccess.isNewInstall()) await deviceStorage.remove(SAVED);
  const saved = await readSaved();
  if (!saved && (await deviceStorage.get(COOKIE_LEFT))) void signOutAtServer();
  session.set(saved ? { status: 'signed-in', ownerId: saved.ownerId } : { status: 'signed-out' });
}

export async function beginSession(tokens: Tokens): Promise<void> {
  await save(tokens);
  accessToken = Promise.resolve(tokens.accessToken);
  session.set({ status: 'signed-in', ownerId: tokens.ownerId });
}

async function forgetSession(status: 'signed-out' | 'expired'): Promise<void> {
  accessToken = null;
  await deviceStorage.remove(SAVED);
  session.set({ status });
}

export async function endSession(): Promise<void> {
  await signOutAtServer((await readSaved())?.refreshToken);
  await forgetSession('signed-out');
}

async function refresh(): Promise<string> {
  const before = session.get();
  try {
    const tokens = await send(
      refreshSession,
      {},
      { body: { refreshToken: (await readSaved())?.refreshToken } },
    );
    // The owner signed out meanwhile, or another tab signed in as someone else: this copy must not sync with them.
    if (session.get() !== before || before.status !== 'signed-in' || tokens.ownerId !== before.ownerId) {
      throw new Refused(401, { code: 'signed_out', message: 'Please sign in again.' });
    }
    await save(tokens);
    return tokens.accessToken;
  } catch (error) {
    if (session.get() !== before) throw error;
    accessToken = null;
    // Only the server's own word signs anyone out, never a network error.
    if (isSignedOut(error) && before.status === 'signed-in') await forgetSession('expired');
    throw error;
  }
}

/** Runs a request as the owner. Requests that find the token stale at the same time share one refresh. */
export async function authorized<T>(
  request: (headers: RequestHeaders) => Promise<T>,
  isRetry = false,
): Promise<T> {
  accessToken ??= refresh();
  const used = accessToken;
  const headers = { authorization: `Bearer ${await used}` };
  try {
    return await request(headers);
  } catch (error) {
    if (isRetry || !isSignedOut(error)) throw error;
    if (accessToken === used) accessToken = null;
    return authorized(request, true);
  }
}

/** Set while a request waits for the owner to prove who they are. It is told whether they did. */
export const identityQuestion = observable<((isConfirmed: boolean) => void) | null>(null);

function askForIdentity(): Promise<boolean> {
  identityQuestion.get()?.(false);
  return new Promise((answered) =>
    identityQuestion.set((isConfirmed) => {
      identityQuestion.set(null);
      answered(isConfirmed);
    }),
  );
}

export async function api<E extends Endpoint>(endpoint: E, ...input: Input<E>): Promise<AnswerOf<E>> {
  if (endpoint.config?.access === 'public') return send(endpoint, {}, ...input);
  const call = () => authorized((headers) => send(endpoint, headers, ...input));
  try {
    return await call();
  } catch (error) {
    if (refusedFor(error, 'confirm_identity') && (await askForIdentity())) return call();
    throw error;
  }
}
