import { z } from 'zod';

/** Every error answer. `message` and `fields` are written for the owner to read. */
export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** The answer of a route that has nothing to report. */
export const doneSchema = z.object({});

/** A signed address that a browser can download from, for 15 minutes. */
export const linkSchema = z.object({ url: z.string() });
