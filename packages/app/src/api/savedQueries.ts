import type { QueryCacheNotifyEvent } from '@tanstack/react-query';

import { isPlainObject, noop } from 'es-toolkit';
import * as v from 'valibot';

import { bulkStorage } from '#platform/storage';
import { $session, parseJson } from '#state';
import { isRefused } from './errors';
import { persisted, queryClient } from './queries';

/** Raise it when a persisted reply changes shape. Copies of another version are dropped. */
const VERSION = 2;
const ROOT = 'queries/';

// All of it is read before the first screen, so it has to stay small.
export const MAX_SAVED_QUERIES = 150;
const MAX_SAVED_CHARACTERS = 3_000_000;
const MAX_SAVED_PAGES = 4;

const savedQuerySchema = v.object({ queryKey: v.array(v.unknown()), data: v.unknown(), updatedAt: v.number() });
type SavedQuery = v.InferOutput<typeof savedQuerySchema>;

function currentFolder(): string | undefined {
  const userId = $session.get()?.user.id;
  return userId && `${ROOT}${VERSION}/${userId}/`;
}

function firstPages(data: unknown): unknown {
  if (!isPlainObject(data) || !Array.isArray(data.pageParams)) return data;
  return { pages: data.pages.slice(0, MAX_SAVED_PAGES), pageParams: data.pageParams.slice(0, MAX_SAVED_PAGES) };
}

/** Each query has its own record, so that a fetch costs one small write. */
async function mirror(event: QueryCacheNotifyEvent): Promise<void> {
  const folder = currentFolder();
  const { meta, queryHash, queryKey, state } = event.query;
  if (!folder || !meta?.persisted) return;

  const action = event.type === 'updated' ? event.action : undefined;
  if (action?.type === 'success') {
    const saved: SavedQuery = { queryKey, data: firstPages(state.data), updatedAt: state.dataUpdatedAt };
    await bulkStorage.set(folder + queryHash, JSON.stringify(saved));
  } else if (event.type === 'removed' || (action?.type === 'error' && isRefused(action.error))) {
    await bulkStorage.remove(folder + queryHash);
  }
}

async function eraseExcept(keptKeys: Set<string>, keys: string[]): Promise<void> {
  await Promise.all(keys.filter((key) => !keptKeys.has(key)).map((key) => bulkStorage.remove(key)));
}

async function readNewestFirst(keys: string[]): Promise<(SavedQuery & { key: string; size: number })[]> {
  const records = await Promise.all(
    keys.map(async (key) => {
      const text = (await bulkStorage.get(key)) ?? '';
      const saved = parseJson(savedQuerySchema, text);
      return saved ? [{ ...saved, key, size: text.length }] : [];
    }),
  );
  return records.flat().sort((first, second) => second.updatedAt - first.updatedAt);
}

/** Fills the cache with the signed-in user's most recent data, however old, and erases all else. */
export async function restoreQueries(): Promise<void> {
  const folder = currentFolder();
  const keys = await bulkStorage.keys(ROOT);
  const records = await readNewestFirst(keys.filter((key) => folder && key.startsWith(folder)));

  const keptKeys = new Set<string>();
  let room = MAX_SAVED_CHARACTERS;
  for (const { key, size, queryKey, data, updatedAt } of records.slice(0, MAX_SAVED_QUERIES)) {
    if (size > room) continue;
    room -= size;
    keptKeys.add(key);
    const options = { ...persisted, queryKey, initialData: data, initialDataUpdatedAt: updatedAt };
    queryClient.getQueryCache().build(queryClient, options).invalidate();
  }
  eraseExcept(keptKeys, keys).catch(noop);
}

// On a full device the app goes on working, online.
queryClient.getQueryCache().subscribe((event) => void mirror(event).catch(noop));

$session.listen((session, previous) => {
  if (!previous || session?.user.id === previous.user.id) return;
  queryClient.clear();
  bulkStorage
    .keys(ROOT)
    .then((keys) => eraseExcept(new Set(), keys))
    .catch(noop);
});
