import { DAY } from '@organizer/core/dates/instant';
import { expect, test } from 'vitest';
import { codeIn } from '../../../../tests/support/client';
import { pathIn, startHousehold } from '../testing/household';

async function startAllowing(requestWaitDays) {
  const home = await startHousehold();
  await home.owner.call('PUT', `/contacts/${home.anna.id}/access`, { requestWaitDays });
  return home;
}

test('asking is off at first, and the page answers every address alike', async () => {
  const { server, anna, ask, mails } = await startHousehold();
  const pageFor = async (email) => (await server.submit('/ask', { email })).body.replaceAll(email, '');
  expect(await pageFor(anna.email)).toBe(await pageFor('nobody@example.com'));
  expect((await ask(anna.email)).statusCode).toBe(403);
  expect(await mails(anna.email, /code/)).toEqual([]);
});

test.each([
  [7, 1],
  [14, 2],
  [30, 3],
])(
  'after %i days from the accepted mail, and %i reminders, that contact alone is served, once',
  async (days, reminders) => {
    const { server, owner, anna, addContact, ask, mails, open, passDays, passUntil } =
      await startAllowing(days);
    const ben = await addContact('Ben');
    server.mailer.refuse = ({ to }) => (to === owner.email ? new Error('Try later') : undefined);
    await ask(anna.email);
    await passDays(40);
    server.mailer.refuse = undefined;
    await passDays(days);
    expect(await anna.releases()).toEqual([]);
    expect(await mails(owner.email, /^Reminder: Anna has asked/)).toHaveLength(reminders);

    await passDays(1);
    expect((await open((await anna.releases())[0])).entered.statusCode).toBe(303);
    expect(await ben.releases()).toEqual([]);
    await passUntil('released');
    expect([(await anna.releases()).length, (await ben.releases()).length]).toEqual([1, 1]);
  },
);

test('someone who was served early and never looked gets a fresh code at the release', async () => {
  const { anna, ask, open, passDays, passUntil } = await startAllowing(7);
  await ask(anna.email);
  await passDays(150);
  const before = (await anna.releases()).length;
  await passUntil('released');
  const releases = await anna.releases();
  expect([releases.length - before, (await open(releases.at(-1))).entered.statusCode]).toEqual([1, 303]);
});

test.each(['the button', 'a visit within the hour'])(
  '%s ends the request, and its code cannot ask again',
  async (how) => {
    const { server, owner, anna, ask, mails, plan, passDays } = await startAllowing(7);
    await ask(anna.email);
    server.clock.advance(1);
    if (how === 'the button') await server.submit(pathIn((await mails(owner.email, /has asked/))[0]));
    else await owner.call('POST', '/activity');

    expect((await plan()).returnedFrom).toBe('request');
    const code = codeIn((await mails(anna.email, /code to ask/))[0]);
    expect((await server.submit('/ask/code', { email: anna.email, code })).statusCode).toBe(403);
    await passDays(10);
    expect(await anna.releases()).toEqual([]);
    expect(await mails(anna.email, /request has ended/)).toHaveLength(1);
  },
);

test('an outage tells the owner again and holds the request, and a paused plan takes none', async () => {
  const { server, owner, anna, ask, mails, passDays } = await startAllowing(7);
  await ask(anna.email);
  await server.runJob();
  server.clock.advance(10 * DAY);
  await passDays(7);
  expect([(await mails(owner.email, /^Anna has asked/)).length, (await anna.releases()).length]).toEqual([
    2, 0,
  ]);

  await owner.call('PUT', '/plan', { status: 'paused' });
  expect((await ask(anna.email)).statusCode).toBe(403);
});

test('a served contact who lost the mail gets it again from the same page', async () => {
  const { server, anna, open, passUntil } = await startHousehold();
  await passUntil('released');
  const browser = await open((await anna.releases())[0]);
  for (const _twice of [1, 2]) await server.submit('/ask', { email: ' Anna@Example.com ' });
  expect((await open((await anna.releases())[1])).entered.statusCode).toBe(303);
  expect((await browser.get('/everything')).statusCode).toBe(200);
});

test('a contact who never confirmed can do so once the owner is gone, and is served 7 days after the owner is told', async () => {
  const { server, addContact, mails, passDays, passUntil } = await startHousehold();
  const ben = await addContact('Ben', { confirmed: false });
  await server.submit('/ask', { email: ben.email });
  await passUntil('released');
  await server.submit('/ask', { email: ben.email });
  const [, again, ...others] = await mails(ben.email, /has named you/);
  await server.submit(pathIn(again));
  await server.ctx.courier.idle();
  await passDays(6);
  expect([others, await ben.releases()]).toEqual([[], []]);
  await passDays(1);
  expect(await ben.releases()).toHaveLength(1);
});
