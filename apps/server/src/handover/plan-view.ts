import type { PlanView } from '@organizer/core/api/plan';
import { utcDateOf } from '@organizer/core/dates/calendar-date';
import { DAY, toIso } from '@organizer/core/dates/instant';
import { reminderDatesBefore } from '@organizer/core/handover/notice';
import { deadlineOf, isOn, releaseDateOf, warningDateOf } from '@organizer/core/handover/plan';
import type { Context } from '../platform/context';
import { readPlan } from './plans';
import { findSecondAddress } from './second-address';

export async function viewPlan(ctx: Context, ownerId: string): Promise<PlanView> {
  const [plan, now] = [await readPlan(ctx, ctx.db, ownerId), ctx.clock.now()];
  const past = await ctx.db
    .selectFrom('plans')
    .select(['returned_at', 'returned_from', 'rehearsed_at'])
    .where('owner_id', '=', ownerId)
    .executeTakeFirst();
  const whileOn = <T>(value: T) => (isOn(plan.status) ? value : null);
  const releaseAt = releaseDateOf(plan, now);
  return {
    status: plan.status,
    periodMonths: plan.periodMonths,
    lastActiveAt: toIso(plan.lastActiveAt),
    warningAt: whileOn(toIso(warningDateOf(plan))),
    deadline: whileOn(toIso(deadlineOf(plan))),
    releaseAt: whileOn(toIso(releaseAt)),
    daysLeft: whileOn(Math.max(0, Math.ceil((releaseAt - now) / DAY))),
    reminders:
      whileOn(reminderDatesBefore(releaseAt).map((at) => ({ at: toIso(at), isPast: at <= now }))) ?? [],
    pausedUntil: plan.pausedUntil === null ? null : utcDateOf(plan.pausedUntil),
    secondAddress: (await findSecondAddress(ctx, ctx.db, ownerId)) ?? null,
    rehearsedAt: past?.rehearsed_at ? toIso(past.rehearsed_at) : null,
    returnedFrom:
      plan.status === 'active' && past?.returned_at && now - past.returned_at < DAY
        ? past.returned_from
        : null,
  };
}
