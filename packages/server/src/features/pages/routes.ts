import { pagesSwitchSchema, rateCardInputSchema, rateCardSchema, tradeLinkSchema } from '@tarazu/domain/pages';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { arePagesOpen, setPagesOpen } from './opening';
import { makeRateCard } from './sharedRates';
import { readTradeLink, shareTrade, takeLinkBack } from './tradeLinks';

const ofTradeLink = { request: { params: idParams }, responses: jsonReply(tradeLinkSchema) };

export const pagesRoutes = createRouter()
  .openapi(
    route('get', '/staff/public-pages', allow('admin'), {
      summary: 'Whether prices, news and shared trades can be read without signing in',
      responses: jsonReply(pagesSwitchSchema),
    }),
    async (c) => c.json({ isOpen: await arePagesOpen(c.var.platform.db) }, 200),
  )
  .openapi(
    route('put', '/staff/public-pages', allow('admin'), {
      summary: 'Open or close the public pages',
      request: { body: jsonBody(pagesSwitchSchema) },
      responses: jsonReply(pagesSwitchSchema),
    }),
    async (c) => {
      const { isOpen } = c.req.valid('json');
      await setPagesOpen(c.var.platform, c.var.user.id, isOpen);
      return c.json({ isOpen }, 200);
    },
  )
  .openapi(
    route('post', '/rate-cards', allow('signed_in'), {
      summary: "Draw the rates on the caller's screen as a picture, and find their link. Nothing is stored",
      request: { body: jsonBody(rateCardInputSchema) },
      responses: jsonReply(rateCardSchema),
    }),
    async (c) => c.json(await makeRateCard(c.var.platform, c.var.user.id, c.req.valid('json')), 200),
  )
  .openapi(
    route('get', '/trades/{id}/link', allow('signed_in'), {
      summary: "The public link of the caller's own trade",
      ...ofTradeLink,
    }),
    async (c) => c.json(await readTradeLink(c.var.platform, c.var.user, c.req.valid('param').id), 200),
  )
  .openapi(
    route('put', '/trades/{id}/link', allow('signed_in'), {
      summary: "Give the caller's live trade a public link, unless it has one",
      ...ofTradeLink,
    }),
    async (c) => c.json(await shareTrade(c.var.platform, c.var.user, c.req.valid('param').id), 200),
  )
  .openapi(
    route('delete', '/trades/{id}/link', allow('signed_in'), {
      summary: 'Take the link back for good. Sharing again makes another',
      ...ofTradeLink,
    }),
    async (c) => c.json(await takeLinkBack(c.var.platform, c.var.user, c.req.valid('param').id), 200),
  );
