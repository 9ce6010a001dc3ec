import { afterInterruption, type Interruption } from '@organizer/core/handover/notice';
import { nextRequestStep } from '@organizer/core/handover/request';
import { findContact } from '../contacts/contacts';
import { releasedMail } from '../handover/mails';
import { mailOwner } from '../handover/owner-mail';
import { lockPlan, savePlan } from '../handover/plans';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { eachInTransaction } from '../platform/db/each';
import { cancelMail, queueMail } from '../platform/mail/outbox';
import { serveContact } from '../release/grants';
import { requestEndedMail, requestMail, requestReminderMail } from './mails';
import { deleteRequest, findRequest, type Request, requestsOf, saveRequest } from './requests';

const ownerMails = [requestMail, requestReminderMail];

/** Stores the request and writes to the owner about it, in place of any such mail that is still waiting. */
export async function announceRequest(
  ctx: Context,
  trx: Db,
  request: Request,
  mail = requestMail,
): Promise<void> {
  const { ownerId, contactId } = request;
  await saveRequest(ctx, trx, request);
  await cancelMail(ctx, trx, { ownerId, topic: contactId, kinds: ownerMails });
  await mailOwner(ctx, trx, mail, { ownerId, contactId }, contactId);
}

export async function endRequests(ctx: Context, trx: Db, ownerId: string): Promise<void> {
  await cancelMail(ctx, trx, { ownerId, kinds: ownerMails });
  for (const { contactId } of await requestsOf(trx, ownerId)) {
    await deleteRequest(trx, contactId);
    await queueMail(ctx, trx, requestEndedMail, { contactId }, { ownerId, topic: contactId });
  }
}

/** A restore ends them all, since the backup cannot know which ones were refused. */
export async function holdRequests(
  ctx: Context,
  trx: Db,
  ownerId: string,
  cause: Interruption,
): Promise<void> {
  await lockPlan(ctx, trx, ownerId);
  if (cause === 'restore') return endRequests(ctx, trx, ownerId);
  for (const request of await requestsOf(trx, ownerId)) {
    const held = afterInterruption(request, cause, ctx.clock.now());
    if (held) await announceRequest(ctx, trx, held);
  }
}

async function advanceRequest(
  ctx: Context,
  trx: Db,
  ids: Pick<Request, 'ownerId' | 'contactId'>,
): Promise<void> {
  const [plan, now] = [await lockPlan(ctx, trx, ids.ownerId), ctx.clock.now()];
  const [request, contact] = [await findRequest(trx, ids), await findContact(ctx, trx, ids.contactId)];
  if (!request || !contact) return;
  const { step, at } = nextRequestStep(request, now);
  if (now < at) return saveRequest(ctx, trx, request);
  if (step === 'remind')
    return announceRequest(ctx, trx, { ...request, remindedAt: now }, requestReminderMail);
  await serveContact(ctx, trx, contact);
  await mailOwner(ctx, trx, releasedMail, { ownerId: ids.ownerId });
  await savePlan(ctx, trx, ids.ownerId, plan);
}

export async function advanceRequests(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('requests')
    .select(['owner_id as ownerId', 'contact_id as contactId'])
    .where('due_at', '<=', ctx.clock.now())
    .execute();
  await eachInTransaction(ctx, due, 'advancing a request', (trx, ids) => advanceRequest(ctx, trx, ids));
}
