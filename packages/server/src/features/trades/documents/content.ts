import type { DocumentType } from '@tarazu/domain/trades';

import { fileTypeFromBuffer } from 'file-type';

import { Refusal } from '@tarazu/domain/messages';
import { assertDocumentSize, assertDocumentType, MAX_FILE_NAME_LENGTH } from '@tarazu/domain/trades';

type Bytes = Uint8Array<ArrayBuffer>;

export interface Content {
  bytes: Bytes;
  fileName: string;
  mimeType: DocumentType;
}

// A few kilobytes of PNG can claim gigabytes of pixels. This admits a 64-megapixel camera.
const MAX_MEGAPIXELS = 65;
const JPEG_QUALITY = 90;
/** Folders, control characters, and the marks that make text run backwards to disguise an ending. */
const UNSAFE_IN_NAME = /^.*[/\\]|[\p{Cc}\p{Bidi_Control}]/gsu;

/** A name always ends as its content does, so that a saved file never opens as something else. */
function safeName(given: string, extension: string): string {
  const name = [...given.replace(UNSAFE_IN_NAME, '').trim()].slice(0, MAX_FILE_NAME_LENGTH).join('') || 'document';
  const ending = name.toLowerCase().replace(/\.jpeg$/, '.jpg');
  return ending.endsWith(`.${extension}`) ? name : `${name}.${extension}`;
}

/** A location can sit in any kind of metadata, so a picture that has some is drawn afresh, upright, with none. */
async function withoutMetadata(bytes: Bytes, mimeType: DocumentType): Promise<Bytes> {
  // Loaded on first use, to keep it out of every command's start.
  const { default: sharp } = await import('sharp');
  try {
    const picture = sharp(bytes, { limitInputPixels: MAX_MEGAPIXELS * 1_000_000, failOn: 'error' });
    const { exif, xmp, iptc, comments } = await picture.metadata();
    if (!exif && !xmp && !iptc && !comments && !hasLateMetadata(bytes, mimeType)) return bytes;
    const upright = picture.autoOrient();
    return new Uint8Array(
      await (mimeType === 'image/png' ? upright.png() : upright.jpeg({ quality: JPEG_QUALITY })).toBuffer(),
    );
  } catch {
    throw new Refusal('invalid', 'document_damaged', { params: { limit: MAX_MEGAPIXELS } });
  }
}

/** A PNG may keep metadata after its pixels, where reading the header does not find it. */
function hasLateMetadata(bytes: Bytes, mimeType: DocumentType): boolean {
  const file = Buffer.from(bytes.buffer);
  return mimeType === 'image/png' && ['eXIf', 'iTXt', 'tEXt', 'zTXt'].some((chunk) => file.includes(chunk));
}

export async function readContent(file: File, givenName = file.name): Promise<Content> {
  assertDocumentSize(file.size);
  const received = new Uint8Array(await file.arrayBuffer());
  const { mime: mimeType, ext = '' } = (await fileTypeFromBuffer(received).catch(() => undefined)) ?? {};
  assertDocumentType(mimeType);
  const bytes = mimeType === 'application/pdf' ? received : await withoutMetadata(received, mimeType);
  return { bytes, mimeType, fileName: safeName(givenName, ext) };
}
