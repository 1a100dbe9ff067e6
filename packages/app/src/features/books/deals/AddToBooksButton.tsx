import type { TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { dealAccountOf } from '@tarazu/domain/trades';
import { useWords } from '#i18n';
import { router } from '#state';
import { Button, Notice } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { bookedInWords } from '../shared/words';
import { readTradeEntries } from '../store/reading';
import { openRecord } from '../views';
import { AddDeliveriesButton } from './AddDeliveriesButton';
import { entryForDeal } from './dealEntry';

/** Offers a deal to its party's books, whole or truck by truck, or shows that it is already there. */
export function AddToBooksButton({ trade }: { trade: TradeDetail }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const { overview, role } = useBooks();
  const suggested = entryForDeal(trade, overview);
  const linked = useBooksQuery(['tradeEntries', trade.id], (pages) => readTradeEntries(pages, trade.id));
  if (!suggested || !linked.data) return null;

  const { type } = suggested.fields;
  const account = trade.deal?.trucks.length || trade.deal?.settlement ? dealAccountOf(trade) : null;
  if (account && (type === 'sale' || type === 'purchase')) {
    return (
      <AddDeliveriesButton trade={trade} account={account} type={type} party={suggested.fields} booked={linked.data} />
    );
  }

  const booked = linked.data.find((entry) => entry.type === type);
  if (!booked && role === 'reader') return null;
  return booked ? (
    <Notice
      kind="success"
      title={t('books.deal.added')}
      message={bookedInWords(words, booked)}
      action={{ label: t('books.deal.seeEntry'), onPress: () => openRecord(booked) }}
    />
  ) : (
    <Button
      variant="secondary"
      icon="book-open"
      label={t('books.deal.add')}
      onPress={() => router.open('DealEntry', { tradeId: trade.id })}
    />
  );
}
