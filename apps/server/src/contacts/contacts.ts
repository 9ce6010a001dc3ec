import { type Disclosure, nothingShared } from '@organizer/core/handover/disclosure';
import { v7 as orderedId } from 'uuid';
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
