import { pageOf } from '@tarazu/domain/input';
import {
  latestPriceSchema,
  latestPricesQuerySchema,
  pricePointSchema,
  pricesQuerySchema,
  searchMatchSchema,
} from '@tarazu/domain/prices';
import { allow, createRouter, jsonReply, route } from '#platform/http';
import { latestPricesJson } from '../read/latestPrices';
import { listPricePoints } from '../read/pricePoints';
import { sortedFor } from './sorting';
import { storedJson, storedReply } from './storedReply';

export const listRoutes = createRouter()
  .openapi(
    route('get', '/prices/latest', allow('signed_in'), {
      summary: "Each series' latest price, newest or nearest first",
      request: { query: latestPricesQuerySchema },
      responses: jsonReply(pageOf(latestPriceSchema).extend({ match: searchMatchSchema })),
    }),
    (c) => {
      const sorted = sortedFor(c, c.req.valid('query'));
      return storedJson(c, sorted, (board) => latestPricesJson(board, sorted.on(board)));
    },
  )
  .openapi(
    route('get', '/prices', allow('signed_in'), {
      summary: 'Price points, newest first; `sort` orders those of one day',
      request: { query: pricesQuerySchema },
      responses: jsonReply(pageOf(pricePointSchema).extend({ match: searchMatchSchema })),
    }),
    (c) => {
      const sorted = sortedFor(c, c.req.valid('query'));
      return storedReply(c, sorted, (board, db) => listPricePoints(db, board, sorted.on(board)));
    },
  );
