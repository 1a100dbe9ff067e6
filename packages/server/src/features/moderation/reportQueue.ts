import type { Day } from '@tarazu/domain/days';
import type { Page } from '@tarazu/domain/input';
import type { Report, ReportDetail, ReportRemedy, ReportsQuery } from '@tarazu/domain/moderation';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { UserRow } from '#schema/accounts';
import type { TradeRow } from '#schema/trades';

import { and, desc, eq, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';

import { orNotFound } from '@tarazu/domain/messages';
import { REPORT_REMEDIES } from '@tarazu/domain/moderation';
import { toRupees } from '@tarazu/domain/money';
import { isDeal, isLiveOn, statusOn } from '@tarazu/domain/trades';
import { isSaidToHaveFailed } from '#features/trades';
import { todayOn } from '#platform';
import { pagedByTime, toPage } from '#platform/http';
import { users } from '#schema/accounts';
import { reports } from '#schema/moderation';
import { negotiations, trades } from '#schema/trades';
import { reportsOpenTo } from './admins';
import { toFiledReport } from './reportFiling';

const NEGOTIATIONS_SHOWN = 20;
const reporters = alias(users, 'reporters');

function possibleRemedies(user: UserRow, trade: TradeRow | null, saidToFail: boolean, today: Day): ReportRemedy[] {
  const possible: Record<ReportRemedy, boolean> = {
    uphold_failure: saidToFail,
    close_trade: !!trade && (isLiveOn(today, trade) || trade.status === 'agreed'),
    strike_deal: !!trade && isDeal(trade.status) && !trade.struckAt,
    suspend_user: !user.suspendedAt && !user.deletedAt,
  };
  return REPORT_REMEDIES.filter((remedy) => possible[remedy]);
}

/** For its subject's eyes. A trade that he only bid on would name the reporter too, as its poster. */
function withoutReporter(report: Report, trade: TradeRow | null): Report {
  const isHis = trade?.ownerId === report.reportedUser.id;
  return { ...report, reporter: null, ...(!isHis && { trade: null, possibleRemedies: [] }) };
}

async function readReports(
  db: Database,
  adminId: string,
  today: Day,
  where?: SQL,
  order: SQL[] = [],
  limit = 1,
): Promise<Report[]> {
  const rows = await db
    .select({
      report: reports,
      reporter: { id: reporters.id, name: reporters.name },
      user: users,
      trade: trades,
      saidToFail: isSaidToHaveFailed(users.id),
    })
    .from(reports)
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .innerJoin(users, eq(users.id, reports.reportedUserId))
    .leftJoin(trades, eq(trades.id, reports.tradeId))
    .where(and(where, await reportsOpenTo(db, adminId)))
    .orderBy(...order)
    .limit(limit);

  return rows.map(({ report, reporter, user, trade, saidToFail }) => {
    const whole: Report = {
      ...toFiledReport(report),
      reporter,
      reportedUser: pick(user, ['id', 'name']),
      trade: trade && {
        ...pick(trade, ['id', 'side', 'commodityId', 'unit']),
        status: statusOn(today, trade),
        quantity: trade.agreedQuantity ?? trade.quantity,
        pricePerUnit: toRupees(trade.agreedPrice ?? trade.pricePerUnit),
      },
      remedies: report.remedies,
      possibleRemedies: report.status === 'open' ? possibleRemedies(user, trade, saidToFail, today) : [],
    };
    return user.id === adminId ? withoutReporter(whole, trade) : whole;
  });
}

/** Open reports are a queue, oldest first. Any other list is a history, newest first. */
export async function listReports(platform: Platform, adminId: string, query: ReportsQuery): Promise<Page<Report>> {
  const { status, userId, cursor, limit } = query;
  const { after, order } = pagedByTime(status === 'open' ? 'oldest' : 'newest', cursor, reports.createdAt, reports.id);
  const where = and(
    status && eq(reports.status, status),
    userId ? eq(reports.reportedUserId, userId) : undefined,
    after,
  );
  const found = await readReports(platform.db, adminId, todayOn(platform), where, order, limit + 1);
  return toPage(found, limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function getReport(db: Database, adminId: string, id: string, today: Day): Promise<Report> {
  const [report] = await readReports(db, adminId, today, eq(reports.id, id));
  return orNotFound(report);
}

export async function getReportDetail(platform: Platform, adminId: string, id: string): Promise<ReportDetail> {
  const report = await getReport(platform.db, adminId, id, todayOn(platform));
  const { reporter, reportedUser, trade } = report;
  if (!reporter) return { ...report, negotiations: [] };
  const bidOnTradeOf = (bidderId: string, ownerId: string): SQL | undefined =>
    and(eq(negotiations.counterpartyId, bidderId), eq(trades.ownerId, ownerId));
  const between = or(bidOnTradeOf(reporter.id, reportedUser.id), bidOnTradeOf(reportedUser.id, reporter.id));

  const threads = await platform.db
    .select({ id: negotiations.id, commodityId: trades.commodityId, updatedAt: negotiations.updatedAt })
    .from(negotiations)
    .innerJoin(trades, eq(trades.id, negotiations.tradeId))
    .where(and(between, trade ? eq(trades.id, trade.id) : undefined))
    .orderBy(desc(negotiations.updatedAt))
    .limit(NEGOTIATIONS_SHOWN);
  return {
    ...report,
    negotiations: threads.map((thread) => ({ ...thread, updatedAt: thread.updatedAt.toISOString() })),
  };
}
