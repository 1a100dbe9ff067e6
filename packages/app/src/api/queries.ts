import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryResult,
  UseQueryOptions,
  UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@tarazu/domain/input';
import type { ReadOptions } from './batch';
import type { JsonReply } from './request';

import {
  focusManager,
  keepPreviousData,
  onlineManager,
  QueryClient,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { delay } from 'es-toolkit';

import { onForegroundChange } from '#platform/foreground';
import { $online } from '#platform/network';
import { batched } from './batch';
import { isRefused } from './errors';
import { json } from './request';

const FRESH_MS = 15_000;
const MAX_RETRIES = 2;
const REFETCH_WAIT_MS = 3000;

onlineManager.setEventListener((setOnline) => $online.subscribe(setOnline));
focusManager.setEventListener(onForegroundChange);

/** Holds one user's data at a time: see `savedQueries.ts`. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: FRESH_MS,
      refetchOnReconnect: 'always',
      retry: (failures, error) => failures < MAX_RETRIES && !isRefused(error),
    },
    // By default a write made offline would wait, and strike a deal hours later.
    mutations: { networkMode: 'always' },
  },
});

/** Spread into a query's options to keep its data on the device, so that it opens offline. */
export const persisted = { meta: { persisted: true }, gcTime: Infinity };

/** Every key starts with this one. */
export const ALL_QUERIES: QueryKey = [];

/** Refetches the queries whose keys start with these. It resolves when they are back, but waits only briefly. */
export async function invalidate(...keys: QueryKey[]): Promise<void> {
  const refetches = keys.map((queryKey) => queryClient.invalidateQueries({ queryKey }));
  await Promise.race([Promise.all(refetches), delay(REFETCH_WAIT_MS)]);
}

/** A request that changes something, with the queries that it outdates. */
export interface Write<Input = void, Result = unknown> {
  run: (input: Input) => Promise<Result>;
  invalidates: QueryKey[];
}

export function write<Result, Input = void>(
  invalidates: QueryKey[],
  run: (input: Input) => Promise<Result>,
): Write<Input, Result> {
  return { invalidates, run };
}

/** For a form's `onSubmit`. A write with no form is spread into `useAction`. */
export async function perform<Input, Result>(
  { run, invalidates }: Write<Input, Result>,
  input: NoInfer<Input>,
): Promise<Result> {
  const result = await run(input);
  await invalidate(...invalidates);
  return result;
}

export type Query<Data> = UseQueryResult<Data>;

/** `read` is a `$get` of the typed client. The key has to hold whatever varies in `args`. */
export function useApiQuery<Args, Body, Data = Body>(
  queryKey: QueryKey,
  read: (args: Args, options: ReadOptions) => Promise<JsonReply<Body>>,
  args: NoInfer<Args>,
  options?: Omit<UseQueryOptions<Body, Error, Data>, 'queryKey' | 'queryFn'>,
): Query<NoInfer<Data>> {
  return useQuery({
    ...options,
    queryKey,
    queryFn: ({ signal }) => json(read(args, batched(signal, queryClient.getQueryData(queryKey)))),
  });
}

/** A `select` for a list that comes whole. */
export const itemsOf = <Item>({ items }: { items: Item[] }): Item[] => items;

type FetchedPage<Item> = Page<Item> & { fetchedAt?: number };

/** Its `data` is the items of all the pages loaded so far, and `dataUpdatedAt` the time of the oldest of them. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  /** `held` is this page as it was last fetched. */
  fetchPage: (cursor: string | undefined, signal: AbortSignal, held?: Page<Item>) => Promise<Page<Item>>;
  persist?: boolean;
  /** Shows the previous key's items, with `isPlaceholderData` set, while the new ones load. */
  keepPrevious?: boolean;
  enabled?: boolean;
  staleTime?: number;
  /** How soon to fetch again, given the items so far. */
  pollEvery?: (items: Item[]) => number | false;
}

function allItems<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(itemsOf);
}

export function usePagedQuery<Item>({
  fetchPage,
  persist,
  keepPrevious,
  pollEvery,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  function heldPage(cursor: string | null): FetchedPage<Item> | undefined {
    const held = queryClient.getQueryData<InfiniteData<FetchedPage<Item>>>(options.queryKey);
    return held?.pages[held.pageParams.indexOf(cursor)];
  }
  const query = useInfiniteQuery({
    ...options,
    ...(persist && persisted),
    queryFn: async ({ pageParam, signal }): Promise<FetchedPage<Item>> => ({
      ...(await fetchPage(pageParam ?? undefined, signal, heldPage(pageParam))),
      fetchedAt: Date.now(),
    }),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    refetchInterval: pollEvery && (({ state }) => state.data && pollEvery(allItems(state.data))),
    select: allItems<Item>,
  });
  return { ...query, dataUpdatedAt: heldPage(null)?.fetchedAt ?? query.dataUpdatedAt };
}

export function useApiPages<Args extends { query: object }, Item>(
  queryKey: QueryKey,
  read: (args: Args, options: ReadOptions) => Promise<JsonReply<Page<Item>>>,
  args: NoInfer<Args>,
  options?: Omit<PagedQueryOptions<NoInfer<Item>>, 'queryKey' | 'fetchPage'>,
): PagedQuery<Item> {
  return usePagedQuery({
    ...options,
    queryKey,
    fetchPage: (cursor, signal, held) =>
      json(read({ ...args, query: { ...args.query, cursor } }, batched(signal, held))),
  });
}
