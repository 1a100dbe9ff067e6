import type { AlertKind, AlertText, AlertTopic } from '@tarazu/domain/alerts';
import type { Commodity } from '@tarazu/domain/catalogue';
import type { Language } from '@tarazu/domain/format';
import type { MessageParams, Wording } from '@tarazu/domain/messages';
import type { Offer } from '@tarazu/domain/trades';
import type { Unit } from '@tarazu/domain/units';
import type { TradeRow } from '#schema/trades';

import { localName } from '@tarazu/domain/catalogue';
import { formatDayMonth, formatNumber, formatRupees } from '@tarazu/domain/format';
import { fillWording } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';

const MESSAGE_PREVIEW_LENGTH = 140;

const UNIT_NAMES: Record<Unit, Wording> = {
  quintal: { en: 'qtl', hi: 'क्विंटल' },
  kg: { en: 'kg', hi: 'किलो' },
  tonne: { en: 't', hi: 'टन' },
  litre: { en: 'L', hi: 'लीटर' },
};

export interface TradeFacts {
  trade: TradeRow;
  commodity: Pick<Commodity, 'name' | 'nameHi'>;
  /** A tap opens the trade, unless this says otherwise. */
  link?: string;
  entry?: Offer & { senderName: string };
}

export type TradeAlert = AlertKind<TradeFacts>;

/** The marks that a wording may use. */
function marksOf({ trade, commodity, entry }: TradeFacts, language: Language): MessageParams {
  const unit = UNIT_NAMES[trade.unit][language];
  const rate = (rupees?: number | null): string => `${formatRupees(rupees ?? 0)}/${unit}`;
  const letters = [...(entry?.message ?? '')];
  return {
    commodity: localName(commodity, language),
    quantity: `${formatNumber(entry?.quantity ?? trade.agreedQuantity ?? trade.quantity)} ${unit}`,
    price: rate(entry?.price ?? toRupees(trade.agreedPrice ?? trade.pricePerUnit)),
    oldPrice: rate(toRupees(trade.previousPrice)),
    lastDay: formatDayMonth(trade.validUntil, language),
    sender: entry?.senderName ?? '',
    message: letters.slice(0, MESSAGE_PREVIEW_LENGTH).join('') + (letters.length > MESSAGE_PREVIEW_LENGTH ? '…' : ''),
  };
}

export function tradeAlert(name: string, topic: AlertTopic, wording: Record<keyof AlertText, Wording>): TradeAlert {
  const writeIn =
    (language: Language) =>
    (facts: TradeFacts): AlertText => {
      const marks = marksOf(facts, language);
      return { title: fillWording(wording.title, language, marks), body: fillWording(wording.body, language, marks) };
    };
  return {
    name,
    topic,
    link: ({ trade, link }) => link ?? `/trades/${trade.id}`,
    text: { en: writeIn('en'), hi: writeIn('hi') },
  };
}
