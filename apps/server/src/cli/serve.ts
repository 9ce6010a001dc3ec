import type { Config } from '../config';
import { startServer } from '../server';

export async function serve(config: Config): Promise<void> {
  const { stop } = await startServer(config);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);

  console.log(`Personal Asset Organizer is running at ${config.PUBLIC_URL}`);
  console.log(`  Data: ${config.DATA_DIR}`);
  console.log(`  Key:  ${config.MASTER_KEY_FILE} (keep a copy: nothing can be read without it)`);
  if (!config.SMTP_URL)
    console.log('  No e-mail leaves this computer. Messages and their codes appear here.');
}
