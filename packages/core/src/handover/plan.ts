import { addMonths, DAY } from '../dates/instant';
import { type Notice, nextReminderOf, noticeEndOf, noticeOf } from './notice';

export const planStatuses = ['off', 'active', 'warning', 'released', 'paused'] as const;
export type PlanStatus = (typeof planStatuses)[number];

export const periods = [6, 8, 12] as const;
export type PeriodMonths = (typeof periods)[number];

export const NOTICE_DAYS = 30;
const UNSERVED_WARNING_INTERVAL = 7 * DAY;
const PAUSE_REMINDER_INTERVAL = 90 * DAY;

export interface Plan extends Notice {
  status: PlanStatus;
  periodMonths: PeriodMonths;
  lastActiveAt: number;
  /** When the owner was last told that nobody can receive the handover. */
  unservedWarningAt: number;
  pausedUntil: number | null;
}

/** A confirmed contact. `readyAt` is null while the owner has yet to hear of them. */
export type Recipient = { readyAt: number | null; servedAt: number | null };

export type Step = 'warn' | 'remind' | 'warn-unserved' | 'release' | 'remind-paused' | 'resume';

/** The owner's silence has set something in motion, which their return ends. */
export const isUnderWay = (status: PlanStatus): status is 'warning' | 'released' =>
  status === 'warning' || status === 'released';

export const isOn = (status: PlanStatus): boolean => status !== 'off' && status !== 'paused';

export const deadlineOf = (plan: Plan): number => addMonths(plan.lastActiveAt, plan.periodMonths);

/** Thirty days ahead, or a calendar month where that is longer, so that the last month always brings a warning. */
export const warningDateOf = (plan: Plan): number =>
  Math.min(deadlineOf(plan) - NOTICE_DAYS * DAY, addMonths(plan.lastActiveAt, plan.periodMonths - 1));

export const afterWarningQueued = (plan: Plan): Plan => ({
  ...plan,
  status: 'warning',
  noticeOwedDays: NOTICE_DAYS,
});

/** The earliest release. */
export const releaseDateOf = (plan: Plan, now: number): number =>
  Math.max(deadlineOf(plan), noticeEndOf(plan.status === 'active' ? afterWarningQueued(plan) : plan, now));

type NextStep = { step: Step; at: number } | null;

function stepWhilePaused({ pausedUntil, remindedAt }: Plan): NextStep {
  const at = remindedAt + PAUSE_REMINDER_INTERVAL;
  return pausedUntil !== null && pausedUntil <= at
    ? { step: 'resume', at: pausedUntil }
    : { step: 'remind-paused', at };
}

/** The plan's next step and its time, or null if only someone else's act can move it. */
export function nextStep(plan: Plan, recipients: readonly Recipient[], now: number): NextStep {
  if (plan.status === 'off') return null;
  if (plan.status === 'paused') return stepWhilePaused(plan);
  if (plan.status === 'active') return { step: 'warn', at: warningDateOf(plan) };

  const releaseAt = releaseDateOf(plan, now);
  const waiting = recipients.filter(({ servedAt }) => servedAt === null);
  if (plan.status === 'warning') {
    const reminder = nextReminderOf(plan, releaseAt, now);
    if (reminder !== undefined) return { step: 'remind', at: reminder };
    if (recipients.length === 0)
      return {
        step: 'warn-unserved',
        at: Math.max(releaseAt, plan.unservedWarningAt + UNSERVED_WARNING_INTERVAL),
      };
    // Everyone asked early and has been served.
    if (waiting.length === 0) return { step: 'release', at: releaseAt };
  }
  const readyAt = Math.min(...waiting.map(({ readyAt }) => readyAt ?? Infinity));
  return readyAt === Infinity ? null : { step: 'release', at: Math.max(releaseAt, readyAt) };
}

export function afterActivity(
  plan: Pick<Plan, 'status' | 'periodMonths'> & Partial<Plan>,
  now: number,
): Plan {
  const isPaused = plan.status === 'paused';
  return {
    ...noticeOf(0),
    status: isUnderWay(plan.status) ? 'active' : plan.status,
    periodMonths: plan.periodMonths,
    lastActiveAt: now,
    unservedWarningAt: 0,
    // Visits do not put off the reminders of a pause: it is the owner who still visits who can end it.
    remindedAt: isPaused ? plan.remindedAt || now : 0,
    pausedUntil: isPaused ? (plan.pausedUntil ?? null) : null,
  };
}
