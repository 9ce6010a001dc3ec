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

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
