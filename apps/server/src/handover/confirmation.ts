import { type Contact, findContact, updateContact } from '../contacts/contacts';
import type { Context } from '../platform/context';
import { transact } from '../platform/db/database';
import { queueMail } from '../platform/mail/outbox';
import { lateContactMail } from './mails';
import { lockPlan, savePlan } from './plans';

/** Someone who confirms after the warning was not named in it, so the owner is told before they can be served. */
export const confirmContact = (ctx: Context, { id, ownerId }: Contact): Promise<void> =>
  transact(ctx.db, async (trx) => {
    const plan = await lockPlan(ctx, trx, ownerId);
    if ((await findContact(ctx, trx, id))?.verifiedAt !== null) return;
    const [now, isLate] = [ctx.clock.now(), plan.status === 'warning' || plan.status === 'released'];
    await updateContact(trx, id, { verified_at: now, ready_at: isLate ? null : now });
    if (isLate) await queueMail(ctx, trx, lateContactMail, { contactId: id }, { ownerId, topic: id });
    await savePlan(ctx, trx, ownerId, plan);
  });
