import { isAbsolute, join, relative, resolve } from 'node:path';
import envPaths from 'env-paths';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { OperatorError } from './platform/operator-error';

const folders = envPaths('asset-organizer', { suffix: '' });
const path = z.string().transform((value) => resolve(value));

const isProxy = (entry: string) =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(entry) ||
  ipaddr.isValid(entry) ||
  (ipaddr.isValidCIDR(entry) && !entry.endsWith('/0'));

const S3_FORM = 'must be s3://bucket or https://host/bucket, with no credentials in it';

/** A bare `/` or `#` in the password ends the host early, which may still leave a valid address of the wrong machine. */
function urlWithPassword(protocol: RegExp, form: string) {
  const error = `must be ${form}. In the password, write % / ? # as %25 %2F %3F %23`;
  return z.url({ protocol, error, abort: true }).refine((url) => {
    const { pathname, hash } = new URL(url);
    return !`${pathname}${hash}`.includes('@');
  }, error);
}

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(1).max(65535).default(3000),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be an address such as https://organizer.example.com',
      abort: true,
    })
    .refine(
      (url) => new URL(url).pathname === '/',
      'must have no path: the server needs a host name of its own',
    )
    .optional(),
  DATA_DIR: path.default(join(folders.data, 'data')),
  MASTER_KEY_FILE: path.default(join(folders.config, 'master-key.json')),
  WEB_DIR: path.optional(),
  BACKUP_DIR: path.optional(),
  BACKUP_DAYS: z.coerce.number('must be a number of days').int().min(0).default(30),
  DATABASE_URL: urlWithPassword(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
  S3_URL: z
    .url({ error: S3_FORM, abort: true })
    .regex(/^(s3:\/|https?:\/\/[^/@]+)\/[^/@]+(\/|$)/, S3_FORM)
    .optional(),
  OPERATOR_EMAIL: z.email('must be an e-mail address').optional(),
  HEARTBEAT_URL: z
    .url({ protocol: /^https?$/, error: 'must be the address that your monitor gave you' })
    .optional(),
  SMTP_URL: urlWithPassword(
    /^smtps?$/,
    'smtps://user:password@host:465 or smtp://user:password@host:587',
  ).optional(),
  MAIL_FROM: z.string().optional(),
  ALLOWED_SIGN_UPS: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => isProxy(entry.trim())),
      'must be addresses or ranges, such as 10.0.0.0/8',
    )
    .default('loopback'),
  ADMIN_TOKEN: z.string().optional(),
  SENTRY_DSN: z
    .url({ protocol: /^https?$/, error: 'must be the DSN that Sentry shows for your project' })
    .optional(),
  OCR_LANGUAGES: z
    .string()
    .prefault('eng')
    .transform((codes) =>
      codes
        .toLowerCase()
        .split(/[\s,;+]+/)
        .filter(Boolean),
    )
    .pipe(z.array(z.string().regex(/^[a-z_]+$/, 'must be codes such as eng,deu')).min(1)),
  RATES_URL: z.url({ protocol: /^https?$/, error: 'must be the address of a rates file' }).optional(),
  TEST_HOOKS: z.stringbool('must be 1 or 0').default(false),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Environment = Record<string, string | undefined>;
export type Config = ReturnType<typeof readConfig>;

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d+){3}|::1|\[::1\])$/.test(host);

export function isInside(folder: string, file: string): boolean {
  const route = relative(folder, file);
  return !route.startsWith('..') && !isAbsolute(route);
}

export function readConfig(environment: Environment) {
  const parsed = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!parsed.success) {
    throw new OperatorError(
      parsed.error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'),
    );
  }
  const settings = parsed.data;
  const { HOST, PORT } = settings;
  const publicUrl = new URL(
    settings.PUBLIC_URL ?? `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${PORT}`,
  );
  const isLocal = isLoopback(HOST) && isLoopback(publicUrl.hostname);

  const faults = [
    !isLocal &&
      !settings.SMTP_URL &&
      'Set SMTP_URL. Others can reach this server, so its mail must really be sent.',
    !isLocal &&
      !settings.ALLOWED_SIGN_UPS &&
      'Set ALLOWED_SIGN_UPS to the addresses or domains that may sign up, or to * for anyone.',
    !isLocal &&
      settings.TEST_HOOKS &&
      'Unset TEST_HOOKS. They can force a release, so they are for local servers only.',
    ['0.0.0.0', '[::]'].includes(publicUrl.hostname) &&
      'Set PUBLIC_URL to the address that people use. Links in mail lead there.',
    [settings.DATA_DIR, settings.BACKUP_DIR].some(
      (folder) => folder && isInside(folder, settings.MASTER_KEY_FILE),
    ) &&
      'Put MASTER_KEY_FILE outside DATA_DIR and BACKUP_DIR, so that a copy of the data does not hold its key.',
  ].filter(Boolean);
  if (faults.length > 0) throw new OperatorError(faults.join('\n'));

  return {
    ...settings,
    PUBLIC_URL: publicUrl.origin,
    BACKUP_DIR: settings.BACKUP_DIR ?? join(settings.DATA_DIR, 'backups'),
    MAIL_FROM: settings.MAIL_FROM ?? `Personal Asset Organizer <no-reply@${publicUrl.hostname}>`,
    isLocal,
    mayHaveOtherProcesses: Boolean(settings.DATABASE_URL),
    namesPublicUrl: !isLoopback(publicUrl.hostname) && settings.PUBLIC_URL !== undefined,
    isHttps: publicUrl.protocol === 'https:',
  };
}
