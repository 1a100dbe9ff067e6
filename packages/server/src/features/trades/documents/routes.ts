import type { RateLimit } from '#platform/limits';

import contentDisposition from 'content-disposition';
import * as z from 'zod';

import { idField } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { DOCUMENT_TYPES, MAX_DOCUMENT_BYTES, MAX_UPLOADS_PER_DAY, tradeDocumentSchema } from '@tarazu/domain/trades';
import {
  allow,
  BINARY,
  createRouter,
  DONE,
  doneSchema,
  idParams,
  jsonReply,
  route,
  uploadBody,
  withUploadedFile,
} from '#platform/http';
import { idempotencyHeaders } from '../idempotency';
import { openDocument } from './reading';
import { addDocument, removeDocument } from './uploading';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const UPLOADS: RateLimit = { name: 'uploads', times: MAX_UPLOADS_PER_DAY, perMinutes: 24 * 60 };

const fileKeyParams = z.object({ fileKey: idField });

const allowUpload = allow('signed_in', {
  maxBodyBytes: MAX_DOCUMENT_BYTES + MULTIPART_OVERHEAD_BYTES,
  tooLarge: 'document_too_large',
  streamed: true,
});

export const documentRoutes = createRouter()
  .openapi(
    route('post', '/trades/{id}/documents', allowUpload, {
      summary: 'Attach a PDF, JPG or PNG of up to 10 MB',
      request: {
        params: idParams,
        query: z.object({ truckId: idField.optional().describe('Makes it a slip of that truck.') }),
        headers: idempotencyHeaders,
        body: uploadBody(),
      },
      responses: jsonReply(tradeDocumentSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const tradeId = c.req.valid('param').id;
      const idempotencyKey = c.req.valid('header')['idempotency-key'];
      await platform.limits.spend(UPLOADS, user.id);
      const document = await withUploadedFile(c, (file) => {
        if (!file) throw new Refusal('invalid', 'upload_file_missing', { field: 'file' });
        return addDocument(platform, user, { ...c.req.valid('query'), tradeId, file, idempotencyKey });
      });
      return c.json(document, 200);
    },
  )
  .openapi(
    route('get', '/documents/{fileKey}', allow('signed_in'), {
      summary: "A document's file",
      request: { params: fileKeyParams },
      responses: {
        200: {
          description: 'The file',
          content: Object.fromEntries(DOCUMENT_TYPES.map((type) => [type, { schema: BINARY }])),
        },
      },
    }),
    async (c) => {
      const document = await openDocument(c.var.platform, c.var.user, c.req.valid('param').fileKey);
      return c.body(document.content, 200, {
        'Content-Type': document.mimeType,
        'Content-Length': String(document.sizeBytes),
        'Content-Disposition': contentDisposition(document.fileName),
        'Cache-Control': 'private, no-store',
      });
    },
  )
  .openapi(
    route('delete', '/documents/{fileKey}', allow('signed_in'), {
      summary: 'Remove my document',
      request: { params: fileKeyParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await removeDocument(c.var.platform, c.var.user, c.req.valid('param').fileKey);
      return c.json(DONE, 200);
    },
  );
