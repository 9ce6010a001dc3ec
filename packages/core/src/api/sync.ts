import { z } from 'zod';
import { limits } from '../limits';
import { changeSchema, recordSchema } from '../sync/record';
import { endpoint } from './endpoint';
import { problemSchema } from './problem';

export const pullRecords = endpoint({
  method: 'GET',
  url: '/assets',
  schema: {
    summary: 'Pull the assets, document details and preferences that changed after a cursor',
    querystring: z.object({ after: z.coerce.number<number>().int().min(0).default(0) }),
    response: {
      200: z.object({
        /** Changes when the server is restored. Cursors from another epoch mean nothing. */
        epoch: z.string(),
        serverTime: z.int(),
        cursor: z.int(),
        more: z.boolean(),
        records: z.array(recordSchema),
      }),
    },
  },
});

// One unreadable change must not fail the batch, or it would block the device's queue for ever.
const unreadableChangeSchema = z
  .unknown()
  .transform((change) => ({ issues: changeSchema.safeParse(change).error?.issues ?? [] }));

export const pushChanges = endpoint({
  method: 'PUT',
  url: '/assets',
  schema: {
    summary: 'Push changes. Each is merged or refused on its own, and may be sent again safely',
    body: z.object({
      changes: z
        .array(z.union([changeSchema, unreadableChangeSchema]))
        .max(limits.changesPerPush, `Send at most ${limits.changesPerPush} changes at a time.`),
    }),
    response: {
      200: z.object({ refused: z.array(problemSchema.extend({ index: z.int() })) }),
    },
  },
});
