import * as z from 'zod';

import {
  alertIdsSchema,
  alertPreferencesChangeSchema,
  alertSchema,
  alertSettingsSchema,
  pushDeviceSchema,
  unreadAlertsSchema,
} from '@tarazu/domain/alerts';
import { pageOf, pageQuerySchema } from '@tarazu/domain/input';
import { allow, createRouter, DONE, doneSchema, jsonBody, jsonReply, route } from '#platform/http';
import { collectPushes, findPushDevice, releasePushes } from './devices';
import { countUnread, listAlerts, markRead } from './inbox';
import { changePreferences, getSettings } from './preferences';

export const alertsRoutes = createRouter()
  .openapi(
    route('get', '/alerts', allow('signed_in'), {
      summary: 'My alerts, newest first, in my language',
      request: { query: pageQuerySchema },
      responses: jsonReply(pageOf(alertSchema)),
    }),
    async (c) => c.json(await listAlerts(c.var.platform.db, c.var.user, c.req.valid('query')), 200),
  )
  .openapi(
    route('get', '/alerts/unread', allow('signed_in'), {
      summary: 'How many of my alerts are unread, counted up to 100',
      responses: jsonReply(unreadAlertsSchema),
    }),
    async (c) => c.json(await countUnread(c.var.platform.db, c.var.user.id), 200),
  )
  .openapi(
    route('post', '/alerts/read', allow('signed_in'), {
      summary: 'Mark these alerts as read or, with no ids, all of mine',
      request: { body: jsonBody(alertIdsSchema.partial()) },
      responses: jsonReply(unreadAlertsSchema),
    }),
    async (c) => c.json(await markRead(c.var.platform, c.var.user.id, c.req.valid('json').alertIds), 200),
  )
  .openapi(
    route('get', '/alerts/preferences', allow('signed_in'), {
      summary: 'Which topics I get alerts on, and whether missed offers come by mail or SMS',
      responses: jsonReply(alertSettingsSchema),
    }),
    async (c) => c.json(await getSettings(c.var.platform, c.var.user.id), 200),
  )
  .openapi(
    route('patch', '/alerts/preferences', allow('signed_in'), {
      summary: 'Switch topics on or off',
      request: { body: jsonBody(alertPreferencesChangeSchema) },
      responses: jsonReply(alertSettingsSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await platform.transaction((tx) => changePreferences(tx, user.id, c.req.valid('json')));
      return c.json(await getSettings(platform, user.id), 200);
    },
  )
  .openapi(
    route('post', '/pushes/collect', allow('signed_in'), {
      summary: "This device's push token, issued on the first call, and the pushes held for it",
      responses: jsonReply(pushDeviceSchema),
    }),
    async (c) => c.json(await collectPushes(c.var.platform, c.var.user), 200),
  )
  .openapi(
    route('get', '/pushes/device', allow('signed_in'), {
      summary: 'The same as collecting, as a read that a batch can carry. Null until the device has collected once',
      responses: jsonReply(z.object({ device: pushDeviceSchema.nullable() })),
    }),
    async (c) => c.json({ device: await findPushDevice(c.var.platform, c.var.user) }, 200),
  )
  .openapi(
    route('post', '/pushes/received', allow('signed_in'), {
      summary: 'Say that this device has these pushes, so that they are no longer held',
      request: { body: jsonBody(alertIdsSchema) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await releasePushes(c.var.platform.db, c.var.user, c.req.valid('json').alertIds);
      return c.json(DONE, 200);
    },
  );
