import { randomInt } from 'node:crypto';
import type { Keys } from './keys';

export const randomCode = (digits: number): string => String(randomInt(10 ** digits)).padStart(digits, '0');

/** A token for a link: `text` in clear, with a signature that cannot be guessed. Nothing is stored. */
export const signToken = (keys: Keys, purpose: string, text: string): string =>
  `${text}.${keys.digest(purpose, text)}`;

/** The text of a genuine token, split at its dots. Empty for any other. */
export function readToken(keys: Keys, purpose: string, token: string): string[] {
  const parts = token.split('.');
  const signature = parts.pop() ?? '';
  return keys.matches(purpose, parts.join('.'), signature) ? parts : [];
}
