import type { PriceImportDetail } from '@tarazu/domain/imports';
import type { HttpContext } from '#platform/http';
import type { SourceFile } from '../drafts';

import { writeFile } from 'node:fs/promises';

import {
  bulkReportSchema,
  importAnswersSchema,
  nameChoicesSchema,
  priceImportDetailSchema,
  rateMessageSchema,
} from '@tarazu/domain/imports';
import { parseOrRefuse } from '@tarazu/domain/input';
import { translator } from '@tarazu/domain/languages';
import { withScratchFile } from '#platform/disk';
import {
  allow,
  createRouter,
  DONE,
  doneSchema,
  idParams,
  jsonBody,
  jsonReply,
  languageOf,
  route,
} from '#platform/http';
import { allowAuthor } from '../authors';
import { answerDraft, chooseNames, createDraft, discardDraft } from '../drafts';
import { examineFile } from '../examine';
import { importFile, typedAnswersSchema } from '../importFile';
import { getImport } from '../records';
import { requestSave, requestUndo } from '../saving/queue';
import { allowUpload, requireRightToCreate, uploadBody, withUpload } from './upload';

const importReply = jsonReply(priceImportDetailSchema);

function current(c: HttpContext, id: string): Promise<PriceImportDetail> {
  return getImport(c.var.platform.db, id, languageOf(c));
}

async function startDraft(c: HttpContext, file: SourceFile): Promise<PriceImportDetail> {
  const { platform, user } = c.var;
  return current(c, await createDraft(platform, file, await examineFile(platform, file.path, {}, user.mandiLimit)));
}

export const changeRoutes = createRouter()
  .openapi(
    route('post', '/prices/bulk', allowUpload, {
      summary: 'Import a price file in one step',
      request: { body: uploadBody(Object.keys(typedAnswersSchema.shape)) },
      responses: jsonReply(bulkReportSchema),
    }),
    async (c) => {
      const report = await withUpload(c, async (file, fields) => {
        const options = parseOrRefuse(typedAnswersSchema, fields);
        await c.var.rules.amendInput(c, options);
        requireRightToCreate(c.var.user, options);
        return importFile(c.var.platform, file, {
          ...options,
          language: languageOf(c),
          mandiLimit: c.var.user.mandiLimit,
        });
      });
      return c.json(report, 200);
    },
  )
  .openapi(
    route('post', '/imports', allowUpload, {
      summary: 'Upload a price file as a draft, to answer for and preview',
      request: { body: uploadBody() },
      responses: importReply,
    }),
    async (c) => c.json(await withUpload(c, (file) => startDraft(c, file)), 200),
  )
  .openapi(
    route('post', '/imports/messages', allow('reporter'), {
      summary: 'Paste a rate message as a draft, to answer for and preview',
      request: { body: jsonBody(rateMessageSchema) },
      responses: importReply,
    }),
    async (c) => {
      const draft = await withScratchFile(c.var.platform.settings, async (path) => {
        await writeFile(path, c.req.valid('json').text);
        return startDraft(c, { path, name: translator(languageOf(c))('fileShapes.pasted'), authorId: c.var.user.id });
      });
      return c.json(draft, 200);
    },
  )
  .openapi(
    route('patch', '/imports/{id}', allowAuthor, {
      summary: 'Add to the answers of a draft and preview it again',
      request: { params: idParams, body: jsonBody(importAnswersSchema) },
      responses: importReply,
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      const answers = c.req.valid('json');
      requireRightToCreate(c.var.user, answers);
      await answerDraft(c.var.platform, id, answers);
      return c.json(await current(c, id), 200);
    },
  )
  .openapi(
    route('post', '/imports/{id}/names', allow('analyst'), {
      summary: 'Map or skip unknown names, for this file and later ones',
      request: { params: idParams, body: jsonBody(nameChoicesSchema) },
      responses: importReply,
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      await chooseNames(c.var.platform, id, c.req.valid('json').choices);
      return c.json(await current(c, id), 200);
    },
  )
  .openapi(
    route('post', '/imports/{id}/save', allowAuthor, {
      summary: 'Start saving a draft',
      request: { params: idParams },
      responses: importReply,
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      await requestSave(c.var.platform, id, c.var.user.id);
      return c.json(await current(c, id), 200);
    },
  )
  .openapi(
    route('post', '/imports/{id}/undo', allowAuthor, {
      summary: 'Start undoing a saved import',
      request: { params: idParams },
      responses: importReply,
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      await requestUndo(c.var.platform, id, c.var.user);
      return c.json(await current(c, id), 200);
    },
  )
  .openapi(
    route('delete', '/imports/{id}', allowAuthor, {
      summary: 'Discard a draft',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await discardDraft(c.var.platform, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );
