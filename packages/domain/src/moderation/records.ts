import * as z from 'zod';

import { meSchema } from '../accounts';
import { idField, pageQuerySchema, rupeesSchema, textField } from '../input';
import { TRADE_SIDES, TRADE_STATUSES } from '../trades';
import { UNITS } from '../units';
import { DELETION_STATUSES } from './deletion';
import { REPORT_REASONS, REPORT_REMEDIES, REPORT_STATUSES } from './reports';
import { STAFF_ACTIONS } from './staffActions';

const personSchema = z.object({ id: z.string(), name: z.string().nullable() });

export const blockedUserSchema = personSchema.extend({ blockedAt: z.iso.datetime() });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const reportsQuerySchema = pageQuerySchema.extend({
  status: z.enum(REPORT_STATUSES).optional(),
  userId: idField.optional().describe('The reported user'),
});
export type ReportsQuery = z.infer<typeof reportsQuerySchema>;

/** All that a reporter gets back. */
export const filedReportSchema = z.object({
  id: z.string(),
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  status: z.enum(REPORT_STATUSES),
  createdAt: z.iso.datetime(),
});
export type FiledReport = z.infer<typeof filedReportSchema>;

export const reportSchema = filedReportSchema.extend({
  reporter: personSchema.nullable().describe('Withheld from an admin whom the report is about'),
  reportedUser: personSchema,
  trade: z
    .object({
      id: z.string(),
      side: z.enum(TRADE_SIDES),
      commodityId: z.string(),
      quantity: z.number(),
      unit: z.enum(UNITS),
      pricePerUnit: rupeesSchema,
      status: z.enum(TRADE_STATUSES),
    })
    .nullable()
    .describe('With the agreed figures, once there are any'),
  remedies: z.array(z.enum(REPORT_REMEDIES)).describe('What was done'),
  possibleRemedies: z.array(z.enum(REPORT_REMEDIES)),
});
export type Report = z.infer<typeof reportSchema>;

export const reportDetailSchema = reportSchema.extend({
  negotiations: z
    .array(z.object({ id: z.string(), commodityId: z.string(), updatedAt: z.iso.datetime() }))
    .describe('Between the reporter and the reported user'),
});
export type ReportDetail = z.infer<typeof reportDetailSchema>;

export const USER_GROUPS = ['all', 'staff', 'suspended'] as const;
export type UserGroup = (typeof USER_GROUPS)[number];

export const usersQuerySchema = pageQuerySchema.extend({
  q: textField(254).optional().describe('Part of a name, mobile number or e-mail address'),
  group: z.enum(USER_GROUPS).default('all'),
});
export type UsersQuery = z.infer<typeof usersQuerySchema>;

/** A user as admins see them. */
export const accountSchema = meSchema.extend({ suspended: z.boolean() });
export type Account = z.infer<typeof accountSchema>;

export const accountDetailSchema = accountSchema.extend({
  organisationName: z.string().nullable(),
  liveTrades: z.number(),
  undeliveredDeals: z.number(),
  completedDeals: z.number(),
  reports: z.number().describe('About this user'),
  openReports: z.number(),
});
export type AccountDetail = z.infer<typeof accountDetailSchema>;

export const deletionRequestsQuerySchema = pageQuerySchema.extend({ status: z.enum(DELETION_STATUSES).optional() });
export type DeletionRequestsQuery = z.infer<typeof deletionRequestsQuerySchema>;

export const deletionRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string().nullable(),
  contact: z.string().nullable(),
  status: z.enum(DELETION_STATUSES),
  requestedAt: z.iso.datetime(),
  dueOn: z.iso.date(),
  completedAt: z.iso.datetime().nullable(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const staffLogQuerySchema = pageQuerySchema.extend({
  actorId: idField.optional(),
  action: z.enum(STAFF_ACTIONS).optional(),
});
export type StaffLogQuery = z.infer<typeof staffLogQuerySchema>;

const namedSchema = z.object({ name: z.string(), nameHi: z.string().nullable() });

export const staffLogEntrySchema = z.object({
  id: z.number(),
  action: z.enum(STAFF_ACTIONS),
  at: z.iso.datetime(),
  actor: personSchema.nullable().describe('Null for the operator at the command line'),
  user: personSchema.nullable(),
  commodity: namedSchema.nullable(),
  mandi: namedSchema.nullable(),
  newsTitle: z.string().nullable(),
  tradeId: z.string().nullable(),
  count: z.number().nullable(),
});
export type StaffLogEntry = z.infer<typeof staffLogEntrySchema>;

/** What a new install still lacks, in the order in which to see to it. */
export const SETUP_STEPS = [
  'prices',
  'codes',
  'backups',
  'analyst',
  'news',
  'second_admin',
  'grievance_contact',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export const staffOverviewSchema = z.object({
  stepsLeft: z.array(z.enum(SETUP_STEPS)),
  openReports: z.number(),
  pendingDeletions: z.number(),
  nextDeletionDueOn: z.iso.date().nullable(),
});
export type StaffOverview = z.infer<typeof staffOverviewSchema>;
