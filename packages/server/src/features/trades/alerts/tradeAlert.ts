import type { AlertKind, AlertTopic } from '@tarazu/domain/alerts';
import type { Commodity } from '@tarazu/domain/catalogue';
import type { Language } from '@tarazu/domain/format';
import type { ServerTexts, TextParams } from '@tarazu/domain/languages';
import type { Rupees } from '@tarazu/domain/money';
import type { Offer } from '@tarazu/domain/trades';
import type { TradeRow } from '#schema/trades';

import { localName } from '@tarazu/domain/catalogue';
import { formatDayMonth, formatNumber, formatRupees } from '@tarazu/domain/format';
import { nameIn, translator } from '@tarazu/domain/languages';
import { toRupees } from '@tarazu/domain/money';
import { alertText } from '#features/alerts';

const MESSAGE_PREVIEW_LENGTH = 140;

export interface TradeFacts {
  trade: TradeRow;
  commodity: Pick<Commodity, 'name' | 'nameHi'>;
  /** A tap opens the trade, unless this says otherwise. */
  link?: string;
  entry?: Offer & { senderName: string };
  /** Where the alert is about less than the whole trade, such as a truck. */
  quantity?: number;
}

export type TradeAlert = AlertKind<TradeFacts>;

/** The values that the text of any trade alert may use. */
function valuesOf(
  { trade, commodity, entry, quantity = entry?.quantity ?? undefined }: TradeFacts,
  language: Language,
): TextParams {
  const unit = translator(language)(`trades.unitsInAlerts.${trade.unit}`);
  const rate = (rupees: Rupees): string => `${formatRupees(rupees)}/${unit}`;
  const letters = [...(entry?.message ?? '')];
  return {
    commodity: localName(commodity, language),
    quantity: `${formatNumber(quantity ?? trade.agreedQuantity ?? trade.quantity)} ${unit}`,
    price: rate(entry?.price ?? toRupees(trade.agreedPrice ?? trade.pricePerUnit)),
    oldPrice: rate(toRupees(trade.previousPrice ?? trade.pricePerUnit)),
    side: translator(language)(`savedSearches.sidesInAlerts.${trade.side}`),
    district: nameIn('districts', trade.district, language),
    lastDay: formatDayMonth(trade.validUntil, language),
    sender: entry?.senderName ?? '',
    message: letters.slice(0, MESSAGE_PREVIEW_LENGTH).join('') + (letters.length > MESSAGE_PREVIEW_LENGTH ? '…' : ''),
  };
}

export function tradeAlert(name: keyof ServerTexts['trades']['alerts'], topic: AlertTopic): TradeAlert {
  return {
    name,
    topic,
    link: ({ trade, link }) => link ?? `/trades/${trade.id}`,
    text: (facts, language) => alertText(`trades.alerts.${name}`, language, valuesOf(facts, language)),
  };
}
