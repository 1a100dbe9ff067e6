import type { Language } from '@tarazu/domain/format';
import type { State } from '@tarazu/domain/places';
import type { ReactElement } from 'react';
import type { ChipProps, Choices, RecordOption, SheetProps } from './Picker';

import { sortBy } from 'es-toolkit';

import { LANGUAGES } from '@tarazu/domain/format';
import { stateName, STATES } from '@tarazu/domain/places';
import { createSearch } from '@tarazu/domain/search';
import { useLanguage, useT } from '#i18n';
import { useDistricts } from '../places';
import { ChoicesChip, ChoicesSheet } from './Picker';

export interface InState {
  state: string | null | undefined;
}

function searchPlaces<Place extends string>(
  places: Place[],
  nameOf: typeof stateName,
  language: Language,
  text: string,
): RecordOption<Place>[] {
  const options = places.map((place) => ({ record: place, value: place, label: nameOf(place, language) }));
  return createSearch(sortBy(options, ['label']), ({ value }) => LANGUAGES.map((each) => nameOf(value, each)))(text);
}

export function useStateChoices(value: string | null | undefined): Choices<State> {
  const t = useT();
  const language = useLanguage();
  return {
    label: t('catalogue.state'),
    allLabel: t('catalogue.allStates'),
    searchLabel: t('catalogue.searchStates'),
    options: (text) => searchPlaces(STATES, stateName, language, text),
    valueLabel: value ? stateName(value, language) : undefined,
  };
}

export function useDistrictChoices(value: string | null | undefined, state: InState['state']): Choices<string> {
  const t = useT();
  const language = useLanguage();
  const districts = useDistricts(!!state);
  return {
    label: t('catalogue.district'),
    allLabel: t('catalogue.allDistricts'),
    searchLabel: t('catalogue.searchDistricts'),
    options: (text) =>
      districts && state ? searchPlaces(districts.districtsOf(state), districts.districtName, language, text) : [],
    valueLabel: value ? (districts?.districtName(value, language) ?? value) : undefined,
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
