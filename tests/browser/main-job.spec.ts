import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import {
  button,
  chooseFile,
  expectAccessible,
  field,
  fill,
  heading,
  newAddress,
  openTab,
  screen,
  submitAsset,
  test,
} from '../support/browser';
import { codeIn, linkIn, PASSWORD } from '../support/client';
import { makePdf } from '../support/pdf';

test('a newcomer sets up a handover, and the contact opens it without JavaScript', async ({
  page,
  browser,
  client,
}) => {
  const [email, anna] = [newAddress(), newAddress()];
  const pdf = await makePdf('Policy');
  const contact = await (await browser.newContext({ javaScriptEnabled: false })).newPage();

  await page.goto('/');
  await expect(screen(page)).toContainText('No e-mail leaves this computer.');
  await expectAccessible(page);
  await button(page, 'Create an account').click();
  await fill(page, { 'Your name': 'Margaret', 'E-mail': email, Password: PASSWORD });
  await button(page, 'Create account').click();
  await expect(heading(page, 'Check your e-mail')).toBeVisible();
  await field(page, 'Code').fill(codeIn((await client.mailTo(email, 'code'))[0]));
  await button(page, 'Continue').click();

  await submitAsset(page, 'Bank', {
    Name: '<b>Savings</b>',
    'Current value': '14,99',
    'Reference (optional)': 'DE89 3704 0044 5518',
  });
  await button(page, 'Attach').click();
  await chooseFile(page, 'Police – Müller 保险.pdf', pdf);
  await expect(field(page, 'Title')).not.toBeEmpty();
  await button(page, 'Save').click();
  await expect(button(page, /^Police/)).toContainText('Uploaded');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page.getByTestId('net-worth')).toHaveText('$15');
  await expectAccessible(page);

  await openTab(page, 'Handover');
  await button(page, 'Add contact').click();
  await fill(page, { Name: 'Anna', 'E-mail': email });
  await button(page, 'Send invitation').click();
  await expect(screen(page).getByRole('alert')).toContainText('This is your own address');
  await expectAccessible(page);
  await fill(page, { 'E-mail': anna });
  await button(page, 'Send invitation').click();
  await page.getByRole('switch', { name: 'Include values' }).click();
  await page.getByRole('checkbox', { name: 'Bank' }).click();
  await page.getByRole('checkbox', { name: 'Police' }).click();
  await fill(page, { 'Your message': 'Take your time.' });
  await expectAccessible(page);
  await button(page, 'Save and preview').click();
  await expect(screen(page)).toContainText(/Take your time.*<b>Savings<\/b>.*ending 5518.*\$14\.99.*Police/);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Turn handover on').click();
  await expect(screen(page).getByRole('status')).toHaveText('Active');
  await expectAccessible(page);

  await contact.goto(linkIn((await client.mailTo(anna, 'invitation'))[0]));
  await button(contact, 'Confirm my address').click();
  await expect(screen(contact)).toContainText('your address is confirmed');
  await client.admin('POST', '/admin/test/force-deadline', { email });
  await client.runJob();

  const [release] = await client.mailTo(anna, 'release');
  await contact.goto(linkIn(release));
  await field(contact, 'Your code').fill('0000');
  await button(contact, 'Open').click();
  await expect(contact.getByRole('alert')).toContainText('That code doesn’t match');
  await expect(screen(contact)).not.toContainText(/Margaret|Anna/);
  await field(contact, 'Your code').fill(codeIn(release));
  await button(contact, 'Open').click();
  await expect(screen(contact)).toContainText('Take your time');
  await contact.reload();
  await expect(screen(contact)).toContainText(
    /Take your time.*<b>Savings<\/b>.*ending 5518.*\$14\.99.*Police/s,
  );
  const downloading = contact.waitForEvent('download');
  await contact.getByRole('link', { name: 'Download Police' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Police – Müller 保险.pdf');
  expect(readFileSync(await download.path()).equals(pdf)).toBe(true);

  await page.reload();
  await button(page, 'Close access for Anna').click();
  await button(page, 'Close access').click();
  await expect(screen(page).getByRole('status')).toHaveText('Active');
  await expect(button(page, 'Close access for Anna')).toBeHidden();
  await contact.reload();
  await expect(heading(contact, 'This page is closed')).toBeVisible();
});
