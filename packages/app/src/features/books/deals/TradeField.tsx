import type { entryFieldsSchema } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { FormOf } from '#ui';

import { toPaise } from '@tarazu/domain/money';
import { isDeal } from '@tarazu/domain/trades';
import { useCommodityName } from '#features/catalogue';
import { joinFacts, useWords } from '#i18n';
import { useMyDeals } from '#queries/trades';
import { PickerField, useField } from '#ui';
import { goodsInWords } from '../shared/words';

/** Links an entry to one of the user's deals in the marketplace. */
export function TradeField({ form }: { form: FormOf<typeof entryFieldsSchema> }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const commodityName = useCommodityName();
  const { value } = useField(form, 'tradeId');
  const [current, past] = [useMyDeals('current'), useMyDeals('past')];
  // A bidder who lost is not told who the counterparty is.
  const deals = [...(current.data ?? []), ...(past.data ?? [])].filter(
    ({ trade }) => isDeal(trade.status) && trade.counterpartyId,
  );

  const options = deals.map(({ trade, myParty, negotiation }) => {
    const goods = {
      unit: trade.unit,
      quantity: trade.agreedQuantity ?? trade.quantity,
      pricePerUnit: toPaise(trade.agreedPrice ?? trade.pricePerUnit),
    };
    const other = myParty === 'owner' ? negotiation?.counterparty : trade.owner;
    return {
      value: trade.id,
      label: joinFacts(commodityName(trade.commodityId), goodsInWords(words, goods)),
      hint: joinFacts(other?.name, trade.agreedAt && format.dayOf(trade.agreedAt)),
    };
  });
  const whyNone = past.data ? 'books.deal.none' : 'states.offlineMessage';

  return (
    <PickerField
      form={form}
      name="tradeId"
      label={t('books.entries.trade')}
      optional
      options={options}
      valueLabel={options.some((option) => option.value === value) ? undefined : t('books.entries.tradeLinked')}
      hint={options.length > 0 || past.isLoading ? undefined : t(whyNone)}
      disabled={options.length === 0 && !value}
    />
  );
}
