import type { Mandi } from '@tarazu/domain/catalogue';
import type { ReactElement } from 'react';
import type { ChipProps, Choices, SheetProps } from './Picker';

import { localName } from '@tarazu/domain/catalogue';
import { knownState } from '@tarazu/domain/places';
import { useLanguage, useT } from '#i18n';
import { mandiOptions, rememberMandi, useMandi } from '#queries/catalogue';
import { useWhereabouts } from '../places';
import { ChoicesChip, ChoicesSheet } from './Picker';

export interface MandiScope {
  state?: string | null;
  /** Offers only the mandis that have a price for it. */
  commodityId?: string | null;
  /** For staff: also the known mandis that await their first price. */
  withUnused?: boolean;
}

export function useMandiChoices(
  value: string | null | undefined,
  { state, commodityId, withUnused }: MandiScope,
): Choices<Mandi> {
  const t = useT();
  const language = useLanguage();
  const whereabouts = useWhereabouts();
  const chosen = useMandi(value ?? undefined);
  const scope = {
    state: knownState(state),
    commodityId: commodityId ?? undefined,
    ...(withUnused ? { status: 'known' as const } : { sort: 'nearest' as const }),
  };

  return {
    label: t('catalogue.mandi'),
    allLabel: t('catalogue.allMandis'),
    searchLabel: t('catalogue.searchMandis'),
    options: mandiOptions(scope, (record) => ({
      record,
      value: record.id,
      label: localName(record, language),
      hint: whereabouts(record),
    })),
    valueLabel: chosen && localName(chosen, language),
    remember: rememberMandi,
  };
}

export function MandiSheet({ state, commodityId, ...sheet }: SheetProps<Mandi> & MandiScope): ReactElement {
  return <ChoicesSheet {...sheet} choices={useMandiChoices(sheet.value, { state, commodityId })} />;
}

export function MandiChip({ state, commodityId, onChange, ...chip }: ChipProps<string> & MandiScope): ReactElement {
  const choices = useMandiChoices(chip.value, { state, commodityId });
  return <ChoicesChip {...chip} choices={choices} onChange={(picked) => onChange(picked?.id)} />;
}
