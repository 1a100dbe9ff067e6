import { priceImportDetailSchema } from '@tarazu/domain/imports';
import { allow, createRouter, DONE, doneSchema, idParams, jsonReply, languageOf, route } from '#platform/http';
import { allowAuthor } from '../authors';
import { draftUnknownRows, referToAdmins } from '../names/referral';
import { getImport } from '../records';

export const referralRoutes = createRouter()
  .openapi(
    route('post', '/imports/{id}/referral', allowAuthor, {
      summary: "Send a file's unknown names to the admins",
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await platform.transaction((tx) => referToAdmins(platform, tx, c.req.valid('param').id, user.id));
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('post', '/imports/{id}/unknown-rows', allow('admin'), {
      summary: 'Make a draft that adds the unknown names of a saved file, with their rows',
      request: { params: idParams },
      responses: jsonReply(priceImportDetailSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const id = await draftUnknownRows(platform, c.req.valid('param').id, user.id);
      return c.json(await getImport(platform.db, id, languageOf(c)), 200);
    },
  );
