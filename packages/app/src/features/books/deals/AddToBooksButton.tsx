import type { TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { useWords } from '#i18n';
import { router } from '#state';
import { Button, Notice } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { bookedInWords } from '../shared/words';
import { readTradeEntries } from '../store/reading';
import { openRecord } from '../views';
import { entryForDeal } from './dealEntry';

/** Offers a deal to its party's books, or shows the entry that it already has there. */
export function AddToBooksButton({ trade }: { trade: TradeDetail }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const suggested = entryForDeal(trade, useBooks().overview);
  const linked = useBooksQuery(['tradeEntries', trade.id], (pages) => readTradeEntries(pages, trade.id));
  if (!suggested) return null;

  const booked = linked.data?.find(({ type }) => type === suggested.fields.type);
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
