import type { Trade } from '@tarazu/domain/trades';

import { memo } from 'react';
import { compact } from 'es-toolkit';

import { quantityOnOffer } from '@tarazu/domain/trades';
import { standardUnit } from '@tarazu/domain/units';
import { useDistrictName, usePlaceName } from '#features/catalogue';
import { joinFacts, useWords } from '#i18n';
import { useUser } from '#state';
import { Icon, Rating, Row, Text, TradeStatusBadge } from '#ui';
import { TradeRow } from '../shared/TradeRow';
import { againstMandi } from '../shared/words';
import { WatchStar } from '../watchlist/WatchStar';

interface TradeCardProps {
  trade: Trade;
  /** In a list sorted by price, a trade in kg or tonnes also shows its price for a quintal. */
  isCompared?: boolean;
}

export const TradeCard = memo(function TradeCard({ trade, isCompared }: TradeCardProps) {
  const words = useWords();
  const { t, format } = words;
  const user = useUser();
  const placeName = usePlaceName();
  const districtName = useDistrictName();
  const isMine = trade.ownerId === user.id;
  const place = trade.state === user.state ? districtName(trade.district) : placeName(trade.state, trade.district);
  const { unit, standardPrice, mandiLevel, levelSource } = trade;
  const priceNotes = compact([
    isCompared && unit !== standardUnit(unit) && `= ${format.price(standardPrice, standardUnit(unit))}`,
    mandiLevel !== null && levelSource && againstMandi(words, standardPrice, mandiLevel, levelSource),
  ]);
  return (
    <TradeRow
      trade={trade}
      facts={joinFacts(
        format.quantity(quantityOnOffer(trade), trade.unit),
        trade.inParts && t('deals.parts.inParts'),
        place,
      )}
      priceNote={
        priceNotes.length > 0 && (
          <Text variant="caption" align="right">
            {priceNotes.join('\n')}
          </Text>
        )
      }
      action={!isMine && <WatchStar trade={trade} />}
    >
      <TradeStatusBadge trade={trade} />
      <Row grow>
        <Text variant="caption" numberOfLines={1}>
          {isMine ? t('trades.you') : trade.owner.name}
        </Text>
        {!isMine && <Rating of={trade.owner} />}
        {trade.documentCount > 0 && <Icon name="paperclip" size={14} />}
      </Row>
    </TradeRow>
  );
});
