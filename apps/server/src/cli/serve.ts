import { crashOf } from '@organizer/core/text/crash';
import type { Config } from '../config';
import { recordCrash } from '../platform/monitoring';
import { startServer } from '../server';

export async function serve(config: Config): Promise<void> {
  const { ctx, stop } = await startServer(config);
  // Node's own last words would print the error's message, which may quote an owner.
  process.on('uncaughtException', (error) =>
    recordCrash(ctx, crashOf(error), 'the process').then(() => process.exit(1)),
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);

  console.log(`Personal Asset Organizer is running at ${config.PUBLIC_URL}`);
  console.log(`  Data: ${config.DATA_DIR}`);
  console.log(`  Key:  ${config.MASTER_KEY_FILE} (keep a copy: nothing can be read without it)`);
  if (!config.SMTP_URL)
    console.log('  No e-mail leaves this computer. Messages and their codes appear here.');
}
