import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import pixelmatch from 'pixelmatch';
import { PNG } from 'pngjs';
import { expect } from 'vitest';

import { canvasPen } from '../src/canvas/canvasPen';
import { drawStill } from '../src/drawing';
import { fontsFrom } from '../src/skia/fonts';
import { closeSupplies, openSupplies, skiaPen } from '../src/skia/skiaPen';
import { Skia } from './skia';

/** Each engine draws the same on every machine. The faintest thing in a chart, one bridge, is hundreds of pixels. */
export const TOLERATED_PIXELS = 20;

const FONT = '@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf';
const fontFile = readFileSync(createRequire(import.meta.url).resolve(FONT));
const fonts = fontsFrom(Skia.Data.fromBytes(fontFile));
GlobalFonts.register(fontFile, 'Chart');

function drawOnBackground(pen, { scene, viewport, crosshair }) {
  pen.box({ x: 0, y: 0, ...scene.frame }, { color: scene.theme.background });
  drawStill({ scene, pen }, viewport, crosshair);
}

const pixelsOf = ({ width, height, pixelRatio }) => [width * pixelRatio, height * pixelRatio] as const;

/** Each gives a PNG of a chart at rest: as a phone draws it, and as a browser does. */
export const ENGINES = {
  skia(still): Buffer {
    const surface = Skia.Surface.Make(...pixelsOf(still.scene.frame));
    surface.getCanvas().scale(still.scene.frame.pixelRatio, still.scene.frame.pixelRatio);
    const supplies = openSupplies(fonts);
    drawOnBackground(skiaPen(surface.getCanvas(), still.scene.frame, supplies), still);
    closeSupplies(supplies);
    return Buffer.from(surface.makeImageSnapshot().encodeToBytes());
  },
  canvas(still): Buffer {
    const canvas = createCanvas(...pixelsOf(still.scene.frame));
    drawOnBackground(canvasPen(canvas.getContext('2d'), still.scene.frame, 'Chart'), still);
    return canvas.toBuffer('image/png');
  },
};

/** The largest difference in any colour's mean over a patch, which overlooks how each engine smooths its edges. */
export function greatestPatchDifference(first: Buffer, second: Buffer, side = 24): number {
  const [a, b] = [PNG.sync.read(first), PNG.sync.read(second)];
  const across = Math.ceil(a.width / side);
  const sums = new Float64Array(across * Math.ceil(a.height / side) * 4);
  a.data.forEach((value, index) => {
    const [x, y] = [(index >> 2) % a.width, (index >> 2) / a.width];
    sums[(Math.floor(y / side) * across + Math.floor(x / side)) * 4 + (index & 3)] += value - b.data[index];
  });
  return Math.max(...sums.map(Math.abs)) / side ** 2;
}

export function differingPixels(first: Buffer, second: Buffer, threshold = 0.02): number {
  const [a, b] = [PNG.sync.read(first), PNG.sync.read(second)];
  return pixelmatch(a.data, b.data, undefined, a.width, a.height, { threshold, includeAA: true });
}

/** Compares with the stored picture, or stores it under UPDATE_PICTURES=1. What differed is left in build/pictures. */
export function expectPicture(name: string, picture: Buffer) {
  const save = (file: string) => {
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, picture);
  };
  const stored = path.join(import.meta.dirname, 'pictures', `${name}.png`);
  if (process.env.UPDATE_PICTURES) save(stored);

  const differing = existsSync(stored) ? differingPixels(picture, readFileSync(stored)) : Infinity;
  if (differing > TOLERATED_PIXELS) save(path.join(import.meta.dirname, '../build/pictures', `${name}.png`));
  expect(differing, `pixels that differ from ${name}.png`).toBeLessThanOrEqual(TOLERATED_PIXELS);
}
