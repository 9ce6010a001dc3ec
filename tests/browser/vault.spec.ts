import { newDocument } from '@organizer/core/testing/changes';
import { expect } from '@playwright/test';
import {
  button,
  chooseFiles,
  downloadBy,
  expectAccessible,
  field,
  fill,
  openTab,
  screen,
  signIn,
  test,
} from '../support/browser';
import { makeLockedPdf, makePdf, makeScan } from '../support/pdf';

test('papers are added together, found by a word, previewed, and kept for when there is no connection', async ({
  page,
  context,
  owner,
}) => {
  const scan = await makeScan('Harbor cottage deed');
  await signIn(page, owner);
  await openTab(page, 'Documents');
  await button(page, 'Upload').click();
  await chooseFiles(page, {
    'old-photo.png': scan,
    'bank_letter.pdf': await makeLockedPdf('sesame'),
    'logo.svg': Buffer.from('<svg/>'),
  });
  await expect(screen(page).getByRole('alert')).toContainText('logo.svg: This kind of file cannot be kept');
  await field(page, 'Expires on (optional)').first().fill('2020-01-01');
  await button(page, 'Save').click();
  await expect(button(page, /^Old photo/)).toContainText('Expired Jan 1, 2020');
  await expect(button(page, /^Old photo/).locator('img')).toBeAttached();

  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const dropped = new DataTransfer();
      dropped.items.add(new File([new Uint8Array(bytes)], 'again.png'));
      return dropped;
    },
    [...scan],
  );
  await screen(page).dispatchEvent('drop', { dataTransfer });
  await expect(screen(page)).toContainText('You already have this very file, as “Old photo”.');
  await button(page, 'Back').click();
  await button(page, 'Leave').click();

  await button(page, /^Bank letter/).click();
  await page.getByLabel('This PDF’s password').fill('sesame');
  await expectAccessible(page);
  await button(page, 'Show it').click();
  await button(page, 'Next page').click();
  await expect(screen(page)).toContainText('Page 2 of 2');
  await button(page, 'Edit').click();
  await fill(page, { Title: 'Statement' });
  await page.getByRole('radio', { name: 'Identity' }).last().click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(screen(page)).toContainText(/Statement.*Identity · PDF/);
  await button(page, 'Back').click();

  await page.getByLabel('Search titles and contents').fill('COTTAGE');
  await expect(screen(page)).toContainText(/Matches1 documentOld photo.*Harbor cottage deed/);
  await expectAccessible(page);
  await button(page, /^Old photo/).click();
  await page.getByRole('switch', { name: /^Keep on this device/ }).click();
  await expect(page.getByRole('switch', { name: /^Keep on this device/ })).toBeChecked();
  await button(page, 'Back').click();
  const kept = () =>
    page.evaluate(async () =>
      Promise.all((await (await caches.open('kept')).matchAll()).map((file) => file.text())),
    );
  expect([(await kept()).length, (await kept()).join()]).toEqual([
    2,
    expect.not.stringMatching(/IHDR|image\/jpeg/),
  ]);

  await context.setOffline(true);
  await page.getByLabel('Search titles and contents').fill('photo');
  await expect(screen(page)).toContainText('only titles are searched');
  await button(page, /^Old photo/).click();
  await expect(page.getByLabel('Old photo, page 1')).toBeVisible();
  await button(page, 'Zoom in').click();
  await expectAccessible(page);
  expect(await downloadBy(page, () => button(page, 'Download').click())).toEqual(scan);
  await button(page, 'Delete this document').click();
  await button(page, 'Delete').click();
  await expect.poll(kept).toEqual([]);
});

test('on a wide screen a match shows its passage, however many there are, and opens beside the list', async ({
  page,
  owner,
}) => {
  await owner.push(...Array.from({ length: 60 }, () => newDocument({ title: 'Mooring fee' })));
  await owner.upload({ title: 'A mooring lease' }, await makePdf('The mooring is let for a year'));
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect
    .poll(async () => [...(await owner.pull()).values()].some(({ file }) => file?.reading))
    .toBe(true);
  await signIn(page, owner);
  await openTab(page, 'Documents');
  await page.getByLabel('Search titles and contents').fill('mooring');
  await button(page, /^A mooring lease.*is let for a year/).click();
  await expect(page.getByLabel('A mooring lease, page 1')).toBeVisible();
  await expect(page.getByText('61 documents')).toBeVisible();
});

test('saving while files are still being checked loses none of them', async ({ page, owner }) => {
  await signIn(page, owner);
  await openTab(page, 'Documents');
  await button(page, 'Upload').click();
  const finishChecking = await page.evaluateHandle(() => {
    const digest = crypto.subtle.digest.bind(crypto.subtle);
    const { promise, resolve } = Promise.withResolvers();
    crypto.subtle.digest = async (algorithm, bytes) => {
      if (bytes.byteLength > 50_000) await promise;
      return digest(algorithm, bytes);
    };
    return resolve;
  });
  await chooseFiles(page, { 'small.pdf': await makePdf('A'), 'large.pdf': await makePdf('B', 100_000) });
  await expect(field(page, 'Title')).toHaveCount(1);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('still being checked');
  await finishChecking.evaluate((finish) => finish());
  await expect(field(page, 'Title')).toHaveCount(2);
  await button(page, 'Save').click();
  await expect(screen(page)).toContainText('Contracts2 documents');
});

test('when the device fills up midway, only the paper that is not saved can be left out', async ({
  page,
  owner,
}) => {
  await signIn(page, owner);
  await page.goto('/app/document/new');
  await chooseFiles(page, { 'deed.pdf': await makePdf('Deed'), 'will.pdf': await makePdf('Will') });
  await page.evaluate(() => {
    const { put } = Cache.prototype;
    Cache.prototype.put = function (...entry) {
      Cache.prototype.put = () => Promise.reject(new DOMException('Full', 'QuotaExceededError'));
      return put.apply(this, entry);
    };
  });
  await expect(button(page, 'Leave out')).toHaveCount(2);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(screen(page)).toContainText(/Saved.*will\.pdf/s);
  await button(page, 'Leave out').click();
  await button(page, 'Save').click();
  await expect(button(page, /^(Deed|Will)/)).toHaveText([/^Deed/]);
});
