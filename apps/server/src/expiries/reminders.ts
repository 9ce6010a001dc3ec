import { startOf } from '@organizer/core/dates/calendar-date';
import { DAY } from '@organizer/core/dates/instant';
import { type Expiry, expiriesIn } from '@organizer/core/register/upkeep';
import { countOf } from '@organizer/core/text/count';
import { getOwner } from '../account/owners';
import { signInButton } from '../handover/owner-mail';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { eachInTransaction } from '../platform/db/each';
import { type MailKind, queueMail } from '../platform/mail/outbox';
import { loadRegister } from '../sync/records';

const DAYS_AHEAD = 30;

/** A count and nothing else, as a mailbox is less safe than the vault. */
export const expiryMail: MailKind<{ ownerId: string; count: number }> = {
  name: 'expiry',
  async compose(ctx, { ownerId, count }) {
    const subject = `${countOf(count, 'policy or document runs', 'policies or documents run')} out soon`;
    const { email } = await getOwner(ctx, ctx.db, ownerId);
    return {
      to: email,
      subject,
      heading: subject,
      blocks: [
        `The end is at most ${DAYS_AHEAD} days away. The Overview has the details, under “Needs attention”.`,
        signInButton(ctx),
      ],
    };
  },
};

const remindAt = ({ date }: Expiry) => startOf(date) - DAYS_AHEAD * DAY;
const keyOf = ({ id, date }: Expiry) => `${id} ${date}`;

async function review(ctx: Context, trx: Db, ownerId: string): Promise<void> {
  const [now, sealer, binding] = [
    ctx.clock.now(),
    await ctx.keys.forOwner(trx, ownerId),
    `reminded/${ownerId}`,
  ];
  const register = trx.updateTable('registers').where('owner_id', '=', ownerId);
  // Written first, which locks the register against an edit in between.
  const { sealed_reminded } = await register
    .set({ review_at: null })
    .returning('sealed_reminded')
    .executeTakeFirstOrThrow();
  const reminded = new Set(sealed_reminded ? sealer.open<string[]>(binding, sealed_reminded) : []);

  const ahead = expiriesIn(await loadRegister(ctx, trx, ownerId)).filter(
    ({ date }) => startOf(date) + DAY > now,
  );
  const due = ahead.filter((expiry) => remindAt(expiry) <= now).map(keyOf);
  const count = due.filter((key) => !reminded.has(key)).length;
  if (count > 0) await queueMail(ctx, trx, expiryMail, { ownerId, count }, { ownerId });
  await register
    .set({
      review_at: ahead.map(remindAt).find((at) => at > now) ?? null,
      sealed_reminded: sealer.seal(binding, due),
    })
    .execute();
}

export async function remindOfExpiries(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('registers')
    .select('owner_id')
    .where('review_at', '<=', ctx.clock.now())
    .execute();
  await eachInTransaction(ctx, due, 'looking for end dates', (trx, { owner_id }) =>
    review(ctx, trx, owner_id),
  );
}
