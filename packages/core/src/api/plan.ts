import { z } from 'zod';
import { periods, planStatuses } from '../handover/plan';
import { endpoint } from './endpoint';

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
  /** Set for a day after the owner's return ended a warning or a release. */
  returnedFrom: z.enum(['warning', 'released']).nullable(),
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
    }),
    response,
  },
});

export const postActivity = endpoint({
  method: 'POST',
  url: '/activity',
  schema: { summary: 'The owner is here: restart the countdown', response },
});
