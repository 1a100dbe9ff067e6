import type { Trade } from '@tarazu/domain/trades';

import { memo } from 'react';

import { quantityOnOffer } from '@tarazu/domain/trades';
import { useDistrictName, usePlaceName } from '#features/catalogue';
import { joinFacts, useWords } from '#i18n';
import { useUser } from '#state';
import { Icon, Rating, Row, Text, TradeStatusBadge } from '#ui';
import { TradeRow } from '../shared/TradeRow';
import { againstMandi } from '../shared/words';
import { WatchStar } from '../watchlist/WatchStar';

export const TradeCard = memo(function TradeCard({ trade }: { trade: Trade }) {
  const words = useWords();
  const { t, format } = words;
  const user = useUser();
  const placeName = usePlaceName();
  const districtName = useDistrictName();
  const isMine = trade.ownerId === user.id;
  const place = trade.state === user.state ? districtName(trade.district) : placeName(trade.state, trade.district);
  return (
    <TradeRow
      trade={trade}
      facts={joinFacts(
        format.quantity(quantityOnOffer(trade), trade.unit),
        trade.inParts && t('deals.parts.inParts'),
        place,
      )}
      priceNote={
        trade.mandiLevel !== null &&
        trade.levelSource && (
          <Text variant="caption" align="right">
            {againstMandi(words, trade.standardPrice, trade.mandiLevel, trade.levelSource)}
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
