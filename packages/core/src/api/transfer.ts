import { z } from 'zod';
import { endpoint } from './endpoint';
import { linkSchema } from './problem';

const config = { needsRecentSignIn: true };

export const getExportLink = endpoint({
  method: 'GET',
  url: '/export',
  config,
  schema: { summary: 'A link to a ZIP of everything that the owner entered', response: { 200: linkSchema } },
});

export const getRestoreLink = endpoint({
  method: 'POST',
  url: '/export/restore',
  config,
  schema: {
    summary: 'A link to which the raw bytes of an export can be PUT, for an account that is empty',
    response: { 200: linkSchema },
  },
});

export const restoredSchema = z.object({
  assets: z.int(),
  documents: z.int(),
  contacts: z.int(),
  missingFiles: z.int(),
});
export type Restored = z.infer<typeof restoredSchema>;
