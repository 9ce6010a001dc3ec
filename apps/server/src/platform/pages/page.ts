import formBody from '@fastify/formbody';
import type { FastifyError, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { type Html, html } from '../html';
import type { App } from '../http/app-type';
import { answerTo } from '../http/errors';
import { icon } from './icons';
import { styles } from './styles';

export interface Page {
  heading: string;
  body: Html;
}

/** Route options for a page that is reached by a link with a token in it. */
export const linkedPage = {
  config: { access: 'public' },
  schema: { params: z.object({ token: z.string() }) },
} as const;

export const plainPage = (heading: string, text: string): Page => ({
  heading,
  body: html`<p class="muted">${text}</p>`,
});

// The title is fixed, so that no name ends up in a browser's history.
export const sendPage = (reply: FastifyReply, { heading, body }: Page, status = 200): FastifyReply =>
  reply
    .status(status)
    .type('text/html; charset=utf-8')
    .send(
      html`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>Personal Asset Organizer</title><link rel="icon" href="data:,">${styles}</head>
<body>
<header>${icon('logo')}Personal Asset Organizer</header>
<main><h1>${heading}</h1>${body}</main>
</body>
</html>`.text,
    );

/** Makes a scope read plain forms and answer its errors as pages. */
export async function servePages(app: App, ctx: Context): Promise<void> {
  await app.register(formBody);
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const [status, { message }] = answerTo(ctx, error, request);
    return sendPage(reply, plainPage('That did not work', message), status);
  });
}
