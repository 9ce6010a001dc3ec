import type { RecordType } from '@organizer/core/sync/record';

export interface SyncTables {
  /** Writers lock this row first, so an owner's sequence numbers commit in order and a pull skips none. */
  registers: { owner_id: string; seq: number; bytes: number; assets: number; documents: number };
  records: { owner_id: string; type: RecordType; id: string; seq: number; bytes: number; sealed: Buffer };
}
