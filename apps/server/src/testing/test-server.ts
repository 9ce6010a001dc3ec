import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { InjectOptions, RouteOptions } from 'fastify';
import { onTestFinished } from 'vitest';
import { ADMIN_TOKEN } from '../../../../tests/support/live-server';
import { sharedStorageFor } from '../../../../tests/support/shared-storage';
import { createOwner, type Profile } from '../account/owners';
import { buildApp } from '../app';
import { startSession } from '../auth/sessions';
import { type Environment, readConfig } from '../config';
import { features } from '../features';
import { openContext } from '../platform/context';
import { transact } from '../platform/db/database';
import type { Feature } from '../platform/feature';
import { runJob } from '../platform/job';
import { scratchFolder } from './scratch-folder';
import { createTestClock, type TestClock } from './test-clock';
import { createTestMailer, type TestMailer } from './test-mailer';

interface Options {
  env?: Environment;
  /** Pass an earlier server's folder, clock and mailer to restart it. */
  folder?: string;
  clock?: TestClock;
  mailer?: TestMailer;
  extraFeatures?: Feature[];
}

type Method = NonNullable<InjectOptions['method']>;
type Payload = InjectOptions['payload'];

/** The real app on a real SQLite file, with a test clock and mailer. An unexpected error fails the test. */
export async function startTestServer(options: Options = {}) {
  const { folder = scratchFolder(), clock = createTestClock(), mailer = createTestMailer() } = options;
  const config = readConfig({
    DATA_DIR: join(folder, 'data'),
    MASTER_KEY_FILE: join(folder, 'master-key.json'),
    LOG_LEVEL: 'silent',
    TEST_HOOKS: '1',
    ADMIN_TOKEN,
    ...(await sharedStorageFor(folder)),
    ...options.env,
  });
  /** A test that provokes failures empties this. */
  const reported: unknown[] = [];
  const ctx = await openContext(config, {
    clock,
    mailer: config.SMTP_URL ? undefined : mailer,
    features: [...features, ...(options.extraFeatures ?? [])],
    report: config.SENTRY_DSN ? undefined : (error) => reported.push(error),
  });
  const routes: RouteOptions[] = [];
  const app = await buildApp(ctx, (route) => routes.push(route));

  let closing: Promise<void> | undefined;
  const close = () => {
    closing ??= app.close().then(ctx.close);
    return closing;
  };
  onTestFinished(async () => {
    await close();
    if (reported.length > 0) throw reported[0];
  });

  const callerWith = (token: () => Promise<string | undefined>) => {
    return async (method: Method, url: string, payload?: Payload, headers?: InjectOptions['headers']) => {
      const bearer = await token();
      const authorization = bearer ? { authorization: `Bearer ${bearer}` } : {};
      return app.inject({ method, url, payload, headers: { ...authorization, ...headers } });
    };
  };

  /** An owner who is signed in, and stays so however far the clock moves, without that counting as activity. */
  async function addOwner(profile: Partial<Profile> = {}) {
    const owner = await transact(ctx.db, (trx) =>
      createOwner(ctx, trx, { email: `${randomUUID()}@example.com`, name: 'Margaret Ellis', ...profile }),
    );
    const signIn = () => startSession(ctx, ctx.db, owner.id, 'A test');
    // A sign-in of its own each time, since a restore ends them all and some routes want a recent one.
    return {
      ...owner,
      signIn,
      tokens: await signIn(),
      call: callerWith(async () => (await signIn()).accessToken),
    };
  }

  return {
    app,
    ctx,
    clock,
    mailer,
    folder,
    routes,
    reported,
    close,
    addOwner,
    call: callerWith(async () => undefined),
    /** Sends a page's form. */
    submit: (url: string, fields: Record<string, string> = {}) =>
      app.inject({
        method: 'POST',
        url,
        payload: String(new URLSearchParams(fields)),
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
      }),
    admin: callerWith(async () => ADMIN_TOKEN),
    runJob: () => runJob(ctx),
    /** The mail accepted for an address, once what is in hand has gone out. */
    async mailTo(address: string) {
      await ctx.courier.idle();
      return mailer.sent.filter(({ to }) => to === address);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestOwner = Awaited<ReturnType<TestServer['addOwner']>>;
