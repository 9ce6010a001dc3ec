import { randomUUID } from 'node:crypto';
import { addMonths, DAY } from '@organizer/core/dates/instant';
import { type Disclosure, fixedAt } from '@organizer/core/handover/disclosure';
import { type Contact, updateContact } from '../contacts/contacts';
import { lockPlan } from '../handover/plans';
import { recordEvent } from '../history/events';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import type { HandoverTables } from '../platform/db/tables/handover';
import { randomCode } from '../platform/keys/codes';
import { cancelMail, queueMail } from '../platform/mail/outbox';
import { deleteRequest } from '../requests/requests';
import { salvageRegister } from '../sync/records';
import { releaseMail } from './mails';

export type Grant = HandoverTables['grants'];

const RENEWABLE_MONTHS = 12;
export const UNTIL_THE_OWNER_IS_TOLD = Date.UTC(9999, 0);

export async function sendCode(
  ctx: Context,
  trx: Db,
  grant: Grant,
  { isReminder = false } = {},
): Promise<void> {
  const isRehearsal = grant.rehearsal === 1;
  const about = {
    ownerId: grant.owner_id,
    topic: isRehearsal ? `rehearsal/${grant.contact_id}` : grant.contact_id,
  };
  await cancelMail(ctx, trx, { ...about, kinds: [releaseMail] });
  await queueMail(
    ctx,
    trx,
    releaseMail,
    { contactId: grant.contact_id, grantId: grant.id, code: randomCode(8), isRehearsal, isReminder },
    about,
  );
}

/** Fixes the contact's list of items and mails a code. Any earlier grant, with its link and code, ends here. */
export async function grantPackage(
  ctx: Context,
  trx: Db,
  contact: Contact,
  { rehearsal }: Pick<Grant, 'rehearsal'>,
): Promise<void> {
  const id = randomUUID();
  const released = fixedAt(contact.disclosure, (await salvageRegister(ctx, trx, contact.ownerId)).register);
  const sealed = (await ctx.keys.forOwner(trx, contact.ownerId)).seal(`grant/${id}`, released);
  await trx
    .deleteFrom('grants')
    .where('contact_id', '=', contact.id)
    .where('rehearsal', '=', rehearsal)
    .execute();
  const grant = await trx
    .insertInto('grants')
    .values({
      id,
      owner_id: contact.ownerId,
      contact_id: contact.id,
      sealed,
      rehearsal,
      released_at: ctx.clock.now(),
      tries: 0,
      suspended_until: 0,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await sendCode(ctx, trx, grant);
}

export async function serveContact(ctx: Context, trx: Db, contact: Contact): Promise<void> {
  await grantPackage(ctx, trx, contact, { rehearsal: 0 });
  await updateContact(trx, contact.id, { served_at: ctx.clock.now() });
  await deleteRequest(trx, contact.id);
}

/** For someone who asked early: their year of fresh codes starts with everyone's, and they are reminded if they never looked. */
export async function serveAgain({ clock }: Context, trx: Db, { id }: Contact): Promise<void> {
  await updateContact(trx, id, { served_at: clock.now() });
  const grant = await grantOf(trx, id);
  if (grant)
    await trx
      .updateTable('grants')
      .set({ remind_at: Math.max(clock.now(), grant.suspended_until) })
      .where('id', '=', grant.id)
      .execute();
}

/** A year of fresh codes starts again if the server was down for its end, and so never sent a reminder that was due. */
export const makeUpForLostYear = ({ clock }: Context, trx: Db): Promise<unknown> =>
  trx
    .updateTable('contacts')
    .set({ served_at: clock.now() })
    .where('served_at', '<', addMonths(clock.now(), 1 - RENEWABLE_MONTHS))
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('grants')
          .select('grants.id')
          .whereRef('contact_id', '=', 'contacts.id')
          .where('opened_at', 'is', null)
          .where('remind_at', '<=', clock.now())
          .where('remind_at', '<', ({ eb }) => eb('contacts.served_at', '+', 365 * DAY)),
      ),
    )
    .execute();

export const findGrant = (db: Db, id: string): Promise<Grant | undefined> =>
  db.selectFrom('grants').selectAll().where('id', '=', id).where('revoked_at', 'is', null).executeTakeFirst();

/** The latest real release to a contact. */
export const grantOf = (db: Db, contactId: string): Promise<Grant | undefined> =>
  db
    .selectFrom('grants')
    .selectAll()
    .where('contact_id', '=', contactId)
    .where('rehearsal', '=', 0)
    .executeTakeFirst();

export const releasedBy = async (ctx: Context, grant: Grant): Promise<Disclosure> =>
  (await ctx.keys.forOwner(ctx.db, grant.owner_id)).open(`grant/${grant.id}`, grant.sealed);

/** Open now, or as soon as its suspension ends. */
export const isLive = (ctx: Context, grant: Grant): boolean =>
  !grant.revoked_at && ctx.clock.now() < (grant.expires_at ?? 0);

export const isSuspended = (ctx: Context, grant: Grant): boolean => ctx.clock.now() < grant.suspended_until;

export const isOpen = (ctx: Context, grant: Grant): boolean => isLive(ctx, grant) && !isSuspended(ctx, grant);

/** Only while the owner has not come back, which clears `served_at`. */
export async function isRenewable(ctx: Context, db: Db, grant: Grant): Promise<boolean> {
  if (grant.rehearsal || grant.revoked_at || isSuspended(ctx, grant)) return false;
  // The year starts with the first mail that goes out.
  if (!grant.code_digest) return true;
  const contact = await db
    .selectFrom('contacts')
    .select('served_at')
    .where('id', '=', grant.contact_id)
    .executeTakeFirst();
  return ctx.clock.now() < addMonths(contact?.served_at ?? 0, RENEWABLE_MONTHS);
}

export const renewCode = (ctx: Context, { id, owner_id }: Grant): Promise<boolean> =>
  transact(ctx.db, async (trx) => {
    await lockPlan(ctx, trx, owner_id);
    const grant = await findGrant(trx, id);
    if (!grant || !(await isRenewable(ctx, trx, grant))) return false;
    await sendCode(ctx, trx, grant);
    return true;
  });

export async function revoke(ctx: Context, trx: Db, { id, ownerId, name }: Contact): Promise<void> {
  const closed = await trx
    .updateTable('grants')
    .set({ revoked_at: ctx.clock.now() })
    .where('contact_id', '=', id)
    .where('revoked_at', 'is', null)
    .returning('rehearsal')
    .execute();
  if (closed.some(({ rehearsal }) => !rehearsal))
    await recordEvent(ctx, trx, ownerId, { type: 'revoked', title: `You closed access for ${name}` });
}
