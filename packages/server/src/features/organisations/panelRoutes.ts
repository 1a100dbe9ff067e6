import { dayInIndia } from '@tarazu/domain/days';
import { pageOf } from '@tarazu/domain/input';
import {
  memberDealSchema,
  memberDealsQuerySchema,
  openVolumeSchema,
  turnoverQuerySchema,
  turnoverRowSchema,
} from '@tarazu/domain/organisations';
import { allow, createRoute, createRouter, jsonReply } from '../../platform/http';
import { listMemberDeals, readOpenVolume } from './panel';
import { readTurnover } from './turnover';

export const panelRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/organisation/open-volume',
      summary: 'Open volume for each commodity: all of it for org admins, else my own',
      ...allow('org_member'),
      responses: jsonReply(pageOf(openVolumeSchema)),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(
        { items: await readOpenVolume(platform.db, user, dayInIndia(platform.now())), nextCursor: null },
        200,
      );
    },
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/organisation/deals',
      summary: 'Trades that members posted or offered on: all for org admins, else my own',
      ...allow('org_member'),
      request: { query: memberDealsQuerySchema },
      responses: jsonReply(pageOf(memberDealSchema)),
    }),
    async (c) => c.json(await listMemberDeals(c.var.platform.db, c.var.user, c.req.valid('query')), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/organisation/turnover',
      summary: 'Agreed and delivered volume, and average price against the mandi level',
      ...allow('org_admin'),
      request: { query: turnoverQuerySchema },
      responses: jsonReply(pageOf(turnoverRowSchema)),
    }),
    async (c) =>
      c.json({ items: await readTurnover(c.var.platform.db, c.var.user, c.req.valid('query')), nextCursor: null }, 200),
  );
