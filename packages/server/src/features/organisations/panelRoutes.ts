import { pageOf } from '@tarazu/domain/input';
import {
  memberDealSchema,
  memberDealsQuerySchema,
  openVolumeSchema,
  turnoverQuerySchema,
  turnoverRowSchema,
} from '@tarazu/domain/organisations';
import { todayOn } from '#platform';
import { allow, createRouter, jsonReply, route, wholeList } from '#platform/http';
import { listMemberDeals, readOpenVolume } from './panel';
import { readTurnover } from './turnover';

export const panelRoutes = createRouter()
  .openapi(
    route('get', '/organisation/open-volume', allow('org_member'), {
      summary: 'Open volume for each commodity: all of it for org admins, else my own',
      responses: jsonReply(pageOf(openVolumeSchema)),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(wholeList(await readOpenVolume(platform.db, user, todayOn(platform))), 200);
    },
  )
  .openapi(
    route('get', '/organisation/deals', allow('org_member'), {
      summary: 'Trades that members posted or offered on: all for org admins, else my own',
      request: { query: memberDealsQuerySchema },
      responses: jsonReply(pageOf(memberDealSchema)),
    }),
    async (c) => c.json(await listMemberDeals(c.var.platform, c.var.user, c.req.valid('query')), 200),
  )
  .openapi(
    route('get', '/organisation/turnover', allow('org_admin'), {
      summary: 'Agreed and delivered volume, and average price against the mandi level',
      request: { query: turnoverQuerySchema },
      responses: jsonReply(pageOf(turnoverRowSchema)),
    }),
    async (c) => c.json(wholeList(await readTurnover(c.var.platform, c.var.user, c.req.valid('query'))), 200),
  );
