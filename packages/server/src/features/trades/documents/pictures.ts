import type { Metadata } from 'sharp';

import { readFile, writeFile } from 'node:fs/promises';

import { once } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import { Refusal } from '@tarazu/domain/messages';

// A few kilobytes of PNG can claim gigabytes of pixels. This admits a 64-megapixel camera.
const MAX_MEGAPIXELS = 65;
/** An ordinary phone's photo keeps its size. */
const KEPT_MEGAPIXELS = 13;
const MAX_DECODED_MEGABYTES = 200;
const JPEG_QUALITY = 90;

// Loaded on first use, to keep it out of every command's start.
const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  // No picture is read twice, and each further thread would keep memory of its own.
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
});

// One picture is worked on at a time. A user has only one in that queue, so a pile of theirs delays others by one.
const inServersTurn = pLimit(1);
const usersTurns = new LRUCache<string, typeof inServersTurn>({ max: 1000, memoMethod: () => pLimit(1) });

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

async function withoutMetadata(bytes: Buffer): Promise<Buffer> {
  const sharp = await loadSharp();
  let limit = MAX_MEGAPIXELS;
  try {
    const metadata = await sharp(bytes, { limitInputPixels: limit * 1e6, failOn: 'error' }).metadata();
    if (!hasMetadata(metadata, bytes)) return bytes;

    limit = megapixelLimit(metadata);
    const { width, height } = metadata.autoOrient;
    const upright = sharp(bytes, { limitInputPixels: limit * 1e6, failOn: 'error', autoOrient: true }).resize({
      width: Math.ceil(Math.sqrt((KEPT_MEGAPIXELS * 1e6 * width) / height)),
      withoutEnlargement: true,
    });
    return await (metadata.format === 'png' ? upright.png() : upright.jpeg({ quality: JPEG_QUALITY })).toBuffer();
  } catch {
    throw new Refusal('invalid', 'document_damaged', { params: { limit } });
  }
}

/**
 * A location can sit in any kind of metadata, so a picture that has some is drawn afresh in its file, upright and
 * with none.
 */
export function cleanPicture(file: string, userId: string): Promise<void> {
  return usersTurns.memo(userId)(() =>
    inServersTurn(async () => {
      const received = await readFile(file);
      const clean = await withoutMetadata(received);
      if (clean !== received) await writeFile(file, clean);
    }),
  );
}
