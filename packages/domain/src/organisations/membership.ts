import * as z from 'zod';

import { ORG_ROLES, ROLE_TYPES } from '../accounts';
import { idField, nameField } from '../input';
import { gstNumberField } from './gstNumber';

export const INVITATION_DAYS = 7;
/** Members and waiting invitations together. The roster is sent whole. */
export const MAX_ORGANISATION_SIZE = 500;

export const organisationInputSchema = z.object({ name: nameField, gstNumber: gstNumberField });
export type OrganisationInput = z.infer<typeof organisationInputSchema>;

export const leavingSchema = z.object({
  successorId: idField
    .optional()
    .describe('An org admin may name the member who becomes an admin and takes their deals'),
});

export const memberSchema = z.object({
  id: z.string(),
  name: z.string(),
  roleType: z.enum(ROLE_TYPES),
  orgRole: z.enum(ORG_ROLES),
  suspended: z.boolean(),
  openTrades: z.number().describe('Of those that the reader may see'),
});
export type Member = z.infer<typeof memberSchema>;

export const sentInvitationSchema = z.object({ id: z.string(), contact: z.string(), expiresAt: z.iso.datetime() });
export type SentInvitation = z.infer<typeof sentInvitationSchema>;

export const organisationSchema = z.object({
  id: z.string(),
  name: z.string(),
  gstNumber: z.string().nullable().describe('As the organisation declared it; only its check character is verified'),
  createdBy: z.string(),
  members: z.array(memberSchema),
  invitations: z.array(sentInvitationSchema).describe('Empty for all but org admins'),
});
export type Organisation = z.infer<typeof organisationSchema>;

export const receivedInvitationSchema = z.object({
  id: z.string(),
  name: z.string().describe('Of the organisation'),
  gstNumber: z.string().nullable(),
  expiresAt: z.iso.datetime(),
});
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;
