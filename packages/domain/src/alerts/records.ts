import type { AlertSwitch } from './topics';

import * as z from 'zod';

import { idField, MAX_PAGE_SIZE } from '../input';
import { ALERT_SWITCHES, ALERT_TOPICS } from './topics';

export const ALERT_LIFETIME_DAYS = 90;
/** How long an urgent alert waits for a device before it goes by mail or SMS. */
export const FALLBACK_AFTER_MINUTES = 5;
/** Unread alerts are counted up to here. */
export const MAX_UNREAD_COUNT = 100;

export const alertSchema = z.object({
  id: idField,
  kind: z.string(),
  topic: z.enum(ALERT_TOPICS),
  title: z.string(),
  body: z.string(),
  link: z.string(),
  createdAt: z.iso.datetime(),
  read: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;

export const unreadAlertsSchema = z.object({ count: z.number().int() });
export type UnreadAlerts = z.infer<typeof unreadAlertsSchema>;

export type AlertPreferences = Record<AlertSwitch, boolean>;

export const alertSettingsSchema = z
  .object(Object.fromEntries(ALERT_SWITCHES.map((name) => [name, z.boolean()])) as Record<AlertSwitch, z.ZodBoolean>)
  .extend({
    fallbackBy: z.enum(['mail', 'sms']).nullable().describe('Null where this install cannot reach my contact.'),
  });
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const alertPreferencesChangeSchema = z.partialRecord(z.enum(ALERT_SWITCHES), z.boolean());

/** `held` is what was pushed to this device and not yet received, newest first. */
export const pushDeviceSchema = z.object({ pushToken: idField, held: z.array(alertSchema) });
export type PushDevice = z.infer<typeof pushDeviceSchema>;

export const alertIdsSchema = z.object({ alertIds: z.array(idField).min(1).max(MAX_PAGE_SIZE) });

/** `alert.pushed` goes to one device. `alerts.read` tells the user's devices that the unread count has moved. */
export type AlertEvent = { type: 'alert.pushed'; alert: Alert } | { type: 'alerts.read' };
