import type { RecordType } from '@organizer/core/sync/record';

export interface SyncTables {
  /** Writers lock this row first, so an owner's sequence numbers commit in order and a pull skips none. */
  registers: {
    owner_id: string;
    seq: number;
    bytes: number;
    assets: number;
    documents: number;
    /** When to look for end dates to remind the owner of. Each change sets it to 0. */
    review_at: number | null;
    sealed_reminded: Buffer | null;
  };
  records: { owner_id: string; type: RecordType; id: string; seq: number; bytes: number; sealed: Buffer };
}
