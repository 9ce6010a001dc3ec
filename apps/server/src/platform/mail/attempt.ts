import { DAY, HOUR, MINUTE } from '@organizer/core/dates/instant';
import { crashOf } from '@organizer/core/text/crash';
import type { Updateable } from 'kysely';
import type { Context } from '../context';
import { type Db, transact } from '../db/database';
import type { MailTables } from '../db/tables/mail';
import { renderLetter } from './letter';
import { MailboxFull, NoSuchMailbox } from './mailer';
import { type MailCopy, type MailKind, type MailOutcome, mailSealer } from './outbox';

type MailRow = MailTables['outbox'];

/** Longer than the mailer's timeouts. After it, mail that a dead process had claimed is taken over. */
const CLAIM = 5 * MINUTE;

/** A mailbox that has been full for this long is one that nobody reads. */
const FULL_FOR_GOOD = 30 * DAY;
const retryDelay = (attempts: number) => Math.min(HOUR, MINUTE * 2 ** (attempts - 1));

const whileQueued = (db: Db, id: string) =>
  db.updateTable('outbox').where('id', '=', id).where('state', '=', 'queued');

function kindOf(ctx: Context, name: string): MailKind<unknown> {
  const kind = ctx.features.flatMap(({ mails }) => mails ?? []).find((kind) => kind.name === name);
  if (!kind) throw new Error(`No feature lists the mail "${name}"`);
  return kind;
}

const failureOf = (error: unknown, ctx: Context, row: MailRow): Updateable<MailRow> => {
  const { type, code = type } = crashOf(error);
  ctx.log.warn({ kind: row.kind, attempts: row.attempts, code }, 'mail not sent');
  return { last_failure: code, claimed_until: 0, due_at: ctx.clock.now() + retryDelay(row.attempts) };
};

async function send(ctx: Context, row: MailRow): Promise<void> {
  const { id, sealed } = row;
  const settled = (state: MailRow['state']) => ({ state, sealed: null, settled_at: ctx.clock.now() });
  const kind = kindOf(ctx, row.kind);
  const sealer = await mailSealer(ctx, ctx.db, row.owner_id);
  const params = sealed && sealer.open(`mail/${id}`, sealed);
  const isStale = ctx.clock.now() - row.created_at > (kind.urgentFor ?? Infinity);
  const letter = isStale ? null : await kind.compose(ctx, params);
  if (!letter) {
    await whileQueued(ctx.db, id).set(settled('canceled')).execute();
    return;
  }

  const message = renderLetter(letter, ctx.config.MAIL_FROM);
  const copy: MailCopy =
    ctx.mailer.transport === 'local' ? message : { to: message.to, subject: message.subject };
  const [outcome, update] = await ctx.mailer.send(message).then(
    (): [MailOutcome, Updateable<MailRow>] => ['accepted', settled('sent')],
    (error): [MailOutcome | null, Updateable<MailRow>] =>
      error instanceof NoSuchMailbox ||
      (error instanceof MailboxFull && ctx.clock.now() - row.created_at >= FULL_FOR_GOOD)
        ? [
            'no-such-mailbox',
            { ...failureOf(error, ctx, row), ...(kind.insistent ? {} : settled('bounced')) },
          ]
        : [null, failureOf(error, ctx, row)],
  );

  await transact(ctx.db, async (trx) => {
    const { numUpdatedRows } = await whileQueued(trx, id)
      .set({ ...update, sealed_copy: sealer.seal(`mail-copy/${id}`, copy) })
      .executeTakeFirst();
    if (!outcome || numUpdatedRows === 0n) return;
    await kind.onOutcome?.(ctx, trx, params, outcome);
    // Mail that keeps trying is reported at its first bounce only.
    if (!row.owner_id || (!update.state && row.attempts > 1)) return;
    const mail = { ownerId: row.owner_id, kind: row.kind, to: message.to, subject: message.subject, outcome };
    for (const feature of ctx.features) await feature.onMailSettled?.(ctx, trx, mail);
  });
}

/**
 * Tries one mail, unless another process has it. A crash between sending and recording sends it twice:
 * a repeated mail does less harm than a lost one.
 */
export async function attemptMail(ctx: Context, id: string): Promise<void> {
  const now = ctx.clock.now();
  const row = await whileQueued(ctx.db, id)
    .where('claimed_until', '<=', now)
    .where('due_at', '<=', now)
    .set((mail) => ({ claimed_until: now + CLAIM, attempts: mail('attempts', '+', 1) }))
    .returningAll()
    .executeTakeFirst();
  if (!row) return;

  await send(ctx, row).catch((error) => {
    ctx.report(error, `mail ${row.kind}`);
    return whileQueued(ctx.db, id)
      .set(failureOf(error, ctx, row))
      .execute();
  });
}
