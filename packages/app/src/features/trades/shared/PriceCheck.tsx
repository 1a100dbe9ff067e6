import type { Rupees } from '@tarazu/domain/money';
import type { LevelSource } from '@tarazu/domain/prices';
import type { Unit } from '@tarazu/domain/units';
import type { ReactElement } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import { priceInRupees, quantityField } from '@tarazu/domain/input';
import { isFarFromLevel, levelPerUnit, totalValue } from '@tarazu/domain/trades';
import { useWords } from '#i18n';
import { Card, KeyValueRow, Notice, Stack } from '#ui';
import { againstMandi, levelName } from './words';

interface PriceCheckProps {
  /** As typed so far, so either may be no number. */
  price: unknown;
  quantity: unknown;
  unit: Unit;
  /** For a quintal or a litre. */
  mandiLevel: Rupees | null;
  levelSource: LevelSource | null;
  /** Where no mandi nearby has a price, this still shows up one typed for the wrong unit. */
  allIndiaLevel?: Rupees | null;
}

/** What a price comes to, and how it stands against the mandis, while it is being typed. */
export function PriceCheck({ unit, mandiLevel, levelSource, allIndiaLevel, ...typed }: PriceCheckProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const price = priceInRupees.safeParse(typed.price).data;
  const quantity = quantityField.safeParse(typed.quantity).data;
  const level = mandiLevel && levelPerUnit(mandiLevel, unit);
  const roughLevel = level ?? (allIndiaLevel && levelPerUnit(allIndiaLevel, unit));
  return (
    <>
      <Card>
        <Stack gap="none">
          {!!level && levelSource && (
            <KeyValueRow bare label={levelName(words, levelSource)} value={format.price(level, unit)} />
          )}
          {!!level && levelSource && !!price && (
            <KeyValueRow bare label={t('trades.mandi.yours')} value={againstMandi(words, price, level, levelSource)} />
          )}
          <KeyValueRow
            bare
            bold
            label={t('trades.terms.total')}
            value={price && quantity && formatRupees(totalValue(price, quantity))}
          />
        </Stack>
      </Card>
      {!!roughLevel && !!price && isFarFromLevel(price, roughLevel) && (
        <Notice kind="warning" message={t('trades.mandi.far', { perUnit: t(`perUnit.${unit}`) })} />
      )}
    </>
  );
}
