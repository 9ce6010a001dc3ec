import type { Context } from './context';
import type { Db } from './db/database';
import type { App } from './http/app-type';
import type { MailKind, SettledMail } from './mail/outbox';

/** What a feature folder adds to the server. */
export interface Feature {
  routes?(app: App, ctx: Context): void | Promise<void>;
  mails?: readonly MailKind<never>[];
  /** Run by the job, in order. Each must be safe to repeat, and to run in two processes at once. */
  chores?: Record<string, (ctx: Context) => Promise<unknown>>;
  /** For long work that the job must not wait for. Gives back the way to stop it. */
  startInBackground?(ctx: Context): () => Promise<void>;
  /** Called inside the transaction that stores the deletions. */
  onDocumentsDeleted?(ctx: Context, trx: Db, ownerId: string, documentIds: string[]): Promise<void>;
  /** Called inside the transaction that records what became of a mail to or about an owner. */
  onMailSettled?(ctx: Context, trx: Db, mail: SettledMail): Promise<void>;
  /** Called once, before anything is served or sent, when the data has come back from a backup. */
  onRestored?(ctx: Context, trx: Db): Promise<void>;
  /** Called inside the transaction, for whatever does not go with the owner's row by cascade. */
  onAccountDeleted?(ctx: Context, trx: Db, ownerId: string): Promise<void>;
}
