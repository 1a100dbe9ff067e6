import type { TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { entryKind, movesMoney, voiding } from '@tarazu/domain/books';
import { useWords } from '#i18n';
import { Notice, useAction } from '#ui';
import { useBooks, useBooksQuery, useRecord } from '../hooks';
import { bookedInWords } from '../shared/words';
import { readTradeEntries } from '../store/reading';

/** Settling the whole of a deal at its own rate cancels it in all but name. */
function cameToNothing({ cancelledAt, status, fulfilment }: TradeDetail): boolean {
  return !!cancelledAt || (status === 'completed' && fulfilment?.deliveredQuantity === 0 && fulfilment.payable === 0);
}

/** Asks to void what was booked for a deal that is now cancelled. Money that changed hands stays. */
export function CancelledDealNotice({ trade }: { trade: TradeDetail }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const record = useRecord();
  const { role } = useBooks();
  const linked = useBooksQuery(['tradeEntries', trade.id], (pages) => readTradeEntries(pages, trade.id));
  const booked = linked.data?.filter(({ type }) => !movesMoney(type)) ?? [];
  const makeVoid = useAction({
    run: () => record(booked.map((entry) => voiding(entryKind, entry))),
  });
  if (!cameToNothing(trade) || booked.length === 0 || role === 'reader') return null;

  return (
    <Notice
      inset
      kind="warning"
      title={t('books.deal.cancelled')}
      message={booked.map((entry) => bookedInWords(words, entry)).join(' ')}
      action={{ label: t('books.deal.voidBooked'), onPress: makeVoid.mutate, busy: makeVoid.isPending }}
    />
  );
}
