#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { description, name, version } from '../../../package.json';
import { readConfig } from './config';
import { OperatorError } from './platform/operator-error';

// The web build lies beside the bundled server.
const config = () =>
  readConfig({ WEB_DIR: fileURLToPath(new URL('../web', import.meta.url)), ...process.env });

const program = new Command(name).description(description).version(version);

program
  .command('serve')
  .description("serve the API, the web app and the contacts' pages, and run the job every hour")
  .action(async () => (await import('./cli/serve')).serve(config()));

program
  .command('job')
  .description('run the job once, and wait for its mail')
  .action(async () => (await import('./cli/chores')).job(config()));
program
  .command('doctor')
  .description('check the key, the backup, the job, mail, disk space, rates and every file')
  .action(async () => (await import('./cli/doctor')).doctor(config()));

program
  .command('backup')
  .description('copy the database and any new files, and verify them; safe while serving')
  .argument('[folder]', 'where to, if not BACKUP_DIR')
  .action(async (folder) => (await import('./cli/backups')).backup(config(), folder));
program
  .command('restore')
  .description('fill an empty DATA_DIR from a backup')
  .argument('<folder>', 'one backup, or a folder of them to take the newest from')
  .action(async (folder) => (await import('./cli/backups')).restoreBackup(config(), folder));
program
  .command('restored')
  .description('apply the safeguards after a restore made with other tools; run it before the server starts')
  .action(async () => (await import('./cli/backups')).noteRestored(config()));
program
  .command('move')
  .description('copy the data in DATA_DIR to DATABASE_URL and S3_URL, and verify it')
  .action(async () => (await import('./cli/move')).move(config()));

const key = program.command('key').description('save or replace the master key');
key
  .command('export')
  .description('write a copy of the master key')
  .argument('[file]', 'a new file, or else the standard output')
  .action(async (file) => (await import('./cli/keys')).exportKey(config(), file));
key
  .command('rotate')
  .description('wrap all keys with a new master key; safe to interrupt')
  .action(async () => (await import('./cli/keys')).rotateKey(config()));

program
  .command('mail')
  .description('check the mail set-up')
  .command('test')
  .description('send one mail through SMTP_URL')
  .argument('[address]', 'where to, if not OPERATOR_EMAIL')
  .action(async (address) => (await import('./cli/chores')).testMail(config(), address));
program
  .command('rates')
  .description('supply exchange rates')
  .command('load')
  .description("load our JSON, or one of the ECB's CSV, ZIP or XML files")
  .argument('<file>')
  .action(async (file) => (await import('./cli/chores')).loadRates(config(), file));

program
  .command('preview-import')
  .description('show what the app would import from a file, and store nothing')
  .argument('<file>', 'CSV, TSV, XLSX or Ghostfolio JSON')
  .option('--json', 'print JSON')
  .option('--locale <locale>', 'settles 1.234 and 03/04/2026 where the file does not, such as de-DE')
  .option('--currency <code>', 'for amounts that name none', 'USD')
  .option('--sheet <name>', 'for a workbook with several')
  .action(async (file, options) => (await import('./cli/preview-import')).previewImport(file, options));

try {
  await program.parseAsync();
} catch (error) {
  // A system's own errors, such as a full disk or a folder that may not be written, name their cause well.
  if (!(error instanceof OperatorError || (error instanceof Error && 'syscall' in error))) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
