import { newAsset } from '@organizer/core/testing/changes';
import { expect } from '@playwright/test';
import { filesIn, readPdf } from '../support/archives';
import {
  button,
  downloadBy,
  expectAccessible,
  field,
  fill,
  heading,
  newAddress,
  openTab,
  screen,
  signIn,
  test,
} from '../support/browser';
import { codeIn, linkIn } from '../support/client';
import { makePdf } from '../support/pdf';

test('an owner sets terms and rehearses; the contact asks, is refused, and later takes everything without JavaScript', async ({
  page,
  browser,
  client,
  owner,
  server,
}) => {
  const [anna, second, pdf] = [newAddress(), newAddress(), await makePdf('Will')];
  const savings = newAsset();
  await owner.push(savings);
  const documentIds = [await owner.upload({ title: 'Will' }, pdf)];
  await owner.addContact(
    { name: 'Anna', email: anna },
    { disclosure: { assetIds: [savings.id], documentIds, message: 'Take your time.' } },
  );
  await owner.call('PUT', '/plan', { status: 'active' });
  const contact = await (await browser.newContext({ javaScriptEnabled: false })).newPage();

  await signIn(page, owner);
  await openTab(page, 'Handover');
  await button(page, /^Anna 1 item/).click();
  await expect(page.getByRole('checkbox', { name: 'Bank' })).toHaveAttribute('aria-checked', 'mixed');
  await button(page, /^How they get it/).click();
  for (const name of [/^They may ask early/, /^They need a passphrase/])
    await page.getByRole('switch', { name }).click();
  await expect(screen(page)).toContainText('cannot be recovered');
  await fill(page, { Passphrase: 'Harbor lights' });
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, /May ask early, with a passphrase/).click();
  expect(
    (await readPdf(await downloadBy(page, () => button(page, /^A letter for Anna/).click()))).text,
  ).toContain(`${server.url}/ask`);
  await page.goto('/app/warnings');
  await fill(page, { 'Second address': second });
  await button(page, 'Send a confirmation').click();
  await expect(screen(page)).toContainText('Gets nothing until you confirm it');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, /^Where we warn you/)).toContainText(`${second} is not confirmed yet`);
  await button(page, 'Rehearse it once').click();
  await button(page, 'Send to me').click();
  await expect(screen(page)).toContainText('They are on their way');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(screen(page)).toContainText('4 of 4 done');

  await contact.goto(linkIn((await client.mailTo(second, 'second-address'))[0]));
  await button(contact, 'Confirm this address').click();
  await contact.goto(`${server.url}/ask`);
  await field(contact, 'Your e-mail address').fill(anna);
  await button(contact, 'Send me a code').click();
  await field(contact, 'Your code').fill(codeIn((await client.mailTo(anna, 'ask-code'))[0]));
  await button(contact, 'Ask for my package').click();
  await expect(screen(contact)).toContainText('If we hear nothing for 30 days');

  // With scripts on, as a mail scanner has them.
  await page.goto(linkIn((await client.mailTo(second, 'request'))[0]));
  await expectAccessible(page);
  expect(await client.mailTo(anna, 'request-ended')).toEqual([]);
  await button(page, 'I’m still here').click();
  expect(await client.mailTo(anna, 'request-ended')).toHaveLength(1);

  await client.admin('POST', '/admin/test/force-deadline', { email: owner.email });
  await client.runJob();
  const [release] = await client.mailTo(anna, 'release');
  await contact.goto(linkIn(release));
  await fill(contact, {
    'Your code': codeIn(release),
    'The passphrase that you were given in person': 'harbor lights',
  });
  await button(contact, 'Open').click();
  const files = filesIn(
    await downloadBy(contact, () => contact.getByRole('link', { name: 'Download everything' }).click()),
  );
  expect([files['Documents/Will.pdf'], (await readPdf(files['Summary.pdf'])).text]).toEqual([
    pdf,
    expect.stringMatching(/Take your time.*Savings/),
  ]);

  await page.goto('/app/history');
  await expect(screen(page)).toContainText(
    /Anna downloaded everything.*Anna opened the package.*Anna asked for their package early/s,
  );
  await expectAccessible(page);
  await page.goto('/app/pause');
  await fill(page, { 'Until (optional)': '1 March 2099' });
  await expectAccessible(page);
  await button(page, 'Pause').click();
  await expect(heading(page, 'Handover')).toBeVisible();
  await expect(screen(page)).toContainText('it starts again on Mar 1, 2099');
});

test('removing a contact leads back to the plan, also from forms with unsaved changes', async ({
  page,
  owner,
}) => {
  const email = newAddress();
  await owner.addContact({ name: 'Anna', email });
  await signIn(page, owner);
  await openTab(page, 'Handover');
  await button(page, /^Anna /).click();
  await fill(page, { 'Your message': 'Dear Anna' });
  await button(page, new RegExp(`^${email}`)).click();
  await fill(page, { Name: 'Annie' });
  await button(page, 'Remove this contact').click();
  await button(page, 'Remove').click();
  await expect(screen(page)).toContainText(/^Handover.*Nobody yet/s);
});
