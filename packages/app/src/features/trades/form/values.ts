import type { Trade, tradeFormSchema, TradeValues } from '@tarazu/domain/trades';
import type { FormOf } from '#ui';

import { pick } from 'es-toolkit';

import { isState } from '@tarazu/domain/places';
import { paymentTermsIn, TRADE_FIELDS } from '@tarazu/domain/trades';
import { $language } from '#state';

export type TradeForm = FormOf<typeof tradeFormSchema>;

export function valuesOf(trade: Trade): TradeValues {
  return {
    ...pick(trade, TRADE_FIELDS),
    state: isState(trade.state) ? trade.state : undefined,
    paymentTerms: paymentTermsIn(trade.paymentTerms, $language.get()),
  };
}

/** Only what was changed is sent, so an edit does not undo one made meanwhile on another phone. */
export function changesTo(original: TradeValues, edited: TradeValues): Partial<TradeValues> {
  const stated = TRADE_FIELDS.map((field) => [field, edited[field] === '' ? null : (edited[field] ?? null)] as const);
  return Object.fromEntries(stated.filter(([field, value]) => value !== original[field]));
}
