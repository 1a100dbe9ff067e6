import * as z from 'zod';

import { CSV_MIME_TYPE } from '@tarazu/domain/csv';
import { pageOf } from '@tarazu/domain/input';
import {
  historyRowSchema,
  priceChartQuerySchema,
  priceChartSchema,
  pricedMandiSchema,
  pricedMandisQuerySchema,
  priceHistoryQuerySchema,
  priceSelectionQuerySchema,
  priceSummarySchema,
} from '@tarazu/domain/prices';
import { todayOn } from '#platform';
import { allow, createRouter, idParams, jsonReply, languageOf, route } from '#platform/http';
import { listHistory, readChart } from '../read/history';
import { writeHistoryCsv } from '../read/historyCsv';
import { listPricedMandis } from '../read/latestPrices';
import { readSummary } from '../read/summary';
import { sortedFor } from './sorting';
import { storedReply, storedText } from './storedReply';

export const commodityRoutes = createRouter()
  .openapi(
    route('get', '/commodities/{id}/summary', allow('signed_in'), {
      summary: 'Spot price, 7-day level and performance',
      request: { params: idParams, query: priceSelectionQuerySchema },
      responses: jsonReply(priceSummarySchema),
    }),
    (c) => {
      const commodityId = c.req.valid('param').id;
      const today = todayOn(c.var.platform);
      return storedReply(c, { commodityId, variant: today }, (board, db) =>
        readSummary(db, board, { commodityId, ...c.req.valid('query') }, today),
      );
    },
  )
  .openapi(
    route('get', '/commodities/{id}/chart', allow('signed_in'), {
      summary: 'Daily prices in columns, for a chart',
      request: { params: idParams, query: priceChartQuerySchema },
      responses: jsonReply(priceChartSchema),
    }),
    (c) => {
      const query = { commodityId: c.req.valid('param').id, ...c.req.valid('query') };
      return storedReply(c, query, (board, db) => readChart(db, board, query));
    },
  )
  .openapi(
    route('get', '/commodities/{id}/history', allow('signed_in'), {
      summary: 'The history table, newest first',
      request: { params: idParams, query: priceHistoryQuerySchema },
      responses: jsonReply(pageOf(historyRowSchema)),
    }),
    (c) => {
      const query = { commodityId: c.req.valid('param').id, ...c.req.valid('query') };
      return storedReply(c, query, (board, db) => listHistory(db, board, query));
    },
  )
  .openapi(
    route('get', '/commodities/{id}/history.csv', allow('signed_in'), {
      summary: 'The whole history table as a file',
      request: { params: idParams, query: priceSelectionQuerySchema },
      responses: { 200: { description: 'Success', content: { [CSV_MIME_TYPE]: { schema: z.string() } } } },
    }),
    (c) => {
      const commodityId = c.req.valid('param').id;
      const language = languageOf(c);
      return storedText(c, { commodityId, variant: language }, `${CSV_MIME_TYPE}; charset=utf-8`, (board, db) =>
        writeHistoryCsv(db, board, { commodityId, ...c.req.valid('query') }, language),
      );
    },
  )
  .openapi(
    route('get', '/commodities/{id}/mandis', allow('signed_in'), {
      summary: 'The mandis that price a commodity, latest report or nearest first',
      request: { params: idParams, query: pricedMandisQuerySchema },
      responses: jsonReply(pageOf(pricedMandiSchema)),
    }),
    (c) => {
      const sorted = sortedFor(c, { ...c.req.valid('query'), commodityId: c.req.valid('param').id });
      return storedReply(c, sorted, (board) => listPricedMandis(board, sorted.on(board)));
    },
  );
