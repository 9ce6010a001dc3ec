import { z } from 'zod';

const MAX_FRAMES = 50;

/** All that is ever reported of an error. Its message is left out, as it can quote whatever was being handled. */
export const crashSchema = z.object({
  type: z.string().regex(/^\w{1,60}$/),
  code: z
    .string()
    .regex(/^([A-Z][A-Z0-9_]{0,59}|\d[0-9A-Z]{4})$/)
    .optional(),
  frames: z
    .array(z.string().regex(/^[\w.-]{1,100}\.(m?js|tsx?|bundle|jsbundle):\d{1,9}:\d{1,9}$/))
    .max(MAX_FRAMES),
});
export type Crash = z.infer<typeof crashSchema>;

export function crashOf(error: unknown): Crash {
  if (!(error instanceof Error)) return { type: typeof error, frames: [] };
  const { type, code, frames } = crashSchema.shape;
  const places = (error.stack ?? '').replace(error.message, '').match(/[\w.-]+:\d+:\d+/g) ?? [];
  return {
    type: type.safeParse(error.name).data ?? 'Error',
    code: code.safeParse('code' in error && error.code).data,
    frames: places.filter((place) => frames.element.safeParse(place).success).slice(0, MAX_FRAMES),
  };
}
