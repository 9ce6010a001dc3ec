import { z } from 'zod';
import { getOwner } from '../account/owners';
import type { Context } from '../platform/context';
import { html } from '../platform/html';
import type { App } from '../platform/http/app-type';
import { readToken } from '../platform/keys/codes';
import { linkedPage, plainPage, sendPage, servePages } from '../platform/pages/page';
import { hasOpenQuestion, takeAnswer } from './answers';
import { findContact } from './contacts';
import { whatBeingNamedMeans } from './mails';

const expiredPage = plainPage(
  'This invitation has expired',
  'Ask the person who named you to send it again.',
);
const answeredPages = {
  confirm: plainPage(
    'Thank you, your address is confirmed',
    'There is nothing else to do. You can close this page.',
  ),
  decline: plainPage(
    'Thank you for telling us',
    'We will let them know. If you change your mind, use the same link again.',
  ),
};

const answerSchema = z.object({ answer: z.enum(['confirm', 'decline']) }).catch({ answer: 'confirm' });

export async function invitationRoutes(app: App, ctx: Context): Promise<void> {
  await servePages(app, ctx);

  app.route({
    ...linkedPage,
    method: ['GET', 'POST'],
    url: '/invitation/:token',
    async handler({ method, params, body }, reply) {
      const [contactId = '', expiresAt, addressedAt = 0, isRehearsal] = readToken(
        ctx.keys,
        'invitation',
        params.token,
      );
      const contact = await findContact(ctx, ctx.db, contactId);
      if (contact?.addressedAt !== Number(addressedAt)) return sendPage(reply, expiredPage, 410);
      if (!isRehearsal && !hasOpenQuestion(contact)) return sendPage(reply, answeredPages.confirm);
      if (Number(expiresAt) <= ctx.clock.now()) return sendPage(reply, expiredPage, 410);

      // A spam filter may have fetched this address, so only a button answers.
      if (method === 'POST') {
        const { answer } = answerSchema.parse(body);
        if (!isRehearsal) await takeAnswer(ctx, contact, answer);
        return sendPage(reply, answeredPages[answer]);
      }
      const { name } = await getOwner(ctx, ctx.db, contact.ownerId);
      return sendPage(reply, {
        heading: 'Please confirm your address',
        body: html`<p class="muted">${whatBeingNamedMeans(name)}</p>
<form method="post"><button name="answer" value="confirm">Confirm my address</button><button name="answer" value="decline" class="outline">I would rather not</button></form>`,
      });
    },
  });
}
