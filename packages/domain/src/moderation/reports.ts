import * as z from 'zod';

import { idField, noteField } from '../input';
import { rule } from '../messages';

export const REPORT_REASONS = ['fraud', 'false_price', 'not_delivered', 'not_paid', 'abuse', 'spam', 'other'] as const;

export const REPORT_STATUSES = ['open', 'dismissed', 'upheld'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

/** What an admin can do about a report that is right. */
export const REPORT_REMEDIES = ['uphold_failure', 'close_trade', 'strike_deal', 'suspend_user'] as const;
export type ReportRemedy = (typeof REPORT_REMEDIES)[number];

export const MAX_BLOCKED_USERS = 1000;

/** A report names a user, and the trade in which they did it if there is one. */
export const reportInputSchema = z
  .object({
    userId: idField,
    tradeId: idField.optional(),
    reason: z.enum(REPORT_REASONS),
    note: noteField.default(''),
  })
  .refine(({ reason, note }) => reason !== 'other' || note !== '', { ...rule('report_note_needed'), path: ['note'] });
export type ReportInput = z.infer<typeof reportInputSchema>;

/** A report can be upheld with no remedy, as when an earlier report has already led to one. */
export const reportDecisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('dismissed') }),
  z.object({ status: z.literal('upheld'), remedies: z.array(z.enum(REPORT_REMEDIES)).max(REPORT_REMEDIES.length) }),
]);
export type ReportDecision = z.infer<typeof reportDecisionSchema>;
