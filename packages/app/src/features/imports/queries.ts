import type { UseQueryResult } from '@tanstack/react-query';
import type { ImportAnswers, NameChoice, PriceImport, PriceImportDetail } from '@tarazu/domain/imports';

import { useQuery } from '@tanstack/react-query';

import { BUSY_STATUSES } from '@tarazu/domain/imports';
import { api, fetchWithin, invalidate, json, queryClient } from '#api';

export const importApi = api.imports[':id'];

/** The lists: past imports, and each import's rows and names. */
export const IMPORTS_KEY = ['imports'];
export const POLL_MS = 1000;

const importKey = (id: string): string[] => ['import', id];

/** An answer has the whole file read again, which for a million rows takes a while. */
const patiently = { fetch: fetchWithin(5 * 60_000) };

export function isBusy(record: PriceImport | undefined): boolean {
  return !!record && BUSY_STATUSES.includes(record.status);
}

export function useImport(id: string): UseQueryResult<PriceImportDetail> {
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

export async function showImport(record: PriceImportDetail): Promise<void> {
  queryClient.setQueryData(importKey(record.id), record);
  await invalidate(IMPORTS_KEY);
}

export async function answerImport(id: string, answers: ImportAnswers): Promise<void> {
  await showImport(await json(importApi.$patch({ param: { id }, json: answers }, patiently)));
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
