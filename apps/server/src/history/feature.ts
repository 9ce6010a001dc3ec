import { getHistory } from '@organizer/core/api/plan';
import type { Feature } from '../platform/feature';
import { listEvents, recordEvent } from './events';

/** Keeps the history of the mail that these features send. */
export function historyOf(...features: Feature[]): Feature {
  const kinds = new Set(features.flatMap(({ mails = [] }) => mails.map(({ name }) => name)));
  return {
    routes(app, ctx) {
      app.route({ ...getHistory, handler: ({ ownerId, query }) => listEvents(ctx, ownerId, query.before) });
    },
    async onMailSettled(ctx, trx, { ownerId, kind, to, subject, outcome }) {
      if (!kinds.has(kind)) return;
      const type = outcome === 'accepted' ? 'sent' : 'bounced';
      await recordEvent(ctx, trx, ownerId, {
        type,
        title: type === 'sent' ? `E-mail to ${to}` : `${to} has no mailbox`,
        detail: subject,
      });
    },
  };
}
