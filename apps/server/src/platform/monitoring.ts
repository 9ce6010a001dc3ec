import { randomUUID } from 'node:crypto';
import { SECOND } from '@organizer/core/dates/instant';
import type { Crash } from '@organizer/core/text/crash';
import { version } from '../../../../package.json';
import type { Config } from '../config';
import type { Log } from './log';

// The event is written field by field. Sentry's own collectors would add requests, URLs and messages.
async function sendToSentry(dsnText: string, { type, code, frames }: Crash, during: string): Promise<void> {
  const { createEventEnvelope, getEnvelopeEndpointWithUrlEncodedAuth, makeDsn, serializeEnvelope } =
    await import('@sentry/core');
  const dsn = makeDsn(dsnText);
  if (!dsn) throw new Error('SENTRY_DSN is not a DSN');
  const stack = frames
    .map((frame) => frame.split(':'))
    .map(([filename, line, column]) => ({ filename, lineno: Number(line), colno: Number(column) }));
  const event = {
    event_id: randomUUID().replaceAll('-', ''),
    timestamp: Date.now() / SECOND,
    platform: 'javascript',
    release: version,
    transaction: during,
    exception: { values: [{ type, value: code, stacktrace: { frames: stack.reverse() } }] },
  };
  const response = await fetch(getEnvelopeEndpointWithUrlEncodedAuth(dsn), {
    method: 'POST',
    body: serializeEnvelope(createEventEnvelope(event, dsn)) as BodyInit,
    signal: AbortSignal.timeout(10 * SECOND),
  });
  await response.arrayBuffer();
  if (!response.ok) throw new Error('Sentry refused the report');
}

/** Never throws: a failed report must not become a second failure. */
export async function recordCrash(
  { config, log }: { config: Config; log: Log },
  crash: Crash,
  during: string,
): Promise<void> {
  log.error({ error: crash, during }, 'failed');
  if (config.SENTRY_DSN)
    await sendToSentry(config.SENTRY_DSN, crash, during).catch(() =>
      log.warn('a report did not reach Sentry'),
    );
}
