import { assetEdit, newAsset, newDocument } from '@organizer/core/testing/changes';
import { expect, test } from 'vitest';
import { startHousehold } from '../testing/household';

test('each end date brings one mail, 30 days ahead and without a title, and a renewal brings another', async () => {
  const { server, owner, mails, passDays } = await startHousehold();
  const policy = newAsset({ name: 'Boat cover', policyEndDate: '2027-04-20' });
  const changes = [
    policy,
    newDocument({ title: 'Passport', expiresOn: '2027-04-20' }),
    newDocument({ expiresOn: '2020-01-01' }),
    newAsset({ policyEndDate: '2027-04-20', closedOn: '2027-01-05' }),
  ];
  await owner.call('PUT', '/assets', { changes });
  const subjects = async () => (await mails(owner.email, /out soon/)).map(({ subject }) => subject);
  await passDays(10);
  expect(await subjects()).toEqual([]);
  await passDays(1);
  await owner.call('PUT', '/assets', { changes: [assetEdit(policy.id, { notes: 'Seen' })] });
  await passDays(1);
  expect(await subjects()).toEqual(['2 policies or documents run out soon']);

  await owner.call('PUT', '/assets', { changes: [assetEdit(policy.id, { policyEndDate: '2027-05-01' }, 3)] });
  await passDays(60);
  expect((await subjects()).slice(1)).toEqual(['1 policy or document runs out soon']);
  expect(JSON.stringify(server.mailer.sent)).not.toMatch(/Boat|Passport/);
});
