import { screen, waitFor } from '@testing-library/react-native';

/** Plays what the last chart gave to Skia onto a real surface, and reads one pixel back. */
export async function drawnColorAt(x, y) {
  const { Skia, Canvas, ColorType, AlphaType } = require('@shopify/react-native-skia');
  const { SkiaSGRoot } = require('@shopify/react-native-skia/lib/module/sksg/Reconciler');
  const canvas = await waitFor(() => {
    const drawn = screen
      .UNSAFE_getAllByType(Canvas)
      .findLast((node) => 'pointerEvents' in node.props && node.findAllByType('skPath').length > 0);
    expect(drawn).toBeDefined();
    return drawn;
  });
  const surface = Skia.Surface.Make(x + 1, y + 1);
  const root = new SkiaSGRoot(Skia);
  await root.render(canvas.props.children);
  root.drawOnCanvas(surface.getCanvas());
  const pixel = surface
    .makeImageSnapshot()
    .readPixels(x, y, { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  return `#${Buffer.from(pixel).toString('hex', 0, 3).toUpperCase()}`;
}
