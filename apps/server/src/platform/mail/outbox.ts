import { DAY, toIso } from '@organizer/core/dates/instant';
import { v7 as orderedId } from 'uuid';
import type { Context } from '../context';
import { afterCommit, type Db } from '../db/database';
import type { Sealer } from '../keys/sealer';
import type { Letter } from './letter';
import type { Message } from './mailer';

export type MailOutcome = 'accepted' | 'no-such-mailbox';

/** One kind of mail. List it in its feature's `mails`, so that it can still be sent after a restart. */
export interface MailKind<Params> {
  name: string;
  /** For mail that someone is waiting for: it jumps the queue, and is dropped once this many ms old. */
  urgentFor?: number;
  /** Keeps trying even when the mailbox is said not to exist. */
  insistent?: boolean;
  /** Called at each attempt, so that dates in the letter are true when it leaves. Null drops the mail. */
  compose(ctx: Context, params: Params): Letter | null | Promise<Letter | null>;
  /** Called in the transaction that records the outcome, unless the mail was canceled meanwhile. */
  onOutcome?(ctx: Context, trx: Db, params: Params, outcome: MailOutcome): Promise<unknown>;
}

/** What the outbox keeps of a sent mail. The body stays only with the local mailer. */
export type MailCopy = Pick<Message, 'to' | 'subject'> & Partial<Message>;

export type SettledMail = Pick<Message, 'to' | 'subject'> & {
  ownerId: string;
  kind: string;
  outcome: MailOutcome;
};

const KEEP_SETTLED_MAIL = 30 * DAY;

export const mailSealer = (ctx: Context, db: Db, ownerId: string | null): Promise<Sealer> | Sealer =>
  ownerId ? ctx.keys.forOwner(db, ownerId) : ctx.keys.server;

/** The mail goes out as soon as `trx` commits, and not at all if it is rolled back. */
export async function queueMail<Params>(
  ctx: Context,
  trx: Db,
  kind: MailKind<Params>,
  params: NoInfer<Params>,
  { ownerId, topic }: { ownerId: string | null; topic?: string },
): Promise<void> {
  const id = orderedId();
  const now = ctx.clock.now();
  const sealer = await mailSealer(ctx, trx, ownerId);
  await trx
    .insertInto('outbox')
    .values({
      id,
      owner_id: ownerId,
      kind: kind.name,
      topic,
      urgent: kind.urgentFor ? 1 : 0,
      state: 'queued',
      sealed: sealer.seal(`mail/${id}`, params),
      attempts: 0,
      created_at: now,
      due_at: now,
      claimed_until: 0,
    })
    .execute();
  await afterCommit(trx, ctx.courier.wake);
}

/** Cancels an owner's unsent mail, or just that of some kinds or on one topic. */
export async function cancelMail(
  ctx: Context,
  trx: Db,
  { ownerId, kinds, topic }: { ownerId: string; kinds?: readonly { name: string }[]; topic?: string },
): Promise<void> {
  let mail = trx.updateTable('outbox').where('owner_id', '=', ownerId).where('state', '=', 'queued');
  if (kinds)
    mail = mail.where(
      'kind',
      'in',
      kinds.map(({ name }) => name),
    );
  if (topic) mail = mail.where('topic', '=', topic);
  await mail.set({ state: 'canceled', sealed: null, settled_at: ctx.clock.now() }).execute();
}

export async function retryMailNow({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db
    .updateTable('outbox')
    .set({ due_at: now })
    .where('state', '=', 'queued')
    .where('due_at', '>', now)
    .execute();
}

export async function forgetOldMail({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('outbox')
    .where('settled_at', '<', clock.now() - KEEP_SETTLED_MAIL)
    .execute();
}

/** The latest mail that was handed to the mailer, oldest first. */
export async function listMail(ctx: Context, limit: number) {
  const rows = await ctx.db.selectFrom('outbox').selectAll().orderBy('id', 'desc').limit(limit).execute();
  const messages = [];
  for (const {
    id,
    owner_id,
    kind,
    state,
    attempts,
    last_failure,
    created_at,
    sealed_copy,
  } of rows.reverse()) {
    if (!sealed_copy) continue;
    const copy = (await mailSealer(ctx, ctx.db, owner_id)).open<MailCopy>(`mail-copy/${id}`, sealed_copy);
    messages.push({
      ...copy,
      kind,
      state,
      attempts,
      lastFailure: last_failure,
      createdAt: toIso(created_at),
    });
  }
  return messages;
}
