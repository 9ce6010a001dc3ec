import { afterActivity, afterWarningQueued, type Plan, type Step } from '@organizer/core/handover/plan';
import { contactsOf, updateContact } from '../contacts/contacts';
import { stillNamedMail } from '../contacts/mails';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { cancelMail, queueMail } from '../platform/mail/outbox';
import { serveAgain, serveContact } from '../release/grants';
import { lateContactMail, releasedMail, reminderMail, warningMail } from './mails';
import { mailOwner } from './owner-mail';
import { pausedMail, resumedMail } from './plan-mails';

/** Replaces a warning that is still waiting, so that they never pile up behind a broken mailer. */
export async function warnOwner(ctx: Context, trx: Db, ownerId: string): Promise<void> {
  await cancelMail(ctx, trx, { ownerId, kinds: [warningMail, reminderMail] });
  await mailOwner(ctx, trx, warningMail, { ownerId });
}

/** The contact cannot be served until this mail has gone out, and the owner has had time to answer it. */
export async function announceLateContact(
  ctx: Context,
  trx: Db,
  ownerId: string,
  contactId: string,
): Promise<void> {
  await updateContact(trx, contactId, { ready_at: null });
  await cancelMail(ctx, trx, { ownerId, topic: contactId, kinds: [lateContactMail] });
  await mailOwner(ctx, trx, lateContactMail, { ownerId, contactId }, contactId);
}

/** Each does its step's work inside the plan's transaction, and gives back the plan as it then stands. */
export const steps: Record<Step, (ctx: Context, trx: Db, ownerId: string, plan: Plan) => Promise<Plan>> = {
  async warn(ctx, trx, ownerId, plan) {
    await warnOwner(ctx, trx, ownerId);
    for (const { id, verifiedAt, remindedAt } of await contactsOf(ctx, trx, ownerId)) {
      if (!verifiedAt || remindedAt) continue;
      await updateContact(trx, id, { reminded_at: ctx.clock.now() });
      await queueMail(ctx, trx, stillNamedMail, { contactId: id }, { ownerId, topic: id });
    }
    return afterWarningQueued(plan);
  },

  async remind(ctx, trx, ownerId, plan) {
    await cancelMail(ctx, trx, { ownerId, kinds: [reminderMail] });
    await mailOwner(ctx, trx, reminderMail, { ownerId });
    return { ...plan, remindedAt: ctx.clock.now() };
  },

  async 'remind-paused'(ctx, trx, ownerId, plan) {
    await mailOwner(ctx, trx, pausedMail, { ownerId });
    return { ...plan, remindedAt: ctx.clock.now() };
  },

  async resume(ctx, trx, ownerId, plan) {
    await mailOwner(ctx, trx, resumedMail, { ownerId });
    return afterActivity({ ...plan, status: 'active' }, ctx.clock.now());
  },

  async 'warn-unserved'(ctx, trx, ownerId, plan) {
    ctx.log.warn({ ownerId }, 'a handover is due, but no contact has confirmed');
    await warnOwner(ctx, trx, ownerId);
    return { ...plan, unservedWarningAt: ctx.clock.now() };
  },

  async release(ctx, trx, ownerId, plan) {
    const now = ctx.clock.now();
    for (const contact of await contactsOf(ctx, trx, ownerId)) {
      if (contact.servedAt && plan.status === 'warning') await serveAgain(ctx, trx, contact);
      if (contact.servedAt || contact.readyAt === null || contact.readyAt > now) continue;
      await serveContact(ctx, trx, contact);
    }
    await cancelMail(ctx, trx, { ownerId, kinds: [warningMail, reminderMail] });
    await mailOwner(ctx, trx, releasedMail, { ownerId });
    return { ...plan, status: 'released' };
  },
};
