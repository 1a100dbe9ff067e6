import type { NearbySeries } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import * as z from 'zod';

import { freightField } from '@tarazu/domain/prices';
import { useLanguage, useT } from '#i18n';
import { router } from '#state';
import { Button, ChoiceField, FormSheet, NumberField, useForm } from '#ui';
import { namesOfPrice } from '../naming';
import { $sale, changeSale } from './sale';

const schema = z.object({ freight: freightField.optional(), per: z.enum(['trip', 'unit']) });

export function FreightSheet({ series, onClose }: { series: NearbySeries; onClose: () => void }): ReactElement {
  const t = useT();
  const { commodityId, mandiId, variety, unit } = series;
  const { mandi } = namesOfPrice(series, t, useLanguage());
  const { freightByMandi, tripFareByMandi } = $sale.get();
  const form = useForm({
    schema,
    defaultValues: {
      freight: tripFareByMandi?.[mandiId] ?? freightByMandi[mandiId],
      per: freightByMandi[mandiId] === undefined ? 'trip' : 'unit',
    },
    onSubmit({ freight, per }) {
      changeSale({
        freightByMandi: { ...freightByMandi, [mandiId]: per === 'unit' ? freight : undefined },
        tripFareByMandi: { ...tripFareByMandi, [mandiId]: per === 'trip' ? freight : undefined },
      });
      onClose();
    },
  });
  const openHistory = (): void => {
    onClose();
    router.open('CommodityDetail', { commodityId, mandiId, variety: variety ?? '' });
  };

  return (
    <FormSheet form={form} title={mandi} onClose={onClose} submitLabel={t('common.save')}>
      <NumberField
        autoFocus
        form={form}
        name="freight"
        label={t('prices.sell.ownFreight')}
        hint={t('prices.sell.ownFreightHint')}
        prefix="₹"
        onSubmitEditing={form.submit}
      />
      <ChoiceField
        form={form}
        name="per"
        label={t('prices.sell.basis')}
        options={[
          { value: 'trip', label: t('prices.sell.perTrip') },
          { value: 'unit', label: t(`perUnit.${unit}`) },
        ]}
      />
      <Button variant="secondary" icon="chart-line" label={t('prices.sell.seeHistory')} onPress={openHistory} />
    </FormSheet>
  );
}
