import '@shopify/react-native-skia/jestSetup';

import type { ReactTestInstance } from 'react-test-renderer';

import { TextDecoder } from 'node:util';

import { chunk, uniq } from 'es-toolkit';

// The renderer's phone twin would hand the drawing to the native half.
jest.mock('@shopify/react-native-skia/lib/commonjs/sksg/Container', () =>
  jest.requireActual('@shopify/react-native-skia/lib/commonjs/sksg/Container.js'),
);

/** Skia's own Jest set-up, in which CanvasKit does the work of the native half. */
export async function installSkia(): Promise<void> {
  // CanvasKit needs this while it starts. The app must still do without.
  Object.assign(globalThis, { TextDecoder });
  await (await import('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb')).LoadSkiaWeb();
  Reflect.deleteProperty(globalThis, 'TextDecoder');
}

/** Draws what the canvas inside `view` holds, with Skia's own renderer, and lists its solid colours. */
export async function drawnColors(view: ReactTestInstance, size: { width: number; height: number }): Promise<string[]> {
  const { drawOffscreen, makeOffscreenSurface } = await import('@shopify/react-native-skia/lib/commonjs/headless');
  const [canvas] = view.findAll(({ props }) => 'colorSpace' in props);
  const image = await drawOffscreen(makeOffscreenSurface(size.width, size.height), <>{canvas!.props.children}</>);
  const pixels = chunk([...image.readPixels()], 4).filter(([, , , alpha]) => alpha === 255);
  return uniq(pixels.map((pixel) => `#${Buffer.from(pixel).toString('hex', 0, 3)}`));
}
