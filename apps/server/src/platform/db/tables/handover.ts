import type { PeriodMonths, PlanStatus } from '@organizer/core/handover/plan';

export interface HandoverTables {
  plans: {
    owner_id: string;
    status: PlanStatus;
    period_months: PeriodMonths;
    last_active_at: number;
    notice_owed_days: number;
    notice_ends_at: number;
    outage_holds: number;
    unserved_warning_at: number;
    returned_from: 'warning' | 'released' | null;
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
  };
}
