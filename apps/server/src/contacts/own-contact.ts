import { changePlan } from '../handover/activity';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import { notFound } from '../platform/http/errors';
import { type Contact, findContact } from './contacts';

type ContactRequest = { ownerId: string; params: { id: string } };

export async function ownContact(
  ctx: Context,
  db: Db,
  { ownerId, params }: ContactRequest,
): Promise<Contact> {
  const contact = await findContact(ctx, db, params.id);
  if (contact?.ownerId !== ownerId) throw notFound('contact');
  return contact;
}

/** Any change to a contact is a change to the plan, and so shows that the owner is here. */
export const changeContact = (
  ctx: Context,
  request: ContactRequest,
  change: (trx: Db, contact: Contact) => Promise<unknown>,
) =>
  transact(ctx.db, async (trx) => {
    await changePlan(ctx, trx, request.ownerId);
    await change(trx, await ownContact(ctx, trx, request));
    return {};
  });
