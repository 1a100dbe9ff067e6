import * as z from 'zod';

import { parseJson, userStore } from '#state';

/** One try at sending an offer or a message. */
const attemptSchema = z.object({
  key: z.string(),
  tradeId: z.string(),
  input: z.record(z.string(), z.unknown()),
  sentAt: z.number(),
});

const firstEntrySchema = z.object({ param: z.object({ id: z.string() }), json: attemptSchema.shape.input });

const fromFirstRelease = z
  .array(z.object({ request: z.string(), key: z.string(), sentAt: z.number() }))
  .transform((attempts) => ({
    draftKey: attempts.filter(({ request }) => request.startsWith('{"side"')).at(-1)?.key ?? null,
    entries: attempts.flatMap(({ request, ...attempt }) => {
      const entry = parseJson(firstEntrySchema, request);
      return entry ? { ...attempt, tradeId: entry.param.id, input: entry.json } : [];
    }),
  }));

/** The idempotency keys of requests that the server may have stored although no reply came. */
export const $unanswered = userStore('unansweredTradeRequests', {
  schema: z.object({ draftKey: z.string().nullable(), entries: z.array(attemptSchema) }),
  initial: { draftKey: null, entries: [] },
  upgrades: [fromFirstRelease],
});
