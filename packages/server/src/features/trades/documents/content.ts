import type { DocumentType } from '@tarazu/domain/trades';
import type { UploadedFile } from '#platform/http';
import type { Layout } from '#platform/layout';

import { stat } from 'node:fs/promises';

import { fileTypeFromFile } from 'file-type';

import { assertDocumentSize, assertDocumentType, MAX_FILE_NAME_LENGTH } from '@tarazu/domain/trades';
import { cleanPicture } from './pictures';

export interface Content {
  sizeBytes: number;
  fileName: string;
  mimeType: DocumentType;
}

/** Folders, control characters, and the marks that make text run backwards to disguise an ending. */
const UNSAFE_IN_NAME = /^.*[/\\]|[\p{Cc}\p{Bidi_Control}]/gsu;

/** A name always ends as its content does, so that a saved file never opens as something else. */
function safeName(given: string, extension: string): string {
  const name = [...given.replace(UNSAFE_IN_NAME, '').trim()].slice(0, MAX_FILE_NAME_LENGTH).join('') || 'document';
  const ending = name.toLowerCase().replace(/\.jpeg$/, '.jpg');
  return ending.endsWith(`.${extension}`) ? name : `${name}.${extension}`;
}

/** Judges the file by its content, and leaves it fit to be stored. */
export async function prepareContent(layout: Layout, { path, name, size }: UploadedFile): Promise<Content> {
  assertDocumentSize(size);
  const { mime: mimeType, ext = '' } = (await fileTypeFromFile(path).catch(() => undefined)) ?? {};
  assertDocumentType(mimeType);
  if (mimeType !== 'application/pdf') await cleanPicture(layout, path);
  return { sizeBytes: (await stat(path)).size, mimeType, fileName: safeName(name, ext) };
}
