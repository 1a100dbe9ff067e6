import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { LOGO } from '@tarazu/domain/look';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Tarazu/Images.xcassets';
const WEB = 'web/public';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const { side } = LOGO;
const scales = [
  ...LOGO.lines.map((line) => `<path d="${line.path}" fill="none" stroke="${LOGO.ink}" stroke-width="${line.width}"/>`),
  ...LOGO.solids.map((solid) => `<path d="${solid.path}" fill="${solid.colour}"/>`),
].join('');

const ground = (radius: number) => `<rect width="${side}" height="${side}" rx="${radius}" fill="${LOGO.ground}"/>`;
const resized = (scale: number, shapes: string) =>
  `<g transform="translate(${(side * (1 - scale)) / 2} ${(side * (1 - scale)) / 2}) scale(${scale})">${shapes}</g>`;
const svg = (shapes: string, pixels = side) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}" stroke-linecap="round" stroke-linejoin="round">${shapes}</svg>\n`;

const tile = ground(LOGO.cornerRadius) + scales;
// For systems that cut their own corners. The App Store refuses an icon with an alpha channel.
const square = ground(0) + scales;

async function draw(file: string, shapes: string, pixels: number): Promise<void> {
  const picture = sharp(Buffer.from(svg(shapes, pixels)));
  await mkdir(path.dirname(file), { recursive: true });
  await (shapes === square ? picture.removeAlpha() : picture).png({ compressionLevel: 9 }).toFile(file);
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  await draw(`${ANDROID}/mipmap-${density}/ic_launcher.png`, resized(0.92, tile), 48 * scale);
  // A launcher may crop an adaptive icon to a circle of 66 dp, and Android crops a launch logo to one of 192 dp.
  await draw(`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, resized(0.64, scales), 108 * scale);
  await draw(`${ANDROID}/drawable-${density}/launch_logo.png`, resized(112 / 288, tile), 288 * scale);
  await draw(`${ANDROID}/drawable-${density}/ic_notification.png`, resized(1.28, scales), 24 * scale);
}

await draw(`${IOS}/AppIcon.appiconset/icon.png`, square, 1024);
for (const scale of [2, 3]) await draw(`${IOS}/LaunchLogo.imageset/logo@${scale}x.png`, tile, 112 * scale);

for (const pixels of [192, 512]) await draw(`${WEB}/icon-${pixels}.png`, tile, pixels);
await draw(`${WEB}/icon-maskable.png`, ground(0) + resized(0.84, scales), 512);
await draw(`${WEB}/icon-apple.png`, square, 180);
await writeFile(`${WEB}/icon.svg`, svg(tile));
