import contentDisposition from 'content-disposition';
import * as z from 'zod';

import { idField, textField } from '@tarazu/domain/input';
import { DOCUMENT_TYPES, MAX_DOCUMENT_BYTES, tradeDocumentSchema } from '@tarazu/domain/trades';
import {
  allow,
  BINARY,
  createRouter,
  DONE,
  doneSchema,
  fileField,
  idParams,
  jsonReply,
  multipartBody,
  route,
} from '#platform/http';
import { idempotencyHeaders } from '../idempotency';
import { openDocument } from './reading';
import { addDocument, removeDocument } from './uploading';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const fileKeyParams = z.object({ fileKey: idField });

const uploadSchema = z.object({
  file: fileField,
  fileName: textField(1000).min(1).optional().describe("Replaces the part's own name, which some clients mangle."),
});

const allowUpload = allow('signed_in', {
  maxBodyBytes: MAX_DOCUMENT_BYTES + MULTIPART_OVERHEAD_BYTES,
  tooLarge: 'document_too_large',
});

export const documentRoutes = createRouter()
  .openapi(
    route('post', '/trades/{id}/documents', allowUpload, {
      summary: 'Attach a PDF, JPG or PNG of up to 10 MB',
      request: {
        params: idParams,
        headers: idempotencyHeaders,
        body: multipartBody(uploadSchema),
      },
      responses: jsonReply(tradeDocumentSchema),
    }),
    async (c) => {
      const upload = {
        ...c.req.valid('form'),
        tradeId: c.req.valid('param').id,
        idempotencyKey: c.req.valid('header')['idempotency-key'],
      };
      return c.json(await addDocument(c.var.platform, c.var.user, upload), 200);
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
