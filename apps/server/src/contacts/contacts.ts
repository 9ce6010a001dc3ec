import { type Disclosure, nothingShared } from '@organizer/core/handover/disclosure';
import { v7 as orderedId } from 'uuid';
import { emailDigest } from '../account/owners';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import type { HandoverTables } from '../platform/db/tables/handover';

export interface Person {
  name: string;
  email: string;
  relationship: string;
}

async function unseal(ctx: Context, db: Db, row: HandoverTables['contacts']) {
  const sealer = await ctx.keys.forOwner(db, row.owner_id);
  return {
    id: row.id,
    ownerId: row.owner_id,
    ...sealer.open<Person>(`contact/${row.id}`, row.sealed),
    disclosure: sealer.open<Disclosure>(`disclosure/${row.id}`, row.sealed_disclosure),
    createdAt: row.created_at,
    verifiedAt: row.verified_at,
    readyAt: row.ready_at,
    servedAt: row.served_at,
    remindedAt: row.reminded_at,
    addressedAt: row.addressed_at,
    requestWaitDays: row.request_wait_days,
    passphraseHash:
      row.sealed_passphrase && sealer.open<string>(`passphrase/${row.id}`, row.sealed_passphrase),
    doubt: row.doubt,
    checkAt: row.check_at,
    checkSentAt: row.check_sent_at,
  };
}

export type Contact = Awaited<ReturnType<typeof unseal>>;

export async function contactsOf(ctx: Context, db: Db, ownerId: string): Promise<Contact[]> {
  const rows = await db
    .selectFrom('contacts')
    .selectAll()
    .where('owner_id', '=', ownerId)
    .orderBy('id')
    .execute();
  return Promise.all(rows.map((row) => unseal(ctx, db, row)));
}

export async function findContact(ctx: Context, db: Db, id: string): Promise<Contact | undefined> {
  const row = await db.selectFrom('contacts').selectAll().where('id', '=', id).executeTakeFirst();
  return row && unseal(ctx, db, row);
}

/** Every owner's contact at this address. */
export async function contactsAt(ctx: Context, email: string): Promise<Contact[]> {
  const rows = await ctx.db
    .selectFrom('contacts')
    .selectAll()
    .where('email_digest', '=', emailDigest(ctx, email))
    .execute();
  return Promise.all(rows.map((row) => unseal(ctx, ctx.db, row)));
}

/** Finishes the migration that added the column, which had no keys to read the addresses with. */
export async function digestAddresses(ctx: Context): Promise<void> {
  for (const row of await ctx.db
    .selectFrom('contacts')
    .selectAll()
    .where('email_digest', 'is', null)
    .execute()) {
    const email_digest = emailDigest(ctx, (await unseal(ctx, ctx.db, row)).email);
    await ctx.db
      .updateTable('contacts')
      .set({ email_digest })
      .where('id', '=', row.id)
      .where('email_digest', 'is', null)
      .execute();
  }
}

export async function insertContact(
  ctx: Context,
  trx: Db,
  ownerId: string,
  person: Person,
): Promise<Contact> {
  const [id, sealer] = [orderedId(), await ctx.keys.forOwner(trx, ownerId)];
  const row = await trx
    .insertInto('contacts')
    .values({
      id,
      owner_id: ownerId,
      sealed: sealer.seal(`contact/${id}`, person),
      sealed_disclosure: sealer.seal(`disclosure/${id}`, nothingShared),
      created_at: ctx.clock.now(),
      email_digest: emailDigest(ctx, person.email),
      addressed_at: 0,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return unseal(ctx, trx, row);
}

export const updateContact = (
  db: Db,
  id: string,
  changes: Partial<HandoverTables['contacts']>,
): Promise<unknown> => db.updateTable('contacts').set(changes).where('id', '=', id).execute();

export async function storeDisclosure(
  ctx: Context,
  trx: Db,
  { id, ownerId }: Contact,
  disclosure: Disclosure,
): Promise<void> {
  const sealer = await ctx.keys.forOwner(trx, ownerId);
  await updateContact(trx, id, { sealed_disclosure: sealer.seal(`disclosure/${id}`, disclosure) });
}

export async function storePerson(
  ctx: Context,
  trx: Db,
  { id, ownerId }: Contact,
  person: Person,
): Promise<void> {
  const sealed = (await ctx.keys.forOwner(trx, ownerId)).seal(`contact/${id}`, person);
  await updateContact(trx, id, { sealed, email_digest: emailDigest(ctx, person.email) });
}
