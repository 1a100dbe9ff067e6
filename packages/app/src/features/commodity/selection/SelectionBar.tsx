import type { PriceSelection, PriceSummary } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { localName } from '@tarazu/domain/catalogue';
import { namesOf, varietyIn, varietyName } from '#features/prices';
import { useLanguage, useT } from '#i18n';
import { ChipBar, FilterChip } from '#ui';
import { PricedMandiSheet } from './PricedMandiSheet';
import { VarietySheet } from './VarietySheet';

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
  const named = varietyIn(summary, variety);
  // A mandi's only variety is worth a chip if it has a name of its own.
  const showsVariety =
    summary && (summary.varieties.length > 1 || !!namesOf({ ...summary, ...named }, t, language).variety);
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
          onClear={() => onChange({ mandiId: undefined, variety: showsVariety ? variety : undefined })}
        />
        {showsVariety && (
          <FilterChip
            label={t(variety === undefined ? 'commodity.allVarieties' : 'commodity.variety')}
            value={variety === undefined ? null : varietyName(named, t, language)}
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
      {picking === 'variety' && summary && (
        <VarietySheet
          of={summary}
          variety={variety}
          onPick={(picked) => onChange({ variety: picked })}
          onClose={close}
        />
      )}
    </>
  );
}
