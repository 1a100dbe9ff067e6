/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Page, PageFinder, Visit } from '../page';
import type { PublicTrade } from '../tradeLinks';

import { localName } from '@tarazu/domain/catalogue';
import { formatDay, formatNumber, formatRupees } from '@tarazu/domain/format';
import { orNotFound } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { sha256 } from '#platform/hash';
import { Quote, Stats, Title } from '../parts/blocks';
import { tradePath } from '../paths';
import { findSharedTrade } from '../tradeLinks';
import { facts, placeName } from '../wording';

function compose(visit: Visit, trade: PublicTrade): Page {
  const { t, language, board } = visit;
  const crop = orNotFound(board.catalogue.commoditiesById.get(trade.commodityId));
  const goods = facts(localName(crop, language), trade.variety);
  const side = t(`pages.trade.${trade.side}`);
  const title = `${side}: ${goods}`;
  const price = toRupees(trade.pricePerUnit);
  const unit = t(`perUnit.${trade.unit}`);
  const quantity = `${formatNumber(trade.quantity - trade.takenQuantity)} ${t(`unitsShort.${trade.unit}`)}`;
  const place = placeName(visit, trade);
  const lastDay = formatDay(trade.validUntil, language);
  const until = t('pages.trade.until', { day: lastDay });

  return {
    title,
    previewTitle: `${title} ${formatRupees(price)} ${unit}`,
    description: facts(quantity, place, until),
    isUnlisted: true,
    card: { title, subtitle: place, crop, figure: { price, note: facts(unit, quantity, until) } },
    action: { screen: `trades/${trade.id}?sheet=offer`, label: t('pages.trade.action') },
    body: (
      <>
        <div class={trade.side}>
          <p class="side">{side}</p>
          <Title title={goods} subtitle={place} crop={crop} />
          <Quote price={price} note={unit} />
          <Stats
            stats={[
              [t('pages.trade.quantity'), quantity],
              [t('pages.trade.validUntil'), lastDay],
            ]}
          />
        </div>
        <p class="note">{t('pages.trade.note')}</p>
      </>
    ),
  };
}

export const findTrade: PageFinder = async (visit, { key = '' }) => {
  const trade = await findSharedTrade(visit.platform, key);
  return trade && { path: tradePath(key), stamp: sha256(JSON.stringify(trade)), compose: () => compose(visit, trade) };
};
