import type { PriceSummary } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { varietiesIn, varietyName } from '#features/prices';
import { useWords } from '#i18n';
import { PickerSheet } from '#ui';

interface VarietySheetProps {
  of: Pick<PriceSummary, 'varieties' | 'varietiesHi'>;
  variety?: string;
  /** Without a variety, all of them were picked. */
  onPick: (variety?: string) => void;
  onClose: () => void;
}

export function VarietySheet({ of, variety, onPick, onClose }: VarietySheetProps): ReactElement {
  const { t, language } = useWords();
  return (
    <PickerSheet
      title={t('commodity.variety')}
      value={variety}
      options={varietiesIn(of).map((named) => ({ value: named.variety, label: varietyName(named, t, language) }))}
      none={{ label: t('commodity.allVarieties'), onPick }}
      onPick={({ value }) => onPick(value)}
      onClose={onClose}
    />
  );
}
