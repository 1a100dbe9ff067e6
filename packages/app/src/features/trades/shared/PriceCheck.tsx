import type { Rupees } from '@tarazu/domain/money';
import type { Unit } from '@tarazu/domain/units';
import type { ReactElement } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import { priceInRupees, quantityField } from '@tarazu/domain/input';
import { isFarFromLevel, levelPerUnit, totalValue } from '@tarazu/domain/trades';
import { useFormat, useT } from '#i18n';
import { Card, KeyValueRow, Notice, Stack } from '#ui';
import { againstMandi } from './words';

interface PriceCheckProps {
  /** As typed so far, so either may be no number. */
  price: unknown;
  quantity: unknown;
  unit: Unit;
  /** For a quintal or a litre. */
  mandiLevel: Rupees | null;
}

/** What a price comes to, and how it stands against the mandis, while it is being typed. */
export function PriceCheck({ unit, mandiLevel, ...typed }: PriceCheckProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const price = priceInRupees.safeParse(typed.price).data;
  const quantity = quantityField.safeParse(typed.quantity).data;
  const level = mandiLevel && levelPerUnit(mandiLevel, unit);
  return (
    <>
      <Card>
        <Stack gap="none">
          {!!level && <KeyValueRow bare label={t('trades.mandi.price')} value={format.price(level, unit)} />}
          {!!level && !!price && (
            <KeyValueRow bare label={t('trades.mandi.yours')} value={againstMandi(t, price, level)} />
          )}
          <KeyValueRow
            bare
            bold
            label={t('trades.terms.total')}
            value={price && quantity && formatRupees(totalValue(price, quantity))}
          />
        </Stack>
      </Card>
      {!!level && !!price && isFarFromLevel(price, level) && (
        <Notice kind="warning" message={t('trades.mandi.far', { perUnit: t(`perUnit.${unit}`) })} />
      )}
    </>
  );
}
