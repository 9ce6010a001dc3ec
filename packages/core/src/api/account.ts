import { z } from 'zod';
import { emailSchema } from '../text/schemas';
import { endpoint } from './endpoint';
import { doneSchema } from './problem';

export const getAccount = endpoint({
  method: 'GET',
  url: '/account',
  schema: {
    summary: 'The signed-in owner',
    response: { 200: z.object({ id: z.string(), email: z.string(), name: z.string() }) },
  },
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  url: '/account',
  schema: {
    summary:
      'Delete every record and file, and cancel the handover. The address is asked for as a confirmation',
    body: z.object({ email: emailSchema }),
    response: { 200: doneSchema },
  },
});
