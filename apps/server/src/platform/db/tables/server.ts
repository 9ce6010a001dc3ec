export interface ServerTables {
  server_state: { name: string; value: string };
  /** One key for each owner, under the owner's id, and one for the server's own secrets. */
  data_keys: { id: string; owner_id: string | null; master_version: number; wrapped: Buffer };
}
