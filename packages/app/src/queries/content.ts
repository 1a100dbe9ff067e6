import type {
  AnalysesQuery,
  Analysis,
  AnalysisKind,
  AnalysisTeaser,
  ForecastTeaser,
  newAnalysisSchema,
  NewPost,
  NewsQuery,
  Post,
  PostTeaser,
  TrackRecord,
} from '@tarazu/domain/content';
import type { Outlook } from '@tarazu/domain/outlooks';
import type { PriceSelection } from '@tarazu/domain/prices';
import type * as z from 'zod';
import type { PagedQuery, Query } from '#api';

import { hasHorizonPassed } from '@tarazu/domain/content';
import { wholeRupees } from '@tarazu/domain/money';
import { api, invalidate, persisted, useApiPages, useApiQuery, write } from '#api';

const CONTENT = 'content';
const postApi = api.news[':id'];
const analysisApi = api.analyses[':id'];
const commodityApi = api.commodities[':id'];

export function refreshContent(): Promise<void> {
  return invalidate([CONTENT]);
}

/** It holds an id, and posting an id that exists edits it. */
export async function saveWriting(writing: NewPost | z.input<typeof newAnalysisSchema>): Promise<void> {
  const saving = 'kind' in writing ? api.analyses.$post({ json: writing }) : api.news.$post({ json: writing });
  // After a refusal too, since the editor then shows what a colleague has saved.
  await saving.finally(() => void refreshContent());
}

export const togglePublished = write([[CONTENT]], (saved: Post | Analysis): Promise<unknown> =>
  ('kind' in saved ? analysisApi : postApi).$patch({ param: { id: saved.id }, json: { published: !saved.published } }),
);

export function useNews(query: Pick<NewsQuery, 'category' | 'language'>): PagedQuery<PostTeaser> {
  return useApiPages([CONTENT, 'news', query], api.news.$get, { query }, { persist: true });
}

export function useStaffNews(): PagedQuery<PostTeaser> {
  return useApiPages([CONTENT, 'staffNews'], api.staff.news.$get, { query: {} });
}

export function usePost(id = ''): Query<Post> {
  const options = { ...persisted, enabled: !!id, staleTime: 0 };
  return useApiQuery([CONTENT, 'post', id], postApi.$get, { param: { id } }, options);
}

export function useAnalyses(query: Partial<AnalysesQuery>): PagedQuery<AnalysisTeaser> {
  return useApiPages([CONTENT, 'analyses', query], api.analyses.$get, { query }, { persist: true });
}

export function useStaffAnalyses(kind: AnalysisKind): PagedQuery<AnalysisTeaser> {
  return useApiPages([CONTENT, 'staffAnalyses', kind], api.staff.analyses.$get, { query: { kind } });
}

export function useAnalysis(id = ''): Query<Analysis> {
  const options = { ...persisted, enabled: !!id, staleTime: 0 };
  return useApiQuery([CONTENT, 'analysis', id], analysisApi.$get, { param: { id } }, options);
}

export function useLatestForecast(id: string): Query<ForecastTeaser | null> {
  const options = { ...persisted, select: (reply: { forecast: ForecastTeaser | null }) => reply.forecast };
  return useApiQuery([CONTENT, 'forecast', id], commodityApi.forecast.$get, { param: { id } }, options);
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

export function useTrackRecord(commodityId: string | undefined): Query<TrackRecord> {
  return useApiQuery(
    [CONTENT, 'record', commodityId],
    api.forecasts.record.$get,
    { query: { commodityId } },
    persisted,
  );
}

/** Paise would claim a precision that no outlook has. */
function withoutPaise({ items }: { items: Outlook[] }): Outlook[] {
  return items.map((outlook) => ({
    ...outlook,
    low: wholeRupees(outlook.low, Math.floor),
    middle: outlook.modelled ? wholeRupees(outlook.middle) : outlook.middle,
    high: wholeRupees(outlook.high, Math.ceil),
  }));
}

export function useOutlooks({ commodityId: id, mandiId, variety }: PriceSelection): Query<Outlook[]> {
  const args = { param: { id }, query: { mandiId, variety } };
  const options = { ...persisted, select: withoutPaise };
  return useApiQuery([CONTENT, 'outlooks', args], commodityApi.outlooks.$get, args, options);
}
