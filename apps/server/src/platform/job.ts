import { type Context, perContext } from './context';
import { noteJobFailure } from './db/each';
import { forgetOldMail, retryMailNow } from './mail/outbox';
import { forgetOldThrottles } from './throttle';

async function runOnce(ctx: Context): Promise<void> {
  const chores = ctx.features.flatMap((feature) => Object.entries(feature.chores ?? {}));
  for (const [name, chore] of [
    ...chores,
    ...Object.entries({ forgetOldMail, forgetOldThrottles, retryMailNow }),
  ]) {
    await chore(ctx).catch((error) => noteJobFailure(ctx, error, name));
  }
  await ctx.courier.deliver();
}

const queueOf = perContext(() => ({ last: Promise.resolve() }));

/** Runs every chore and waits for the mail. A run that is asked for during another follows it. */
export function runJob(ctx: Context): Promise<void> {
  const queue = queueOf(ctx);
  const run = queue.last.then(() => runOnce(ctx));
  queue.last = run.catch(() => {});
  return run;
}

export const jobSettled = (ctx: Context): Promise<void> => queueOf(ctx).last;
