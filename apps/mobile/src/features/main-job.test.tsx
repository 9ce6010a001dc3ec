import { screen, waitFor } from '@testing-library/react-native';
import { client, launch, phone, press, see, setOnline, signIn, type } from '../testing/phone';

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
  const surface = Skia.Surface.Make(140, 140);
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
  await press('Save');
  await press('Attach');
  phone.picked = { name: 'Terms.pdf', bytes: Buffer.from('%PDF-1.4\n%%EOF') };
  await press('Choose a file');
  await see(/Terms\.pdf/);
  await press('Save');
  await see('Pending, waiting to upload');

  screen.unmount();
  launch();
  await see('$1,251');
  expect(await drawnColorAt(130, 70)).toBe('5098cbff');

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
