import { DAY } from '../dates/instant';

/** The owner's extra time after an outage or a restore, and after a contact confirms late. */
export const GRACE_DAYS = 7;
const REMINDER_DAYS = [14, 7, 1] as const;
const MAX_OUTAGE_HOLDS = 3;

/** The time that an owner is given to object, to a release or to a contact's request. */
export interface Notice {
  /** Days that have not begun, because the mailer has not yet accepted the mail that announces them. */
  noticeOwedDays: number;
  /** The end of all the notice that has begun. */
  noticeEndsAt: number;
  outageHolds: number;
  /** When the owner was last written to about it. */
  remindedAt: number;
}

export type Interruption = 'outage' | 'new-mailer' | 'restore';

export const noticeOf = (days: number): Notice => ({
  noticeOwedDays: days,
  noticeEndsAt: 0,
  outageHolds: 0,
  remindedAt: 0,
});

/** While notice is owed, its end keeps moving ahead of `now`, and so is never reached. */
export const noticeEndOf = ({ noticeOwedDays, noticeEndsAt }: Notice, now: number): number =>
  Math.max(noticeEndsAt, noticeOwedDays > 0 ? now + noticeOwedDays * DAY : 0);

export const reminderDatesBefore = (end: number): number[] => REMINDER_DAYS.map((days) => end - days * DAY);

/** Reminders that were missed become one, and none goes out before the first mail or after the end. */
export const nextReminderOf = (notice: Notice, end: number, now: number): number | undefined =>
  notice.noticeOwedDays > 0 || now >= end
    ? undefined
    : reminderDatesBefore(end).find((at) => at > notice.remindedAt);

export const afterNoticeAccepted = <N extends Notice>(notice: N, now: number): N => ({
  ...notice,
  noticeOwedDays: 0,
  noticeEndsAt: noticeEndOf(notice, now),
  remindedAt: now,
});

/** Null when outages have held it often enough: a server that is often off must still hand over. */
export function afterInterruption<N extends Notice>(notice: N, cause: Interruption, now: number): N | null {
  if (cause === 'outage' && notice.outageHolds >= MAX_OUTAGE_HOLDS) return null;
  return {
    ...notice,
    outageHolds: notice.outageHolds + Number(cause === 'outage'),
    noticeOwedDays: Math.max(notice.noticeOwedDays, GRACE_DAYS),
    noticeEndsAt: Math.max(notice.noticeEndsAt, now + GRACE_DAYS * DAY),
  };
}
