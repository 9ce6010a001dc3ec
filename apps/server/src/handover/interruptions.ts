import { HOUR } from '@organizer/core/dates/instant';
import { afterInterruption, type Interruption } from '@organizer/core/handover/notice';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { lockState, writeState } from '../platform/db/server-state';
import { OperatorError } from '../platform/operator-error';
import { makeUpForLostYear } from '../release/grants';
import { holdRequests } from '../requests/steps';
import { mailOwner } from './owner-mail';
import { confirmAgainMail, restoredMail } from './plan-mails';
import { lockPlan, recipientsOf, savePlan } from './plans';
import { hasRealMailBegun, takeBackLocalMail } from './real-mail';
import { announceLateContact, warnOwner } from './steps';

const OUTAGE = 48 * HOUR;

/** All holds are one transaction. An owner whose key is damaged can be neither served nor mailed, and must not stop it. */
async function forReadableOwners(
  ctx: Context,
  trx: Db,
  owners: { owner_id: string }[],
  work: (ownerId: string) => Promise<unknown>,
): Promise<void> {
  for (const { owner_id } of owners) {
    try {
      await ctx.keys.forOwner(trx, owner_id);
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      ctx.report(error, 'holding a plan');
      continue;
    }
    await work(owner_id);
  }
}

async function confirmContactsAgain(ctx: Context, trx: Db): Promise<void> {
  const owners = await trx.selectFrom('contacts').select('owner_id').distinct().execute();
  for (const { owner_id } of owners) await takeBackLocalMail(ctx, trx, owner_id);
  await forReadableOwners(ctx, trx, owners, (ownerId) => mailOwner(ctx, trx, confirmAgainMail, { ownerId }));
}

async function hold(ctx: Context, trx: Db, cause: Interruption): Promise<void> {
  await makeUpForLostYear(ctx, trx);
  const underWay = await trx
    .selectFrom('plans')
    .select('owner_id')
    .where('status', 'in', ['warning', 'released'])
    .execute();
  await forReadableOwners(ctx, trx, underWay, async (ownerId) => {
    const held = afterInterruption(await lockPlan(ctx, trx, ownerId), cause, ctx.clock.now());
    if (!held) return;
    if (held.status === 'warning') {
      await savePlan(ctx, trx, ownerId, held);
      return warnOwner(ctx, trx, ownerId);
    }
    // After a release there is no warning to wait for. Whoever is still to be served waits for a mail of their own.
    for (const { id, servedAt } of await recipientsOf(trx, ownerId))
      if (servedAt === null) await announceLateContact(ctx, trx, ownerId, id);
    await savePlan(ctx, trx, ownerId, { ...held, noticeOwedDays: 0 });
  });
  const asked = await trx.selectFrom('requests').select('owner_id').distinct().execute();
  await forReadableOwners(ctx, trx, asked, (ownerId) => holdRequests(ctx, trx, ownerId, cause));
}

/** Owners may have tried to check in while the server was down, or never have seen a warning that stayed local. */
export async function holdAfterInterruption(ctx: Context, trx: Db): Promise<void> {
  const now = ctx.clock.now();
  const lastRun = Number(await lockState(trx, 'job_ran_at', String(now)));
  await writeState(trx, 'job_ran_at', String(now));
  const isNewMailer = await hasRealMailBegun(ctx, trx);
  if (isNewMailer) await confirmContactsAgain(ctx, trx);
  if (isNewMailer || now - lastRun > OUTAGE) await hold(ctx, trx, isNewMailer ? 'new-mailer' : 'outage');
}

/** The backup knows nothing of later visits, or of what was withdrawn since. */
export async function holdAfterRestore(ctx: Context, trx: Db): Promise<void> {
  if (await hasRealMailBegun(ctx, trx)) await confirmContactsAgain(ctx, trx);
  await hold(ctx, trx, 'restore');
  await writeState(trx, 'job_ran_at', String(ctx.clock.now()));
  const owners = await trx.selectFrom('owners').select('id as owner_id').execute();
  await forReadableOwners(ctx, trx, owners, (ownerId) => mailOwner(ctx, trx, restoredMail, { ownerId }));
}
