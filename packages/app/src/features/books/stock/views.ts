import type { StockChangeFields } from '@tarazu/domain/books';
import type { KindView } from '../shared/views';

import { stockChangeKind } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { toRupees } from '@tarazu/domain/money';
import { stated } from '../shared/facts';

export const stockChangeView: KindView<StockChangeFields> = {
  kind: stockChangeKind,
  title: 'stock.change.title',
  facts: ({ t, format, language }, _, { voided, date, reason, commodity, quantity, unit, pricePerUnit, note }) =>
    stated([
      [t('books.status.label'), voided && t('books.status.voided')],
      [t('stock.change.reason'), t(`stock.change.reasons.${reason}`)],
      [t('books.saudas.commodity'), commodity && localName(commodity, language)],
      [t('books.lot.quantity'), format.quantity(quantity, unit)],
      [t('stock.change.cost'), !!pricePerUnit && format.price(toRupees(pricePerUnit), unit)],
      [t('common.date'), format.day(date)],
      [t('books.entries.note'), note],
    ]),
  screen: ({ kind, id }) => ['BookRecord', { kind, id }],
  edit: ({ id }) => ['StockChangeForm', { id }],
  form: (changeId) => ['StockChangeForm', { changeId }],
};
