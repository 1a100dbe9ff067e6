import * as z from 'zod';

import { LANGUAGES } from '../format';
import { nameField } from '../input';
import { rule } from '../messages';
import { ORG_ROLES, ROLE_TYPES, STAFF_ROLES } from './roles';

export const profileSchema = z.object({
  name: nameField,
  roleType: z.enum(ROLE_TYPES),
  state: nameField,
  district: nameField,
  language: z.enum(LANGUAGES),
});

export const newUserSchema = profileSchema.extend({
  acceptTerms: z.boolean(rule('terms_needed')).refine(Boolean, rule('terms_needed')),
});

export const profileChangeSchema = newUserSchema.partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** The signed-in user as they see themselves. Name, role and place are null until the new-user form is saved. */
export const meSchema = z.object({
  id: z.string(),
  authId: z.string().describe('The user handle that their passkeys carry'),
  contact: z.string().nullable(),
  name: z.string().nullable(),
  roleType: z.enum(ROLE_TYPES).nullable(),
  staffRole: z.enum(STAFF_ROLES),
  mandiLimit: z.array(z.string()).nullable().describe('The only mandis whose prices they may write as an analyst'),
  orgId: z.string().nullable(),
  orgRole: z.enum(ORG_ROLES).nullable(),
  state: z.string().nullable(),
  district: z.string().nullable(),
  language: z.enum(LANGUAGES),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  /** When they asked for their data to be deleted. */
  hiddenAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
});
export type Me = z.infer<typeof meSchema>;
