import type { ErrorReply } from './errors';
import type { JsonReply } from './request';

import { chunk } from 'es-toolkit';

import { BATCH_ADDRESS, MAX_BATCH_READS } from '@tarazu/domain/live';
import { serverUrl } from '#platform/settings';
import { api } from './client';
import { ApiError } from './errors';
import { fetchWithin, json, UNCHANGED } from './request';

interface Reply {
  status: number;
  etag?: string | null;
  body?: unknown;
}

interface Read {
  address: string;
  etag: string;
  signal?: AbortSignal;
  settle: (reply: Promise<Reply>) => void;
}

const waiting: Read[] = [];

async function sendAlone({ address, etag, signal }: Read): Promise<Reply> {
  const headers = etag ? { 'if-none-match': etag } : undefined;
  const response = await fetchWithin()(serverUrl + address, { method: 'GET', headers, signal });
  const { status } = response;
  return { status, etag: response.headers.get('etag'), body: status !== UNCHANGED && (await json(response)) };
}

async function send(reads: Read[]): Promise<Reply[]> {
  if (reads.length === 1) return Promise.all(reads.map(sendAlone));
  const query = { read: reads.map(({ address }) => address), etag: reads.map(({ etag }) => etag) };
  return (await json(api.batch.$get({ query }))).replies;
}

function sendWaiting(): void {
  // Nobody waits for a cancelled query.
  const wanted = waiting.splice(0).filter(({ signal }) => !signal?.aborted);
  for (const reads of chunk(wanted, MAX_BATCH_READS)) {
    const replies = send(reads);
    reads.forEach(({ settle }, index) => settle(replies.then((all) => all[index] as Reply)));
  }
}

/** The data carries its own ETag, so the two are kept and dropped together. */
async function readInTurn(address: string, signal?: AbortSignal, held?: unknown): Promise<JsonReply<unknown>> {
  const { status, etag, body } = await new Promise<Reply>((settle) => {
    const read = { address, signal, settle, etag: (held as Partial<Reply> | undefined)?.etag ?? '' };
    if (waiting.push(read) === 1) setTimeout(sendWaiting, 0);
  });
  if (status >= 400) throw new ApiError(status, body as ErrorReply);
  return { json: async () => (status === UNCHANGED ? held : { ...(body as object), ...(etag && { etag }) }) };
}

export interface ReadOptions {
  fetch: typeof fetch;
}

/**
 * The options for a query's `$get`. Reads of `BATCH_PATHS` that are asked for in the same moment travel as one request,
 * and resolve to `held`, the data from last time, if that has not changed.
 */
export function batched(signal?: AbortSignal, held?: unknown): ReadOptions {
  return {
    fetch(url: RequestInfo | URL, init?: RequestInit) {
      const address = String(url).slice(serverUrl.length);
      if (!BATCH_ADDRESS.test(address)) return fetchWithin()(url, { ...init, signal });
      return readInTurn(address, signal, held) as Promise<Response>;
    },
  };
}
