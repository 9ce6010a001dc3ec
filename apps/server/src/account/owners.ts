import { v7 as orderedId } from 'uuid';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';

export interface Profile {
  /** Lower case. */
  email: string;
  name: string;
}

export interface Owner extends Profile {
  id: string;
}

export const emailDigest = (ctx: Context, email: string): string =>
  ctx.keys.digest('email', email.toLowerCase());

export async function createOwner(ctx: Context, trx: Db, profile: Profile): Promise<Owner> {
  const id = orderedId();
  await ctx.keys.createForOwner(trx, id, (sealer) =>
    trx
      .insertInto('owners')
      .values({
        id,
        email_digest: emailDigest(ctx, profile.email),
        sealed: sealer.seal(`owner/${id}`, profile),
        created_at: ctx.clock.now(),
      })
      .execute(),
  );
  return { id, ...profile };
}

export async function getOwner(ctx: Context, db: Db, id: string): Promise<Owner> {
  const { sealed } = await db
    .selectFrom('owners')
    .select('sealed')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { id, ...(await ctx.keys.forOwner(db, id)).open<Profile>(`owner/${id}`, sealed) };
}

export async function findOwnerId(ctx: Context, db: Db, email: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('owners')
    .select('id')
    .where('email_digest', '=', emailDigest(ctx, email))
    .executeTakeFirst();
  return row?.id;
}

export async function storeProfile(ctx: Context, trx: Db, { id, ...profile }: Owner): Promise<void> {
  const sealed = (await ctx.keys.forOwner(trx, id)).seal(`owner/${id}`, profile);
  await trx
    .updateTable('owners')
    .set({ sealed, email_digest: emailDigest(ctx, profile.email) })
    .where('id', '=', id)
    .execute();
}
