import * as z from 'zod/mini';

import { newId } from '#platform/ids';
import { userStore } from '#state';

/** Past this, the same words are a new request and not a retry. */
const RETRY_WINDOW_MS = 6 * 60 * 60_000;

/** Requests that the server may have applied although no reply came. They outlast a restart, as a draft does. */
const $unanswered = userStore('unansweredTradeRequests', {
  schema: z.array(z.object({ request: z.string(), key: z.string(), sentAt: z.number() })),
  initial: [],
});

/** Sending the same request again after a lost reply reuses its key, so it is never applied twice. */
export async function sendOnce<Reply>(
  content: object,
  send: (header: { 'idempotency-key': string }) => Promise<Reply>,
): Promise<Reply> {
  const request = JSON.stringify(content);
  const recent = $unanswered.get().filter(({ sentAt }) => Date.now() - sentAt < RETRY_WINDOW_MS);
  const earlier = recent.find((attempt) => attempt.request === request);
  const key = earlier?.key ?? newId();
  if (!earlier) $unanswered.set([...recent, { request, key, sentAt: Date.now() }]);

  const reply = await send({ 'idempotency-key': key });
  $unanswered.set($unanswered.get().filter((attempt) => attempt.key !== key));
  return reply;
}
