import type { Act, Kind } from './engine/kind';

import { brokerageBillKind } from './brokerage/bills';
import { markReceived } from './brokerage/marks';
import { usualRateKind } from './brokerage/rates';
import { brokerageReceiptKind } from './brokerage/receipts';
import { chargesKind } from './charges';
import { dayCloseKind } from './dayCloses';
import { waitingKind } from './engine/waiting';
import { entryKind } from './entries';
import { interestKind, interestTermsKind } from './interest';
import { issuedStatementKind } from './issuedStatements';
import { letterheadKind } from './letterhead';
import { buyerBillKind, lotChargesKind, lotKind, remittanceKind } from './lots/kinds';
import { moneyAccountKind, transferKind } from './moneyAccounts';
import { importParties, mergeParty, partyKind, undoPartyImport } from './parties';
import { settlementKind, truckKind } from './saudaDeliveries';
import { saudaKind } from './saudas';
import { stockChangeKind } from './stockChanges';

/** Each kind comes after those that it refers to, since a device gives them back in this order after a restore. */
export const KINDS: Kind[] = [
  partyKind,
  chargesKind,
  letterheadKind,
  moneyAccountKind,
  transferKind,
  interestTermsKind,
  interestKind,
  usualRateKind,
  saudaKind,
  truckKind,
  settlementKind,
  lotChargesKind,
  lotKind,
  buyerBillKind,
  remittanceKind,
  entryKind,
  stockChangeKind,
  brokerageBillKind,
  brokerageReceiptKind,
  issuedStatementKind,
  dayCloseKind,
  // A change that waits may refer to any of the others.
  waitingKind,
];

export const ACTS: Act[] = [mergeParty, importParties, undoPartyImport, markReceived];
