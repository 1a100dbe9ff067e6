import { pageOf } from '@tarazu/domain/input';
import {
  memberDealSchema,
  memberDealsQuerySchema,
  openVolumeSchema,
  turnoverQuerySchema,
  turnoverRowSchema,
} from '@tarazu/domain/organisations';
import { todayOn } from '#platform';
import { allow, createRoute, createRouter, jsonReply, wholeList } from '#platform/http';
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
      return c.json(wholeList(await readOpenVolume(platform.db, user, todayOn(platform))), 200);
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
    async (c) => c.json(await listMemberDeals(c.var.platform, c.var.user, c.req.valid('query')), 200),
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
    async (c) => c.json(wholeList(await readTurnover(c.var.platform.db, c.var.user, c.req.valid('query'))), 200),
  );
