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
    purpose: 'sign-in' | 'reset' | `address/${string}`;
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
    /** When the owner last proved who they are on this device. */
    signed_in_at: number;
    refreshed_at: number;
    sealed_device: Buffer | null;
  };
  /** `used_step` is the time step of the latest code that was taken, and null until the app is confirmed. */
  authenticators: { owner_id: string; sealed: Buffer; used_step: number | null };
  recovery_codes: { owner_id: string; digest: string };
  passkeys: {
    id: string;
    owner_id: string;
    credential_digest: string;
    sealed: Buffer;
    counter: number;
    created_at: number;
  };
}
