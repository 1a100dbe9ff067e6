import type { RateLimit } from '#platform/limits';

import * as z from 'zod';

import { allow, createRouter, jsonReply, route, streamJson } from '#platform/http';
import { commodities } from '#schema/catalogue';
import { exportPersonalData } from './personalData';

const FORMAT_VERSION = 1;
const DOWNLOADS: RateLimit = { name: 'data-downloads', times: 10, perMinutes: 60 };

const downloadSchema = z.looseObject({ version: z.number(), exportedAt: z.iso.datetime() });

export const dataDownloadRoutes = createRouter().openapi(
  route('get', '/me/data', allow('signed_in'), {
    summary: 'Everything kept about me',
    responses: jsonReply(downloadSchema),
  }),
  async (c) => {
    const { platform, user } = c.var;
    await platform.limits.spend(DOWNLOADS, user.id);
    const names = await platform.db.select({ id: commodities.id, name: commodities.name }).from(commodities);
    return streamJson(c, {
      version: FORMAT_VERSION,
      exportedAt: platform.now().toISOString(),
      ...(await exportPersonalData(platform, user)),
      // So that the file still makes sense once the account is gone.
      commodityNames: Object.fromEntries(names.map(({ id, name }) => [id, name])),
    });
  },
);
