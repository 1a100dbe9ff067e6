import type { Range } from '@tarazu/domain/compare';
import type { ReactElement } from 'react';

import { useStore } from '@nanostores/react';

import { RANGES } from '@tarazu/domain/compare';
import { useT } from '../../../i18n';
import { userStore } from '../../../state';
import { Segmented } from '../../../ui';

/** One choice for every chart: whoever reads by the year does so for each commodity. */
export const $range = userStore<Range>('chartRange', { version: 1, initial: 'month' });

export function RangeBar(): ReactElement {
  const t = useT();
  const options = RANGES.map((value) => ({ value, label: t(`commodity.ranges.${value}`) }));
  return (
    <Segmented
      inset
      label={t('commodity.ranges.label')}
      options={options}
      value={useStore($range)}
      onChange={(range) => $range.set(range)}
    />
  );
}
