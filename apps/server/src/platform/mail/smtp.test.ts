import { once } from 'node:events';
import { MINUTE } from '@organizer/core/dates/instant';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { codeIn, PASSWORD } from '../../../../../tests/support/client';
import { startTestServer } from '../../testing/test-server';
import { createSmtpMailer } from './smtp-mailer';

async function startSmtp(secure = false) {
  const smtp = { received: [], refusal: undefined, url: '' };
  const server = new SMTPServer({
    secure,
    logger: false,
    onAuth: ({ password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: 'us' }) : done(new Error('Wrong password')),
    onRcptTo: (_address, _session, done) => done(smtp.refusal),
    onData: (stream, session, done) =>
      simpleParser(stream).then((mail) => {
        smtp.received.push({ ...mail, overTls: session.secure });
        done();
      }),
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((closed) => server.close(closed)));
  // The test server's certificate is self-signed.
  smtp.url = `${secure ? 'smtps' : 'smtp'}://us:p%40ss@127.0.0.1:${server.server.address().port}?tls.rejectUnauthorized=false`;
  return smtp;
}

const refusal = (responseCode, message) => Object.assign(new Error(message), { responseCode });
const signUp = (server) =>
  server.call('POST', '/auth/sign-up', { email: 'ruth@example.com', name: 'Ruth', password: PASSWORD });

test.each([
  ['implicit TLS', true],
  ['STARTTLS', false],
])('a code goes out at once over %s, as text and HTML, and is not kept', async (_name, secure) => {
  const smtp = await startSmtp(secure);
  const server = await startTestServer({ env: { SMTP_URL: smtp.url } });
  await signUp(server);
  const { messages } = (await server.admin('GET', '/admin/outbox')).json();

  const code = codeIn(smtp.received[0]);
  expect(code).toMatch(/^\d{6}$/);
  expect(smtp.received).toMatchObject([{ overTls: true, html: expect.stringContaining(code) }]);
  expect(messages).toMatchObject([{ state: 'sent' }]);
  expect(JSON.stringify(messages)).not.toContain(code);
});

test('refused mail stays queued and is tried again', async () => {
  const smtp = await startSmtp();
  const server = await startTestServer({ env: { SMTP_URL: smtp.url } });
  smtp.refusal = refusal(451, '4.3.0 Try again later');
  await signUp(server);
  expect((await server.admin('GET', '/admin/outbox')).json().messages).toMatchObject([
    { state: 'queued', attempts: 1 },
  ]);
  smtp.refusal = undefined;
  server.clock.advance(MINUTE);
  await server.ctx.courier.deliver();
  expect(smtp.received).toHaveLength(1);
});

test.each([
  [550, '5.1.1 <a@example.com>: Recipient address rejected: User unknown in relay recipient table', true],
  [550, 'No such user here', true],
  [450, '4.1.1 User unknown', false],
  [554, '5.7.1 Relay access denied', false],
  [550, '5.1.0 <us@example.com>: Sender address rejected: User unknown', false],
  [552, '5.2.2 Mailbox full', false],
])('"%i %s" means a closed mailbox: %s', async (status, words, isClosed) => {
  const smtp = await startSmtp();
  smtp.refusal = refusal(status, words);
  const error = await createSmtpMailer(smtp.url)
    .send({ from: 'us@example.com', to: 'a@example.com', subject: 'S', text: 'T', html: 'T' })
    .catch((error) => error);
  expect(error.name === 'NoSuchMailbox').toBe(isClosed);
});
