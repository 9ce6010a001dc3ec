// npm runs `prepare` at every install too. Only a package needs the build: when it is packed, or installed from git.
import { buildServer } from './steps/build-server.mjs';
import { buildWeb } from './steps/build-web.mjs';

const { npm_command, npm_package_resolved } = process.env;
if (npm_command === 'pack' || npm_command === 'publish' || npm_package_resolved) {
  if (!npm_package_resolved) await (await import('./steps/install-packages.mjs')).installPackages();
  await buildServer();
  await buildWeb();
}
