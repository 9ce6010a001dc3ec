import type { PeriodMonths, PlanStatus } from '@organizer/core/handover/plan';

import type { RequestWait } from '@organizer/core/handover/request';

export interface NoticeColumns {
  notice_owed_days: number;
  notice_ends_at: number;
  outage_holds: number;
  reminded_at: number;
}

export interface HandoverTables {
  plans: NoticeColumns & {
    owner_id: string;
    status: PlanStatus;
    period_months: PeriodMonths;
    last_active_at: number;
    paused_until: number | null;
    rehearsed_at: number | null;
    unserved_warning_at: number;
    returned_from: 'warning' | 'released' | 'request' | null;
    returned_at: number | null;
    /** When the job must next look at this plan. */
    due_at: number | null;
  };
  contacts: {
    id: string;
    owner_id: string;
    sealed: Buffer;
    sealed_disclosure: Buffer;
    created_at: number;
    verified_at: number | null;
    /** From when a release may include them. */
    ready_at: number | null;
    /** Cleared when the owner returns. */
    served_at: number | null;
    reminded_at: number | null;
    email_digest: string | null;
    /** When the address last changed. Links that were mailed to an earlier one no longer work. */
    addressed_at: number;
    request_wait_days: RequestWait | null;
    sealed_passphrase: Buffer | null;
    doubt: 'declined' | 'silent' | null;
    /** When to ask whether the address still works or, once asked, to tell the owner that no answer came. */
    check_at: number | null;
    check_sent_at: number | null;
  };
  grants: {
    id: string;
    owner_id: string;
    contact_id: string;
    /** The disclosure, as it was fixed at release. */
    sealed: Buffer;
    released_at: number;
    /** Null, like `expires_at`, until the mailer accepts the mail with the code. */
    code_digest: string | null;
    expires_at: number | null;
    tries: number;
    opened_at: number | null;
    revoked_at: number | null;
    rehearsal: 0 | 1;
    suspended_until: number;
    /** When to send a fresh code, if the package is still unopened. */
    remind_at: number | null;
  };
  requests: NoticeColumns & { contact_id: string; owner_id: string; due_at: number };
  second_addresses: { id: string; owner_id: string; sealed: Buffer; verified_at: number | null };
  handover_events: { id: string; owner_id: string; at: number; sealed: Buffer; repeat_digest: string | null };
}
