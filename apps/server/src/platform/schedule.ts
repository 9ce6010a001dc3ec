import { HOUR, MINUTE } from '@organizer/core/dates/instant';
import type { Context } from './context';
import { jobSettled, runJob } from './job';

/** Runs the job now and hourly, and looks for mail to retry every minute. Gives back the way to stop. */
export function startSchedule(ctx: Context): () => Promise<void> {
  const run = () => runJob(ctx).catch((error) => ctx.report(error, 'the job'));
  const timers = [setInterval(run, HOUR), setInterval(ctx.courier.wake, MINUTE)];
  void run();
  const background = ctx.features.flatMap((feature) => feature.startInBackground?.(ctx) ?? []);
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all([ctx.courier.stop(), ...background.map((stop) => stop())]);
    await jobSettled(ctx);
  };
}
