import type { PricedMandi } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';
import type { Option } from '#ui';

import { localName } from '@tarazu/domain/catalogue';
import { formatRupees } from '@tarazu/domain/format';
import { useWhereabouts } from '#features/catalogue';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { pricedMandiOptions } from '#queries/prices';
import { PickerSheet } from '#ui';

interface PricedMandiSheetProps {
  commodityId: string;
  mandiId?: string;
  /** Without a mandi, all India was picked. */
  onPick: (mandi?: PricedMandi) => void;
  onClose: () => void;
}

/** Offers only the mandis that have priced this commodity, each with its latest price. */
export function PricedMandiSheet({ commodityId, mandiId, onPick, onClose }: PricedMandiSheetProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const whereabouts = useWhereabouts();

  const toOption = (mandi: PricedMandi): Option & { mandi: PricedMandi } => ({
    mandi,
    value: mandi.id,
    label: localName(mandi, language),
    hint: joinFacts(formatRupees(mandi.price), format.recentDay(mandi.date), whereabouts(mandi)),
  });

  return (
    <PickerSheet
      title={t('commodity.mandi')}
      value={mandiId}
      options={pricedMandiOptions(commodityId, toOption)}
      none={{ label: t('commodity.allIndia'), onPick }}
      onPick={({ mandi }) => onPick(mandi)}
      onClose={onClose}
    />
  );
}
