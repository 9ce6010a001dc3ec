import Bowser from 'bowser';
import type { FastifyRequest } from 'fastify';

/** "Firefox on Windows". Made only of names that the library knows, as a client can claim anything. */
export function deviceOf({ headers }: FastifyRequest): string {
  const agent = headers['user-agent']?.slice(0, 300) || 'unknown';
  // The phone app names only its system's HTTP client.
  if (/^okhttp/.test(agent)) return 'The app on Android';
  if (/CFNetwork/.test(agent)) return 'The app on iOS';
  const { browser, os } = Bowser.parse(agent);
  return [Object.values(Bowser.BROWSER_MAP).find((name) => name === browser.name) ?? 'A program', os.name]
    .filter(Boolean)
    .join(' on ');
}
