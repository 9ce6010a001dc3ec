// Runs the server's tests, the handover simulation and the tests of several processes, on PostgreSQL and S3.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { withServices } from './services';

const chosen = process.argv.slice(2);
const files = chosen.length > 0 ? chosen : ['apps/server', 'tests/simulation/handover', 'tests/cluster'];

[process.exitCode] = await withServices((env) =>
  once(
    spawn(process.execPath, ['node_modules/vitest/vitest.mjs', 'run', ...files], {
      env: { LIVES: '10', AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true', ...process.env, ...env },
      stdio: 'inherit',
    }),
    'exit',
  ),
);
