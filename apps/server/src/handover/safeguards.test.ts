import { DAY } from '@organizer/core/dates/instant';
import { newAsset } from '@organizer/core/testing/changes';
import { describe, expect, test } from 'vitest';
import { MailboxFull, NoSuchMailbox } from '../platform/mail/mailer';
import { markRestored, settleRestore } from '../platform/restored';
import { pathIn, startHousehold } from '../testing/household';

const SECOND_ADDRESS = 'margaret.work@example.com';

async function addSecondAddress({ server, owner, mails }, email = SECOND_ADDRESS) {
  await owner.call('PUT', '/plan/second-address', { email });
  const link = pathIn((await mails(email, /^Confirm/)).at(-1));
  return { link, confirm: () => server.submit(link) };
}

test('reminders come 14, 7 and 1 days ahead, to both addresses, each with a working button', async () => {
  const home = await startHousehold();
  await (await addSecondAddress(home)).confirm();
  await home.passUntil('warning');
  const daysLeftAtReminders = [];
  while ((await home.plan()).daysLeft > 1) {
    await home.passDays(1);
    if ((await home.mails(home.owner.email, /^Reminder/)).length > daysLeftAtReminders.length)
      daysLeftAtReminders.push((await home.plan()).daysLeft);
  }
  expect(daysLeftAtReminders).toEqual([14, 7, 1]);
  const copies = await home.mails(SECOND_ADDRESS, /please sign in/i);
  expect(copies.map(({ subject }) => /before|now/.exec(subject)[0])).toEqual([
    'before',
    'before',
    'before',
    'now',
  ]);
  await home.server.submit(pathIn(copies.at(-1)));
  expect((await home.plan()).status).toBe('active');
});

test('a second address gets nothing until its own link’s button is pressed, and cannot be a contact’s', async () => {
  const home = await startHousehold();
  expect((await home.owner.call('PUT', '/plan/second-address', { email: home.anna.email })).statusCode).toBe(
    400,
  );
  const earlier = await addSecondAddress(home, 'old@example.com');
  const { link } = await addSecondAddress(home);
  await home.server.call('GET', link);
  expect((await earlier.confirm()).statusCode).toBe(410);
  await home.passUntil('warning');
  expect(await home.mails(SECOND_ADDRESS, /sign in/)).toEqual([]);
});

test('a closed second mailbox does not start the 30 days', async () => {
  const home = await startHousehold();
  await (await addSecondAddress(home)).confirm();
  home.server.mailer.refuse = ({ to }) =>
    to === SECOND_ADDRESS ? new NoSuchMailbox() : new Error('Try later');
  await home.passDays(200);
  expect(await home.plan()).toMatchObject({ status: 'warning', daysLeft: 30 });
});

test('a pause reminds even an owner who visits, and ends on its date with a whole new period', async () => {
  const { owner, mails, plan, passDays, passUntil } = await startHousehold();
  expect((await owner.call('PUT', '/plan', { status: 'paused', pausedUntil: '2027-03-10' })).statusCode).toBe(
    400,
  );
  await owner.call('PUT', '/plan', { status: 'paused', pausedUntil: '2027-07-01' });
  await passDays(60);
  await owner.call('POST', '/activity');
  await passUntil('active');
  expect(await mails(owner.email, /still paused|on again/)).toHaveLength(2);
  expect(await plan()).toMatchObject({ pausedUntil: null, deadline: '2028-01-01T09:00:00.000Z' });
});

test('a pause that ends a warning has its first reminder after 90 days, like any other', async () => {
  const { owner, mails, passDays, passUntil } = await startHousehold();
  await passUntil('warning');
  await passDays(10);
  await owner.call('PUT', '/plan', { status: 'paused' });
  await passDays(89);
  expect(await mails(owner.email, /still paused/)).toEqual([]);
});

test('a restore suspends open grants until 7 days after the owner is told', async () => {
  const { server, owner, anna, mails, open, contacts, passDays, passUntil } = await startHousehold();
  await passUntil('released');
  const [release] = await anna.releases();
  const browser = await open(release);
  server.mailer.refuse = () => new Error('Try later');
  await markRestored(server.ctx.db, server.ctx.config);
  await settleRestore(server.ctx);
  await passDays(20);
  server.mailer.refuse = undefined;
  await passDays(7);

  expect((await browser.get()).statusCode).toBe(503);
  expect((await server.submit(`${pathIn(release)}/new-code`)).statusCode).toBe(503);
  expect((await contacts())[0].grant.isOpen).toBe(true);
  expect(await mails(owner.email, /check your trusted contacts/)).toMatchObject([
    { text: expect.stringContaining('had been released') },
  ]);
  await passDays(1);
  expect((await (await open(release)).get()).body).toContain('Savings');
});

test('after a restore, a contact who confirmed late waits until 7 days after the owner is told again', async () => {
  const { server, addContact, mails, passDays, passUntil } = await startHousehold();
  const ben = await addContact('Ben', { confirmed: false });
  await passUntil('released');
  await server.submit('/ask', { email: ben.email });
  await server.submit(pathIn((await mails(ben.email, /has named you/)).at(-1)));
  await passDays(1);
  server.mailer.refuse = () => new Error('Try later');
  await markRestored(server.ctx.db, server.ctx.config);
  await settleRestore(server.ctx);
  await passDays(10);
  server.mailer.refuse = undefined;
  await passDays(7);
  expect(await ben.releases()).toEqual([]);
  await passDays(1);
  expect(await ben.releases()).toHaveLength(1);
});

describe('when real mail begins', () => {
  async function beginRealMail({ server }) {
    await server.ctx.courier.idle();
    Object.assign(server.mailer, { transport: 'smtp', sent: [] });
    await server.runJob();
  }

  test.each(['active', 'warning', 'released'])(
    'with the plan %s, a contact gets nothing until they confirm by real mail, and is asked until they do',
    async (status) => {
      const home = await startHousehold();
      const { server, owner, anna, mails, contacts, passDays, passUntil } = home;
      await passUntil(status);
      await beginRealMail(home);
      expect(await contacts()).toMatchObject([{ verifiedAt: null, grant: null }]);
      expect(await mails(owner.email, /must confirm again/)).toHaveLength(1);
      expect((await anna.confirm()).statusCode).toBe(410);

      await passUntil('warning');
      await passDays(40);
      const received = await server.mailTo(anna.email);
      expect(received.length).toBeGreaterThan(1);
      expect(received).toEqual(await mails(anna.email, /has named you/));
      await server.submit(pathIn(received.at(-1)));
      await server.ctx.courier.idle();
      expect(await passUntil('released')).toBe(7);
      expect(await anna.releases()).toHaveLength(1);
    },
  );

  test('a request that was made with a code from the terminal is dropped', async () => {
    const home = await startHousehold();
    await home.owner.call('PUT', `/contacts/${home.anna.id}/access`, { requestWaitDays: 7 });
    expect((await home.ask(home.anna.email)).statusCode).toBe(200);
    await beginRealMail(home);
    await home.passDays(31);
    expect(await home.server.mailTo(home.anna.email)).toMatchObject([
      { subject: expect.stringMatching(/has named you/) },
    ]);
  });

  test('someone who declines the real invitation is not asked again', async () => {
    const home = await startHousehold();
    await home.passUntil('warning');
    await beginRealMail(home);
    await home.server.submit(pathIn((await home.server.mailTo(home.anna.email))[0]), { answer: 'decline' });
    await home.passDays(31);
    expect(await home.server.mailTo(home.anna.email)).toHaveLength(1);
  });
});

test('an owner with a damaged key stops no hold, and a damaged record no release', async () => {
  const { server, owner, anna, open, passDays, passUntil } = await startHousehold();
  const damaged = newAsset({ kind: 'property' });
  await owner.call('PUT', '/assets', { changes: [damaged] });
  const { db } = server.ctx;
  await db
    .updateTable('records')
    .set({ sealed: Buffer.alloc(40, 1) })
    .where('id', '=', damaged.id)
    .execute();
  await passUntil('warning');
  await db
    .insertInto('owners')
    .values({ id: 'broken', email_digest: 'x', sealed: Buffer.of(1), created_at: 0 })
    .execute();
  await db
    .insertInto('data_keys')
    .values({ id: 'broken', owner_id: 'broken', master_version: 1, wrapped: Buffer.of(1) })
    .execute();
  await db
    .insertInto('plans')
    .values({ ...(await db.selectFrom('plans').selectAll().executeTakeFirst()), owner_id: 'broken' })
    .execute();
  server.clock.advance(3 * DAY);
  await passDays(31);
  expect((await (await open((await anna.releases())[0])).get()).body).toMatch(
    /something may be missing.*Savings/s,
  );
  expect(server.reported.splice(0)).not.toEqual([]);
});

test('a mailbox that stays full for 30 days starts the notice', async () => {
  const { server, owner, passUntil } = await startHousehold();
  server.mailer.refuse = ({ to }) => (to === owner.email ? new MailboxFull() : undefined);
  await passUntil('warning');
  expect(await passUntil('released')).toBe(60);
});

test('the warning’s button still stops a release whose mail has not gone out', async () => {
  const { server, anna, warnings, passDays, passUntil } = await startHousehold();
  await passUntil('warning');
  server.mailer.refuse = ({ to }) => (to === anna.email ? new Error('Try later') : undefined);
  await passUntil('released');
  await server.submit(pathIn((await warnings())[0]));
  server.mailer.refuse = undefined;
  await passDays(1);
  expect(await anna.releases()).toEqual([]);
});

test('a rehearsal sends the owner the contact’s mails and opens the page, and changes nothing', async () => {
  const { server, owner, anna, addContact, mails, open, plan, contacts, passUntil } = await startHousehold();
  const ben = await addContact('Ben', { confirmed: false });
  server.clock.advance(DAY);
  const [planBefore, contactsBefore] = [await plan(), await contacts()];
  await owner.call('POST', `/contacts/${ben.id}/rehearsal`);
  const [invitation, , release] = await mails(owner.email, /^Rehearsal/);
  await server.submit(pathIn(invitation));
  expect((await (await open(release)).get()).body).toMatch(/Ben, this is from Margaret.*Savings/s);
  expect(await plan()).toEqual({ ...planBefore, rehearsedAt: expect.any(String) });
  expect(await contacts()).toEqual(contactsBefore);
  expect(await server.mailTo(ben.email)).toHaveLength(1);

  await passUntil('released');
  await owner.call('POST', `/contacts/${anna.id}/rehearsal`);
  const [real, rehearsed] = [(await anna.releases())[0], (await mails(owner.email, /^Rehearsal/)).at(-1)];
  const wording = ({ text }) => text.replace(/\d{8}|http\S+|This is your rehearsal.*\n\n/g, '');
  expect(wording(rehearsed)).toBe(wording(real));
  expect((await open(real)).entered.statusCode).toBe(303);
});

test('the history tells what was sent, opened, downloaded and closed, and revoking all closes everyone', async () => {
  const { owner, anna, addContact, documentId, open, passUntil } = await startHousehold();
  const ben = await addContact('Ben');
  await passUntil('released');
  const browsers = [await open((await anna.releases())[0]), await open((await ben.releases())[0])];
  for (const path of [`/documents/${documentId}`, `/documents/${documentId}`, '/everything'])
    await browsers[0].get(path);
  await owner.call('DELETE', '/plan/grants');

  for (const browser of browsers) expect((await browser.get('/everything')).statusCode).toBe(410);
  const { events } = (await owner.call('GET', '/plan/history')).json();
  expect(events.slice(0, 7).map(({ title }) => title)).toEqual([
    'You closed access for Ben',
    'You closed access for Anna',
    'Anna downloaded everything',
    'Anna downloaded “Terms”',
    'Ben opened the package',
    'Anna opened the package',
    `E-mail to ${owner.email}`,
  ]);
});
