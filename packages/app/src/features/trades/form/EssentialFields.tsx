import type { Rupees } from '@tarazu/domain/money';
import type { ReactElement } from 'react';
import type { TradeForm } from './values';

import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { isLevelFresh, TRADE_SIDES } from '@tarazu/domain/trades';
import { tradeUnit, unitsConvert } from '@tarazu/domain/units';
import { CommodityField, useCommodity } from '#features/catalogue';
import { useT } from '#i18n';
import { useLocalLevel, usePriceSummary } from '#queries/prices';
import { today } from '#state';
import { ChoiceField, Stack, useDebounced } from '#ui';
import { PriceCheck } from '../shared/PriceCheck';
import { QuantityAndPrice } from '../shared/QuantityAndPrice';
import { UnitField } from '../shared/UnitField';

function useAllIndiaLevel(commodityId: string | undefined): Rupees | null {
  const { data } = usePriceSummary({ commodityId });
  return data?.level && data.spot && isLevelFresh(data.spot.date, today()) ? data.level.price : null;
}

export function EssentialFields({ form, isLocked }: { form: TradeForm; isLocked?: boolean }): ReactElement {
  const t = useT();
  const [commodityId, unit = 'quintal', quantity, price, variety, state, district] = useWatch({
    control: form.control,
    name: ['commodityId', 'unit', 'quantity', 'pricePerUnit', 'variety', 'state', 'district'],
  });
  const level = useLocalLevel(commodityId, { state, district, variety: useDebounced(variety) ?? undefined });
  const allIndiaLevel = useAllIndiaLevel(commodityId);

  const commodityUnit = tradeUnit(useCommodity(commodityId)?.unit ?? unit);
  useEffect(() => {
    if (!unitsConvert(unit, commodityUnit)) form.setValue('unit', commodityUnit);
  }, [form, unit, commodityUnit]);

  return (
    <Stack padded gap="lg">
      <ChoiceField
        form={form}
        name="side"
        label={t('trades.form.side')}
        disabled={isLocked}
        options={TRADE_SIDES.map((side) => ({ value: side, label: t(`trades.form.${side}`), hue: side }))}
      />
      <CommodityField
        form={form}
        name="commodityId"
        disabled={isLocked}
        onPick={(commodity) => {
          // Figures that are already typed keep the unit that they were meant in.
          if ((quantity ?? price) === undefined) form.setValue('unit', tradeUnit(commodity?.unit ?? unit));
        }}
      />
      <UnitField
        form={form}
        name="unit"
        unit={unit}
        quantities={['quantity', 'minQuantity']}
        price="pricePerUnit"
        disabled={isLocked}
      />
      <QuantityAndPrice form={form} quantity="quantity" price="pricePerUnit" unit={unit} />
      <PriceCheck
        price={price}
        quantity={quantity}
        unit={unit}
        mandiLevel={level?.price ?? null}
        levelSource={level}
        allIndiaLevel={allIndiaLevel}
      />
    </Stack>
  );
}
