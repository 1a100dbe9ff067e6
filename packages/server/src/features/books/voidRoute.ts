import type { Kind } from '@tarazu/domain/books';

import { bookChoiceSchema, headSchema, versionedSchema } from '@tarazu/domain/books';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { openBook } from './access';
import { inRupees, writtenRecord } from './queries';
import { writeBook } from './writing';

/** `POST <path>/{id}/void`, for a kind whose reply is the bare record. */
export function voidRoute(path: string, kind: Kind, summary: string): ReturnType<typeof createRouter> {
  const replySchema = headSchema.extend(kind.content.shape) as typeof headSchema;
  return createRouter().openapi(
    route('post', `${path}/{id}/void`, allow('signed_in'), {
      summary,
      request: { params: idParams, query: bookChoiceSchema, body: jsonBody(versionedSchema) },
      responses: jsonReply(replySchema),
    }),
    async (c) => {
      const [{ id }, { changeId, version }] = [c.req.valid('param'), c.req.valid('json')];
      const book = await openBook(c);
      await writeBook(book, [{ action: 'void', kind: kind.name, id, version }], changeId);
      return c.json(inRupees(await writtenRecord(book, kind, id)), 200);
    },
  );
}
