import { updateContact } from '../contacts/contacts';
import { forgetAddress } from '../contacts/invitations';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { readState, writeState } from '../platform/db/server-state';
import { lockPlan, savePlan } from './plans';

/** True once: when data that knew only the local mailer first meets SMTP. */
export async function hasRealMailBegun({ mailer }: Context, trx: Db): Promise<boolean> {
  const before = await readState(trx, 'mail_transport');
  await writeState(trx, 'mail_transport', mailer.transport);
  return before === 'local' && mailer.transport === 'smtp';
}

/** Mail that stayed on this computer proved no address and released nothing. This needs no owner's key. */
export async function takeBackLocalMail(ctx: Context, trx: Db, ownerId: string): Promise<void> {
  const plan = await lockPlan(ctx, trx, ownerId);
  const contacts = await trx
    .selectFrom('contacts')
    .select(['id', 'addressed_at as addressedAt'])
    .where('owner_id', '=', ownerId)
    .execute();
  for (const contact of contacts) {
    await forgetAddress(ctx, trx, { ...contact, ownerId });
    // For someone who has not confirmed, the check of their address is an invitation.
    await updateContact(trx, contact.id, { check_at: ctx.clock.now() });
  }
  await savePlan(ctx, trx, ownerId, plan.status === 'released' ? { ...plan, status: 'warning' } : plan);
}
