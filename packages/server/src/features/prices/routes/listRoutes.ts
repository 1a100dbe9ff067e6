import { pageOf } from '@tarazu/domain/input';
import { latestPriceSchema, latestPricesQuerySchema, pricePointSchema, pricesQuerySchema } from '@tarazu/domain/prices';
import { allow, createRoute, createRouter, jsonReply } from '#platform/http';
import { latestPricesJson } from '../read/latestPrices';
import { listPricePoints } from '../read/pricePoints';
import { storedJson, storedReply } from './storedReply';

export const listRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/prices/latest',
      summary: "Each series' latest price, newest first",
      ...allow('signed_in'),
      request: { query: latestPricesQuerySchema },
      responses: jsonReply(pageOf(latestPriceSchema)),
    }),
    (c) => {
      const query = c.req.valid('query');
      return storedJson(c, query, (board) => latestPricesJson(board, query));
    },
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/prices',
      summary: 'Price points, newest first',
      ...allow('signed_in'),
      request: { query: pricesQuerySchema },
      responses: jsonReply(pageOf(pricePointSchema)),
    }),
    (c) => {
      const query = c.req.valid('query');
      return storedReply(c, query, (board, db) => listPricePoints(db, board, query));
    },
  );
