import { crashOf } from '@organizer/core/text/crash';
import { version } from '../../../../package.json';
import type { Config } from '../config';
import { recordCrash } from '../platform/monitoring';
import { startServer } from '../server';
import { startDailyBackup } from './daily-backup';

export async function serve(config: Config): Promise<void> {
  const { ctx, stop } = await startServer(config);
  // Node's own last words would print the error's message, which may quote an owner.
  process.on('uncaughtException', (error) =>
    recordCrash(ctx, crashOf(error), 'the process').then(() => process.exit(1)),
  );
  const stopBackups = startDailyBackup(ctx);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      ctx.log.info({ signal }, 'stopping, once the requests and the mail in hand are done');
      stopBackups();
      return stop();
    });
  }

  ctx.log.info({ version }, 'started');
  console.log(`Personal Asset Organizer is running at ${config.PUBLIC_URL}`);
  console.log(`  Data: ${config.DATABASE_URL ? 'PostgreSQL' : config.DATA_DIR}`);
  console.log(`  Key:  ${config.MASTER_KEY_FILE} (keep a copy: nothing can be read without it)`);
  if (!config.SMTP_URL)
    console.log('  No e-mail leaves this computer. Messages and their codes appear here.');
}
