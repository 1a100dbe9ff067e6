import { toRupees } from '@tarazu/domain/money';
import {
  homeInputSchema,
  homeSuggestionsSchema,
  LEVEL_DAYS,
  localLevelQuerySchema,
  localLevelSchema,
  nearbyCropSchema,
  nearbyQuerySchema,
  priceHomeSchema,
} from '@tarazu/domain/prices';
import { nearnessOf, placeKey } from '#features/catalogue';
import { todayOn } from '#platform';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { homeCropsOf, readHome, saveHome, suggestHome } from '../following/home';
import { localLevels } from '../read/localLevels';
import { readNearbyCrop } from '../read/nearby';
import { storedReply } from './storedReply';

export const homeRoutes = createRouter()
  .openapi(
    route('get', '/price-home', allow('signed_in'), {
      summary: "My mandi, and a month of my crops' prices within 100 km",
      responses: jsonReply(priceHomeSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const home = {
        place: user.place,
        commodityIds: await homeCropsOf(platform.db, user.id),
        today: todayOn(platform),
      };
      return storedReply(c, { variant: JSON.stringify(home) }, (board, db) => readHome(db, board, home));
    },
  )
  .openapi(
    route('put', '/price-home', allow('signed_in'), {
      summary: 'Choose my mandi and my crops',
      request: { body: jsonBody(homeInputSchema) },
      responses: jsonReply(homeInputSchema),
    }),
    async (c) => {
      const home = c.req.valid('json');
      await saveHome(c.var.platform, c.var.user.id, home);
      return c.json(home, 200);
    },
  )
  .openapi(
    route('get', '/price-home/suggestions', allow('signed_in'), {
      summary: 'The mandis near my district, and what they trade',
      responses: jsonReply(homeSuggestionsSchema),
    }),
    (c) => {
      const place = { ...c.var.user.place, mandiId: null };
      return storedReply(c, { variant: placeKey(place) }, (board) => suggestHome(board, place));
    },
  )
  .openapi(
    route('get', '/commodities/{id}/nearby', allow('signed_in'), {
      summary: 'Two weeks of prices at the mandis around me',
      request: { params: idParams, query: nearbyQuerySchema },
      responses: jsonReply(nearbyCropSchema),
    }),
    (c) => {
      const commodityId = c.req.valid('param').id;
      const { place } = c.var.user;
      const reach = { ...c.req.valid('query'), days: 2 * LEVEL_DAYS, today: todayOn(c.var.platform) };
      return storedReply(c, { commodityId, variant: reach.today + placeKey(place) }, (board, db) =>
        readNearbyCrop(db, board, commodityId, { ...reach, nearness: nearnessOf(board.catalogue, place) }),
      );
    },
  )
  .openapi(
    route('get', '/commodities/{id}/local-level', allow('signed_in'), {
      summary: "A variety's price this week at the mandi nearest to a district",
      request: { params: idParams, query: localLevelQuerySchema },
      responses: jsonReply(localLevelSchema),
    }),
    async (c) => {
      const { date = todayOn(c.var.platform), ...goods } = c.req.valid('query');
      const [level] = await localLevels(c.var.platform, [{ ...goods, commodityId: c.req.valid('param').id, date }]);
      return c.json({ level: level ? { ...level, price: toRupees(level.price) } : null }, 200);
    },
  );
