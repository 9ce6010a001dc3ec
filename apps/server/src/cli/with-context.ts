import type { Config } from '../config';
import { features } from '../features';
import { systemClock } from '../platform/clock';
import { type Context, openContext } from '../platform/context';

/** For commands that tend an installation. Run with the wrong settings, they must not make an empty one and report on that. */
export async function withContext<T>(
  config: Config,
  work: (ctx: Context) => Promise<T>,
  { mayCreate = false } = {},
): Promise<T> {
  const ctx = await openContext(config, { clock: systemClock, features }, { mayCreate });
  return work(ctx).finally(ctx.close);
}
