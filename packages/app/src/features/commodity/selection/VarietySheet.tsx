import type { ReactElement } from 'react';
import type { Translate } from '#i18n';

import { useT } from '#i18n';
import { PickerSheet } from '#ui';

export function varietyName(variety: string, t: Translate): string {
  return variety || t('commodity.noVariety');
}

interface VarietySheetProps {
  varieties: readonly string[];
  variety?: string;
  /** Without a variety, all of them were picked. */
  onPick: (variety?: string) => void;
  onClose: () => void;
}

export function VarietySheet({ varieties, variety, onPick, onClose }: VarietySheetProps): ReactElement {
  const t = useT();
  return (
    <PickerSheet
      title={t('commodity.variety')}
      value={variety}
      options={varieties.map((value) => ({ value, label: varietyName(value, t) }))}
      none={{ label: t('commodity.allVarieties'), onPick }}
      onPick={({ value }) => onPick(value)}
      onClose={onClose}
    />
  );
}
