import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { Legal } from '@tarazu/domain/accounts';
import type { DataDownloadRoutes, DeletionRoutes } from '@tarazu/server/routes';
import type { ShareOutcome } from '../../platform/share';

import { useQuery } from '@tanstack/react-query';
import { hc } from 'hono/client';

import { dayInIndia } from '@tarazu/domain/days';
import { accountsApi, connection, fetchWithin, json, persisted } from '../../api';
import { useLanguage, useT } from '../../i18n';
import { shareFile } from '../../platform/share';
import { toast, useAction } from '../../ui';

const LEGAL_FRESH_MS = 3_600_000;
const DOWNLOAD_WAIT_MS = 300_000;

export const deletionApi = hc<DeletionRoutes>(...connection);
const dataDownloadApi = hc<DataDownloadRoutes>(...connection);

export function useLegal(): UseQueryResult<Legal> {
  const language = useLanguage();
  return useQuery({
    ...persisted,
    queryKey: ['legal', language],
    queryFn: ({ signal }) => json(accountsApi.legal.$get({ query: { language } }, { init: { signal } })),
    staleTime: LEGAL_FRESH_MS,
  });
}

export function useDataDownload(): UseMutationResult<ShareOutcome, Error, void> {
  const t = useT();
  return useAction({
    async run() {
      const reply = await dataDownloadApi.me.data.$get(undefined, { fetch: fetchWithin(DOWNLOAD_WAIT_MS) });
      return shareFile({
        name: `tarazu-my-data-${dayInIndia(new Date())}.json`,
        mimeType: 'application/json',
        text: await reply.text(),
      });
    },
    onSuccess: (outcome) => outcome === 'downloaded' && toast.success(t('profile.downloaded')),
  });
}
