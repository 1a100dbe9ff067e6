import type { Offer, Thread, Trade } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { useState } from 'react';
import { compact } from 'es-toolkit';
import { useWatch } from 'react-hook-form';

import { formatNumber, formatRupees } from '@tarazu/domain/format';
import { halfwayPrice, offerFormSchema, quantityOnOffer } from '@tarazu/domain/trades';
import { useFormat, useT } from '#i18n';
import { Card, Chip, FormSheet, KeyValueRow, Notice, NumberField, Row, Stack, Text, TextField, useForm } from '#ui';
import { DeliveryRows, useQuality } from '../detail/Specs';
import { ClientField } from '../shared/ClientField';
import { PriceCheck } from '../shared/PriceCheck';
import { useSendEntry } from './useSendEntry';

interface OfferSheetProps {
  trade: Trade;
  /** Left out for the offer that starts one. */
  thread?: Thread;
  /** The newest offer of a thread that has begun while this was open, as happens when a reply is lost. */
  offerSince?: Offer | null;
  onClose: () => void;
}

function NewTerms({ trade }: { trade: Trade }): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <>
      <Notice kind="warning" message={t('trades.offer.termsChanged')} />
      <Card>
        <Stack gap="none">
          <KeyValueRow
            bare
            label={t('trades.terms.quantity')}
            value={format.quantity(quantityOnOffer(trade), trade.unit)}
          />
          {useQuality(trade).map((row) => (
            <KeyValueRow bare key={row.label} {...row} />
          ))}
          {!!trade.specsNote && <Text>{trade.specsNote}</Text>}
          <DeliveryRows bare trade={trade} />
        </Stack>
      </Card>
    </>
  );
}

export function OfferSheet({ trade, thread, offerSince, onClose }: OfferSheetProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { unit } = trade;
  const most = quantityOnOffer(trade);
  const least = trade.minQuantity ?? most;
  const latest = thread?.latestOffer;
  const [termsAtOpening] = useState(trade.termsVersion);
  const sendEntry = useSendEntry(trade, thread?.offers ?? compact([offerSince]));
  const form = useForm({
    schema: offerFormSchema,
    defaultValues: {
      price: latest?.price ?? trade.pricePerUnit,
      quantity: Math.min(latest?.quantity ?? Infinity, most),
      negotiationId: thread?.id,
    },
    onSubmit: (input) => sendEntry({ ...input, termsVersion: trade.termsVersion }).then(onClose),
  });
  const [price, quantity] = useWatch({ control: form.control, name: ['price', 'quantity'] });
  const halfway = thread && halfwayPrice(thread);
  const shortUnit = t(`unitsShort.${unit}`);

  return (
    <FormSheet form={form} title={t('trades.thread.yourOffer')} submitLabel={t('trades.offer.send')} onClose={onClose}>
      {trade.termsVersion !== termsAtOpening && <NewTerms trade={trade} />}
      <Stack gap="xs" align="stretch">
        <Row align="flex-start" gap="md">
          <NumberField
            form={form}
            name="price"
            label={t('trades.terms.price')}
            hint={t('trades.detail.asked', { price: formatRupees(trade.pricePerUnit) })}
            prefix="₹"
            suffix={`/${shortUnit}`}
            selectTextOnFocus
            grow
          />
          <NumberField
            form={form}
            name="quantity"
            label={t('trades.terms.quantity')}
            hint={
              least < most
                ? t('deals.parts.between', { least: formatNumber(least), most: format.quantity(most, unit) })
                : t('trades.list.upTo', { figure: format.quantity(most, unit) })
            }
            suffix={shortUnit}
            selectTextOnFocus
            grow
          />
        </Row>
        {!!halfway && (
          <Row>
            <Chip
              icon="scale"
              label={t('trades.offer.halfway', { price: formatRupees(halfway) })}
              onPress={() => form.setValue('price', halfway, { shouldValidate: true })}
            />
          </Row>
        )}
      </Stack>
      <PriceCheck
        price={price}
        quantity={quantity}
        unit={unit}
        mandiLevel={trade.mandiLevel}
        levelSource={trade.levelSource}
      />
      <TextField form={form} name="message" label={t('trades.offer.note')} optional />
      {!thread && <ClientField form={form} name="onBehalfOf" />}
    </FormSheet>
  );
}
