export interface MailTables {
  outbox: {
    id: string;
    owner_id: string | null;
    kind: string;
    /** Lets a feature cancel the mail about one thing, such as a contact. */
    topic: string | null;
    urgent: 0 | 1;
    state: 'queued' | 'sent' | 'bounced' | 'canceled';
    /** What the mail is composed from. Wiped once it is settled, as it may hold a code. */
    sealed: Buffer | null;
    sealed_copy: Buffer | null;
    attempts: number;
    last_failure: string | null;
    created_at: number;
    due_at: number;
    claimed_until: number;
    settled_at: number | null;
  };
}
