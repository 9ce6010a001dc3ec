import { HOUR } from '@organizer/core/dates/instant';
import { afterInterruption, type Interruption } from '@organizer/core/handover/notice';
import { checkAllAddressesNow } from '../contacts/address-checks';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { lockState, readState, writeState } from '../platform/db/server-state';
import { cancelMail } from '../platform/mail/outbox';
import { OperatorError } from '../platform/operator-error';
import { makeUpForLostYear } from '../release/grants';
import { releaseMail } from '../release/mails';
import { holdRequests } from '../requests/steps';
import { mailOwner } from './owner-mail';
import { restoredMail } from './plan-mails';
import { lockPlan, recipientsOf, savePlan } from './plans';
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

/** With the local mailer neither the warning nor the release reached anyone, so the owner is asked first. */
async function takeBackLocalReleases(ctx: Context, trx: Db): Promise<void> {
  for (const { owner_id } of await trx
    .selectFrom('contacts')
    .select('owner_id')
    .distinct()
    .where('served_at', 'is not', null)
    .execute()) {
    const plan = await lockPlan(ctx, trx, owner_id);
    await cancelMail(ctx, trx, { ownerId: owner_id, kinds: [releaseMail] });
    await trx.deleteFrom('grants').where('owner_id', '=', owner_id).execute();
    await trx.updateTable('contacts').set({ served_at: null }).where('owner_id', '=', owner_id).execute();
    await savePlan(ctx, trx, owner_id, plan.status === 'released' ? { ...plan, status: 'warning' } : plan);
  }
}

async function hold(ctx: Context, trx: Db, cause: Interruption): Promise<void> {
  if (cause === 'new-mailer') {
    await takeBackLocalReleases(ctx, trx);
    await checkAllAddressesNow(ctx, trx);
  }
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
  const isNewMailer = (await readState(trx, 'mail_transport')) === 'local' && ctx.mailer.transport === 'smtp';
  await writeState(trx, 'job_ran_at', String(now));
  await writeState(trx, 'mail_transport', ctx.mailer.transport);
  if (isNewMailer || now - lastRun > OUTAGE) await hold(ctx, trx, isNewMailer ? 'new-mailer' : 'outage');
}

/** The backup knows nothing of later visits, or of what was withdrawn since. */
export async function holdAfterRestore(ctx: Context, trx: Db): Promise<void> {
  await hold(ctx, trx, 'restore');
  await writeState(trx, 'job_ran_at', String(ctx.clock.now()));
  const owners = await trx.selectFrom('owners').select('id as owner_id').execute();
  await forReadableOwners(ctx, trx, owners, (ownerId) => mailOwner(ctx, trx, restoredMail, { ownerId }));
}
