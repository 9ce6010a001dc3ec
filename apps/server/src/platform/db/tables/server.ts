export interface ServerTables {
  server_state: { name: string; value: string };
  throttles: { key: string; count: number; resets_at: number };
  /** One key for each owner, under the owner's id, and one for the server's own secrets. */
  data_keys: { id: string; owner_id: string | null; master_version: number; wrapped: Buffer };
}
