import { run, whenStale } from './step.mjs';

export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const buildWeb = () =>
  whenStale(
    {
      label: 'Building the app for the web (a minute or two, the first time)',
      inputs: ['package-lock.json', 'packages/core', 'apps/mobile', 'scripts/steps/build-web.mjs'],
      stamp: 'dist/.web-built',
    },
    () =>
      run('npx expo export --platform web --output-dir ../../dist/web', { cwd: 'apps/mobile', env: expoEnv }),
  );
