import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { readState, writeState } from './server-state';
import { inSharedCommit } from './shared-commit';

test('of work that is committed together, what fails leaves nothing and costs the others nothing', async () => {
  const { ctx } = await startTestServer();
  const names = ['first', 'failing', 'last'];
  const outcomes = await Promise.allSettled(
    names.map((name) =>
      inSharedCommit(ctx, async (trx) => {
        await writeState(trx, name, 'written');
        if (name === 'failing') throw new Error('Refused');
        return name;
      }),
    ),
  );
  expect(outcomes).toMatchObject([{ value: 'first' }, { status: 'rejected' }, { value: 'last' }]);
  expect(await Promise.all(names.map((name) => readState(ctx.db, name)))).toEqual([
    'written',
    undefined,
    'written',
  ]);
});
