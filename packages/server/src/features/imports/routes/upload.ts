import type { RouteConfig } from '@hono/zod-openapi';
import type { ImportAnswers } from '@tarazu/domain/imports';
import type { Caller, HttpContext } from '#platform/http';
import type { SourceFile } from '../drafts';

import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { Busboy } from '@fastify/busboy';

import { MAX_IMPORT_BYTES } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { allow, MAX_BODY_BYTES } from '#platform/http';
import { withScratchFile } from '../keptFiles';

type Fields = Record<string, string>;

export const allowUpload = allow('analyst', {
  maxBodyBytes: MAX_IMPORT_BYTES + MAX_BODY_BYTES,
  tooLarge: 'import_too_large',
});

/** Described without zod, whose validator would first read the whole file into memory. */
export function uploadBody(fieldNames: string[] = []): NonNullable<NonNullable<RouteConfig['request']>['body']> {
  const fields = Object.fromEntries(['fileName', ...fieldNames].map((name) => [name, { type: 'string' as const }]));
  const properties = { file: { type: 'string' as const, format: 'binary' }, ...fields };
  return {
    required: true,
    content: { 'multipart/form-data': { schema: { type: 'object', required: ['file'], properties } } },
  };
}

async function receive(c: HttpContext, path: string): Promise<{ name: string; fields: Fields } | undefined> {
  const fields: Fields = {};
  let upload: Promise<string> | undefined;
  const form = new Busboy({
    headers: { 'content-type': c.req.header('content-type') ?? '' },
    limits: { parts: 30, fieldSize: 4096 },
  });
  form.on('field', (name, value) => value && (fields[name] = value));
  form.on('file', (field, content, name) => {
    if (field !== 'file' || upload) return void content.on('error', (error) => form.destroy(error)).resume();
    upload = pipeline(content, createWriteStream(path)).then(() => name);
    upload.catch((error: Error) => form.destroy(error));
    form.once('error', () => content.destroy());
  });
  await pipeline(c.req.raw.body ?? [], form);
  // React Native percent-encodes a part's file name, so the app sends the true one as a field.
  return upload?.then((name) => ({ name: fields.fileName ?? name ?? '', fields }));
}

/** Streams the form's `file` to disk, where it stays for as long as the work takes. */
export function withUpload<Result>(
  c: HttpContext,
  work: (file: SourceFile, fields: Fields) => Promise<Result>,
): Promise<Result> {
  return withScratchFile(async (path) => {
    const received = await receive(c, path).catch((error: unknown) => {
      const isDiskFault = error instanceof Error && 'syscall' in error;
      throw isDiskFault || error instanceof Refusal ? error : new Refusal('invalid', 'request_unreadable');
    });
    if (!received) throw new Refusal('invalid', 'import_file_missing', { field: 'file' });
    return work({ path, name: received.name, authorId: c.var.user.id }, received.fields);
  });
}

export function requireRightToCreate(user: Caller, answers: ImportAnswers): void {
  if (answers.createMissing && user.staffRole !== 'admin') {
    throw new Refusal('forbidden', 'import_create_needs_admin', { field: 'createMissing' });
  }
}
