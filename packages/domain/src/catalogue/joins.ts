import * as z from 'zod';

import { pageQuerySchema } from '../input';
import { mandiSchema } from './records';

/** An address as a file wrote it, and the mandi that it was taken to be. */
export const mandiJoinSchema = z.object({
  id: z.string(),
  name: z.string(),
  state: z.string(),
  district: z.string(),
  mandi: mandiSchema,
  districtsApartKm: z.number().nullable(),
  isConfirmed: z.boolean(),
});
export type MandiJoin = z.infer<typeof mandiJoinSchema>;

export const JOIN_STATUSES = ['open', 'confirmed'] as const;
export type JoinStatus = (typeof JOIN_STATUSES)[number];

export const mandiJoinsQuerySchema = pageQuerySchema.extend({ status: z.enum(JOIN_STATUSES).default('open') });
