import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { root, whenStale } from './step.mjs';

export const buildServer = () =>
  whenStale(
    {
      label: 'Building the server',
      inputs: [
        'package.json',
        'package-lock.json',
        'packages/core',
        'apps/server',
        'scripts/steps/build-server.mjs',
      ],
      stamp: 'dist/.server-built',
    },
    async () => {
      const { build } = await import('esbuild');
      const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
      rmSync(join(root, 'dist/server'), { recursive: true, force: true });
      await build({
        absWorkingDir: root,
        entryPoints: { main: 'apps/server/src/main.ts', reader: 'apps/server/src/reading/worker/reader.ts' },
        outdir: 'dist/server',
        bundle: true,
        splitting: true,
        format: 'esm',
        platform: 'node',
        target: 'node20',
        // The root package depends on just what cannot be bundled: native code and data files.
        external: Object.keys(dependencies),
        banner: {
          js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
        },
      });
    },
  );
