import type { Entry, EntryFields } from '@tarazu/domain/books';
import type { DealAccount, TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { DeliveryEntry, GoodsType } from './deliveryEntries';

import { differenceBy } from 'es-toolkit';

import { adding, entryKind, voiding } from '@tarazu/domain/books';
import { joinFacts, useWords } from '#i18n';
import { router } from '#state';
import { Button, Card, Notice, Row, Stack, Text, useAction } from '#ui';
import { useBooks, useRecord } from '../hooks';
import { formatPaise } from '../shared/words';
import { useStockNames } from '../stock/useStockNames';
import { entriesForDeliveries, wholeDealAmong } from './deliveryEntries';

function EntriesToAdd({ entries, replaced }: { entries: DeliveryEntry[]; replaced?: Entry }): ReactElement {
  const { t, format } = useWords();
  return (
    <>
      {replaced && (
        <Notice kind="warning" message={t('deals.books.replaces', { amount: formatPaise(replaced.amount) })} />
      )}
      <Card>
        <Stack gap="sm">
          {entries.map(({ id, fields: { type, amount, date, dueDate, note } }) => (
            <Stack key={id} gap="none">
              <Row>
                <Text grow>{joinFacts(t(`books.types.${type}`), format.recentDay(date))}</Text>
                <Text bold>{formatPaise(amount)}</Text>
              </Row>
              <Text variant="caption">
                {joinFacts(note, dueDate && t('deals.books.due', { day: format.recentDay(dueDate) }))}
              </Text>
            </Stack>
          ))}
        </Stack>
      </Card>
    </>
  );
}

interface AddDeliveriesProps {
  trade: TradeDetail;
  account: DealAccount;
  type: GoodsType;
  party: Pick<EntryFields, 'partyId' | 'partyName' | 'partyAccountId'>;
  /** The entries that are already linked to the deal. */
  booked: Entry[];
}

/** Offers a deal's confirmed trucks and settlement to the books, all at once. */
export function AddDeliveriesButton({ trade, account, type, party, booked }: AddDeliveriesProps): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const record = useRecord();
  const { role } = useBooks();
  const named = useStockNames(trade.commodityId);
  const partyName = party.partyName ?? '';
  const entries = entriesForDeliveries(words, account, type);
  const missing = differenceBy(entries, booked, ({ id }) => id);
  const whole = wholeDealAmong(
    differenceBy(booked, entries, ({ id }) => id),
    account,
    type,
  );

  const add = useAction({
    ask: (shown: DeliveryEntry[]) => ({
      title: t('deals.books.question', { name: partyName }),
      details: <EntriesToAdd entries={shown} replaced={whole} />,
      confirmLabel: t('books.deal.add'),
    }),
    run(shown) {
      const shared = {
        tradeId: trade.id,
        partyName,
        partyId: party.partyId,
        partyAccountId: party.partyAccountId,
      };
      const additions = shown.map(({ id, fields }) =>
        adding(entryKind, id, { ...shared, ...fields, ...(!!fields.quantity && named) }),
      );
      return record(whole ? [voiding(entryKind, whole), ...additions] : additions);
    },
  });

  if (missing.length > 0 && role !== 'reader') {
    const label = t('deals.books.add', { count: missing.length });
    return (
      <Button
        variant="secondary"
        icon="book-open"
        label={label}
        busy={add.isPending}
        onPress={() => add.mutate(missing)}
      />
    );
  }
  const partyId = booked.find(({ id }) => id === entries[0]?.id)?.partyId;
  if (missing.length > 0 || !partyId) return null;
  return (
    <Button
      variant="plain"
      icon="circle-check"
      label={t('books.deal.added')}
      onPress={() => router.open('Party', { partyId })}
    />
  );
}
