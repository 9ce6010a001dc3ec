import { z } from 'zod';
import { formatCount } from './count';

const tooLong = (max: number) => `Use at most ${formatCount(max)} characters.`;

/** Text of one line. Pasted line breaks and control characters become spaces. */
export const lineSchema = (max: number, whenEmpty?: string) =>
  z
    .string(whenEmpty ?? 'Enter text.')
    .overwrite((text) => text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ').trim())
    .min(whenEmpty ? 1 : 0, whenEmpty)
    .max(max, tooLong(max));

export const paragraphSchema = (max: number) => z.string('Enter text.').trim().max(max, tooLong(max));

const NOT_AN_ADDRESS = 'Enter an e-mail address, such as name@example.com.';

/** Lower-cased, so that addresses compare without regard to case. */
export const emailSchema = z
  .string(NOT_AN_ADDRESS)
  .trim()
  .toLowerCase()
  .max(254, { error: tooLong(254), abort: true })
  .check(z.email(NOT_AN_ADDRESS));

export const idSchema = z.uuid('Use a UUID as the id.').toLowerCase();
