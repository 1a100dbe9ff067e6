import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type {
  FileName,
  ImportAnswers,
  ListedOutcome,
  ListedRow,
  MissingMandisPage,
  MissingMandisQuery,
  NameChoice,
  PriceImport,
  PriceImportDetail,
  RateMessage,
} from '@tarazu/domain/imports';
import type { PagedQuery, Query } from '#api';
import type { ServerFile } from '#platform/share';

import { useInfiniteQuery, useMutation, useMutationState, useQuery } from '@tanstack/react-query';

import { CSV_MIME_TYPE } from '@tarazu/domain/csv';
import { BUSY_STATUSES } from '@tarazu/domain/imports';
import { api, fetchWithin, invalidate, json, queryClient, upload, useApiPages, write } from '#api';
import { DESK_KEY } from './desk';

const importApi = api.imports[':id'];

/** The lists: past imports, and each import's rows and names. */
const LISTS = 'imports';
const POLL_MS = 1000;

const importKey = (id: string): string[] => ['import', id];

/** An answer has the whole file read again, which for a million rows takes a while. */
const patiently = { fetch: fetchWithin(5 * 60_000) };

function isBusy(record: PriceImport | undefined): boolean {
  return !!record && BUSY_STATUSES.includes(record.status);
}

export function useImports(): PagedQuery<PriceImport> {
  const pollEvery = (imports: PriceImport[]): number | false => imports.some(isBusy) && 2 * POLL_MS;
  return useApiPages([LISTS, 'past'], api.imports.$get, { query: {} }, { pollEvery });
}

export function useImport(id: string): Query<PriceImportDetail> {
  return useQuery({
    queryKey: importKey(id),
    async queryFn({ signal }) {
      const wasBusy = isBusy(queryClient.getQueryData(importKey(id)));
      const record = await json(importApi.$get({ param: { id } }, { init: { signal } }));
      // A save or an undo has just ended, so any screen may be showing old prices.
      if (wasBusy && !isBusy(record)) void queryClient.invalidateQueries({ fetchStatus: 'idle' });
      return record;
    },
    refetchInterval: ({ state }) => isBusy(state.data) && POLL_MS,
  });
}

export function useImportRows(id: string, outcome: ListedOutcome): PagedQuery<ListedRow> {
  return useApiPages([LISTS, id, 'rows', outcome], importApi.rows.$get, { param: { id }, query: { outcome } });
}

export function rejectedRowsFile({ id, fileName }: PriceImport): ServerFile {
  const name = `${fileName.replace(/\.\w+$/, '')}-rejected.csv`;
  return { name, mimeType: CSV_MIME_TYPE, path: `/imports/${id}/rejected.csv` };
}

export function useImportNames(id: string, group?: 'unknown' | 'remembered'): PagedQuery<FileName> {
  return useApiPages([LISTS, id, 'names', group], importApi.names.$get, { param: { id }, query: { group } });
}

export function useMissingMandis(
  filter: Partial<MissingMandisQuery>,
): UseInfiniteQueryResult<InfiniteData<MissingMandisPage>> {
  return useInfiniteQuery({
    queryKey: [...DESK_KEY, 'missing', filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      json(api['missing-mandis'].$get({ query: { ...filter, cursor } }, { init: { signal } })),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
}

export const discardImport = write([[LISTS]], (id: string) => importApi.$delete({ param: { id } }));

function showImport(record: PriceImportDetail): Promise<void> {
  queryClient.setQueryData(importKey(record.id), record);
  return invalidate([LISTS]);
}

/** Gives the new draft's id. */
export async function uploadImport(sending: Omit<Parameters<typeof upload>[0], 'path'>): Promise<string> {
  const record = await upload<PriceImportDetail>({ ...sending, path: '/imports' });
  void showImport(record);
  return record.id;
}

export async function pasteRateMessage(message: RateMessage): Promise<string> {
  const record = await json(api.imports.messages.$post({ json: message }));
  void showImport(record);
  return record.id;
}

export async function answerImport(id: string, answers: ImportAnswers): Promise<void> {
  await showImport(await json(importApi.$patch({ param: { id }, json: answers }, patiently)));
}

export interface DraftAnswers {
  /** With the changes that are still on their way, so that a switch moves at once. */
  answers: ImportAnswers;
  answer: (change: ImportAnswers) => void;
  isSending: boolean;
}

export function useDraftAnswers({ id, answers }: PriceImportDetail, onError: (error: Error) => void): DraftAnswers {
  const mutationKey = ['answers', id];
  const { mutate } = useMutation({
    mutationKey,
    // One after the other, so that the last tap has the last word.
    scope: { id },
    mutationFn: (change: ImportAnswers) => answerImport(id, change),
    onError,
  });
  const changes = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  return { answers: Object.assign({}, answers, ...changes), answer: mutate, isSending: changes.length > 0 };
}

export async function chooseNames(id: string, choices: NameChoice[]): Promise<void> {
  await showImport(await json(importApi.names.$post({ param: { id }, json: { choices } }, patiently)));
}

export async function startStep(id: string, step: 'save' | 'undo'): Promise<void> {
  // After a lost reply or a refusal, the import may no longer be as the screen shows it.
  const record = await json(importApi[step].$post({ param: { id } })).catch(async (error: unknown) => {
    await invalidate(importKey(id));
    throw error;
  });
  await showImport(record);
}
