import * as z from 'zod';

import { contactInputSchema, ROLE_TYPES } from '../accounts';
import { idField, nameField, pageQuerySchema } from '../input';
import { BOOK_ROLES } from './engine/records';

export const MAX_BOOK_MEMBERS = 20;

export const MEMBER_ROLES = ['munim', 'reader'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

export const memberRoleSchema = z.object({ role: z.enum(MEMBER_ROLES) });
export const newBookInvitationSchema = contactInputSchema.extend(memberRoleSchema.shape);
export type NewBookInvitation = z.infer<typeof newBookInvitationSchema>;

export const bookNameSchema = z.object({ name: nameField });
export const handOverSchema = z.object({ userId: idField, name: nameField.optional() });

const bookMemberSchema = z.object({
  id: idField,
  /** Null once they have asked for their data to be deleted. */
  name: z.string().nullable(),
  /** Null for someone who has left. They stay listed, so that what they wrote still names its author. */
  role: z.enum(BOOK_ROLES).nullable(),
});
export type BookMember = z.infer<typeof bookMemberSchema>;

export const listedBookSchema = z.object({
  id: idField,
  name: z.string(),
  role: z.enum(BOOK_ROLES),
  /** The owner's trade, which decides the tools that the book starts with. */
  ownerRoleType: z.enum(ROLE_TYPES).nullable(),
  /** The owner has asked for their data to be deleted. The book goes with it, unless they hand it over. */
  closing: z.boolean(),
  /** The owner first. */
  members: z.array(bookMemberSchema),
});
export type ListedBook = z.infer<typeof listedBookSchema>;

const bookInvitationSchema = memberRoleSchema.extend({ id: idField, expiresAt: z.iso.datetime() });

export const sentBookInvitationSchema = bookInvitationSchema.extend({ contact: z.string() });
export type SentBookInvitation = z.infer<typeof sentBookInvitationSchema>;

export const receivedBookInvitationSchema = bookInvitationSchema.extend({
  bookId: idField,
  name: z.string(),
  ownerName: z.string(),
});
export type ReceivedBookInvitation = z.infer<typeof receivedBookInvitationSchema>;

export const copyQuerySchema = pageQuerySchema.pick({ cursor: true }).extend({ userId: idField, bookId: idField });
export type CopyQuery = z.infer<typeof copyQuerySchema>;

export const copyStandingSchema = z.object({
  /**
   * `held`: the server has all that the copy has. `lost`: a restore has set the book back. `orphaned`: it has lost
   * the account too. `erased`: the account was deleted. `gone`: the book went with its first owner's account.
   */
  standing: z.enum(['held', 'lost', 'orphaned', 'erased', 'gone']),
});
export type CopyStanding = z.infer<typeof copyStandingSchema>['standing'];
