import { type Logger, pino } from 'pino';
import type { Config } from '../config';

export type Log = Logger;

export const createLog = (config: Config): Log =>
  pino({ level: config.LOG_LEVEL, base: null, timestamp: pino.stdTimeFunctions.isoTime }, process.stderr);
