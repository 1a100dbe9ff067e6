import type { HindiCorrection, HindiNameEntry, HindiNamesQuery, JoinStatus, MandiJoin } from '@tarazu/domain/catalogue';
import type { PagedQuery } from '#api';

import { ALL_QUERIES, api, fetchWithin, json, useApiPages, write } from '#api';

const JOINS = 'mandi-joins';
/** Years of prices may move. */
const patiently = { fetch: fetchWithin(5 * 60_000) };

export type HindiNamesFilter = Omit<HindiNamesQuery, 'limit' | 'cursor'>;

export function useMandiJoins(status: JoinStatus): PagedQuery<MandiJoin> {
  return useApiPages([JOINS, status], api['mandi-joins'].$get, { query: { status } });
}

export const confirmJoin = write([[JOINS]], ({ id }: MandiJoin) =>
  api['mandi-joins'][':id'].confirm.$post({ param: { id } }),
);

export const takeJoinBack = write([ALL_QUERIES], ({ id }: MandiJoin) =>
  api['mandi-joins'][':id'].separate.$post({ param: { id } }, patiently),
);

export function useHindiNames(query: HindiNamesFilter): PagedQuery<HindiNameEntry> {
  return useApiPages(['hindi-names', query], api['hindi-names'].$get, { query });
}

export const correctHindiNames = write([ALL_QUERIES], (corrections: { names: HindiCorrection[] }) =>
  api['hindi-names'].$patch({ json: corrections }),
);

export const referToAdmins = write([], (id: string) => api.imports[':id'].referral.$post({ param: { id } }));

export const draftUnknownRows = write([ALL_QUERIES], (id: string) =>
  json(api.imports[':id']['unknown-rows'].$post({ param: { id } }, patiently)),
);
