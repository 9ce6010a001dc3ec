import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendar-date';
import { periods, planStatuses } from '../handover/plan';
import { emailSchema, idSchema } from '../text/schemas';
import { endpoint } from './endpoint';
import { doneSchema, linkSchema } from './problem';

const periodMonths = z.literal(periods, 'Choose 6, 8 or 12 months.');

const planViewSchema = z.object({
  status: z.enum(planStatuses),
  periodMonths,
  lastActiveAt: z.string(),
  /** These four are null while the plan is off or paused. */
  warningAt: z.string().nullable(),
  deadline: z.string().nullable(),
  releaseAt: z.string().nullable(),
  daysLeft: z.int().nullable(),
  reminders: z.array(z.object({ at: z.string(), isPast: z.boolean() })),
  pausedUntil: z.string().nullable(),
  secondAddress: z.object({ email: z.string(), isVerified: z.boolean() }).nullable(),
  rehearsedAt: z.string().nullable(),
  /** Set for a day after the owner's return ended a warning, a release or a contact's request. */
  returnedFrom: z.enum(['warning', 'released', 'request']).nullable(),
});
export type PlanView = z.infer<typeof planViewSchema>;

const response = { 200: planViewSchema };

export const getPlan = endpoint({
  method: 'GET',
  url: '/plan',
  schema: { summary: 'The handover plan and its countdown. Does not count as activity', response },
});

export const putPlan = endpoint({
  method: 'PUT',
  url: '/plan',
  schema: {
    summary: 'Turn the handover on or off, pause it, or change its period',
    body: z.object({
      status: z.enum(['off', 'active', 'paused'], 'Choose off, active or paused.').optional(),
      periodMonths: periodMonths.optional(),
      /** With the status `paused`: the day on which the period starts again. */
      pausedUntil: calendarDateSchema.nullish(),
    }),
    response,
  },
});

export const postActivity = endpoint({
  method: 'POST',
  url: '/activity',
  schema: { summary: 'The owner is here: restart the countdown', response },
});

export const putSecondAddress = endpoint({
  method: 'PUT',
  url: '/plan/second-address',
  config: { needsRecentSignIn: true },
  schema: {
    summary: 'Name a second address for warnings, and mail it a link to confirm',
    body: z.object({ email: emailSchema }),
    response: { 200: doneSchema },
  },
});

export const removeSecondAddress = endpoint({
  method: 'DELETE',
  url: '/plan/second-address',
  schema: { summary: 'Stop sending warnings to the second address', response: { 200: doneSchema } },
});

export const revokeAllGrants = endpoint({
  method: 'DELETE',
  url: '/plan/grants',
  schema: { summary: 'Close what was released to every contact, at once', response: { 200: doneSchema } },
});

export const getSummaryLink = endpoint({
  method: 'GET',
  url: '/plan/summary',
  schema: {
    summary: 'A link to a PDF of everything, for the owner’s own safe',
    response: { 200: linkSchema },
  },
});

const eventSchema = z.object({
  type: z.enum(['sent', 'bounced', 'answered', 'opened', 'downloaded', 'revoked']),
  title: z.string(),
  detail: z.string().optional(),
});
export type HandoverEvent = z.infer<typeof eventSchema>;

export const getHistory = endpoint({
  method: 'GET',
  url: '/plan/history',
  schema: {
    summary: 'What was sent, opened and downloaded, newest first, a page at a time',
    querystring: z.object({ before: idSchema.optional() }),
    response: {
      200: z.object({
        events: z.array(eventSchema.extend({ id: z.string(), at: z.string() })),
        more: z.boolean(),
      }),
    },
  },
});
