import type { BookRecord, Line } from '@tarazu/domain/books';
import type { Words } from '#i18n';
import type { ActView, KindView } from './shared/views';

import { router } from '#state';
import { brokerageBillView, brokerageReceiptView, usualRateView } from './brokerage/views';
import { dayCloseView, moneyAccountView, transferView } from './cash/views';
import { chargesView, entryView, markReceivedView } from './entries/views';
import { interestTermsView, interestView } from './interest/views';
import { LOT_VIEWS } from './lots/views';
import { issuedStatementView, letterheadView } from './papers/views';
import { mergePartyView, partyView, undoPartyImportView } from './parties/views';
import { saudaView, settlementView, truckView } from './saudas/views';
import { stockChangeView } from './stock/views';

const KIND_VIEWS: KindView[] = [
  moneyAccountView,
  transferView,
  dayCloseView,
  interestTermsView,
  interestView,
  partyView,
  chargesView,
  letterheadView,
  issuedStatementView,
  entryView,
  stockChangeView,
  saudaView,
  truckView,
  settlementView,
  usualRateView,
  brokerageBillView,
  brokerageReceiptView,
  ...LOT_VIEWS,
];

const ACT_VIEWS: ActView[] = [mergePartyView, undoPartyImportView, markReceivedView];

export function viewOfKind(name: string): KindView | undefined {
  return KIND_VIEWS.find(({ kind }) => kind.name === name);
}

export function viewOfAct(name: string): ActView | undefined {
  return ACT_VIEWS.find(({ act }) => act.name === name);
}

export function lineInWords(words: Words, line: Line): { title: string; details: string } {
  const view = viewOfKind(line.record.kind);
  return view?.line?.(words, line) ?? { title: words.t(view?.title ?? 'books.entries.title'), details: '' };
}

export function openRecord(record: BookRecord): void {
  const destination = viewOfKind(record.kind)?.screen?.(record);
  if (destination) router.open(...destination);
}
