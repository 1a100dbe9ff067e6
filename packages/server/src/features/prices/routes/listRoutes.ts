import { pageOf } from '@tarazu/domain/input';
import { latestPriceSchema, latestPricesQuerySchema, pricePointSchema, pricesQuerySchema } from '@tarazu/domain/prices';
import { allow, createRouter, jsonReply, route } from '#platform/http';
import { latestPricesJson } from '../read/latestPrices';
import { listPricePoints } from '../read/pricePoints';
import { storedJson, storedReply } from './storedReply';

export const listRoutes = createRouter()
  .openapi(
    route('get', '/prices/latest', allow('signed_in'), {
      summary: "Each series' latest price, newest first",
      request: { query: latestPricesQuerySchema },
      responses: jsonReply(pageOf(latestPriceSchema)),
    }),
    (c) => {
      const query = c.req.valid('query');
      return storedJson(c, query, (board) => latestPricesJson(board, query));
    },
  )
  .openapi(
    route('get', '/prices', allow('signed_in'), {
      summary: 'Price points, newest first',
      request: { query: pricesQuerySchema },
      responses: jsonReply(pageOf(pricePointSchema)),
    }),
    (c) => {
      const query = c.req.valid('query');
      return storedReply(c, query, (board, db) => listPricePoints(db, board, query));
    },
  );
