import { type ChildProcess, spawn } from 'node:child_process';
import { DAY, HOUR, MINUTE } from '@organizer/core/dates/instant';
import { newestManifest } from '../platform/backup/layout';
import type { Context } from '../platform/context';
import { readInstant } from '../platform/db/server-state';

const FIRST_LOOK = 5 * MINUTE;

/** Runs this program's own backup command, in a process of its own, so that checking a large database holds up no request. */
export function startDailyBackup({ config, db, clock, log, report }: Context): () => void {
  if (config.DATABASE_URL || config.BACKUP_DAYS === 0) return () => {};
  let running: ChildProcess | undefined;

  async function backUpIfDue(): Promise<void> {
    const now = clock.now();
    if (running || Math.abs(now - (await readInstant(db, 'backup_tried_at'))) < HOUR) return;
    if (now - ((await newestManifest(config.BACKUP_DIR, now))?.createdAt ?? 0) < DAY - HOUR / 2) return;
    running = spawn(process.execPath, [...process.execArgv, process.argv[1] ?? '', 'backup'], {
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    running
      .on('error', (error) => report(error, 'the daily backup'))
      .on('close', (status) => {
        running = undefined;
        if (status === 0) log.info('the daily backup was made');
        else log.error({ status }, 'the daily backup failed');
      });
  }

  const timer = setInterval(
    () => backUpIfDue().catch((error) => report(error, 'the daily backup')),
    FIRST_LOOK,
  );
  return () => {
    clearInterval(timer);
    running?.kill();
  };
}
