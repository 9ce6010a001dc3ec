import { DAY } from '@organizer/core/dates/instant';
import { newAsset } from '@organizer/core/testing/changes';
import { codeIn, linkIn } from '../../../../tests/support/client';
import { writeState } from '../platform/db/server-state';
import { startTestServer, type TestOwner } from './test-server';

export const PDF = Buffer.from('%PDF-1.4\nThe terms of the account\n%%EOF');

export const pathIn = (mail?: { text: string }): string => new URL(linkIn(mail)).pathname;

export async function upload(owner: TestOwner, bytes = PDF, details: object = {}) {
  const id = crypto.randomUUID();
  await owner.call('POST', '/documents', {
    id,
    title: 'Terms',
    folder: 'contracts',
    sizeBytes: bytes.length,
    ...details,
  });
  return { id, response: await owner.call('PUT', `/documents/${id}/file`, bytes) };
}

/** An owner with one asset and one document, both shared with a confirmed contact, and the plan on. */
export async function startHousehold(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  const owner = await server.addOwner();
  const savings = newAsset();
  await owner.call('PUT', '/assets', { changes: [savings] });
  const documentId = (await upload(owner)).id;

  const mails = async (to: string, subject: RegExp) =>
    (await server.mailTo(to)).filter((mail) => subject.test(mail.subject));

  async function addContact(name: string, { confirmed = true } = {}) {
    const email = `${name.toLowerCase()}@example.com`;
    const { id } = (await owner.call('POST', '/contacts', { name, email })).json();
    const choose = (disclosure: object) => owner.call('PUT', `/contacts/${id}/disclosure`, disclosure);
    await choose({ groups: ['bank'], documentIds: [documentId] });
    const invitation = pathIn((await mails(email, /has named you/))[0]);
    const confirm = () => server.call('POST', invitation);
    if (confirmed) await confirm();
    return { id, email, invitation, confirm, choose, releases: () => mails(email, /share something/) };
  }

  /** Enters a release mail's code, and gives back a browser that keeps the cookie. */
  async function open(mail?: { text: string }, code = codeIn(mail), passphrase = '') {
    const entered = await server.submit(pathIn(mail), { code, passphrase });
    const cookie = entered.cookies.map(({ name, value }) => `${name}=${value}`).join(';');
    return { entered, get: (path = '') => server.call('GET', pathIn(mail) + path, undefined, { cookie }) };
  }

  /** Asks early as a contact does, and gives back the page that answers. */
  async function ask(email: string) {
    await server.submit('/ask', { email });
    return server.submit('/ask/code', { email, code: codeIn((await mails(email, /code to ask/)).at(-1)) });
  }

  const contacts = async () => (await owner.call('GET', '/contacts')).json().contacts;
  const plan = async () => (await owner.call('GET', '/plan')).json();

  /** Runs the job each day, as a server that is up does. */
  async function passDays(days: number) {
    for (let day = 0; day < days; day++) {
      server.clock.advance(DAY);
      await server.runJob();
    }
  }

  /** An active plan has nothing to do before its warning, so those runs of the job are only noted. Gives the days. */
  async function skipQuietMonths(wanted: string): Promise<number> {
    const { status, warningAt } = await plan();
    const days =
      status === 'active' && wanted !== status
        ? Math.floor((Date.parse(warningAt) - server.clock.now()) / DAY) - 2
        : 0;
    if (days <= 0) return 0;
    server.clock.advance(days * DAY);
    await writeState(server.ctx.db, 'job_ran_at', String(server.clock.now()));
    return days;
  }

  /** Gives the number of days that it took. */
  async function passUntil(status: string): Promise<number> {
    for (let days = await skipQuietMonths(status); days < 500; days++) {
      if ((await plan()).status === status) return days;
      await passDays(1);
    }
    throw new Error(`The plan never became ${status}`);
  }

  const anna = await addContact('Anna');
  await owner.call('PUT', '/plan', { status: 'active', periodMonths: 6 });
  await server.runJob();
  const warnings = () => mails(owner.email, /^Please sign in/);
  return {
    server,
    owner,
    savings,
    documentId,
    anna,
    addContact,
    mails,
    warnings,
    open,
    ask,
    contacts,
    plan,
    passDays,
    passUntil,
  };
}
