import type { DealRecordRow } from '#schema/deals';
import type { DealChange } from './records';

import { pick } from 'es-toolkit';

import { Refusal } from '@tarazu/domain/messages';
import { assertAgreed, assertUndecided, isConfirmed, isUndecided } from '@tarazu/domain/trades';
import { assertNotBlocked } from '../access';
import { refreshParties, tellOtherParty } from '../alerts/announce';
import { RECORD_ALERTS, truckConfirmed } from '../alerts/dealKinds';
import { updateTrade } from '../change';
import { cancelDeals, moveTrades } from '../status';
import { upholdFailure } from './failures';
import { accountOf, findRecords, trucksIn } from './reading';
import { restateSettlement } from './recording';
import { updateRecord } from './records';

const hasUndecidedTrucks = (records: DealRecordRow[]): boolean => trucksIn(records.filter(isUndecided)).length > 0;

/** Stores the running account, and completes the deal once nothing is pending or undecided. */
async function takeStock(change: DealChange): Promise<void> {
  const { platform, tx, trade } = change;
  const records = await findRecords(tx, trade.id);
  if (!records.some(isConfirmed)) return;

  const totals = pick(accountOf(trade, records), [
    'deliveredQuantity',
    'pendingQuantity',
    'settledQuantity',
    'payable',
  ]);
  if (totals.pendingQuantity > 0 || hasUndecidedTrucks(records))
    await updateTrade(tx, trade.id, { ...totals, updatedAt: platform.now() });
  else
    await moveTrades(change, [trade], {
      ...totals,
      status: 'completed',
      completedAt: platform.now(),
      cancelRequestedBy: null,
    });
}

function assertMayAnswer({ trade, party }: DealChange, record: DealRecordRow, seenRevision: number): void {
  assertUndecided(record, seenRevision);
  assertAgreed(trade);
  if (record.byParty === party) throw new Refusal('conflict', 'record_is_own');
}

export async function confirmRecord(change: DealChange, record: DealRecordRow, seenRevision: number): Promise<void> {
  const { tx, trade, records } = change;
  if (isConfirmed(record) && record.revision === seenRevision) return;
  assertMayAnswer(change, record, seenRevision);
  if (record.kind === 'failure') return upholdFailure(change, trade, record);
  if (record.settlement && hasUndecidedTrucks(records)) throw new Refusal('conflict', 'trucks_undecided');

  await updateRecord(tx, record, { status: 'confirmed', objection: null, objectorId: null });
  if (record.settlement && !record.settlement.pricePerUnit) return cancelDeals(change, [trade]);
  if (record.truck) await tellOtherParty(change, trade, truckConfirmed, record);
  await takeStock(change);
}

export async function disputeRecord(
  change: DealChange,
  record: DealRecordRow,
  seenRevision: number,
  objection: string,
): Promise<void> {
  const { tx, actorId, trade } = change;
  assertMayAnswer(change, record, seenRevision);
  await updateRecord(tx, record, { status: 'disputed', objection, objectorId: actorId });
  if (record.status === 'disputed') refreshParties(tx, trade);
  else await tellOtherParty(change, trade, RECORD_ALERTS[record.kind].disputed, record);
}

export async function withdrawRecord(change: DealChange, record: DealRecordRow, seenRevision: number): Promise<void> {
  const { tx, trade, party, records } = change;
  if (record.status === 'withdrawn') return;
  assertUndecided(record, seenRevision);
  assertAgreed(trade);
  if (record.byParty !== party) throw new Refusal('forbidden', 'not_allowed');
  // Otherwise it could be made again and again, until the other side happened to stay away for a week.
  if (record.kind === 'failure' && record.status === 'disputed') throw new Refusal('conflict', 'failure_disputed');
  if (record.kind === 'failure' && trade.counterpartyId)
    await assertNotBlocked(tx, trade.ownerId, trade.counterpartyId);

  await updateRecord(tx, record, { status: 'withdrawn' });
  refreshParties(tx, trade);
  if (!record.truck) return;
  await restateSettlement(change, trucksIn(records.filter(({ id }) => id !== record.id)));
  await takeStock(change);
}
