import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE } from '@organizer/core/dates/instant';
import { newAsset } from '@organizer/core/testing/changes';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { drawnColorAt } from '../testing/drawn-color';
import {
  client,
  goBack,
  launch,
  launchSignedIn,
  looseFiles,
  moveApp,
  openLink,
  phone,
  pickDate,
  press,
  restart,
  see,
  setOnline,
  signIn,
  touch,
  type,
} from '../testing/phone';
import { palettes } from '../ui/tokens';

const PHOTO = readFileSync(join(__dirname, '../../assets/icon.png'));
const LOCKED = 'Unlock to continue';

function workbookOf(rows) {
  const writer = process.getBuiltinModule('node:module').createRequire(__filename)('write-excel-file/node');
  return (writer.default ?? writer)(rows).toBuffer();
}

async function turnLockOn() {
  await press('Settings', 'tab');
  await press(/^App lock/, 'switch');
  await waitFor(() => expect(phone.isHiddenInSwitcher).toBe(true));
}

test('an asset and a file added offline survive a restart, sync, and can be handed over', async () => {
  const owner = await launchSignedIn();
  expect(phone.keychain.get('session')).toContain('refreshToken');

  setOnline(false);
  await press('Add an asset');
  await type('Name', 'Savings');
  await type('Current value', '1250,50');
  await goBack();
  await press('Keep editing');
  await press('Save');

  await press('Attach');
  await press('Choose files');
  await see('Open settings');
  phone.picked = { name: 'Terms.pdf', bytes: Buffer.from('%PDF-1.4\n%%EOF') };
  await press('Choose files');
  await see(/Terms\.pdf/);
  await press('Save');
  await see('Pending, waiting to upload');

  restart();
  await see('$1,251');
  expect(await drawnColorAt(186, 100)).toBe(palettes.light.bank);

  setOnline(true);
  await waitFor(() => expect(looseFiles()).toEqual([]));
  await press('Handover', 'tab');
  await press('Add contact');
  await type('Name', 'Nora');
  await type('E-mail', 'nora@example.com');
  await press('Send invitation');
  await press(/^Savings/, 'checkbox');
  await press(/^Terms/, 'checkbox');
  await press('Save');
  await press('Turn handover on');
  await see('Active');

  const [nora] = (await owner.call('GET', '/contacts')).contacts;
  expect(await owner.call('GET', `/contacts/${nora.id}/preview`)).toMatchObject({
    assets: [{ name: 'Savings' }],
    documents: [{ title: 'Terms', mimeType: 'application/pdf' }],
  });
});

test('a photo from the camera is previewed, kept sealed, and shared offline with no copy left over', async () => {
  const title = `Receipt [1|2] ${'保险'.repeat(50)}`;
  await launchSignedIn();
  await press('Documents', 'tab');
  await press('Upload');
  phone.allows = false;
  await press('Take a photo');
  await see('Open settings');
  Object.assign(phone, { allows: true, takePhoto: () => PHOTO });
  await press('Take a photo');
  await type('Title', title);
  await pickDate('Pick: Expires on (optional)', new Date(2020, 1, 29, 23, 30));
  await press('Save');
  await press('Expired Feb 29, 2020');
  await press(/^Keep on this device/, 'switch');
  await screen.findByRole('switch', { checked: true });

  setOnline(false);
  await press('Back');
  await press(/^Receipt/);
  await screen.findByLabelText(`${title}, page 1`);
  await press('Share');
  await waitFor(() => expect(phone.shared?.name).toMatch(/^Receipt -1-2- (保险)+\.png$/));
  expect(phone.shared.bytes.equals(PHOTO)).toBe(true);

  restart();
  await see('Net worth');
  expect(looseFiles().map(({ folder }) => folder)).toEqual(['kept', 'kept']);
  expect(looseFiles().filter(({ content }) => content.includes('IHDR'))).toEqual([]);
});

test('a workbook is imported, and the export leaves through the share sheet', async () => {
  await launchSignedIn();
  await press('Settings', 'tab');
  await press(/^Import/);
  const rows = [
    ['Name', 'Value'],
    ['Piano', 1250.5],
  ];
  phone.picked = { name: 'mine.xlsx', bytes: await workbookOf(rows) };
  await press('Choose a file');
  await see('$1,250.50');
  await press('Import 1 asset');
  await see('1 asset imported');

  await goBack();
  await press(/^Export everything/);
  await waitFor(() => expect(phone.shared?.bytes.includes('Piano')).toBe(true));
});

test('a link opens its screen, and notifications follow the plan', async () => {
  const owner = await launchSignedIn({ hasHandover: true });
  const { warningAt, reminders } = await owner.call('GET', '/plan');
  const dates = [warningAt, ...reminders.map(({ at }) => at)].map(Date.parse);

  restart('assetorganizer://warnings');
  await press(/^Notify me on this device/, 'switch');
  await waitFor(() => expect(phone.scheduled).toEqual(dates));
  await press('Back');
  await press('Turn handover off');
  await press('Turn it off');
  await waitFor(() => expect(phone.scheduled).toEqual([]));
});

test('a copy that comes to a new phone without its key is fetched again, and a link waits for the sign-in', async () => {
  const owner = await launchSignedIn();
  const asset = newAsset({ amount: '5000', currency: 'USD' });
  await owner.push(asset);

  phone.keychain.clear();
  restart(`assetorganizer://asset/${asset.id}`);
  await signIn(owner);
  await see('Your net worth: $5,000');

  phone.keychain.clear();
  restart();
  await see('Forgot your password?');
  openLink('assetorganizer://settings');
  await signIn(owner);
  await see('Base currency');
});

test('a start while the keychain is locked can be tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.isKeychainLocked = true;
  launch();
  await see('Try again');
  phone.isKeychainLocked = false;
  logged.mockRestore();
  await press('Try again');
  await see('Forgot your password?');
});

describe('the app lock', () => {
  test('shuts on return and on launch, and a touch counts as activity only once it is open', async () => {
    const owner = await launchSignedIn({ hasHandover: true });
    const status = async () => (await owner.call('GET', '/plan')).status;
    await turnLockOn();

    phone.knowsPasscode = false;
    moveApp('background');
    moveApp('active');
    await see(LOCKED);
    expect(screen.queryByText('Base currency')).toBeNull();

    await client.admin('POST', '/admin/test/force-deadline', { email: owner.email });
    restart();
    touch((await see(LOCKED))[0]);
    expect(screen.queryByText('Net worth')).toBeNull();
    phone.knowsPasscode = true;
    await press('Unlock');
    await see('Handover is due');
    expect(await status()).toBe('warning');

    touch((await see('Net worth'))[0]);
    await see(/Welcome back/);
    expect(await status()).toBe('active');
  });

  test('hides a half-typed value and keeps it, which once saved ends the line', async () => {
    const owner = await launchSignedIn();
    const asset = newAsset({ amount: '5000', currency: 'USD', date: '2020-01-01' });
    await owner.push(asset);
    await turnLockOn();
    restart(`assetorganizer://asset/${asset.id}`);
    await press('Update value');
    await type('What is it worth now?', '6000');

    phone.knowsPasscode = false;
    moveApp('background');
    moveApp('active');
    await see(LOCKED);
    expect(screen.queryByText(/^Latest/, { includeHiddenElements: true })).toBeNull();
    phone.knowsPasscode = true;
    await press('Unlock');
    await press('Save');
    await see('$6,000.00');
    expect(await drawnColorAt(316, 8)).toBe(palettes.light.accent);
  });

  test('does not ask after a quick photo, and is not shed by installing the app again', async () => {
    await launchSignedIn();
    await turnLockOn();
    await press('Documents', 'tab');
    await press('Upload');
    Object.assign(phone, { knowsPasscode: false, takePhoto: () => PHOTO });
    await press('Take a photo');
    await type('Title', 'Receipt');

    // iOS keeps the keychain of an app that is deleted.
    phone.files.clear();
    restart();
    await see('Forgot your password?');
  });

  // On iOS the camera is part of the app, so leaving it for the home screen is leaving the app.
  if (Platform.OS === 'android')
    test('asks after a long stay in the camera', async () => {
      await launchSignedIn();
      await turnLockOn();
      await press('Documents', 'tab');
      await press('Upload');
      const clock = jest.spyOn(Date, 'now');
      Object.assign(phone, { knowsPasscode: false, timesAsked: 0 });
      phone.takePhoto = () => {
        clock.mockReturnValue(Date.now() + 3 * MINUTE);
        return PHOTO;
      };
      await press('Take a photo');
      await waitFor(() => expect(phone.timesAsked).toBe(1));
      clock.mockRestore();
      await see(LOCKED);
    });
});
