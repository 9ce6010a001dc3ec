import { type Notice, nextReminderOf, noticeEndOf } from './notice';

/** The days that an owner can make a contact wait, who asks for their package early. */
export const requestWaits = [7, 14, 30] as const;
export type RequestWait = (typeof requestWaits)[number];

export function nextRequestStep(request: Notice, now: number): { step: 'remind' | 'serve'; at: number } {
  const end = noticeEndOf(request, now);
  const reminder = nextReminderOf(request, end, now);
  return reminder === undefined ? { step: 'serve', at: end } : { step: 'remind', at: reminder };
}
