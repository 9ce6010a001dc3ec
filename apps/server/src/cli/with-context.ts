import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../config';
import { features } from '../features';
import { systemClock } from '../platform/clock';
import { type Context, openContext } from '../platform/context';
import { DATABASE_FILE } from '../platform/db/sqlite';
import { OperatorError } from '../platform/operator-error';

/** For commands that tend an installation. Run with the wrong DATA_DIR, they must not make an empty one and report on that. */
export async function withContext<T>(
  config: Config,
  work: (ctx: Context) => Promise<T>,
  { mayCreate = false } = {},
): Promise<T> {
  if (!mayCreate && !config.DATABASE_URL && !existsSync(join(config.DATA_DIR, DATABASE_FILE)))
    throw new OperatorError(`There is no data in ${config.DATA_DIR}. Use the same settings as the server.`);
  const ctx = await openContext(config, { clock: systemClock, features });
  return work(ctx).finally(ctx.close);
}
