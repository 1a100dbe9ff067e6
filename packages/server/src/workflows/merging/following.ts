import type { Platform } from '#platform';
import type { HttpContext } from '#platform/http';

import { isPlainObject } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { perPlatform } from '#platform';
import { merges } from '#schema/desk';

/** How long a process may take to learn of another's merge. Asking at every request would slow them all. */
const FRESH_MS = 1000;
const ALL = 'all';
const ID_FIELD = /^id$|Ids?$/;

const successorsOf = perPlatform(
  ({ db }) =>
    new LRUCache<typeof ALL, Map<string, string>>({
      max: 1,
      ttl: FRESH_MS,
      ignoreFetchAbort: true,
      fetchMethod: async () => new Map((await db.select().from(merges)).map(({ fromId, intoId }) => [fromId, intoId])),
    }),
);

export function forgetSuccessors(platform: Platform): void {
  successorsOf(platform).clear();
}

function replaceIds(input: unknown, follow: (id: unknown) => unknown): void {
  if (Array.isArray(input)) for (const item of input) replaceIds(item, follow);
  if (!isPlainObject(input)) return;
  for (const [field, value] of Object.entries(input)) {
    if (ID_FIELD.test(field)) input[field] = Array.isArray(value) ? value.map(follow) : follow(value);
    else replaceIds(value, follow);
  }
}

function putKeptIds(c: HttpContext, input: unknown, successors: Map<string, string>): undefined {
  if (successors.size === 0) return;
  replaceIds(input, (id) => {
    const keptId = typeof id === 'string' && successors.get(id);
    if (!keptId) return id;
    // Replies are stored by address, and one may have been stored for the old id before this process knew.
    c.env.incoming.url = c.env.incoming.url?.replace(id, keptId);
    return keptId;
  });
}

/** Links, saved filters and unsent forms outlive a merge, so every route is given the kept id for the merged one. */
export function followMerges(c: HttpContext, input: unknown): Promise<void> | undefined {
  const cache = successorsOf(c.get('platform'));
  const known = cache.get(ALL);
  return known ? putKeptIds(c, input, known) : cache.forceFetch(ALL).then((read) => putKeptIds(c, input, read));
}
