import { HOUR } from '@organizer/core/dates/instant';
import { emailSchema } from '@organizer/core/text/schemas';
import { z } from 'zod';
import type { Context } from '../platform/context';
import { evenPause } from '../platform/even-pause';
import { html } from '../platform/html';
import type { App } from '../platform/http/app-type';
import { codeField, formField, withoutSpacing } from '../platform/pages/form-field';
import { type Page, plainPage, sendPage, servePages } from '../platform/pages/page';
import { spend, type Throttle } from '../platform/throttle';
import { askEarly, mailCodesTo } from './asking';

const codesToAddress: Throttle = { name: 'ask codes', max: 3, window: HOUR };
const triesForAddress: Throttle = { name: 'ask tries', max: 10, window: HOUR };
const config = { access: 'public' } as const;

const addressPage = (value?: string, problem?: string): Page => ({
  heading: 'Did someone name you as a trusted contact?',
  body: html`<p class="muted">Here you can ask for what they chose for you, if they allowed that. You can also get our e-mail again, if you have lost it.</p>
<form method="post" action="/ask">${formField({ name: 'email', label: 'Your e-mail address', value, problem, attributes: html`type="email" autocomplete="email"` })}<button>Send me a code</button></form>`,
});

// The same for any address, so that it tells nobody who is a contact.
const codePage = (email: string, problem?: string): Page => ({
  heading: 'Check your e-mail',
  body: html`<p class="muted">If ${email} may ask, we have sent it a code. If something was already shared with you, follow the link in our e-mail instead.</p>
<form method="post" action="/ask/code"><input type="hidden" name="email" value="${email}">${codeField('', problem)}<button>Ask for my package</button></form>
<p><small>If no e-mail comes, look among your spam. The person may not have allowed asking early. We then write to you only after their long silence.</small></p>`,
});

export async function requestRoutes(app: App, ctx: Context): Promise<void> {
  await servePages(app, ctx);

  app.get('/ask', { config }, (_request, reply) => sendPage(reply, addressPage()));
  app.get('/ask/code', { config }, (_request, reply) => reply.redirect('/ask'));

  app.post(
    '/ask',
    { config, schema: { body: z.object({ email: z.string().default('') }) } },
    async ({ body }, reply) => {
      const { data: email, error } = emailSchema.safeParse(body.email);
      if (!email) return sendPage(reply, addressPage(body.email, error?.issues[0]?.message), 400);
      await spend(ctx, codesToAddress, email);
      await Promise.all([evenPause(ctx), mailCodesTo(ctx, email)]);
      return sendPage(reply, codePage(email));
    },
  );

  app.post(
    '/ask/code',
    { config, schema: { body: z.object({ email: emailSchema, code: z.string().max(100) }) } },
    async ({ body: { email, code } }, reply) => {
      await spend(ctx, triesForAddress, email);
      const [, waitDays] = await Promise.all([evenPause(ctx), askEarly(ctx, email, withoutSpacing(code))]);
      if (!waitDays)
        return sendPage(reply, codePage(email, 'That code doesn’t match, or it has expired.'), 403);
      return sendPage(
        reply,
        plainPage(
          'We have passed on your request',
          `If we hear nothing for ${waitDays} days after our e-mail to them, you will receive what they chose for you. We will write to you either way.`,
        ),
      );
    },
  );
}
