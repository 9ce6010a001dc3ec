import { addMonths, DAY } from '../dates/instant';

export const planStatuses = ['off', 'active', 'warning', 'released', 'paused'] as const;
export type PlanStatus = (typeof planStatuses)[number];
export const periods = [6, 8, 12] as const;
export type PeriodMonths = (typeof periods)[number];

export const NOTICE_DAYS = 30;
/** The owner's extra time after an outage, and after a contact confirms late. */
export const GRACE_DAYS = 7;
const MAX_OUTAGE_HOLDS = 3;
const UNSERVED_WARNING_INTERVAL = 7 * DAY;

export interface Plan {
  status: PlanStatus;
  periodMonths: PeriodMonths;
  lastActiveAt: number;
  /** Days of notice that have not begun, because the mailer has not yet accepted the warning. */
  noticeOwedDays: number;
  /** The end of all the notice that has begun. */
  noticeEndsAt: number;
  outageHolds: number;
  /** When the owner was last told that nobody can receive the handover. */
  unservedWarningAt: number;
}

/** A confirmed contact who has not been served in this release. Null while the owner has yet to hear of them. */
export type Recipient = { readyAt: number | null };

export type Step = 'warn' | 'warn-unserved' | 'release';

export const deadlineOf = (plan: Plan): number => addMonths(plan.lastActiveAt, plan.periodMonths);

/** Thirty days ahead, or a calendar month where that is longer, so that the last month always brings a warning. */
export const warningDateOf = (plan: Plan): number =>
  Math.min(deadlineOf(plan) - NOTICE_DAYS * DAY, addMonths(plan.lastActiveAt, plan.periodMonths - 1));

/** The earliest release. While notice is owed it keeps moving ahead of `now`, and so is never reached. */
export function releaseDateOf(plan: Plan, now: number): number {
  const owedDays = plan.status === 'active' ? NOTICE_DAYS : plan.noticeOwedDays;
  return Math.max(deadlineOf(plan), plan.noticeEndsAt, owedDays > 0 ? now + owedDays * DAY : 0);
}

/** The plan's next step and its time, or null if only someone else's act can move it. */
export function nextStep(
  plan: Plan,
  recipients: readonly Recipient[],
  now: number,
): { step: Step; at: number } | null {
  if (plan.status === 'active') return { step: 'warn', at: warningDateOf(plan) };
  if (plan.status !== 'warning' && plan.status !== 'released') return null;

  const releaseAt = releaseDateOf(plan, now);
  if (plan.status === 'warning' && recipients.length === 0) {
    return {
      step: 'warn-unserved',
      at: Math.max(releaseAt, plan.unservedWarningAt + UNSERVED_WARNING_INTERVAL),
    };
  }
  const readyAt = Math.min(...recipients.map(({ readyAt }) => readyAt ?? Infinity));
  return readyAt === Infinity ? null : { step: 'release', at: Math.max(releaseAt, readyAt) };
}

export const afterActivity = (plan: Pick<Plan, 'status' | 'periodMonths'>, now: number): Plan => ({
  status: plan.status === 'warning' || plan.status === 'released' ? 'active' : plan.status,
  periodMonths: plan.periodMonths,
  lastActiveAt: now,
  noticeOwedDays: 0,
  noticeEndsAt: 0,
  outageHolds: 0,
  unservedWarningAt: 0,
});

export const afterWarningQueued = (plan: Plan): Plan => ({
  ...plan,
  status: 'warning',
  noticeOwedDays: NOTICE_DAYS,
});

export const afterWarningAccepted = (plan: Plan, now: number): Plan => ({
  ...plan,
  noticeOwedDays: 0,
  noticeEndsAt: Math.max(plan.noticeEndsAt, now + plan.noticeOwedDays * DAY),
});

/** Null when outages have held this cycle often enough: a server that is often off must still hand over. */
export function afterInterruption(plan: Plan, cause: 'outage' | 'new-mailer', now: number): Plan | null {
  if (cause === 'outage' && plan.outageHolds >= MAX_OUTAGE_HOLDS) return null;
  return {
    ...plan,
    outageHolds: plan.outageHolds + Number(cause === 'outage'),
    noticeOwedDays: plan.status === 'warning' ? Math.max(plan.noticeOwedDays, GRACE_DAYS) : 0,
    noticeEndsAt: Math.max(plan.noticeEndsAt, now + GRACE_DAYS * DAY),
  };
}
