import { HOUR } from '@organizer/core/dates/instant';
import { afterInterruption, type Interruption } from '@organizer/core/handover/notice';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { readState, writeState } from '../platform/db/server-state';
import { holdRequests } from '../requests/steps';
import { mailOwner } from './owner-mail';
import { restoredMail } from './plan-mails';
import { lockPlan, savePlan } from './plans';
import { warnOwner } from './steps';

const OUTAGE = 48 * HOUR;

async function hold(ctx: Context, trx: Db, cause: Interruption): Promise<void> {
  const underWay = await trx
    .selectFrom('plans')
    .select('owner_id')
    .where('status', 'in', ['warning', 'released'])
    .execute();
  for (const { owner_id } of underWay) {
    const held = afterInterruption(await lockPlan(ctx, trx, owner_id), cause, ctx.clock.now());
    if (!held) continue;
    // After a release there is no warning to wait for, so the days run from now.
    await savePlan(ctx, trx, owner_id, held.status === 'warning' ? held : { ...held, noticeOwedDays: 0 });
    if (held.status === 'warning') await warnOwner(ctx, trx, owner_id);
  }
  await holdRequests(ctx, trx, cause);
}

/** Owners may have tried to check in while the server was down, or never have seen a warning that stayed local. */
export async function holdAfterInterruption(ctx: Context, trx: Db): Promise<void> {
  const now = ctx.clock.now();
  const lastRun = Number((await readState(trx, 'job_ran_at')) ?? now);
  const isNewMailer = (await readState(trx, 'mail_transport')) === 'local' && ctx.mailer.transport === 'smtp';
  await writeState(trx, 'job_ran_at', String(now));
  await writeState(trx, 'mail_transport', ctx.mailer.transport);
  if (isNewMailer || now - lastRun > OUTAGE) await hold(ctx, trx, isNewMailer ? 'new-mailer' : 'outage');
}

/** The backup knows nothing of later visits, or of what was withdrawn since. */
export async function holdAfterRestore(ctx: Context, trx: Db): Promise<void> {
  await hold(ctx, trx, 'restore');
  await writeState(trx, 'job_ran_at', String(ctx.clock.now()));
  for (const { id } of await trx.selectFrom('owners').select('id').execute())
    await mailOwner(ctx, trx, restoredMail, { ownerId: id });
}
