import { type Logger, pino } from 'pino';
import type { Config } from '../config';

export type Log = Logger;

/** Messages of errors can quote whatever was being handled, so only the type, code and frames are kept. */
export function describeError(error: unknown): { type: string; code?: string; frames?: string[] } {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack ?? '';
  return {
    type: error.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: stack
      .replace(error.message, '')
      .split('\n')
      .filter((line) => /^\s+at /.test(line))
      .map((line) => line.trim()),
  };
}

export const createLog = (config: Config): Log =>
  pino({ level: config.LOG_LEVEL, base: null, timestamp: pino.stdTimeFunctions.isoTime }, process.stderr);
