import type { Plan } from '@organizer/core/handover/plan';
import { getOwner, type Owner } from '../account/owners';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { signToken } from '../platform/keys/codes';
import type { Block, Letter } from '../platform/mail/letter';
import { type MailKind, type MailOutcome, queueMail } from '../platform/mail/outbox';
import { readPlan } from './plans';
import { findSecondAddress } from './second-address';

export type ToOwner = { ownerId: string; toSecondAddress?: true };

/** Queues a copy for each of the owner's addresses. */
export async function mailOwner<Params extends ToOwner>(
  ctx: Context,
  trx: Db,
  kind: MailKind<Params>,
  params: NoInfer<Params>,
  topic?: string,
): Promise<void> {
  const about = { ownerId: params.ownerId, topic };
  await queueMail(ctx, trx, kind, params, about);
  const second = await trx
    .selectFrom('second_addresses')
    .select('verified_at')
    .where('owner_id', '=', params.ownerId)
    .executeTakeFirst();
  if (second?.verified_at) await queueMail(ctx, trx, kind, { ...params, toSecondAddress: true }, about);
}

type Unaddressed = Omit<Letter, 'to'> | null;

export const toOwner =
  <Params extends ToOwner>(
    write: (ctx: Context, owner: Owner, plan: Plan, params: Params) => Unaddressed | Promise<Unaddressed>,
  ) =>
  async (ctx: Context, params: Params): Promise<Letter | null> => {
    const owner = await getOwner(ctx, ctx.db, params.ownerId);
    const address = params.toSecondAddress
      ? await findSecondAddress(ctx, ctx.db, owner.id)
      : { ...owner, isVerified: true };
    if (!address?.isVerified) return null;
    const letter = await write(ctx, owner, await readPlan(ctx, ctx.db, owner.id), params);
    return letter && { ...letter, to: address.email };
  };

/** A closed main mailbox counts, as a dead owner's gets closed. A closed second one says nothing about the main one. */
export const countsAsNotice = ({ toSecondAddress }: ToOwner, outcome: MailOutcome): boolean =>
  outcome === 'accepted' || !toSecondAddress;

export const signInButton = ({ config }: Context, button = 'Sign in'): Block => ({
  button,
  url: `${config.PUBLIC_URL}/app/`,
});

/** Good only for the silence that it was sent in. */
export const checkInButton = (
  { config, keys }: Context,
  owner: Owner,
  plan: Plan,
  button = 'I’m still here',
): Block => ({
  button,
  url: `${config.PUBLIC_URL}/check-in/${signToken(keys, 'check-in', `${owner.id}.${plan.lastActiveAt}`)}`,
});
