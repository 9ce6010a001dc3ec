import { recordEvent } from '../history/events';
import type { Context } from '../platform/context';
import { html } from '../platform/html';
import type { App } from '../platform/http/app-type';
import { readToken } from '../platform/keys/codes';
import { linkedPage, plainPage, sendPage, servePages } from '../platform/pages/page';
import { recordActivity, whatWasUnderWay } from './activity';
import { readPlan } from './plans';

/** The button in a warning. It needs no sign-in, shows no data, and works only for the warning that it came with. */
export async function checkInRoutes(app: App, ctx: Context): Promise<void> {
  await servePages(app, ctx);

  app.route({
    ...linkedPage,
    method: ['GET', 'POST'],
    url: '/check-in/:token',
    async handler({ method, params }, reply) {
      const [ownerId = '', silentSince] = readToken(ctx.keys, 'check-in', params.token);
      const plan = await readPlan(ctx, ctx.db, ownerId);
      const underWay = await whatWasUnderWay(ctx.db, ownerId, plan);
      if (!underWay || plan.lastActiveAt !== Number(silentSince)) {
        const body = html`<p class="muted">Please <a href="/app/">sign in</a> to see how your handover stands. That also restarts its countdown.</p>`;
        return sendPage(reply, { heading: 'This link is no longer in use', body }, 410);
      }
      if (method !== 'POST') {
        return sendPage(reply, {
          heading: 'Are you still there?',
          body: html`<p class="muted">Press the button to ${underWay === 'request' ? 'refuse the request and ' : ''}restart your countdown.</p><form method="post"><button>I’m still here</button></form>`,
        });
      }
      await recordActivity(ctx, ctx.db, ownerId);
      await recordEvent(ctx, ctx.db, ownerId, { type: 'answered', title: 'You checked in from an e-mail' });
      const whatIsLeft =
        underWay === 'released'
          ? ' Something was already sent to a contact. Sign in to see that, and to close their access.'
          : '';
      return sendPage(
        reply,
        plainPage(
          'Thank you, we know that you are here',
          `Your handover stays on, and its ${plan.periodMonths} months start again today.${whatIsLeft}`,
        ),
      );
    },
  });
}
