import type { TradeDetail } from '@tarazu/domain/trades';

import { compact } from 'es-toolkit';

import { formatRupees } from '@tarazu/domain/format';
import { paymentTermsIn, sideOf, totalValue } from '@tarazu/domain/trades';
import { usePlaceName } from '#features/catalogue';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { serverUrl } from '#platform/settings';
import { useShareText } from '#ui';
import { useTradeName } from '../shared/words';

/** Shares a trade as a message for a chat group. For the sides of a deal it is a confirmation that names them both. */
export function useShareTrade(trade: TradeDetail, onShared?: () => void): (publicLink?: string | null) => void {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const placeName = usePlaceName();
  const name = useTradeName(trade);
  const share = useShareText(onShared);

  function write(link: string): string {
    const { deal, unit, side, agreedAt } = trade;
    const price = trade.agreedPrice ?? trade.pricePerUnit;
    const quantity = trade.agreedQuantity ?? trade.quantity;
    const heading = agreedAt
      ? t(`trades.status.${trade.cancelledAt ? 'cancelled' : trade.status}`)
      : t(`sides.${side}`);
    return compact([
      `${heading}: ${name}`,
      `${format.quantity(quantity, unit)} × ${format.price(price, unit)} = ${formatRupees(totalValue(price, quantity))}`,
      joinFacts(t(`trades.delivery.${trade.deliveryTerms}`), placeName(trade.state, trade.district)),
      trade.paymentTerms && `${t('trades.terms.payment')}: ${paymentTermsIn(trade.paymentTerms, language)}`,
      deal && `${t(`trades.deal.${side}`)}: ${trade.owner.name}`,
      deal && `${t(`trades.deal.${sideOf('counterparty', side)}`)}: ${deal.counterparty.name}`,
      link,
    ]).join('\n');
  }

  return (publicLink) => share.mutate(write(publicLink ?? `${serverUrl}/app/trades/${trade.id}`));
}
