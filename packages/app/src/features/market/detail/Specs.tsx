import type { Trade } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { formatNumber } from '@tarazu/domain/format';
import { paymentTermsIn } from '@tarazu/domain/trades';
import { useFormat, useLanguage, useT } from '../../../i18n';
import { KeyValueRow, ListRow, Section } from '../../../ui';
import { usePlaceName } from '../../catalogue';

const percent = (value: number | null): string | null => (value === null ? null : `${formatNumber(value)}%`);

/** Where the goods change hands and when they are paid for. */
export function DeliveryRows({ trade, bare }: { trade: Trade; bare?: boolean }): ReactElement {
  const t = useT();
  const language = useLanguage();
  const placeName = usePlaceName();
  return (
    <>
      <KeyValueRow bare={bare} label={t('market.terms.delivery')} value={t(`market.delivery.${trade.deliveryTerms}`)} />
      <KeyValueRow bare={bare} label={t('market.terms.place')} value={placeName(trade.state, trade.district)} />
      <KeyValueRow
        bare={bare}
        label={t('market.terms.payment')}
        value={paymentTermsIn(trade.paymentTerms, language) || null}
      />
    </>
  );
}

export function Specs({ trade }: { trade: Trade }): ReactElement {
  const t = useT();
  const format = useFormat();
  const quality = [
    { label: t('market.terms.variety'), value: trade.variety },
    { label: t('market.terms.grade'), value: trade.grade },
    { label: t('market.terms.moisture'), value: percent(trade.moisturePct) },
    { label: t('market.terms.foreignMatter'), value: percent(trade.foreignMatterPct) },
  ].filter(({ value }) => value !== null);

  return (
    <>
      {(quality.length > 0 || !!trade.specsNote) && (
        <Section title={t('market.terms.quality')}>
          {quality.map((row) => (
            <KeyValueRow key={row.label} {...row} />
          ))}
          {!!trade.specsNote && <ListRow title={trade.specsNote} />}
        </Section>
      )}
      <Section title={t('market.terms.title')}>
        <DeliveryRows trade={trade} />
        {!trade.agreedAt && <KeyValueRow label={t('market.terms.validUntil')} value={format.day(trade.validUntil)} />}
        <KeyValueRow label={t('market.terms.posted')} value={format.moment(trade.createdAt)} />
      </Section>
    </>
  );
}
