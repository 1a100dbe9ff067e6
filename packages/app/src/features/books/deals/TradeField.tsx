import type { entryFieldsSchema } from '@tarazu/domain/books';
import type { MyDeal } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { FormOf } from '../../../ui';

import { useQuery } from '@tanstack/react-query';

import { dayInIndia } from '@tarazu/domain/days';
import { DEAL_STAGES, isDeal } from '@tarazu/domain/trades';
import { json } from '../../../api';
import { PickerField, useField } from '../../../ui';
import { useCommodityName } from '../../catalogue';
import { goodsInWords, joinParts, useWords } from '../shared/words';
import { tradesApi } from './api';

const DEALS_OFFERED = 100;

async function fetchLatestDeals(): Promise<MyDeal[]> {
  const pages = await Promise.all(
    DEAL_STAGES.map((stage) => json(tradesApi['my-deals'].$get({ query: { stage, limit: DEALS_OFFERED } }))),
  );
  return pages.flatMap(({ items }) => items).filter(({ trade }) => isDeal(trade.status) && trade.counterpartyId);
}

/** Links an entry to one of the user's deals in the marketplace. */
export function TradeField({ form }: { form: FormOf<typeof entryFieldsSchema> }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const commodityName = useCommodityName();
  const { value } = useField(form, 'tradeId');
  const deals = useQuery({ queryKey: ['dealsToLink'], queryFn: fetchLatestDeals });

  const options = (deals.data ?? []).map(({ trade, myParty, negotiation }) => {
    const goods = {
      unit: trade.unit,
      quantity: trade.agreedQuantity ?? trade.quantity,
      pricePerUnit: trade.agreedPrice ?? trade.pricePerUnit,
    };
    const other = myParty === 'owner' ? negotiation?.counterparty : trade.owner;
    return {
      value: trade.id,
      label: joinParts([commodityName(trade.commodityId), goodsInWords(words, goods)]),
      hint: joinParts([other?.name, trade.agreedAt && format.recentDay(dayInIndia(new Date(trade.agreedAt)))]),
    };
  });
  const whyNone = deals.isSuccess ? 'books.deal.none' : 'states.offlineMessage';

  return (
    <PickerField
      form={form}
      name="tradeId"
      label={t('books.entries.trade')}
      optional
      options={options}
      valueLabel={options.some((option) => option.value === value) ? undefined : t('books.entries.tradeLinked')}
      hint={options.length > 0 || deals.isLoading ? undefined : t(whyNone)}
      disabled={options.length === 0 && !value}
    />
  );
}
