import { HOUR, toIso } from '@organizer/core/dates/instant';
import { countOf } from '@organizer/core/text/count';
import { silenceMails } from '../handover/mails';
import type { Context } from '../platform/context';
import { readInstant } from '../platform/db/server-state';
import { releaseMail } from '../release/mails';
import { requestMail } from '../requests/mails';

/** Three missed runs of the job. */
const TOO_LONG = 3 * HOUR;

export async function jobTrouble({ db, clock }: Context): Promise<string | undefined> {
  const [lastRun, longAgo] = [await readInstant(db, 'job_ran_at'), clock.now() - TOO_LONG];
  if (lastRun < longAgo) return lastRun ? `The job last ran at ${toIso(lastRun)}.` : 'The job has never run.';
  return (await readInstant(db, 'step_failed_at')) >= lastRun
    ? 'A step of the job failed in its latest run. The log has the error.'
    : undefined;
}

const HOLDING_UP_A_HANDOVER = [...silenceMails, requestMail, releaseMail].map(({ name }) => name);

/** One person's closed or full mailbox is no trouble of the server's, nor is an invitation to a mistyped address. */
export async function mailTrouble({ db, clock }: Context): Promise<string | undefined> {
  const stuck = await db
    .selectFrom('outbox')
    .select(({ fn }) => ['last_failure', fn.countAll().as('count')])
    .where('state', '=', 'queued')
    .where('created_at', '<', clock.now() - TOO_LONG)
    .where((mail) =>
      mail.or([
        mail('last_failure', 'is', null),
        mail('last_failure', 'not in', ['NoSuchMailbox', 'MailboxFull', 'AddressRefused']),
        mail('last_failure', '=', 'AddressRefused').and('kind', 'in', HOLDING_UP_A_HANDOVER),
      ]),
    )
    .groupBy('last_failure')
    .execute();
  if (stuck.length === 0) return undefined;
  const count = stuck.reduce((sum, row) => sum + Number(row.count), 0);
  return `${countOf(count, 'mail has', 'mails have')} waited for over 3 hours (${stuck.map(({ last_failure }) => last_failure ?? 'not tried').join(', ')}).`;
}

/** What keeps a handover from happening. */
export const handoverTroubles = async (ctx: Context): Promise<string[]> =>
  [await jobTrouble(ctx), await mailTrouble(ctx)].filter((trouble) => trouble !== undefined);
