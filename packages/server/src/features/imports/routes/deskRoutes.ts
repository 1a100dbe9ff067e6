import { rememberedUnitSchema, rememberedUnitsQuerySchema } from '@tarazu/domain/desk';
import {
  deskCountsSchema,
  heldDecisionSchema,
  heldOutcomeSchema,
  heldPriceSchema,
  missingMandisPageSchema,
  missingMandisQuerySchema,
} from '@tarazu/domain/imports';
import { pageOf, pageQuerySchema } from '@tarazu/domain/input';
import { readCatalogue } from '#features/catalogue';
import {
  allow,
  createRouter,
  DONE,
  doneSchema,
  idParams,
  jsonBody,
  jsonReply,
  pageOfList,
  route,
} from '#platform/http';
import { decideHeldPrices } from '../held/decisions';
import { forgetUnit, listUnits } from '../held/quotedUnits';
import { countHeldPrices, listHeldPrices } from '../held/waiting';
import { findMissingMandis } from '../missingMandis';
import { countOpenImports } from '../records';

export const deskRoutes = createRouter()
  .openapi(
    route('get', '/price-desk', allow('reporter'), {
      summary: 'How much waits for those who keep the prices',
      responses: jsonReply(deskCountsSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const counts = {
        heldPrices: await countHeldPrices(platform.db, user),
        unsavedImports: await countOpenImports(platform.db, user),
        missingMandis: (await findMissingMandis(platform, user)).missing.length,
        openJoins: (await readCatalogue(platform)).joins.filter(({ isConfirmed }) => !isConfirmed).length,
      };
      return c.json(counts, 200);
    },
  )
  .openapi(
    route('get', '/held-prices', allow('reporter'), {
      summary: 'Implausible prices that wait for staff',
      request: { query: pageQuerySchema },
      responses: jsonReply(pageOf(heldPriceSchema)),
    }),
    async (c) => c.json(await listHeldPrices(c.var.platform.db, c.var.user, c.req.valid('query')), 200),
  )
  .openapi(
    route('post', '/held-prices/decisions', allow('reporter'), {
      summary: 'Confirm or discard held prices, or say which unit their mandis quote in',
      request: { body: jsonBody(heldDecisionSchema) },
      responses: jsonReply(heldOutcomeSchema),
    }),
    async (c) => c.json(await decideHeldPrices(c.var.platform, c.var.user, c.req.valid('json')), 200),
  )
  .openapi(
    route('get', '/quoted-units', allow('reporter'), {
      summary: 'The units that mandis are known to quote in, newest first',
      request: { query: rememberedUnitsQuerySchema },
      responses: jsonReply(pageOf(rememberedUnitSchema)),
    }),
    async (c) => c.json(await listUnits(c.var.platform.db, c.var.user, c.req.valid('query')), 200),
  )
  .openapi(
    route('delete', '/quoted-units/{id}', allow('reporter'), {
      summary: 'Forget the unit that a mandi quotes in',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await forgetUnit(c.var.platform, c.var.user, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('get', '/missing-mandis', allow('reporter'), {
      summary: 'Mandis that usually report, are open on a day, and have no price on it',
      request: { query: missingMandisQuerySchema },
      responses: jsonReply(missingMandisPageSchema),
    }),
    async (c) => {
      const query = c.req.valid('query');
      const { missing, ...counts } = await findMissingMandis(c.var.platform, c.var.user, query);
      return c.json({ ...pageOfList(missing, query), ...counts, missingCount: missing.length }, 200);
    },
  );
