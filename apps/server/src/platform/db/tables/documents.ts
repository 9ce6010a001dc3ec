export interface DocumentTables {
  /** Room taken from an owner's storage. It is only reserved until `digest`, a keyed hash of the file, is set. */
  files: {
    owner_id: string;
    document_id: string;
    bytes: number;
    digest: string | null;
    reserved_at: number;
    /** Of the bytes that may be put under this document's key, so that two uploads cannot cross. */
    arriving_digest: string | null;
  };
  readings: {
    owner_id: string;
    document_id: string;
    /** Null once it is read. While it is being read, the time at which another process may take it over. */
    due_at: number | null;
    attempts: number;
    sealed_thumbnail: Buffer | null;
    sealed_text: Buffer | null;
  };
  catalog_volumes: { owner_id: string; number: number; sealed: Buffer };
  catalog_entries: {
    owner_id: string;
    document_id: string;
    volume: number;
    /** The version of the document's record that the volume has its title from. */
    title_seq: number;
  };
  /** Files to remove. Written with the deletion, so that a crash cannot leave one behind. */
  file_removals: { key: string };
}
