import type { Problem } from '@organizer/core/api/problem';
import { formatFileSize } from '@organizer/core/text/file-size';
import type { FastifyError, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import type { App } from './app-type';

/** A refusal that the caller can act on. `code` is stable; `message` and `fields` are for people. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Problem['fields'],
  ) {
    super(message);
  }
}

/** A refusal that a form shows beside one field. */
export const fieldError = (status: number, code: string, field: string, message: string): ApiError =>
  new ApiError(status, code, message, { [field]: message });

/** Also the answer for another owner's id, so that it tells nothing. */
export const notFound = (what: string): ApiError =>
  new ApiError(404, 'not_found', `That ${what} was not found.`);

/** Keeps the first complaint about each field. */
export function invalidInput(issues: readonly { path: readonly PropertyKey[]; message?: string }[]): Problem {
  const fields = new Map<string, string>();
  for (const { path, message = 'This is not valid.' } of issues.slice(0, 50)) {
    const field = path.join('.') || 'body';
    if (!fields.has(field)) fields.set(field, message);
  }
  return {
    code: 'invalid',
    message: [...new Set(fields.values())].join(' '),
    fields: Object.fromEntries(fields),
  };
}

/** The route's pattern. The URL itself may hold a token. */
export const routeOf = ({ method, routeOptions }: FastifyRequest): string => `${method} ${routeOptions.url}`;

/** An access token runs out four times an hour, and a flood of requests must not become one of log lines. */
const isWorthLogging = ({ status, code }: ApiError) =>
  [401, 403, 429].includes(status) && !['signed_out', 'too_many_requests'].includes(code);

/** The answer to give for any error. Reports those that are our own fault. */
export function answerTo(ctx: Context, error: FastifyError, request: FastifyRequest): [number, Problem] {
  if (error instanceof ApiError) {
    if (isWorthLogging(error))
      ctx.log.info(
        { route: routeOf(request), code: error.code, ownerId: request.ownerId || undefined },
        'refused',
      );
    return [error.status, { code: error.code, message: error.message, fields: error.fields }];
  }
  const { statusCode = 500, code, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map(({ instancePath, message }) => ({
      path: instancePath.slice(1).split('/'),
      message,
    }));
    return [400, invalidInput(issues)];
  }
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = formatFileSize(request.routeOptions.bodyLimit);
    return [413, { code: 'too_large', message: `This request is too large. The limit is ${limit}.` }];
  }
  if (statusCode < 500) return [statusCode, { code: 'bad_request', message }];
  ctx.report(error, routeOf(request));
  if (['ENOSPC', 'EDQUOT', 'SQLITE_FULL'].includes(code))
    return [
      507,
      {
        code: 'disk_full',
        message: 'The server’s disk is full, so this was not saved. Please tell whoever runs it.',
      },
    ];
  return [500, { code: 'server_error', message: 'Something went wrong on the server. Please try again.' }];
}

export function answerErrors(app: App, ctx: Context): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const [status, problem] = answerTo(ctx, error, request);
    return reply.status(status).type('application/json').send(problem);
  });
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
}
