export interface DocumentTables {
  /** Room taken from an owner's storage. It is only reserved until `digest`, a keyed hash of the file, is set. */
  files: { owner_id: string; document_id: string; bytes: number; digest: string | null; reserved_at: number };
  /** Files to remove. Written with the deletion, so that a crash cannot leave one behind. */
  file_removals: { key: string };
}
