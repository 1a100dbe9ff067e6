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
import { allow, createRoute, createRouter, idParams, jsonReply, languageOf } from '#platform/http';
import { listHistory, readChart } from '../read/history';
import { writeHistoryCsv } from '../read/historyCsv';
import { listPricedMandis } from '../read/latestPrices';
import { readSummary } from '../read/summary';
import { storedReply, storedText } from './storedReply';

export const commodityRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/commodities/{id}/summary',
      summary: 'Spot price, 7-day level and performance',
      ...allow('signed_in'),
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
    createRoute({
      method: 'get',
      path: '/commodities/{id}/chart',
      summary: 'Daily prices in columns, for a chart',
      ...allow('signed_in'),
      request: { params: idParams, query: priceChartQuerySchema },
      responses: jsonReply(priceChartSchema),
    }),
    (c) => {
      const query = { commodityId: c.req.valid('param').id, ...c.req.valid('query') };
      return storedReply(c, query, (board, db) => readChart(db, board, query));
    },
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/commodities/{id}/history',
      summary: 'The history table, newest first',
      ...allow('signed_in'),
      request: { params: idParams, query: priceHistoryQuerySchema },
      responses: jsonReply(pageOf(historyRowSchema)),
    }),
    (c) => {
      const query = { commodityId: c.req.valid('param').id, ...c.req.valid('query') };
      return storedReply(c, query, (board, db) => listHistory(db, board, query));
    },
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/commodities/{id}/history.csv',
      summary: 'The whole history table as a file',
      ...allow('signed_in'),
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
    createRoute({
      method: 'get',
      path: '/commodities/{id}/mandis',
      summary: 'The mandis that price a commodity, latest report first',
      ...allow('signed_in'),
      request: { params: idParams, query: pricedMandisQuerySchema },
      responses: jsonReply(pageOf(pricedMandiSchema)),
    }),
    (c) => {
      const commodityId = c.req.valid('param').id;
      return storedReply(c, { commodityId }, (board) => listPricedMandis(board, commodityId, c.req.valid('query')));
    },
  );
