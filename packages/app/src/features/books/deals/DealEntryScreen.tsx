import type { TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { compact } from 'es-toolkit';

import { ownClientIn } from '@tarazu/domain/trades';
import { useCommodities, useCommodityName } from '#features/catalogue';
import { useTrade } from '#queries/trades';
import { QueryView, Screen, SkeletonRows } from '#ui';
import { EntryForm } from '../entries/EntryForm';
import { useBooksQuery } from '../hooks';
import { Found } from '../shared/Found';
import { useStockNames } from '../stock/useStockNames';
import { OVERVIEW } from '../store/pages';
import { entryForDeal } from './dealEntry';

function DealEntry({ trade }: { trade: TradeDetail }): ReactElement {
  const named = useStockNames(trade.commodityId);
  const name = useCommodityName()(trade.commodityId);
  // Brokerage moves no stock, so only its note can name the goods.
  const note = compact([ownClientIn(trade) && name, trade.variety]).join(', ');
  const query = useBooksQuery(
    ['dealEntry', trade.id, trade.updatedAt],
    async (pages) => entryForDeal(trade, await pages.read(OVERVIEW)) ?? null,
  );
  return (
    <Found query={query}>
      {({ fields, goods }) => (
        <EntryForm fields={{ ...fields, ...named, quantity: goods.quantity, unit: goods.unit, note }} goods={goods} />
      )}
    </Found>
  );
}

export default function DealEntryScreen({ params }: ScreenProps<'DealEntry'>): ReactElement {
  const trade = useTrade(params.tradeId);
  const { isLoading: isNamePending } = useCommodities();
  if (trade.data && !isNamePending) return <DealEntry trade={trade.data} />;
  return (
    <Screen>
      <QueryView query={trade}>{() => <SkeletonRows />}</QueryView>
    </Screen>
  );
}
