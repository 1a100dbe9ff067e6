import type { PriceSelection, PriceSummary } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { localName } from '@tarazu/domain/catalogue';
import { useLanguage, useT } from '#i18n';
import { ChipBar, FilterChip } from '#ui';
import { PricedMandiSheet } from './PricedMandiSheet';
import { varietyName, VarietySheet } from './VarietySheet';

interface SelectionBarProps {
  selection: PriceSelection;
  /** May still be that of the previous selection. */
  summary: PriceSummary | undefined;
  onChange: (changes: Partial<PriceSelection>) => void;
}

export function SelectionBar({ selection, summary, onChange }: SelectionBarProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const [picking, setPicking] = useState<'mandi' | 'variety'>();
  const close = (): void => setPicking(undefined);

  const { commodityId, mandiId, variety } = selection;
  const varieties = summary?.varieties ?? [];
  const mandiName =
    summary?.mandi && summary.mandi.id === mandiId ? localName(summary.mandi, language) : t('commodity.mandi');

  return (
    <>
      <ChipBar>
        <FilterChip
          icon="map-pin"
          label={t(mandiId ? 'commodity.mandi' : 'commodity.allIndia')}
          value={mandiId && mandiName}
          onPress={() => setPicking('mandi')}
          onClear={() => onChange({ mandiId: undefined })}
        />
        {(variety !== undefined || varieties.length > 1) && (
          <FilterChip
            label={t(variety === undefined ? 'commodity.allVarieties' : 'commodity.variety')}
            value={variety === undefined ? null : varietyName(variety, t)}
            onPress={() => setPicking('variety')}
            onClear={() => onChange({ variety: undefined })}
          />
        )}
      </ChipBar>
      {picking === 'mandi' && (
        <PricedMandiSheet
          commodityId={commodityId}
          mandiId={mandiId}
          // Mandis name their varieties differently, so one stays chosen only if the new mandi has it.
          onPick={(mandi) =>
            onChange({ mandiId: mandi?.id, variety: mandi?.varieties.find((name) => name === variety) })
          }
          onClose={close}
        />
      )}
      {picking === 'variety' && (
        <VarietySheet
          varieties={varieties}
          variety={variety}
          onPick={(picked) => onChange({ variety: picked })}
          onClose={close}
        />
      )}
    </>
  );
}
