import type { Language } from '@tarazu/domain/format';
import type { State } from '@tarazu/domain/places';
import type { ReactElement } from 'react';
import type { ChipProps, Choices, RecordOption, SheetProps } from './Picker';

import { sortBy } from 'es-toolkit';

import { loadNames, nameIn, namesInEveryLanguage } from '@tarazu/domain/languages';
import { isState, STATE_SPELLINGS, stateName, STATES } from '@tarazu/domain/places';
import { createSearch } from '@tarazu/domain/search';
import { useLanguage, useT } from '#i18n';
import { useLazyCode } from '#queries/lazyCode';
import { ChoicesChip, ChoicesSheet } from './Picker';

export interface InState {
  state: string | null | undefined;
}

interface Places<Place> {
  places: readonly Place[];
  /** Former names and abbreviations. */
  spellings: Record<string, string[]> | undefined;
}

function searchPlaces<Place extends string>(
  list: 'states' | 'districts',
  { places, spellings }: Places<Place>,
  language: Language,
  text: string,
): RecordOption<Place>[] {
  const options = places.map((place) => ({ record: place, value: place, label: nameIn(list, place, language) }));
  return createSearch(sortBy(options, ['label']), ({ value }) => [
    ...namesInEveryLanguage(list, value),
    ...(spellings?.[value] ?? []),
  ])(text);
}

export function useStateChoices(value: string | null | undefined): Choices<State> {
  const t = useT();
  const language = useLanguage();
  return {
    label: t('catalogue.state'),
    allLabel: t('catalogue.allStates'),
    searchLabel: t('catalogue.searchStates'),
    options: (text) => searchPlaces('states', { places: STATES, spellings: STATE_SPELLINGS }, language, text),
    valueLabel: value ? stateName(value, language) : undefined,
  };
}

async function loadDistricts(): Promise<(state: string) => Places<string>> {
  const [{ districtsOf, DISTRICT_SPELLINGS }] = await Promise.all([
    import('@tarazu/domain/districts'),
    loadNames('districts'),
  ]);
  return (state) => ({ places: districtsOf(state), spellings: isState(state) ? DISTRICT_SPELLINGS[state] : undefined });
}

export function useDistrictChoices(value: string | null | undefined, state: InState['state']): Choices<string> {
  const t = useT();
  const language = useLanguage();
  const districtsOf = useLazyCode('districts', loadDistricts, !!state).data;
  return {
    label: t('catalogue.district'),
    allLabel: t('catalogue.allDistricts'),
    searchLabel: t('catalogue.searchDistricts'),
    options: (text) => (districtsOf && state ? searchPlaces('districts', districtsOf(state), language, text) : []),
    valueLabel: value ? nameIn('districts', value, language) : undefined,
  };
}

export function StateSheet(props: SheetProps<State>): ReactElement {
  return <ChoicesSheet {...props} choices={useStateChoices(props.value)} />;
}

export function StateChip(props: ChipProps<State>): ReactElement {
  return <ChoicesChip {...props} choices={useStateChoices(props.value)} />;
}

/** Shows once a state is chosen. */
export function DistrictChip({ state, ...chip }: ChipProps<string> & InState): ReactElement | null {
  const choices = useDistrictChoices(chip.value, state);
  return state ? <ChoicesChip {...chip} choices={choices} /> : null;
}
