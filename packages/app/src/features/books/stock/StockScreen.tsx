import type { Stock, StockRecord } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { Shown } from '../store/pages';

import { entryKind, ofKind, stockChangeKind, stockOf } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { sumPaise, toRupees } from '@tarazu/domain/money';
import { useCommodity } from '#features/catalogue';
import { joinFacts, useWords } from '#i18n';
import { router, today } from '#state';
import {
  Badge,
  Button,
  EmptyState,
  FloatingAction,
  IconButton,
  List,
  QueryView,
  Screen,
  Stack,
  Text,
  useShareFile,
} from '#ui';
import { CropTile } from '#ui/crops';
import { useBooks, useBooksQuery } from '../hooks';
import { BookLine, TotalsBar } from '../shared/Lines';
import { OnceFetched, useSyncStatus } from '../shared/SyncStatus';
import { formatPaise } from '../shared/words';
import { shareTable } from '../sharing/shareTable';
import { partyOf } from '../store/reading';
import { readAll } from '../store/shelf';
import { openRecord } from '../views';

function StockLine({ stock, onPress }: { stock: Stock; onPress?: () => void }): ReactElement {
  const { t, format, language } = useWords();
  const { commodityId, commodity, quantity, unit, averageCost, value } = stock;
  return (
    <BookLine
      leading={<CropTile name={commodity.name} category={useCommodity(commodityId)?.category} />}
      title={localName(commodity, language)}
      detail={averageCost ? t('stock.costs', { price: format.price(toRupees(averageCost), unit) }) : undefined}
      badge={quantity < 0 && <Badge hue="warning" label={t('stock.oversold')} />}
      amount={format.quantity(quantity, unit)}
      footnote={formatPaise(value)}
      onPress={onPress}
    />
  );
}

function Moves({ stock }: { stock: Stock<Shown<StockRecord>> }): ReactElement {
  const { t, format } = useWords();
  const { parties } = useBooks().overview;
  const inWords = (record: StockRecord): { title: string | undefined; detail: string } =>
    'reason' in record
      ? { title: t(`stock.change.reasons.${record.reason}`), detail: record.note ?? '' }
      : {
          title: partyOf(parties, record.partyId)?.name,
          detail: joinFacts(t(`books.types.${record.type}`), formatPaise(record.amount)),
        };
  return (
    <List
      items={[...stock.moves].reverse()}
      keyOf={({ record }) => record.id}
      header={<StockLine stock={stock} />}
      renderItem={({ record, quantity, unit, inHand, isCounted }) => (
        <BookLine
          {...inWords(record)}
          aside={format.recentDay(record.date)}
          amount={format.quantity(Math.abs(quantity), unit)}
          amountTone={quantity > 0 ? 'buy' : 'sell'}
          footnote={isCounted ? t('stock.left', { quantity: format.quantity(inHand, unit) }) : undefined}
          voided={record.voided}
          pending={record.pending}
          onPress={() => openRecord(record)}
        />
      )}
    />
  );
}

/** What is in hand of each commodity, or with a `commodityId` how that came about. */
export default function StockScreen({ params }: ScreenProps<'Stock'>): ReactElement {
  const { t, language } = useWords();
  const { role } = useBooks();
  const day = today();
  const query = useBooksQuery(['stock', day], async (pages) => {
    const entries = ofKind(entryKind, await readAll(pages, entryKind.name));
    const changes = ofKind(stockChangeKind, await readAll(pages, stockChangeKind.name));
    return stockOf([...entries, ...changes], day);
  });
  const adjusting =
    role === 'reader' ? undefined : { label: t('stock.change.add'), onPress: () => router.open('StockChangeForm') };
  const stocks = query.data ?? [];
  const chosen = stocks.find(({ commodityId }) => commodityId === params.commodityId);
  const exporting = useShareFile(() =>
    shareTable('stock', [
      [
        t('books.saudas.commodity'),
        t('books.lot.quantity'),
        t('books.lot.unit'),
        t('stock.averageCost'),
        t('stock.value'),
      ],
      ...stocks.map(({ commodity, quantity, unit, averageCost, value }) => [
        localName(commodity, language),
        quantity,
        t(`units.${unit}`),
        toRupees(averageCost),
        toRupees(value),
      ]),
    ]),
  );

  return (
    <Screen
      scroll={false}
      subtitle={useSyncStatus()}
      actions={
        stocks.length > 0 &&
        !chosen && <IconButton icon="share-2" label={t('books.share.exportCsv')} onPress={exporting.mutate} />
      }
      floating={
        role !== 'reader' && (
          <FloatingAction
            label={t('books.entries.add')}
            onPress={() => router.open('EntryForm', { type: 'purchase' })}
          />
        )
      }
    >
      <QueryView
        query={query}
        empty={
          <OnceFetched>
            <EmptyState
              icon="package"
              title={t('stock.emptyTitle')}
              message={t('stock.emptyMessage')}
              action={adjusting}
            />
          </OnceFetched>
        }
      >
        {() =>
          chosen ? (
            <Moves stock={chosen} />
          ) : (
            <List
              items={stocks}
              keyOf={({ commodityId, unit }) => commodityId + unit}
              header={
                <TotalsBar
                  totals={[
                    { label: t('stock.value'), paise: sumPaise(stocks.map(({ value }) => value)), tone: 'strong' },
                  ]}
                />
              }
              renderItem={(stock) => (
                <StockLine stock={stock} onPress={() => router.open('Stock', { commodityId: stock.commodityId })} />
              )}
              footer={
                <Stack padded>
                  <Text variant="caption">{t('stock.rule')}</Text>
                  {adjusting && <Button variant="secondary" {...adjusting} />}
                </Stack>
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
