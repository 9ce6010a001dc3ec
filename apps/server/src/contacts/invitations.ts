import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { cancelMail, queueMail } from '../platform/mail/outbox';
import { deleteRequest } from '../requests/requests';
import { type Contact, updateContact } from './contacts';
import { invitationMail } from './mails';

export const invite = (ctx: Context, db: Db, { id, ownerId }: Contact): Promise<void> =>
  queueMail(ctx, db, invitationMail, { contactId: id }, { ownerId, topic: id });

/** Nothing that was sent to the address, or proved by it, carries over. */
export async function forgetAddress(
  ctx: Context,
  trx: Db,
  { id, ownerId, addressedAt }: Pick<Contact, 'id' | 'ownerId' | 'addressedAt'>,
): Promise<void> {
  await cancelMail(ctx, trx, { ownerId, topic: id });
  await trx.deleteFrom('grants').where('contact_id', '=', id).execute();
  await deleteRequest(trx, id);
  await updateContact(trx, id, {
    addressed_at: Math.max(ctx.clock.now(), addressedAt + 1),
    verified_at: null,
    ready_at: null,
    served_at: null,
    reminded_at: null,
    doubt: null,
    check_at: null,
    check_sent_at: null,
  });
}
