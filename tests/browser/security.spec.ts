import { join } from 'node:path';
import { expect } from '@playwright/test';
import Sqlite from 'better-sqlite3';
import { TOTP } from 'otpauth';
import { button, expectAccessible, field, fill, heading, screen, test } from '../support/browser';
import { clientOf, codeIn, PASSWORD } from '../support/client';
import { freePort, startLiveServer } from '../support/live-server';

test('an owner confirms who they are to share more, adds a second factor and a passkey, signs in with each, and changes address', async ({
  page,
  context,
}) => {
  // A passkey needs a host name.
  const PORT = String(await freePort());
  const server = await startLiveServer({ PORT, PUBLIC_URL: `http://localhost:${PORT}` });
  try {
    const client = clientOf(server.url);
    const owner = await client.signUp('ruth@example.com');
    const { email } = owner;
    const contactId = await owner.addContact({ name: 'Anna', email: 'anna@example.com' });
    const browser = await context.newCDPSession(page);
    await browser.send('WebAuthn.enable');
    await browser.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });
    const open = (path) => page.goto(`http://localhost:${PORT}/app/${path}`);
    const ageSignIns = () =>
      new Sqlite(join(server.env.DATA_DIR, 'organizer.db'))
        .exec('update sessions set signed_in_at = signed_in_at - 3600000')
        .close();
    async function submitPassword() {
      await fill(page, { 'E-mail': email, Password: PASSWORD });
      await button(page, 'Sign in').click();
    }
    async function signOut() {
      await open('settings');
      await button(page, 'Sign out').click();
      await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    }

    await open('');
    await submitPassword();
    await expect(heading(page, 'Overview')).toBeVisible();
    ageSignIns();
    await open(`contact/${contactId}`);
    await fill(page, { 'Your message': 'Call Ben first.' });
    await button(page, 'Save').click();
    await button(page, 'Cancel').click();
    await expect(page.getByRole('alert')).toContainText('Please confirm that it is you');
    await button(page, 'Save and preview').click();
    await fill(page, { Password: PASSWORD });
    await button(page, 'Continue').click();
    await expect(screen(page)).toContainText(/What they will see.*Call Ben first/s);

    ageSignIns();
    await open('security');
    await button(page, 'Add a passkey').click();
    await fill(page, { Password: PASSWORD });
    await expectAccessible(page);
    await button(page, 'Continue').click();
    await expect(button(page, 'Remove')).toBeVisible();
    await button(page, 'Sign it out').click();
    await expect(button(page, 'Sign it out')).toBeHidden();
    await expectAccessible(page);

    await button(page, /^Authenticator app/).click();
    await button(page, 'Set it up').click();
    const secret = (await page.getByTestId('secret').innerText()).replaceAll(' ', '');
    await expectAccessible(page);
    await fill(page, { Code: new TOTP({ secret }).generate() });
    await button(page, 'Turn it on').click();
    const [recoveryCode, anotherRecoveryCode] = (await page.getByTestId('recovery-codes').innerText()).split(
      '\n',
    );

    await signOut();
    await submitPassword();
    await field(page, 'Authenticator or recovery code').fill(recoveryCode);
    await button(page, 'Sign in').click();
    await expect(heading(page, 'Overview')).toBeVisible();
    await signOut();
    await button(page, 'Use a passkey').click();
    await expect(heading(page, 'Overview')).toBeVisible();

    await open('security/password');
    await fill(page, { 'New password': 'password123' });
    await button(page, 'Save').click();
    await expect(screen(page).getByRole('alert')).toContainText('too easy to guess');
    await expectAccessible(page);
    await open('security/address');
    await fill(page, { 'New address': 'new@example.com' });
    ageSignIns();
    await button(page, 'Send a code').click();
    await button(page, 'E-mail me a code instead').click();
    await field(page, 'Code').press('Enter');
    await expect(page.getByRole('dialog')).toContainText('Enter the 6 digits');
    await fill(page, { Code: codeIn((await client.mailTo(email, 'code')).at(-1)) });
    await button(page, 'Continue').click();
    await field(page, 'Authenticator or recovery code').fill(anotherRecoveryCode);
    await button(page, 'Continue').click();
    await expect(heading(page, 'Check your new mailbox')).toBeVisible();
    await fill(page, { Code: codeIn((await client.mailTo('new@example.com', 'code'))[0]) });
    await expectAccessible(page);
    await button(page, 'Use this address').click();
    await expect(button(page, /^Change e-mail address/)).toContainText('new@example.com');
    expect((await client.mailTo(email, 'notice')).at(-1).subject).toContain('changed to new@example.com');
  } finally {
    await server.stop();
  }
});
