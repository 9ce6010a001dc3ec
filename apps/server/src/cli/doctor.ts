import { countOf } from '@organizer/core/text/count';
import type { Config } from '../config';
import { verifiedReaderOf } from '../documents/download';
import { jobTrouble, mailTrouble } from '../health/troubles';
import { backupTrouble, diskTrouble, keyTrouble, ratesTrouble } from '../health/upkeep';
import type { Context } from '../platform/context';
import { storeTrouble } from '../platform/files/right-store';
import { withContext } from './with-context';

async function filesTrouble(ctx: Context): Promise<string | undefined> {
  const stored = ctx.db
    .selectFrom('files')
    .select(['owner_id', 'document_id'])
    .where('digest', 'is not', null);
  const damaged: string[] = [];
  for (const { owner_id, document_id } of await stored.execute()) {
    if (await verifiedReaderOf(ctx, owner_id, document_id).catch(() => null)) continue;
    // Unless it was deleted since the list was read.
    if (
      await stored.where('owner_id', '=', owner_id).where('document_id', '=', document_id).executeTakeFirst()
    )
      damaged.push(`${owner_id}/${document_id}`);
  }
  return damaged.length > 0
    ? `${countOf(damaged.length, 'file is', 'files are')} missing or damaged: ${damaged.slice(0, 20).join(', ')}`
    : undefined;
}

const checks = {
  'Key saved': keyTrouble,
  Backup: backupTrouble,
  Job: jobTrouble,
  Mail: mailTrouble,
  Disk: diskTrouble,
  Rates: ratesTrouble,
  Files: async (ctx: Context) => (await storeTrouble(ctx.files)) ?? filesTrouble(ctx),
};

export const doctor = (config: Config): Promise<void> =>
  withContext(config, async (ctx) => {
    const remarks: Record<string, string | false> = {
      Backup:
        (Boolean(config.DATABASE_URL) || config.BACKUP_DAYS === 0) && 'Not checked: backups are up to you.',
      Mail: !config.SMTP_URL && 'SMTP_URL is not set, so no mail leaves this computer.',
    };
    for (const [name, check] of Object.entries(checks)) {
      const trouble = await check(ctx);
      console.log(
        `${trouble ? 'FAIL' : remarks[name] ? 'note' : 'ok  '}  ${name.padEnd(10)} ${trouble ?? (remarks[name] || '')}`.trimEnd(),
      );
      if (trouble) process.exitCode = 1;
    }
  });
