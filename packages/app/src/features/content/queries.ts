import type { UseQueryResult } from '@tanstack/react-query';
import type {
  Analysis,
  AnalysisKind,
  AnalysisTeaser,
  ForecastTeaser,
  NewsCategory,
  Post,
  PostTeaser,
  TrackRecord,
} from '@tarazu/domain/content';
import type { Language } from '@tarazu/domain/format';
import type { PagedQuery } from '#api';

import { skipToken, useQuery } from '@tanstack/react-query';

import { hasHorizonPassed } from '@tarazu/domain/content';
import { api, invalidate, json, persisted, usePagedQuery } from '#api';

/** Every query of this feature starts with it. */
export const CONTENT_KEY = ['content'];

export function refreshContent(): Promise<void> {
  return invalidate(CONTENT_KEY);
}

export function useNews(filter: { category?: NewsCategory; language: Language }): PagedQuery<PostTeaser> {
  return usePagedQuery({
    queryKey: [...CONTENT_KEY, 'news', filter],
    fetchPage: (cursor, signal) => json(api.news.$get({ query: { ...filter, cursor } }, { init: { signal } })),
    persist: true,
  });
}

export function usePost(id: string | undefined): UseQueryResult<Post> {
  return useQuery({
    ...persisted,
    queryKey: [...CONTENT_KEY, 'post', id],
    queryFn: id ? () => json(api.news[':id'].$get({ param: { id } })) : skipToken,
    staleTime: 0,
  });
}

export function useAnalyses(filter: {
  kind: AnalysisKind;
  commodityId?: string;
  limit?: number;
}): PagedQuery<AnalysisTeaser> {
  return usePagedQuery({
    queryKey: [...CONTENT_KEY, 'analyses', filter],
    fetchPage: (cursor, signal) => json(api.analyses.$get({ query: { ...filter, cursor } }, { init: { signal } })),
    persist: true,
  });
}

export function useAnalysis(id: string | undefined): UseQueryResult<Analysis> {
  return useQuery({
    ...persisted,
    queryKey: [...CONTENT_KEY, 'analysis', id],
    queryFn: id ? () => json(api.analyses[':id'].$get({ param: { id } })) : skipToken,
    staleTime: 0,
  });
}

export function useLatestForecast(commodityId: string): UseQueryResult<ForecastTeaser | null> {
  return useQuery({
    ...persisted,
    queryKey: [...CONTENT_KEY, 'latestForecast', commodityId],
    queryFn: async () => (await json(api.commodities[':id'].forecast.$get({ param: { id: commodityId } }))).forecast,
  });
}

/** The copy on the device may be weeks old, so the device's clock is asked too. */
export function hasEnded(forecast: ForecastTeaser): boolean {
  return forecast.horizonPassed || hasHorizonPassed(forecast.dueOn, new Date());
}

/** The latest forecast, for as long as it is running. */
export function useCurrentForecast(commodityId: string): ForecastTeaser | undefined {
  const forecast = useLatestForecast(commodityId).data;
  return forecast && !hasEnded(forecast) ? forecast : undefined;
}

export function useTrackRecord(commodityId: string | undefined): UseQueryResult<TrackRecord> {
  return useQuery({
    ...persisted,
    queryKey: [...CONTENT_KEY, 'record', commodityId ?? null],
    queryFn: () => json(api.forecasts.record.$get({ query: { commodityId } })),
  });
}
