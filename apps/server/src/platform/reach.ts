import type { Context } from './context';
import { readState, writeState } from './db/server-state';
import { checkStorePlace } from './files/right-store';
import { OperatorError } from './operator-error';

/**
 * Call before running the job. Started without its usual settings, a server would count warnings as sent that went
 * to a terminal, mail links that lead nowhere, or hand over packages without their documents.
 */
export async function checkReach({ config, db, files }: Context): Promise<void> {
  if (!config.SMTP_URL && (await readState(db, 'mail_transport')) === 'smtp')
    throw new OperatorError(
      'This server sends real mail. Set SMTP_URL, so that its warnings reach their owners.',
    );
  const known = await readState(db, 'public_url');
  if (known && !config.namesPublicUrl)
    throw new OperatorError(
      `This server is reached at ${known}. Set PUBLIC_URL, so that the links in its mail work.`,
    );
  await checkStorePlace(db, config, files);
  if (config.namesPublicUrl) await writeState(db, 'public_url', config.PUBLIC_URL);
}
