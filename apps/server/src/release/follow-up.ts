import { lockPlan } from '../handover/plans';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { eachInTransaction } from '../platform/db/each';
import { cancelMail } from '../platform/mail/outbox';
import { isRenewable, sendCode, UNTIL_THE_OWNER_IS_TOLD } from './grants';
import { OPEN_FOR, releaseMail } from './mails';

/** A reminder brings a fresh code, as no code is kept. The mail's acceptance sets the date of the next one. */
export async function remindContacts(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const due = await ctx.db
    .selectFrom('grants')
    .select(['id', 'owner_id'])
    .where('remind_at', '<=', now)
    .execute();
  await eachInTransaction(ctx, due, 'reminding a contact', async (trx, { id, owner_id }) => {
    await lockPlan(ctx, trx, owner_id);
    const grant = await trx
      .updateTable('grants')
      .set({ remind_at: null })
      .where('id', '=', id)
      .where('remind_at', '<=', now)
      .returningAll()
      .executeTakeFirst();
    if (grant && !grant.opened_at && (await isRenewable(ctx, trx, grant)))
      await sendCode(ctx, trx, grant, { isReminder: grant.code_digest !== null });
  });
}

/** The owner may have revoked a grant since the backup. Its reader loses no days by the wait, and no mail. */
export async function suspendGrants(ctx: Context, trx: Db): Promise<void> {
  const grants = trx.updateTable('grants').where('revoked_at', 'is', null);
  await grants
    .where('expires_at', '>', ctx.clock.now())
    .set({ expires_at: UNTIL_THE_OWNER_IS_TOLD })
    .execute();
  const suspended = await grants
    .set({ suspended_until: UNTIL_THE_OWNER_IS_TOLD, remind_at: null })
    .returning('owner_id')
    .execute();
  for (const { owner_id } of suspended)
    await cancelMail(ctx, trx, { ownerId: owner_id, kinds: [releaseMail] });
}

export async function endSuspension(trx: Db, ownerId: string, at: number): Promise<void> {
  const grants = trx.updateTable('grants').where('owner_id', '=', ownerId);
  await grants
    .where('expires_at', '=', UNTIL_THE_OWNER_IS_TOLD)
    .set({ expires_at: at + OPEN_FOR })
    .execute();
  await grants
    .where('suspended_until', '=', UNTIL_THE_OWNER_IS_TOLD)
    .set({ suspended_until: at, remind_at: at })
    .execute();
}
