import { DAY } from '@organizer/core/dates/instant';
import { noticeOf } from '@organizer/core/handover/notice';
import { isOn, isUnderWay, type Plan } from '@organizer/core/handover/plan';
import { type Contact, contactsAt, findContact } from '../contacts/contacts';
import { invite } from '../contacts/invitations';
import { lockPlan, readPlan } from '../handover/plans';
import { recordEvent } from '../history/events';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import { queueMail } from '../platform/mail/outbox';
import { isWithin, type Throttle } from '../platform/throttle';
import { grantOf, renewCode } from '../release/grants';
import { ASK_CODE_LIFETIME, askCodeMail } from './mails';
import { findRequest } from './requests';
import { announceRequest } from './steps';

// Anyone can type a contact's address, and must not be able to keep replacing the code that they hold.
const resends: Throttle = { name: 'mail sent again from the asking page', max: 1, window: DAY };

/** The contact and their owner's locked plan, if they may ask now. */
async function askerIn(ctx: Context, trx: Db, { id, ownerId }: Contact) {
  const [plan, contact] = [await lockPlan(ctx, trx, ownerId), await findContact(ctx, trx, id)];
  const waitDays = contact?.requestWaitDays;
  return contact?.verifiedAt && waitDays && !contact.servedAt && isOn(plan.status)
    ? { contact, plan, waitDays }
    : null;
}

/** Derived, and so never stored. It dies with the owner's next activity, so a refused request needs a new one. */
function codeFor(ctx: Context, { contact, plan }: { contact: Contact; plan: Plan }, periodsAgo = 0): string {
  const period = Math.floor(ctx.clock.now() / ASK_CODE_LIFETIME) - periodsAgo;
  const digest = ctx.keys.digest('ask-code', [contact.id, contact.email, plan.lastActiveAt, period].join());
  return String(Buffer.from(digest, 'base64url').readUIntBE(0, 6) % 1e8).padStart(8, '0');
}

/**
 * For each owner who named this address: a fresh release code if they were served, or else a code to ask with.
 * Someone who never confirmed gets their invitation again, but only once the owner is no longer there to send it.
 */
export async function mailCodesTo(ctx: Context, email: string): Promise<void> {
  for (const contact of await contactsAt(ctx, email)) {
    const grant = await grantOf(ctx.db, contact.id);
    const isLate = !contact.verifiedAt && isUnderWay((await readPlan(ctx, ctx.db, contact.ownerId)).status);
    if ((isLate || contact.servedAt) && (await isWithin(ctx, resends, contact.id))) {
      if (isLate) await invite(ctx, ctx.db, contact);
      else if (grant) await renewCode(ctx, grant);
    }
    await transact(ctx.db, async (trx) => {
      const asker = await askerIn(ctx, trx, contact);
      if (asker)
        await queueMail(
          ctx,
          trx,
          askCodeMail,
          { contactId: contact.id, code: codeFor(ctx, asker) },
          { ownerId: contact.ownerId, topic: contact.id },
        );
    });
  }
}

/** Gives the days to wait, or null for a wrong code. Asking twice does not start the wait again. */
export async function askEarly(ctx: Context, email: string, code: string): Promise<number | null> {
  for (const contact of await contactsAt(ctx, email)) {
    const waitDays = await transact(ctx.db, async (trx) => {
      const asker = await askerIn(ctx, trx, contact);
      const isRight =
        asker &&
        [0, 1].some((periodsAgo) =>
          ctx.keys.matches('code', code, ctx.keys.digest('code', codeFor(ctx, asker, periodsAgo))),
        );
      if (!isRight) return null;
      const ids = { ownerId: contact.ownerId, contactId: contact.id };
      if (await findRequest(trx, ids)) return asker.waitDays;
      await recordEvent(ctx, trx, ids.ownerId, {
        type: 'answered',
        title: `${contact.name} asked for their package early`,
      });
      await announceRequest(ctx, trx, { ...ids, ...noticeOf(asker.waitDays) });
      return asker.waitDays;
    });
    if (waitDays) return waitDays;
  }
  return null;
}
