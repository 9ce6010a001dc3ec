import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { run } from './step.mjs';

/**
 * The path of a program from conda-forge, which is installed first if need be.
 * It lies outside the project, where PostgreSQL can reach it as another user.
 * @param {string} spec such as `postgresql` or `nodejs=24`
 * @param {string} program
 */
export function condaProgram(spec, program) {
  const prefix = join(tmpdir(), `organizer-tools-${process.getuid?.()}`, spec.replace(/\W/g, '-'));
  const path = join(prefix, 'bin', program);
  if (existsSync(path)) return path;
  if (spawnSync('micromamba', ['--version']).error) {
    console.error(
      `This needs ${spec} from conda-forge. Install micromamba (https://mamba.readthedocs.io), and run it again.`,
    );
    process.exit(1);
  }
  console.error(`▸ Installing ${spec}…`);
  run(
    `micromamba create --yes --quiet --prefix "${prefix}" --override-channels --channel conda-forge "${spec}"`,
  );
  return path;
}
