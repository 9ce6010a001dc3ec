import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import {
  client,
  goBack,
  launch,
  moveApp,
  phone,
  pickDate,
  press,
  see,
  setOnline,
  signIn,
  touch,
  type,
} from '../testing/phone';

/** Plays what the chart gave to Skia onto a real surface, and reads one pixel back. */
async function drawnColorAt(x, y) {
  const { Skia, Canvas, ColorType, AlphaType } = require('@shopify/react-native-skia');
  const { SkiaSGRoot } = require('@shopify/react-native-skia/lib/module/sksg/Reconciler');
  const canvas = await waitFor(() => {
    const drawn = screen
      .UNSAFE_getAllByType(Canvas)
      .find((node) => 'pointerEvents' in node.props && node.findAllByType('skPath').length > 0);
    expect(drawn).toBeDefined();
    return drawn;
  });
  const surface = Skia.Surface.Make(220, 220);
  const root = new SkiaSGRoot(Skia);
  await root.render(canvas.props.children);
  root.drawOnCanvas(surface.getCanvas());
  const pixel = surface
    .makeImageSnapshot()
    .readPixels(x, y, { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  return Buffer.from(pixel).toString('hex');
}

test('an asset and a file added offline survive a restart, sync, and can be handed over', async () => {
  const owner = await client.signUp('ruth@example.com');
  launch();
  await signIn(owner.email);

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

  screen.unmount();
  launch();
  await see('$1,251');
  expect(await drawnColorAt(206, 110)).toBe('5098cbff');

  setOnline(true);
  await waitFor(() => expect(phone.files.size).toBe(0));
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
  expect(phone.keychain.get('session')).toContain('refreshToken');
});

test('the app locks on return and on launch, and a touch counts as activity only once it is unlocked', async () => {
  const owner = await client.signUp('locked@example.com');
  await owner.addContact({ name: 'Nora', email: 'nora@example.com' });
  await owner.call('PUT', '/plan', { status: 'active' });
  const status = async () => (await owner.call('GET', '/plan')).status;
  launch();
  await signIn(owner.email);
  phone.knowsPasscode = true;
  await press('Settings', 'tab');
  await press(/^App lock/, 'switch');
  await waitFor(() => expect(phone.isHiddenInSwitcher).toBe(true));

  phone.knowsPasscode = false;
  moveApp('background');
  moveApp('active');
  await see('Unlock to continue');
  expect(screen.queryByText('Base currency')).toBeNull();

  screen.unmount();
  await client.admin('POST', '/admin/test/force-deadline', { email: owner.email });
  launch();
  touch((await see('Unlock to continue'))[0]);
  expect(screen.queryByText('Net worth')).toBeNull();
  phone.knowsPasscode = true;
  await press('Unlock');
  await see('Handover is due');
  expect(await status()).toBe('warning');

  touch((await see('Net worth'))[0]);
  await see(/Welcome back/);
  expect(await status()).toBe('active');
});

test('a photo from the camera is previewed, kept sealed, and shared offline with no copy left over', async () => {
  const owner = await client.signUp('camera@example.com');
  launch();
  await signIn(owner.email);
  await press('Documents', 'tab');
  await press('Upload');
  await press('Take a photo');
  await see('Open settings');
  const bytes = readFileSync(join(__dirname, '../../assets/icon.png'));
  Object.assign(phone, { allows: true, picked: { bytes } });
  await press('Take a photo');
  await type('Title', 'Receipt');
  await pickDate('Pick: Expires on (optional)', new Date(2020, 1, 29, 23, 30));
  await press('Save');
  await press('Expired Feb 29, 2020');
  await press(/^Keep on this device/, 'switch');
  await screen.findByRole('switch', { checked: true });

  setOnline(false);
  await press('Back');
  await press(/^Receipt/);
  await screen.findByLabelText('Receipt, page 1');
  await press('Share');
  await waitFor(() => expect(phone.shared?.name).toBe('Receipt.png'));
  expect(phone.shared.bytes.equals(bytes)).toBe(true);
  screen.unmount();
  launch();
  await see('Net worth');
  expect(
    [...phone.files].map(([uri, content]) => [uri.split('/')[1], Buffer.from(content).includes('IHDR')]),
  ).toEqual([
    ['kept', false],
    ['kept', false],
  ]);
});

test('a link opens its screen, notifications follow the plan, and a workbook is imported', async () => {
  const owner = await client.signUp('linked@example.com');
  await owner.addContact({ name: 'Nora', email: 'nora@example.com' });
  await owner.call('PUT', '/plan', { status: 'active' });
  launch();
  await signIn(owner.email);
  screen.unmount();

  launch('assetorganizer://warnings');
  phone.allows = true;
  await press(/^Notify me on this device/, 'switch');
  const { warningAt, reminders } = await owner.call('GET', '/plan');
  await waitFor(() =>
    expect(phone.scheduled).toEqual([warningAt, ...reminders.map(({ at }) => at)].map(Date.parse)),
  );
  await press('Back');
  await press('Turn handover off');
  await waitFor(() => expect(phone.scheduled).toEqual([]));

  await press('Settings', 'tab');
  await press(/^Import/);
  const writeExcelFile = process.getBuiltinModule('node:module').createRequire(__filename)(
    'write-excel-file/node',
  );
  phone.picked = {
    name: 'mine.xlsx',
    bytes: await (writeExcelFile.default ?? writeExcelFile)([
      ['Name', 'Value'],
      ['Piano', 1250.5],
    ]).toBuffer(),
  };
  await press('Choose a file');
  await see('$1,250.50');
  await press('Import 1 asset');
  await see('1 asset imported');
  await goBack();
  await press(/^Export everything/);
  await waitFor(() => expect(phone.shared?.bytes.includes('Piano')).toBe(true));
});
