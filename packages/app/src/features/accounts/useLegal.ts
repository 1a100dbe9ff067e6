import type { UseQueryResult } from '@tanstack/react-query';
import type { Legal } from '@tarazu/domain/accounts';

import { useQuery } from '@tanstack/react-query';

import { api, json, persisted } from '#api';
import { useLanguage } from '#i18n';

const LEGAL_FRESH_MS = 3_600_000;

export function useLegal(): UseQueryResult<Legal> {
  const language = useLanguage();
  return useQuery({
    ...persisted,
    queryKey: ['legal', language],
    queryFn: ({ signal }) => json(api.legal.$get({ query: { language } }, { init: { signal } })),
    staleTime: LEGAL_FRESH_MS,
  });
}
