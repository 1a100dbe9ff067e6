import type { TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import { isLive, levelPerUnit, ownClientIn, quantityOnOffer, sideOf, totalValue } from '@tarazu/domain/trades';
import { joinFacts, useWords } from '#i18n';
import { router } from '#state';
import { Badge, Divider, ListRow, Row, SideBadge, space, Stack, Stat, TradeStatusBadge } from '#ui';
import { againstMandi, levelName } from '../shared/words';

export function Headline({ trade }: { trade: TradeDetail }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { unit, previousPrice, priceChangedAt, mandiLevel, levelSource } = trade;
  const mySide = trade.myParty && sideOf(trade.myParty, trade.side);
  const isAgreed = trade.agreedPrice !== null;
  const price = trade.agreedPrice ?? trade.pricePerUnit;
  const isPartlyTaken = isLive(trade.status) && quantityOnOffer(trade) < trade.quantity;
  const quantity = isPartlyTaken ? quantityOnOffer(trade) : (trade.agreedQuantity ?? trade.quantity);
  const client = ownClientIn(trade);
  const priceHistory = isAgreed
    ? t('trades.detail.asked', { price: formatRupees(trade.pricePerUnit) })
    : joinFacts(
        previousPrice !== null && t('trades.detail.was', { price: formatRupees(previousPrice) }),
        priceChangedAt && format.ago(priceChangedAt),
      );

  return (
    <>
      <Stack padded>
        <Row wrap>
          {mySide ? (
            <Badge label={t(`trades.detail.mySide.${mySide}`)} hue={mySide} />
          ) : (
            <SideBadge side={trade.side} />
          )}
          <TradeStatusBadge trade={trade} />
          {trade.inParts && <Badge label={t('deals.parts.inParts')} />}
          {!!client && <Badge icon="user" label={t('trades.detail.forClient', { name: client })} />}
          {trade.byBroker && trade.myParty !== 'owner' && <Badge label={t('trades.detail.byBroker')} />}
        </Row>
        <Stat
          size="large"
          label={t(isAgreed ? 'trades.detail.agreedPrice' : 'trades.detail.askingPrice')}
          value={format.price(price, unit)}
          hint={priceHistory || undefined}
        />
        <Row wrap style={{ columnGap: space.xxl }}>
          <Stat
            label={t(isPartlyTaken ? 'deals.parts.remaining' : 'trades.terms.quantity')}
            value={format.quantity(quantity, unit)}
          />
          <Stat label={t('trades.terms.total')} value={formatRupees(totalValue(price, quantity))} />
        </Row>
      </Stack>
      <Divider />
      {mandiLevel !== null && levelSource && isLive(trade.status) && (
        <ListRow
          icon="chart-line"
          title={againstMandi(words, trade.standardPrice, mandiLevel, levelSource)}
          subtitle={`${levelName(words, levelSource)}: ${format.price(levelPerUnit(mandiLevel, unit), unit)}`}
          onPress={() =>
            router.open('CommodityDetail', {
              commodityId: trade.commodityId,
              mandiId: levelSource.mandi.id,
              ...(levelSource.variety && { variety: levelSource.variety }),
            })
          }
        />
      )}
    </>
  );
}
