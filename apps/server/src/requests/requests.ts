import type { Notice } from '@organizer/core/handover/notice';
import { nextRequestStep } from '@organizer/core/handover/request';
import { noticeColumnsOf, noticeIn } from '../handover/notice-columns';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';

/** A contact's wish to have their package early. Change it only with the owner's plan locked. */
export interface Request extends Notice {
  ownerId: string;
  contactId: string;
}

export async function requestsOf(db: Db, ownerId: string): Promise<Request[]> {
  const rows = await db.selectFrom('requests').selectAll().where('owner_id', '=', ownerId).execute();
  return rows.map((row) => ({ ownerId, contactId: row.contact_id, ...noticeIn(row) }));
}

export const findRequest = async (
  db: Db,
  { ownerId, contactId }: Pick<Request, 'ownerId' | 'contactId'>,
): Promise<Request | undefined> =>
  (await requestsOf(db, ownerId)).find((request) => request.contactId === contactId);

export async function saveRequest(ctx: Context, trx: Db, request: Request): Promise<void> {
  const columns = { ...noticeColumnsOf(request), due_at: nextRequestStep(request, ctx.clock.now()).at };
  await trx
    .insertInto('requests')
    .values({ owner_id: request.ownerId, contact_id: request.contactId, ...columns })
    .onConflict((conflict) => conflict.column('contact_id').doUpdateSet(columns))
    .execute();
}

export const deleteRequest = (trx: Db, contactId: string): Promise<unknown> =>
  trx.deleteFrom('requests').where('contact_id', '=', contactId).execute();
