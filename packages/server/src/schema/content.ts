import { sql } from 'drizzle-orm';
import { boolean, check, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { ANALYSIS_KINDS, FORECAST_DIRECTIONS, NEWS_CATEGORIES } from '@tarazu/domain/content';
import { LANGUAGES } from '@tarazu/domain/format';
import { PRICE_UNITS } from '@tarazu/domain/units';
import { users } from './accounts';
import { commodities } from './catalogue';
import { idColumn, instantColumn, paiseColumn } from './columns';

const writingColumns = {
  id: idColumn(),
  language: text({ enum: LANGUAGES }).notNull(),
  title: text().notNull(),
  body: text().notNull(),
  /** The body's opening words, without their Markdown. */
  summary: text().notNull(),
  published: boolean().notNull().default(true),
  publishedAt: instantColumn().notNull(),
  editedAt: instantColumn(),
  authorId: uuid().references(() => users.id),
};

export const newsPosts = pgTable(
  'news_posts',
  { ...writingColumns, category: text({ enum: NEWS_CATEGORIES }).notNull() },
  (table) => [
    index('news_posts_newest').on(table.publishedAt, table.id),
    index('news_posts_language').on(table.language, table.publishedAt, table.id),
  ],
);

export const analyses = pgTable(
  'analyses',
  {
    ...writingColumns,
    kind: text({ enum: ANALYSIS_KINDS }).notNull(),
    commodityId: uuid()
      .notNull()
      .references(() => commodities.id),
    forecastDirection: text({ enum: FORECAST_DIRECTIONS }),
    forecastLow: paiseColumn(),
    forecastHigh: paiseColumn(),
    unit: text({ enum: PRICE_UNITS }),
    horizonDays: integer(),
    dueOn: date(),
    startLevel: paiseColumn(),
    endLevel: paiseColumn(),
    inRange: boolean(),
    actualDirection: text({ enum: FORECAST_DIRECTIONS }),
  },
  (table) => [
    index('analyses_newest').on(table.kind, table.publishedAt, table.id),
    index('analyses_commodity').on(table.commodityId, table.kind, table.publishedAt, table.id),
    check(
      'analyses_call',
      sql`num_nonnulls(forecast_direction, forecast_low, forecast_high, unit, horizon_days, due_on) = case kind when 'forecast' then 6 else 0 end`,
    ),
    check('analyses_range', sql`0 < forecast_low and forecast_low <= forecast_high`),
  ],
);

export type PostRow = typeof newsPosts.$inferSelect;
export type AnalysisRow = typeof analyses.$inferSelect;
