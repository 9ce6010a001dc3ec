import { getOwner } from '../account/owners';
import { confirmContact } from '../handover/confirmation';
import type { Context } from '../platform/context';
import { html } from '../platform/html';
import type { App } from '../platform/http/app-type';
import { readToken } from '../platform/keys/codes';
import { linkedPage, plainPage, sendPage, servePages } from '../platform/pages/page';
import { findContact } from './contacts';
import { whatBeingNamedMeans } from './mails';

export async function invitationRoutes(app: App, ctx: Context): Promise<void> {
  await servePages(app, ctx);

  app.route({
    ...linkedPage,
    method: ['GET', 'POST'],
    url: '/invitation/:token',
    async handler({ method, params }, reply) {
      const [contactId, expiresAt] = readToken(ctx.keys, 'invitation', params.token);
      const contact = contactId && (await findContact(ctx, ctx.db, contactId));
      if (!contact || (!contact.verifiedAt && Number(expiresAt) <= ctx.clock.now())) {
        return sendPage(
          reply,
          plainPage('This invitation has expired', 'Ask the person who named you to send it again.'),
          410,
        );
      }
      // A spam filter may have fetched this address, so only the button confirms.
      if (method === 'POST') await confirmContact(ctx, contact);
      if (method === 'POST' || contact.verifiedAt) {
        return sendPage(
          reply,
          plainPage(
            'Thank you, your address is confirmed',
            'There is nothing else to do. You can close this page.',
          ),
        );
      }
      const { name } = await getOwner(ctx, ctx.db, contact.ownerId);
      return sendPage(reply, {
        heading: 'Please confirm your address',
        body: html`<p class="muted">${whatBeingNamedMeans(name)}</p><form method="post"><button>Confirm my address</button></form>`,
      });
    },
  });
}
