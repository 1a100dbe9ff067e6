import type { PricedMandi } from '@tarazu/domain/prices';
import type { PriceUnit } from '@tarazu/domain/units';
import type { ReactElement } from 'react';

import * as z from 'zod';

import { localName } from '@tarazu/domain/catalogue';
import { freightField } from '@tarazu/domain/prices';
import { useLanguage, useT } from '#i18n';
import { router } from '#state';
import { Button, FormSheet, NumberField, useForm } from '#ui';
import { $sale, changeSale } from './sale';

const schema = z.object({ freight: freightField.optional() });

interface FreightSheetProps {
  commodityId: string;
  mandi: PricedMandi;
  unit: PriceUnit;
  onClose: () => void;
}

export function FreightSheet({ commodityId, mandi, unit, onClose }: FreightSheetProps): ReactElement {
  const t = useT();
  const name = localName(mandi, useLanguage());
  const { freightByMandi } = $sale.get();
  const form = useForm({
    schema,
    defaultValues: { freight: freightByMandi[mandi.id] },
    onSubmit({ freight }) {
      changeSale({ freightByMandi: { ...freightByMandi, [mandi.id]: freight } });
      onClose();
    },
  });
  const openHistory = (): void => {
    onClose();
    router.open('CommodityDetail', { commodityId, mandiId: mandi.id });
  };

  return (
    <FormSheet form={form} title={name} onClose={onClose} submitLabel={t('common.save')}>
      <NumberField
        autoFocus
        form={form}
        name="freight"
        label={t('prices.sell.ownFreight')}
        hint={t('prices.sell.ownFreightHint')}
        prefix="₹"
        suffix={t(`perUnit.${unit}`)}
        onSubmitEditing={form.submit}
      />
      <Button variant="secondary" icon="chart-line" label={t('prices.sell.seeHistory')} onPress={openHistory} />
    </FormSheet>
  );
}
