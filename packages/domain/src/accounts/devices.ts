import * as z from 'zod';

export const passkeySchema = z.object({
  id: z.string(),
  deviceName: z.string().nullable(),
  createdAt: z.iso.datetime(),
  lastUsedAt: z.iso.datetime().nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

export const deviceSessionSchema = z.object({
  id: z.string(),
  deviceName: z.string().nullable(),
  createdAt: z.iso.datetime(),
  lastSeenAt: z.iso.datetime().describe('Exact to a day'),
  current: z.boolean().describe('The session that made this request'),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;
