export interface AccountTables {
  owners: {
    id: string;
    email_digest: string;
    sealed: Buffer;
    sealed_password: Buffer | null;
    created_at: number;
  };
  email_codes: {
    id: string;
    email_digest: string;
    purpose: 'sign-in' | 'reset';
    code_digest: string;
    /** The sign-up that this code completes. */
    sealed: Buffer | null;
    tries: number;
    created_at: number;
  };
  sessions: {
    id: string;
    owner_id: string;
    /** Counts the rotations of the refresh token. */
    generation: number;
    /** When a token of this generation was first used; null while the device may not have received it. */
    received_at: number | null;
    signed_in_at: number;
    refreshed_at: number;
  };
}
