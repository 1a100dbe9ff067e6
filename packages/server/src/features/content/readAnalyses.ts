import type { AnalysesQuery, Analysis, AnalysisTeaser, CallField, ForecastTeaser } from '@tarazu/domain/content';
import type { Page } from '@tarazu/domain/input';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Caller } from '#platform/http';
import type { AnalysisRow } from '#schema/content';
import type { Words } from './writing';

import { and, desc, eq, getTableColumns, lt, or } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { isStaff } from '@tarazu/domain/accounts';
import { hasHorizonPassed, isCallLocked } from '@tarazu/domain/content';
import { dayInIndia } from '@tarazu/domain/days';
import { orNotFound } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { pagedByTime } from '#platform/http';
import { analyses } from '#schema/content';
import { toTeaser, toTeaserPage } from './writing';

type Audience = 'readers' | 'staff';

type TeaserRow = Omit<AnalysisRow, 'body'>;
type CallColumn = CallField | 'unit' | 'dueOn';
export type ForecastRow = TeaserRow & { [Column in CallColumn]: NonNullable<AnalysisRow[Column]> };

export const teaserColumns = omit(getTableColumns(analyses), ['body']);

// An unpublished forecast loses its words and keeps its figures, so that withdrawing one cannot hide a miss.
const VISIBLE = { readers: or(eq(analyses.published, true), eq(analyses.kind, 'forecast')), staff: undefined };
const NO_WORDS: Record<Words | 'summary', ''> = { title: '', summary: '', body: '' };

function asSeenBy<Row extends TeaserRow>(audience: Audience, row: Row): Row {
  return row.published || audience === 'staff' ? row : { ...row, ...NO_WORDS };
}

/** The table's check makes sure that a forecast has the whole of its call. */
export function isForecast<Row extends TeaserRow>(row: Row): row is Row & ForecastRow {
  return row.kind === 'forecast';
}

/** As `hasHorizonPassed`. */
export function isPastHorizon(now: Date): SQL {
  return lt(analyses.dueOn, dayInIndia(now));
}

function toForecastTeaser(row: ForecastRow, now: Date): ForecastTeaser {
  const { commodityId, forecastDirection, unit, horizonDays, dueOn, endLevel, inRange, actualDirection } = row;
  return {
    ...toTeaser(row),
    kind: 'forecast',
    commodityId,
    forecastDirection,
    forecastLow: toRupees(row.forecastLow),
    forecastHigh: toRupees(row.forecastHigh),
    unit,
    horizonDays,
    dueOn,
    horizonPassed: hasHorizonPassed(dueOn, now),
    callLocked: isCallLocked(row.publishedAt, now),
    startLevel: toRupees(row.startLevel),
    score: endLevel === null ? null : { endLevel: toRupees(endLevel), inRange: inRange === true, actualDirection },
  };
}

function toAnalysisTeaser(row: TeaserRow, now: Date): AnalysisTeaser {
  return isForecast(row)
    ? toForecastTeaser(row, now)
    : { ...toTeaser(row), kind: 'fundamental', commodityId: row.commodityId };
}

export function toAnalysis(row: AnalysisRow, now: Date): Analysis {
  return { ...toAnalysisTeaser(row, now), body: row.body };
}

export async function listAnalyses(
  platform: Platform,
  query: AnalysesQuery,
  audience: Audience,
): Promise<Page<AnalysisTeaser>> {
  const { after, order } = pagedByTime('newest', query.cursor, analyses.publishedAt, analyses.id);
  const rows = await platform.db
    .select(teaserColumns)
    .from(analyses)
    .where(
      and(
        VISIBLE[audience],
        query.kind && eq(analyses.kind, query.kind),
        query.commodityId ? eq(analyses.commodityId, query.commodityId) : undefined,
        after,
      ),
    )
    .orderBy(...order)
    .limit(query.limit + 1);
  const now = platform.now();
  return toTeaserPage(
    rows.map((row) => toAnalysisTeaser(asSeenBy(audience, row), now)),
    query.limit,
  );
}

export async function getAnalysis(platform: Platform, id: string, reader: Caller): Promise<Analysis> {
  const audience = isStaff(reader) ? 'staff' : 'readers';
  const [row] = await platform.db
    .select()
    .from(analyses)
    .where(and(eq(analyses.id, id), VISIBLE[audience]));
  return toAnalysis(asSeenBy(audience, orNotFound(row)), platform.now());
}

/** The newest forecast that is still running, or failing that the newest of all. */
export async function latestForecast(platform: Platform, commodityId: string): Promise<ForecastTeaser | null> {
  const now = platform.now();
  const [row] = await platform.db
    .select(teaserColumns)
    .from(analyses)
    .where(and(eq(analyses.commodityId, commodityId), eq(analyses.kind, 'forecast'), eq(analyses.published, true)))
    .orderBy(isPastHorizon(now), desc(analyses.publishedAt))
    .limit(1);
  return row && isForecast(row) ? toForecastTeaser(row, now) : null;
}
