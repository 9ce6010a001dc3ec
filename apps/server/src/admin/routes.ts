import { doneSchema } from '@organizer/core/api/problem';
import { z } from 'zod';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { runJob } from '../platform/job';
import { listMail } from '../platform/mail/outbox';

const OUTBOX_PAGE = 1_000;

const messageSchema = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string().optional(),
  html: z.string().optional(),
  kind: z.string(),
  state: z.string(),
  attempts: z.int(),
  lastFailure: z.string().nullable(),
  createdAt: z.string(),
});

export function adminRoutes(app: App, ctx: Context): void {
  if (!ctx.config.ADMIN_TOKEN) return;
  const config = { access: 'admin' } as const;

  app.route({
    method: 'GET',
    url: '/admin/outbox',
    config,
    schema: {
      summary: 'The latest 1,000 mails, oldest first. Their text is kept only with the local mailer',
      response: { 200: z.object({ messages: z.array(messageSchema) }) },
    },
    async handler() {
      await ctx.courier.idle();
      return { messages: await listMail(ctx, OUTBOX_PAGE) };
    },
  });

  app.route({
    method: 'POST',
    url: '/admin/job',
    config,
    schema: { summary: 'Run the job now, and wait for its mail', response: { 200: doneSchema } },
    async handler() {
      await runJob(ctx);
      return {};
    },
  });
}
