import type { TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import { quantityOnOffer, remainingQuantity } from '@tarazu/domain/trades';
import { useFormat, useT } from '#i18n';
import { router } from '#state';
import { Divider, ListRow, ProgressBar, Row, Section, Stack, Text, TradeStatusBadge } from '#ui';

function Fill({ trade }: { trade: TradeDetail }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { quantity, unit, averagePrice } = trade;
  const agreed = remainingQuantity(quantity, quantityOnOffer(trade));
  const progress = t('deals.parts.progress', {
    agreed: format.quantity(agreed, unit),
    whole: format.quantity(quantity, unit),
  });
  return (
    <>
      <Stack padded gap="xs">
        <Row wrap justify="space-between">
          <Text variant="label">{progress}</Text>
          {averagePrice !== null && (
            <Text variant="label">{t('deals.parts.average', { price: format.price(averagePrice, unit) })}</Text>
          )}
        </Row>
        <ProgressBar label={progress} value={agreed / quantity} hue={trade.side} />
      </Stack>
      <Divider />
    </>
  );
}

/** The deals split off a trade in parts: all of them for its owner's side, and a bidder's own for them. */
export function Parts({ trade }: { trade: TradeDetail }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const isOwnersSide = trade.myParty === 'owner' || trade.orgId !== null;
  if (trade.parts.length === 0) return null;
  return (
    <Section title={t('deals.parts.title')}>
      {isOwnersSide && <Fill trade={trade} />}
      {trade.parts.map((part) => (
        <ListRow
          key={part.id}
          title={(isOwnersSide ? part.counterparty : trade.owner).name}
          subtitle={`${format.quantity(part.quantity, trade.unit)} × ${formatRupees(part.agreedPrice)}`}
          value={<TradeStatusBadge trade={part} />}
          onPress={() => router.open('TradeDetail', { tradeId: part.id })}
        />
      ))}
    </Section>
  );
}
