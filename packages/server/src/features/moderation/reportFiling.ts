import type { FiledReport, ReportInput } from '@tarazu/domain/moderation';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { RateLimit } from '#platform/limits';

import { and, eq, exists, isNull, or } from 'drizzle-orm';

import { Refusal } from '@tarazu/domain/messages';
import { lockUser } from '#features/accounts';
import { raiseAlerts } from '#features/alerts';
import { onlyRow } from '#platform/db';
import { reports } from '#schema/moderation';
import { negotiations, trades } from '#schema/trades';
import { judgesOf } from './admins';
import { reportReceivedAlert } from './alertKinds';

const REPORTS: RateLimit = { name: 'reports', times: 20, perMinutes: 24 * 60 };

export function toFiledReport({ id, reason, note, status, createdAt }: typeof reports.$inferSelect): FiledReport {
  return { id, reason, note, status, createdAt: createdAt.toISOString() };
}

/** Anyone may report a trade's poster. Only the poster may report a bidder: to others, who bid is a secret. */
async function mayReportOnTrade(db: Database, reporterId: string, userId: string, tradeId: string): Promise<boolean> {
  const theirBids = db
    .select()
    .from(negotiations)
    .where(and(eq(negotiations.tradeId, tradeId), eq(negotiations.counterpartyId, userId)));
  const involved = or(eq(trades.ownerId, userId), and(eq(trades.ownerId, reporterId), exists(theirBids)));
  return (await db.$count(trades, and(eq(trades.id, tradeId), involved))) > 0;
}

export async function fileReport(platform: Platform, reporterId: string, input: ReportInput): Promise<FiledReport> {
  const { userId, tradeId, reason, note } = input;
  if (userId === reporterId) throw new Refusal('invalid', 'report_about_self');
  await platform.limits.spend(REPORTS, reporterId);

  return platform.transaction(async (tx) => {
    await lockUser(tx, userId);
    if (tradeId && !(await mayReportOnTrade(tx, reporterId, userId, tradeId)))
      throw new Refusal('missing', 'not_found');
    const sameAndOpen = and(
      eq(reports.reporterId, reporterId),
      eq(reports.reportedUserId, userId),
      tradeId ? eq(reports.tradeId, tradeId) : isNull(reports.tradeId),
      eq(reports.status, 'open'),
    );
    if ((await tx.$count(reports, sameAndOpen)) > 0) throw new Refusal('conflict', 'report_already_open');

    const report = await tx
      .insert(reports)
      .values({ reporterId, reportedUserId: userId, tradeId, reason, note, createdAt: platform.now() })
      .returning()
      .then(onlyRow);
    await raiseAlerts(platform, tx, reportReceivedAlert, [
      { to: await judgesOf(tx, userId), params: { reportId: report.id }, actorId: reporterId },
    ]);
    return toFiledReport(report);
  });
}
