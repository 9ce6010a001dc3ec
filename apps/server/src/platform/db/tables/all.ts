import type { AccountTables } from './accounts';
import type { DocumentTables } from './documents';
import type { HandoverTables } from './handover';
import type { MailTables } from './mail';
import type { RateTables } from './rates';
import type { ServerTables } from './server';
import type { SyncTables } from './sync';

/** Instants are milliseconds. A column called `sealed` holds the row's private fields, encrypted. */
export type Tables = ServerTables &
  AccountTables &
  MailTables &
  SyncTables &
  DocumentTables &
  HandoverTables &
  RateTables;
