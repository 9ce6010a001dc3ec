import { crashOf } from '@organizer/core/text/crash';
import type { Config } from '../config';
import type { Clock } from './clock';
import type { Db } from './db/database';
import { openDatabase } from './db/open';
import type { Feature } from './feature';
import { type FileStore, openFileStore } from './files/file-store';
import { checkStoreKind } from './files/right-store';
import { type Keys, openKeys } from './keys/keys';
import { createLog, type Log } from './log';
import { type Courier, createCourier } from './mail/courier';
import { createMailer, type Mailer } from './mail/mailer';
import { recordCrash } from './monitoring';

/** All that a handler or a job needs. */
export interface Context {
  config: Config;
  clock: Clock;
  db: Db;
  keys: Keys;
  files: FileStore;
  mailer: Mailer;
  courier: Courier;
  features: readonly Feature[];
  log: Log;
  /** Records an unexpected failure. `during` is fixed text, never anything that a user wrote. */
  report(error: unknown, during: string): void;
  close(): Promise<void>;
}

export type ContextParts = Pick<Context, 'clock' | 'features'> &
  Partial<Pick<Context, 'mailer' | 'log' | 'report'>>;

export async function openContext(
  config: Config,
  parts: ContextParts,
  { mayCreate = true } = {},
): Promise<Context> {
  const log = parts.log ?? createLog(config);
  const db = await openDatabase(config, { mayCreate });
  try {
    await checkStoreKind(db, config);
    const ctx: Context = {
      config,
      clock: parts.clock,
      features: parts.features,
      db,
      log,
      keys: await openKeys(db, config.MASTER_KEY_FILE),
      files: await openFileStore(config),
      mailer: parts.mailer ?? (await createMailer(config)),
      courier: createCourier(() => ctx),
      report: parts.report ?? ((error, during) => recordCrash(ctx, crashOf(error), during)),
      async close() {
        await ctx.courier.stop();
        await db.destroy();
      },
    };
    return ctx;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Gives each context its own copy of a cache or a worker, made when it is first needed. */
export function perContext<T>(create: (ctx: Context) => T): (ctx: Context) => T {
  const made = new WeakMap<Context, T>();
  return (ctx) => {
    const value = made.get(ctx) ?? create(ctx);
    made.set(ctx, value);
    return value;
  };
}
