import { DAY, SECOND } from '@organizer/core/dates/instant';
import type { Context } from '../platform/context';
import { readInstant } from '../platform/db/server-state';
import type { Feature } from '../platform/feature';
import { ApiError } from '../platform/http/errors';
import { type MailKind, queueMail } from '../platform/mail/outbox';
import { isWithin, type Throttle } from '../platform/throttle';
import { handoverTroubles } from './troubles';
import { backupTrouble, diskTrouble } from './upkeep';

const daily: Throttle = { name: 'mail to the operator', max: 1, window: DAY };

const troubleMail: MailKind<{ to: string; troubles: string[] }> = {
  name: 'trouble',
  urgentFor: DAY,
  compose: ({ config }, { to, troubles }) => ({
    to,
    subject: `${config.PUBLIC_URL} needs your attention`,
    heading: 'The server needs your attention',
    blocks: [...troubles, { footnote: 'Run “asset-organizer doctor” for the whole picture.' }],
  }),
};

/** The heartbeat stops while handovers are stuck, which reaches the operator even when mail is what is broken. */
async function reportToOperator(ctx: Context): Promise<void> {
  const { HEARTBEAT_URL, OPERATOR_EMAIL } = ctx.config;
  if (!HEARTBEAT_URL && !OPERATOR_EMAIL) return;
  const stuck = await handoverTroubles(ctx);
  if (HEARTBEAT_URL && stuck.length === 0) {
    const answer = await fetch(HEARTBEAT_URL, { signal: AbortSignal.timeout(10 * SECOND) }).catch(() => null);
    await answer?.body?.cancel();
    if (!answer?.ok) ctx.log.warn('the heartbeat was not accepted');
  }
  // The first backup follows the first start by some minutes.
  const hasTriedBackup = (await readInstant(ctx.db, 'backup_tried_at')) > 0;
  const troubles = [...stuck, hasTriedBackup && (await backupTrouble(ctx)), await diskTrouble(ctx)].filter(
    (trouble) => typeof trouble === 'string',
  );
  if (OPERATOR_EMAIL && troubles.length > 0 && (await isWithin(ctx, daily, '')))
    await queueMail(ctx, ctx.db, troubleMail, { to: OPERATOR_EMAIL, troubles }, { ownerId: null });
}

export const health: Feature = {
  routes(app, ctx) {
    app.get(
      '/health/handover',
      { config: { access: 'public' }, schema: { summary: 'Fails while the job or the mail is stuck' } },
      async () => {
        if ((await handoverTroubles(ctx)).length > 0)
          throw new ApiError(503, 'stuck', 'The job or the mail is stuck. Run: asset-organizer doctor');
        return { status: 'ok' };
      },
    );
  },
  mails: [troubleMail],
  chores: { reportToOperator },
};
