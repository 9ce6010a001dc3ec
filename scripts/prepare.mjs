// Installs and builds whatever is missing or stale: `node scripts/prepare.mjs [server] [web] [browser]`.
// Plain JavaScript, because it runs before anything is installed.
import { buildServer } from './steps/build-server.mjs';
import { buildWeb } from './steps/build-web.mjs';
import { installBrowser } from './steps/install-browser.mjs';
import { installPackages } from './steps/install-packages.mjs';

/** @type {Record<string, () => unknown>} */
const steps = { server: buildServer, web: buildWeb, browser: installBrowser };

await installPackages();
for (const name of process.argv.slice(2)) {
  const step = steps[name];
  if (!step) throw new Error(`Unknown step "${name}". Choose from: ${Object.keys(steps).join(', ')}.`);
  await step();
}
