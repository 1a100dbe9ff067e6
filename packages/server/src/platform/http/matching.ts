import type { Result } from 'hono/router';

import { TrieRouter } from 'hono/router/trie-router';
import { LRUCache } from 'lru-cache';

const MAX_KEPT_CHARACTERS = 100_000;

/**
 * Hono's quick router refuses paths that overlap as ours do, and walking its trie is a twelfth of a price request. Most
 * requests are for a few paths, so their matches are kept.
 */
export class RememberingRouter<Handler> extends TrieRouter<Handler> {
  private readonly matches = new LRUCache<string, Result<Handler>>({
    maxSize: MAX_KEPT_CHARACTERS,
    sizeCalculation: (_, key) => key.length,
  });

  override match(method: string, path: string): Result<Handler> {
    const key = method + path;
    let found = this.matches.get(key);
    if (!found) this.matches.set(key, (found = super.match(method, path)));
    return found;
  }
}
