import type { Report, ReportDecision, ReportRemedy } from '@tarazu/domain/moderation';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';

import { eq } from 'drizzle-orm';
import { intersection, isSubset } from 'es-toolkit';

import { Refusal } from '@tarazu/domain/messages';
import { recordStaffAction } from '#features/accounts';
import { raiseAlerts } from '#features/alerts';
import { closeTradeAsAdmin, strikeDeal, upholdFailureAsAdmin } from '#features/trades';
import { todayOn } from '#platform';
import { lockName, onlyRow } from '#platform/db';
import { reports } from '#schema/moderation';
import { reportDecidedAlert } from './alertKinds';
import { getReport } from './reportQueue';
import { suspendUser } from './suspension';

/** In this order, because only a standing deal can be struck, and a suspension closes the user's live trades itself. */
async function applyRemedies(
  platform: Platform,
  tx: Transaction,
  adminId: string,
  { trade, reportedUser }: Report,
  remedies: ReportRemedy[],
): Promise<void> {
  const entry = { actorId: adminId, at: platform.now(), userId: reportedUser.id, tradeId: trade?.id };
  if (trade && remedies.includes('strike_deal')) {
    await strikeDeal({ platform, tx }, trade.id);
    await recordStaffAction(tx, { action: 'deal_struck', ...entry });
  }
  if (trade && remedies.includes('uphold_failure')) {
    await upholdFailureAsAdmin({ platform, tx }, trade.id, reportedUser.id);
    await recordStaffAction(tx, { action: 'failure_upheld', ...entry });
  }
  if (trade && remedies.includes('close_trade')) {
    await closeTradeAsAdmin({ platform, tx }, trade.id);
    await recordStaffAction(tx, { action: 'trade_closed', ...entry });
  }
  if (remedies.includes('suspend_user')) await suspendUser(platform, tx, adminId, reportedUser.id);
}

export function decideReport(
  platform: Platform,
  adminId: string,
  id: string,
  decision: ReportDecision,
): Promise<Report> {
  const upheld = decision.status === 'upheld';
  const chosen = upheld ? decision.remedies : [];

  return platform.transaction(async (tx) => {
    await lockName(tx, `report ${id}`);
    const report = await getReport(tx, adminId, id, todayOn(platform));
    if (report.status !== 'open') throw new Refusal('conflict', 'report_already_decided');
    if (!isSubset(report.possibleRemedies, chosen)) throw new Refusal('conflict', 'report_remedy_stale');

    const remedies = intersection(report.possibleRemedies, chosen);
    await recordStaffAction(tx, {
      action: upheld ? 'report_upheld' : 'report_dismissed',
      actorId: adminId,
      at: platform.now(),
      userId: report.reportedUser.id,
      tradeId: report.trade?.id,
    });
    await applyRemedies(platform, tx, adminId, report, remedies);
    const { reporterId } = await tx
      .update(reports)
      .set({ status: decision.status, remedies, decidedAt: platform.now() })
      .where(eq(reports.id, id))
      .returning()
      .then(onlyRow);
    await raiseAlerts(platform, tx, reportDecidedAlert, [{ to: [reporterId], params: { upheld }, actorId: adminId }]);
    return getReport(tx, adminId, id, todayOn(platform));
  });
}
