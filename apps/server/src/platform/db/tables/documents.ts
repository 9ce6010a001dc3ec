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
    /** The title and the words, in the form that searches compare. */
    sealed_index: Buffer | null;
    /** The version of the document's record that the title was taken from. */
    indexed_seq: number | null;
    sealed_thumbnail: Buffer | null;
    sealed_text: Buffer | null;
  };
  /** Files to remove. Written with the deletion, so that a crash cannot leave one behind. */
  file_removals: { key: string };
}
