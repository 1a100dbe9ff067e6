import type { Thread, Trade } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { useWatch } from 'react-hook-form';

import { formatNumber, formatRupees } from '@tarazu/domain/format';
import { halfwayPrice, offerFormSchema, quantityOnOffer } from '@tarazu/domain/trades';
import { useFormat, useT } from '#i18n';
import { Chip, FormSheet, NumberField, Row, Stack, TextField, useForm } from '#ui';
import { ClientField } from '../shared/ClientField';
import { PriceCheck } from '../shared/PriceCheck';
import { sendEntry } from './sendEntry';

interface OfferSheetProps {
  trade: Trade;
  /** Left out for the offer that starts one. */
  thread?: Thread;
  onClose: () => void;
}

export function OfferSheet({ trade, thread, onClose }: OfferSheetProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { unit } = trade;
  const most = quantityOnOffer(trade);
  const least = trade.minQuantity ?? most;
  const latest = thread?.latestOffer;
  const form = useForm({
    schema: offerFormSchema,
    defaultValues: {
      price: latest?.price ?? trade.pricePerUnit,
      quantity: Math.min(latest?.quantity ?? Infinity, most),
      negotiationId: thread?.id,
      termsVersion: trade.termsVersion,
    },
    onSubmit: (input) => sendEntry(trade.id, input).then(onClose),
  });
  const [price, quantity] = useWatch({ control: form.control, name: ['price', 'quantity'] });
  const halfway = thread && halfwayPrice(thread);
  const shortUnit = t(`unitsShort.${unit}`);

  return (
    <FormSheet form={form} title={t('trades.thread.yourOffer')} submitLabel={t('trades.offer.send')} onClose={onClose}>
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
