import { randomUUID } from 'node:crypto';
import type { ContactView } from '@organizer/core/api/contacts';
import { addMonths, toIso } from '@organizer/core/dates/instant';
import { type Disclosure, fixedAt } from '@organizer/core/handover/disclosure';
import type { Contact } from '../contacts/contacts';
import { lockPlan } from '../handover/plans';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import type { HandoverTables } from '../platform/db/tables/handover';
import { randomCode } from '../platform/keys/codes';
import { cancelMail, queueMail } from '../platform/mail/outbox';
import { loadRegister } from '../sync/records';
import { releaseMail } from './mails';

export type Grant = HandoverTables['grants'];

const MAX_TRIES = 10;
const RENEWABLE_MONTHS = 12;

async function sendCode(
  ctx: Context,
  trx: Db,
  grant: Pick<Grant, 'id' | 'owner_id' | 'contact_id'>,
): Promise<void> {
  const about = { ownerId: grant.owner_id, topic: grant.contact_id };
  await cancelMail(ctx, trx, { ...about, kinds: [releaseMail] });
  await queueMail(
    ctx,
    trx,
    releaseMail,
    { contactId: grant.contact_id, grantId: grant.id, code: randomCode(8) },
    about,
  );
}

/** Fixes the contact's list of items and mails them a code. Any earlier grant, with its link and code, ends here. */
export async function grantPackage(ctx: Context, trx: Db, contact: Contact): Promise<void> {
  const grant = { id: randomUUID(), owner_id: contact.ownerId, contact_id: contact.id };
  const released = fixedAt(contact.disclosure, await loadRegister(ctx, trx, contact.ownerId));
  const sealed = (await ctx.keys.forOwner(trx, contact.ownerId)).seal(`grant/${grant.id}`, released);
  await trx.deleteFrom('grants').where('contact_id', '=', contact.id).execute();
  await trx
    .insertInto('grants')
    .values({ ...grant, sealed, released_at: ctx.clock.now(), tries: 0 })
    .execute();
  await sendCode(ctx, trx, grant);
}

export const findGrant = ({ db }: Context, id: string): Promise<Grant | undefined> =>
  db.selectFrom('grants').selectAll().where('id', '=', id).where('revoked_at', 'is', null).executeTakeFirst();

export const releasedBy = async (ctx: Context, grant: Grant): Promise<Disclosure> =>
  (await ctx.keys.forOwner(ctx.db, grant.owner_id)).open(`grant/${grant.id}`, grant.sealed);

export const isOpen = (ctx: Context, grant: Grant): boolean =>
  !grant.revoked_at && ctx.clock.now() < (grant.expires_at ?? 0);

export async function tryCode(
  ctx: Context,
  { id }: Grant,
  code: string,
): Promise<'right' | 'wrong' | 'spent'> {
  const grant = ctx.db.updateTable('grants').where('id', '=', id);
  const tried = await grant
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('tries', '<', MAX_TRIES)
    .returningAll()
    .executeTakeFirst();
  if (!tried) return 'spent';
  if (!ctx.keys.matches(`release-code/${id}`, code, tried.code_digest ?? '')) return 'wrong';
  await grant.set({ tries: 0, opened_at: tried.opened_at ?? ctx.clock.now() }).execute();
  return 'right';
}

/** Only while the owner has not come back, which clears `served_at`. */
export async function isRenewable(ctx: Context, db: Db, grant: Grant): Promise<boolean> {
  const contact = await db
    .selectFrom('contacts')
    .select('served_at')
    .where('id', '=', grant.contact_id)
    .executeTakeFirst();
  return Boolean(contact?.served_at) && ctx.clock.now() < addMonths(grant.released_at, RENEWABLE_MONTHS);
}

export const renewCode = (ctx: Context, grant: Grant): Promise<boolean> =>
  transact(ctx.db, async (trx) => {
    await lockPlan(ctx, trx, grant.owner_id);
    if (!(await isRenewable(ctx, trx, grant))) return false;
    await sendCode(ctx, trx, grant);
    return true;
  });

export const revoke = (ctx: Context, trx: Db, contactId: string): Promise<unknown> =>
  trx
    .updateTable('grants')
    .set({ revoked_at: ctx.clock.now() })
    .where('contact_id', '=', contactId)
    .execute();

export async function grantViewOf(ctx: Context, contactId: string): Promise<ContactView['grant']> {
  const grant = await ctx.db
    .selectFrom('grants')
    .selectAll()
    .where('contact_id', '=', contactId)
    .executeTakeFirst();
  if (!grant) return null;
  return {
    releasedAt: toIso(grant.released_at),
    openedAt: grant.opened_at ? toIso(grant.opened_at) : null,
    isOpen: isOpen(ctx, grant),
  };
}
