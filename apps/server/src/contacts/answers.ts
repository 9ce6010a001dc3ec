import { isUnderWay } from '@organizer/core/handover/plan';
import { lockPlan, savePlan } from '../handover/plans';
import { announceLateContact } from '../handover/steps';
import { recordEvent } from '../history/events';
import type { Context } from '../platform/context';
import { transact } from '../platform/db/database';
import { nextCheckAfter, raiseDoubt } from './address-checks';
import { type Contact, findContact, updateContact } from './contacts';

export const hasOpenQuestion = ({ verifiedAt, checkSentAt, doubt }: Contact): boolean =>
  !verifiedAt || Boolean(checkSentAt || doubt);

/** A contact's answer to the invitation, or to the yearly question. */
export const takeAnswer = (
  ctx: Context,
  { id, ownerId, addressedAt }: Contact,
  answer: 'confirm' | 'decline',
): Promise<void> =>
  transact(ctx.db, async (trx) => {
    const [plan, contact, now] = [
      await lockPlan(ctx, trx, ownerId),
      await findContact(ctx, trx, id),
      ctx.clock.now(),
    ];
    if (contact?.addressedAt !== addressedAt || !hasOpenQuestion(contact)) return;
    if (answer === 'decline' && contact.doubt === 'declined') return;
    await recordEvent(ctx, trx, ownerId, {
      type: 'answered',
      title: `${contact.name} ${answer === 'confirm' ? 'confirmed their address' : 'declined'}`,
    });
    if (answer === 'decline') return raiseDoubt(ctx, trx, contact, 'declined');

    await updateContact(trx, id, { doubt: null, ...nextCheckAfter(now) });
    if (contact.verifiedAt) return;
    await updateContact(trx, id, { verified_at: now, ready_at: now });
    // Someone who confirms after the warning was not named in it.
    if (isUnderWay(plan.status)) await announceLateContact(ctx, trx, ownerId, id);
    await savePlan(ctx, trx, ownerId, plan);
  });
