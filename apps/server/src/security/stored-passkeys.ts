import { toIso } from '@organizer/core/dates/instant';
import type { Context } from '../platform/context';
import type { AccountTables } from '../platform/db/tables/accounts';

export interface Passkey {
  name: string;
  credentialId: string;
  /** In base64. */
  publicKey: string;
}

export const unsealPasskey = async (ctx: Context, row: AccountTables['passkeys']) => ({
  id: row.id,
  createdAt: toIso(row.created_at),
  ...(await ctx.keys.forOwner(ctx.db, row.owner_id)).open<Passkey>(`passkey/${row.id}`, row.sealed),
});

export async function passkeysOf(ctx: Context, ownerId: string) {
  const rows = await ctx.db
    .selectFrom('passkeys')
    .selectAll()
    .where('owner_id', '=', ownerId)
    .orderBy('created_at')
    .execute();
  return Promise.all(rows.map((row) => unsealPasskey(ctx, row)));
}
