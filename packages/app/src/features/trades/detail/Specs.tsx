import type { Trade } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { formatNumber } from '@tarazu/domain/format';
import { paymentTermsIn } from '@tarazu/domain/trades';
import { usePlaceName } from '#features/catalogue';
import { FulfilmentTermsRows } from '#features/deliveries';
import { useFormat, useLanguage, useT } from '#i18n';
import { router } from '#state';
import { KeyValueRow, ListRow, Section } from '#ui';

const percent = (value: number | null): string | null => (value === null ? null : `${formatNumber(value)}%`);

/** Where the goods change hands and when they are paid for. */
export function DeliveryRows({ trade, bare }: { trade: Trade; bare?: boolean }): ReactElement {
  const t = useT();
  const language = useLanguage();
  const placeName = usePlaceName();
  return (
    <>
      <KeyValueRow bare={bare} label={t('trades.terms.delivery')} value={t(`trades.delivery.${trade.deliveryTerms}`)} />
      <KeyValueRow bare={bare} label={t('trades.terms.place')} value={placeName(trade.state, trade.district)} />
      <KeyValueRow
        bare={bare}
        label={t('trades.terms.payment')}
        value={paymentTermsIn(trade.paymentTerms, language) || null}
      />
      <FulfilmentTermsRows bare={bare} terms={trade} />
    </>
  );
}

export function useQuality(trade: Trade): { label: string; value: string | null }[] {
  const t = useT();
  return [
    { label: t('trades.terms.variety'), value: trade.variety },
    { label: t('trades.terms.grade'), value: trade.grade },
    { label: t('trades.terms.moisture'), value: percent(trade.moisturePct) },
    { label: t('trades.terms.foreignMatter'), value: percent(trade.foreignMatterPct) },
  ].filter(({ value }) => value !== null);
}

export function Specs({ trade }: { trade: Trade }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { minQuantity, partOfId } = trade;
  const quality = useQuality(trade);

  return (
    <>
      {(quality.length > 0 || !!trade.specsNote) && (
        <Section
          title={t('trades.terms.quality')}
          hint={(trade.moisturePct ?? trade.foreignMatterPct) === null ? undefined : t('deliveries.terms.basisHint')}
        >
          {quality.map((row) => (
            <KeyValueRow key={row.label} {...row} />
          ))}
          {!!trade.specsNote && <ListRow title={trade.specsNote} />}
        </Section>
      )}
      <Section title={t('trades.terms.title')}>
        {!!minQuantity && (
          <KeyValueRow label={t('deals.parts.least')} value={format.quantity(minQuantity, trade.unit)} />
        )}
        <DeliveryRows trade={trade} />
        {!trade.agreedAt && <KeyValueRow label={t('trades.terms.validUntil')} value={format.day(trade.validUntil)} />}
        <KeyValueRow label={t('trades.terms.posted')} value={format.moment(trade.createdAt)} />
        {!!partOfId && (
          <ListRow
            icon="package"
            title={t('deals.parts.partOf')}
            onPress={() => router.open('TradeDetail', { tradeId: partOfId })}
          />
        )}
      </Section>
    </>
  );
}
