import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import pixelmatch from 'pixelmatch';
import { PNG } from 'pngjs';
import { expect } from 'vitest';

import { panoramaFor, placePanorama } from '../src/layout/panorama';
import { composeScene } from '../src/layout/scene';
import { fontsFrom } from '../src/render/fonts';
import { drawOverlay } from '../src/render/overlayLayer';
import { drawPanorama } from '../src/render/panoramaLayer';
import { openStage } from '../src/render/stage';
import { SETTING } from './series';
import { ClipOp, Skia } from './skia';

/** CanvasKit draws the same on every machine. The faintest thing in a chart, one bridge, is hundreds of pixels. */
export const TOLERATED_PIXELS = 20;

const FONT = '@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf';
const fonts = fontsFrom(Skia.Data.fromBytes(readFileSync(createRequire(import.meta.url).resolve(FONT))));

export function stageOf(content, setting = {}) {
  return openStage(composeScene(content, { ...SETTING, ...setting }), fonts);
}

/** A chart at rest, with its layers put together as `LayerStack` does. */
export function draw(stage, viewport, crosshair = null): Buffer {
  const { width, height, pixelRatio, plotRight } = stage.scene.frame;
  const surface = Skia.Surface.Make(width * pixelRatio, height * pixelRatio);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(stage.scene.theme.background));
  canvas.scale(pixelRatio, pixelRatio);

  const panorama = panoramaFor(stage.scene, viewport, 0, null);
  canvas.save();
  canvas.clipRect({ x: 0, y: 0, width: plotRight, height }, ClipOp.Intersect, false);
  canvas.translate(placePanorama(stage.scene.frame, panorama, viewport).left, 0);
  drawPanorama(canvas, stage, panorama);
  canvas.restore();
  drawOverlay(canvas, stage, panorama, crosshair);
  return Buffer.from(surface.makeImageSnapshot().encodeToBytes());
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
