// Run as a program, with a picture's file. A location can sit in any kind of metadata, so a picture that has some is
// drawn afresh, upright and with none. For one that cannot be read, it prints the megapixels that would be allowed.
import type { Metadata } from 'sharp';

import { readFile, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

// A few kilobytes of PNG can claim gigabytes of pixels. This admits a 64-megapixel camera.
const MAX_MEGAPIXELS = 65;
/** An ordinary phone's photo keeps its size. */
const KEPT_MEGAPIXELS = 13;
const MAX_DECODED_MEGABYTES = 200;
/** Optimised coding would keep the whole picture once more, which takes 70 MB. */
const JPEG = { quality: 90, optimiseCoding: false };

/** An ordinary picture is decoded a strip at a time, but a progressive one all at once. */
function megapixelLimit({ isProgressive, channels, chromaSubsampling }: Metadata): number {
  const bytesPerPixel = chromaSubsampling === '4:2:0' ? 3 : 2 * channels;
  return isProgressive ? Math.min(MAX_MEGAPIXELS, Math.floor(MAX_DECODED_MEGABYTES / bytesPerPixel)) : MAX_MEGAPIXELS;
}

function hasMetadata({ format, exif, xmp, iptc, comments }: Metadata, bytes: Buffer): boolean {
  // A PNG may keep metadata after its pixels, where reading the header does not find it.
  const isLate = format === 'png' && ['eXIf', 'iTXt', 'tEXt', 'zTXt'].some((chunk) => bytes.includes(chunk));
  return isLate || [exif, xmp, iptc, comments].some(Boolean);
}

async function redraw(bytes: Buffer): Promise<Buffer | undefined> {
  let limit = MAX_MEGAPIXELS;
  try {
    const metadata = await sharp(bytes, { limitInputPixels: limit * 1e6, failOn: 'error' }).metadata();
    if (!hasMetadata(metadata, bytes)) return undefined;

    limit = megapixelLimit(metadata);
    const { width, height } = metadata.autoOrient;
    const upright = sharp(bytes, { limitInputPixels: limit * 1e6, failOn: 'error', autoOrient: true }).resize({
      width: Math.ceil(Math.sqrt((KEPT_MEGAPIXELS * 1e6 * width) / height)),
      withoutEnlargement: true,
    });
    return await (metadata.format === 'png' ? upright.png() : upright.jpeg(JPEG)).toBuffer();
  } catch {
    process.stdout.write(String(limit));
    return undefined;
  }
}

// Each further thread would keep strips of its own.
sharp.concurrency(1);
const [file = ''] = process.argv.slice(2);
const redrawn = await redraw(await readFile(file));
if (redrawn) await writeFile(file, redrawn);
