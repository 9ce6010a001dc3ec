import { tellOwner } from '../account/notices';
import { recordActivity } from '../handover/activity';
import type { Context } from '../platform/context';
import { afterCommit, type Db, transact } from '../platform/db/database';
import { fieldError } from '../platform/http/errors';
import { startSession, type TokenPair } from './sessions';

export type Proof = { email: string; client: string; secondFactor?: string };

export const wrongPassword = () =>
  fieldError(401, 'wrong_password', 'password', 'Wrong password, or wrong e-mail. Check both.');

export const admit = (
  ctx: Context,
  db: Db,
  ownerId: string,
  device: string,
  news: string | null = `A new sign-in: ${device}`,
): Promise<TokenPair> =>
  transact(db, async (trx) => {
    await recordActivity(ctx, trx, ownerId);
    if (news) await tellOwner(ctx, trx, ownerId, news);
    await afterCommit(trx, () => ctx.log.info({ ownerId }, 'signed in'));
    return startSession(ctx, trx, ownerId, device);
  });

/** For a proof that a new password may have ended while it was being checked. */
export const admitIf = (
  ctx: Context,
  ownerId: string,
  device: string,
  stillHolds: (trx: Db) => Promise<unknown>,
): Promise<TokenPair> =>
  transact(ctx.db, async (trx) => {
    const tokens = await admit(ctx, trx, ownerId, device);
    if (!(await stillHolds(trx))) throw wrongPassword();
    return tokens;
  });
