import type { RouteConfig } from '@hono/zod-openapi';
import type { HttpContext } from './context';

import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { Busboy } from '@fastify/busboy';
import { noop } from 'es-toolkit';

import { Refusal } from '@tarazu/domain/messages';
import { requireRoom, withScratchFile } from '../disk';
import { BINARY } from './router';

export type FormFields = Record<string, string>;

export interface UploadedFile {
  path: string;
  name: string;
  size: number;
}

/** Described without zod, whose validator would first read the whole file into memory. */
export function uploadBody(fieldNames: string[] = []): NonNullable<NonNullable<RouteConfig['request']>['body']> {
  const fields = Object.fromEntries(fieldNames.map((name) => [name, { type: 'string' as const }]));
  const fileName = { type: 'string', description: "Replaces the part's own name, which some clients mangle." } as const;
  const properties = { file: BINARY, fileName, ...fields };
  return {
    required: true,
    content: { 'multipart/form-data': { schema: { type: 'object', required: ['file'], properties } } },
  };
}

/** A body need not state its length, and other uploads fill the disk too, so both are checked as it arrives. */
async function* bodyWithinLimits({ env, var: { platform, bodyLimit } }: HttpContext): AsyncGenerator<Buffer> {
  let received = 0;
  // The connection has to outlive a refusal, to carry it.
  for await (const chunk of env.incoming.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    received += chunk.length;
    if (received > bodyLimit.maxBodyBytes) throw new Refusal('too_large', bodyLimit.tooLarge);
    requireRoom(platform, chunk.length);
    yield chunk;
  }
}

async function receive(c: HttpContext, path: string, fields: FormFields): Promise<UploadedFile | undefined> {
  let upload: Promise<UploadedFile> | undefined;
  const form = new Busboy({
    headers: { 'content-type': c.req.header('content-type') ?? '' },
    limits: { parts: 30, fieldSize: 4096 },
  });
  form.on('field', (name, value) => value && (fields[name] = value));
  form.on('file', (field, content, name) => {
    if (field !== 'file' || upload) return void content.on('error', (error) => form.destroy(error)).resume();
    const file = createWriteStream(path);
    upload = pipeline(content, file).then(() => ({ path, name: name ?? '', size: file.bytesWritten }));
    upload.catch((error: Error) => form.destroy(error));
    form.once('error', () => content.destroy());
  });
  // The file is closed before anyone removes it.
  await pipeline(bodyWithinLimits(c), form).finally(() => upload?.catch(noop));
  return upload;
}

/** Streams the form's `file` to disk, where it stays for as long as the work takes. Its route must be `streamed`. */
export function withUploadedFile<Result>(
  c: HttpContext,
  work: (file: UploadedFile | undefined, fields: FormFields) => Promise<Result>,
): Promise<Result> {
  const { platform } = c.var;
  requireRoom(platform, Number(c.req.header('content-length') ?? 0));
  return withScratchFile(platform.settings, async (path) => {
    const fields: FormFields = {};
    const file = await receive(c, path, fields).catch((error: unknown) => {
      const isDiskFault = error instanceof Error && 'syscall' in error;
      throw isDiskFault || error instanceof Refusal ? error : new Refusal('invalid', 'request_unreadable');
    });
    // React Native percent-encodes a part's file name, so the app sends the true one as a field.
    return work(file && { ...file, name: fields.fileName ?? file.name }, fields);
  });
}
