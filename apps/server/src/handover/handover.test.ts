import { DAY, HOUR, MINUTE } from '@organizer/core/dates/instant';
import { describe, expect, test } from 'vitest';
import { runJob } from '../platform/job';
import { NoSuchMailbox } from '../platform/mail/mailer';
import { pathIn, startHousehold } from '../testing/household';
import { startTestServer } from '../testing/test-server';

describe('never early', () => {
  test('silence brings one warning, one reminder to the contact, and the release at the deadline', async () => {
    const { server, owner, anna, plan, passUntil, warnings, mails } = await startHousehold();
    const { deadline } = await plan();
    await passUntil('warning');
    expect(await warnings()).toMatchObject([
      { subject: 'Please sign in before Thursday, September 9, 2027' },
    ]);
    expect(await anna.releases()).toEqual([]);

    expect(await passUntil('released')).toBe(31);
    expect(server.clock.now()).toBe(Date.parse(deadline));
    expect(await anna.releases()).toHaveLength(1);
    expect(await mails(anna.email, /^You are a trusted contact/)).toHaveLength(1);
    expect(await mails(owner.email, /has been released/)).toHaveLength(1);
  });

  test('the 30 days start only when the warning is accepted', async () => {
    const { server, owner, plan, passDays, passUntil } = await startHousehold();
    server.mailer.refuse = ({ to }) => (to === owner.email ? new Error('Our password is wrong') : undefined);
    await passDays(300);
    expect((await plan()).status).toBe('warning');
    server.mailer.refuse = undefined;
    await server.runJob();
    expect(await passUntil('released')).toBe(30);
  });

  test('the owner’s return on the last day stops it, and cancels mail that is waiting', async () => {
    const { server, owner, anna, passDays, passUntil, mails } = await startHousehold();
    await passUntil('warning');
    await passDays(30);
    expect((await owner.call('POST', '/activity')).json()).toMatchObject({
      status: 'active',
      returnedFrom: 'warning',
    });

    await passUntil('warning');
    server.mailer.refuse = () => new Error('Down');
    await passUntil('released');
    await owner.call('POST', '/activity');
    server.mailer.refuse = undefined;
    await passDays(2);
    expect(await anna.releases()).toEqual([]);
    expect(await mails(anna.email, /^You are a trusted contact/)).toHaveLength(1);
  });

  test('a warning’s button stops the handover without a sign-in, when pressed and not when opened, once', async () => {
    const { server, plan, passUntil, warnings } = await startHousehold();
    await passUntil('warning');
    const link = pathIn((await warnings())[0]);
    expect((await server.call('GET', link)).body).not.toMatch(/Margaret|Anna/);
    await server.call('HEAD', link);
    expect((await plan()).status).toBe('warning');
    await server.call('POST', link);
    expect((await plan()).status).toBe('active');

    await passUntil('warning');
    for (const stale of [link, '/check-in/forged'])
      expect((await server.call('POST', stale)).statusCode).toBe(410);
    expect((await plan()).status).toBe('warning');
  });

  test('syncing and refreshing are not activity, and activity is recorded once an hour', async () => {
    const { server, owner, savings, plan } = await startHousehold();
    const { lastActiveAt } = await plan();
    server.clock.advance(59 * MINUTE);
    expect((await owner.call('POST', '/activity')).json().lastActiveAt).toBe(lastActiveAt);
    server.clock.advance(HOUR);
    await server.call('POST', '/auth/refresh', { refreshToken: owner.tokens.refreshToken });
    await owner.call('PUT', '/assets', { changes: [savings] });
    expect((await plan()).lastActiveAt).toBe(lastActiveAt);
    expect((await owner.call('POST', '/activity')).json().lastActiveAt).not.toBe(lastActiveAt);
  });

  test('a server that was off for a year warns first', async () => {
    const { server, passUntil } = await startHousehold();
    server.clock.advance(365 * DAY);
    await server.runJob();
    expect(await passUntil('released')).toBe(30);
  });

  test('a paused plan does nothing, and starts afresh when resumed', async () => {
    const { server, owner, passUntil, warnings } = await startHousehold();
    await passUntil('warning');
    await owner.call('PUT', '/plan', { status: 'paused' });
    server.clock.advance(900 * DAY);
    await server.runJob();
    expect((await owner.call('PUT', '/plan', { status: 'active' })).json().daysLeft).toBeGreaterThan(180);
    expect(await warnings()).toHaveLength(1);
  });

  test('moving from the local mailer to SMTP warns again and holds for 7 days', async () => {
    const { server, plan, passDays, passUntil, warnings } = await startHousehold();
    await passUntil('warning');
    await passDays(30);
    server.mailer.transport = 'smtp';
    await server.runJob();
    expect(await warnings()).toHaveLength(2);
    expect(await plan()).toMatchObject({ status: 'warning', daysLeft: 7 });
  });
});

describe('never lost', () => {
  test('an outage warns again and holds for 7 days, three times at most', async () => {
    const { server, plan, passDays, passUntil, warnings } = await startHousehold();
    await passUntil('warning');
    await passDays(30);
    const statuses = [];
    for (let outage = 0; outage < 4; outage++) {
      server.clock.advance(8 * DAY);
      await server.runJob();
      statuses.push((await plan()).status);
    }
    expect(statuses).toEqual(['warning', 'warning', 'warning', 'released']);
    expect(await warnings()).toHaveLength(4);
  });

  test('a closed mailbox starts the 30 days', async () => {
    const { server, owner, anna, passDays } = await startHousehold();
    server.mailer.refuse = ({ to }) => (to === owner.email ? new NoSuchMailbox() : undefined);
    await passDays(184);
    expect(await anna.releases()).toHaveLength(1);
  });

  test('with nobody confirmed the owner is warned weekly, and a late contact is served after 7 days', async () => {
    const { server, owner, anna, addContact, passDays, passUntil, warnings, mails } = await startHousehold();
    const david = await addContact('David', { confirmed: false });
    await owner.call('DELETE', `/contacts/${anna.id}`);
    await passDays(184 + 14);
    expect(await warnings()).toHaveLength(4);

    expect((await david.confirm()).body).toContain('This invitation has expired');
    await owner.call('POST', `/contacts/${david.id}/invitation`);
    await server.admin('POST', '/admin/test/force-deadline', { email: owner.email });
    await server.call('POST', pathIn((await mails(david.email, /has named/))[1]));
    expect(await mails(owner.email, /David is now part/)).toHaveLength(1);
    expect(await passUntil('released')).toBe(7);
    expect(await david.releases()).toHaveLength(1);
  });

  test('a contact who confirms after the release is served too, once', async () => {
    const { server, owner, anna, addContact, passDays } = await startHousehold();
    const david = await addContact('David', { confirmed: false });
    await server.admin('POST', '/admin/test/force-deadline', { email: owner.email });
    await server.runJob();
    await david.confirm();
    await server.runJob();
    await passDays(6);
    expect(await david.releases()).toEqual([]);
    await passDays(5);
    const linksOf = async (contact) => new Set((await contact.releases()).map(pathIn)).size;
    expect([await linksOf(anna), await linksOf(david)]).toEqual([1, 1]);
  });

  test('removing one of two contacts leaves the other served', async () => {
    const { owner, anna, addContact, passUntil } = await startHousehold();
    const david = await addContact('David');
    await passUntil('warning');
    await owner.call('DELETE', `/contacts/${david.id}`);
    await passUntil('released');
    expect([(await anna.releases()).length, (await david.releases()).length]).toEqual([1, 0]);
  });

  test('overlapping runs and a restart release once', async () => {
    const { server, owner, anna } = await startHousehold();
    await server.admin('POST', '/admin/test/force-deadline', { email: owner.email });
    await Promise.all([server.runJob(), runJob({ ...server.ctx })]);
    await server.close();
    await (await startTestServer(server)).runJob();
    expect(await anna.releases()).toHaveLength(1);
  });

  test('one plan’s failure does not stop another', async () => {
    const { server, owner, anna } = await startHousehold();
    const other = await server.addOwner();
    await other.call('POST', '/contacts', { name: 'Ben', email: 'ben@example.com' });
    await other.call('PUT', '/plan', { status: 'active' });
    await server.ctx.courier.idle();
    await server.ctx.db
      .updateTable('contacts')
      .set({ verified_at: 1, sealed: Buffer.from('damaged') })
      .where('owner_id', '=', other.id)
      .execute();
    for (const { email } of [other, owner]) {
      await server.admin('POST', '/admin/test/force-deadline', { email });
      server.clock.advance(1);
    }
    await server.runJob();
    expect(server.reported.splice(0)).toHaveLength(1);
    expect(await anna.releases()).toHaveLength(1);
  });
});

test('opening an invitation confirms nothing; contacts are distinct, five at most', async () => {
  const { server, owner, addContact } = await startHousehold();
  const david = await addContact('David', { confirmed: false });
  await server.call('GET', david.invitation);
  expect((await owner.call('GET', '/contacts')).json().contacts[1].verifiedAt).toBeNull();

  const add = async (email) =>
    (await owner.call('POST', '/contacts', { name: 'Line\r\nbreak', email })).json();
  expect(await add('ANNA@example.com')).toMatchObject({ code: 'duplicate_contact' });
  expect(await add('no address')).toMatchObject({
    fields: { email: expect.stringContaining('Enter an e-mail') },
  });
  for (const name of 'abc') expect(await add(`${name}@example.com`)).toMatchObject({ name: 'Line break' });
  expect(await add('sixth@example.com')).toMatchObject({ code: 'too_many_contacts' });
});
