import { utcDateOf } from '@organizer/core/dates/calendar-date';
import { SECOND } from '@organizer/core/dates/instant';
import { bundledRates } from '@organizer/core/money/bundled-rates';
import { countOf } from '@organizer/core/text/count';
import { emailSchema } from '@organizer/core/text/schemas';
import type { Config } from '../config';
import { jobTrouble } from '../health/troubles';
import { runJob } from '../platform/job';
import { renderLetter } from '../platform/mail/letter';
import { createMailer } from '../platform/mail/mailer';
import { OperatorError } from '../platform/operator-error';
import { checkReach } from '../platform/reach';
import { settleRestore } from '../platform/restored';
import { loadRatesFile } from '../rates/sources';
import { withContext } from './with-context';

export const job = (config: Config): Promise<void> =>
  withContext(config, async (ctx) => {
    await checkReach(ctx);
    await settleRestore(ctx);
    await runJob(ctx);
    const trouble = await jobTrouble(ctx);
    if (trouble) throw new OperatorError(trouble);
    console.log('The job has run, and its mail was tried.');
  });

export const loadRates = (config: Config, path: string): Promise<void> =>
  withContext(
    config,
    async (ctx) => {
      const days = await loadRatesFile(ctx, path).catch((error) =>
        Promise.reject(new OperatorError(`${path} was not loaded: ${error.message}`)),
      );
      const { timestamp = 0, rates = {} } = days.at(-1) ?? {};
      console.log(
        `Loaded ${countOf(days.length, 'day')}. The last is ${utcDateOf(timestamp * SECOND)}, with ${countOf(Object.keys(rates).length, 'currency', 'currencies')}.`,
      );
      if (timestamp < bundledRates.timestamp)
        console.log(
          `That is older than the bundled rates of ${utcDateOf(bundledRates.timestamp * SECOND)}. Yours are used, so load a recent file too.`,
        );
    },
    { mayCreate: true },
  );

export async function testMail(config: Config, address = config.OPERATOR_EMAIL): Promise<void> {
  const to = emailSchema.safeParse(address).data;
  if (!to) throw new OperatorError('Give an e-mail address to send it to, or set OPERATOR_EMAIL.');
  if (!config.SMTP_URL) throw new OperatorError('SMTP_URL is not set, so no mail can leave this computer.');
  const letter = {
    to,
    subject: 'Mail works',
    heading: 'Mail works',
    blocks: [`This is a test from ${config.PUBLIC_URL}. If it is among your spam, warnings will be too.`],
  };
  await (await createMailer(config))
    .send(renderLetter(letter, config.MAIL_FROM))
    .catch((error) =>
      Promise.reject(new OperatorError(`The mail was not accepted: ${(error.cause ?? error).message}`)),
    );
  console.log(`The mail server accepted a message for ${to}.`);
}
