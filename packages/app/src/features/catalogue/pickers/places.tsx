import type { Language } from '@tarazu/domain/format';
import type { State } from '@tarazu/domain/places';
import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { ChipProps, Choices, FormFieldProps, RecordOption, SheetProps } from './Picker';

import { sortBy } from 'es-toolkit';

import { stateName, STATES } from '@tarazu/domain/places';
import { createSearch } from '@tarazu/domain/search';
import { useLanguage, useT } from '../../../i18n';
import { useField } from '../../../ui';
import { useDistricts } from '../places';
import { ChoicesChip, ChoicesField, ChoicesSheet } from './Picker';

interface InState {
  state: string | null | undefined;
}

function searchPlaces<Place extends string>(
  places: Place[],
  nameOf: typeof stateName,
  language: Language,
  text: string,
): RecordOption<Place>[] {
  const options = places.map((place) => ({ record: place, value: place, label: nameOf(place, language) }));
  return createSearch(sortBy(options, ['label']), ({ value }) => [value, nameOf(value, 'hi')])(text);
}

function useStateChoices(value: string | null | undefined): Choices<State> {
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

function useDistrictChoices(value: string | null | undefined, state: InState['state']): Choices<string> {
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

/** `districtName` is the form's district field, which is emptied when the state changes. */
export function StateField<Values extends FieldValues, Output>({
  districtName,
  onPick,
  ...field
}: FormFieldProps<Values, Output, State> & { districtName?: Path<Values> }): ReactElement {
  const { value } = useField(field.form, field.name);
  const pick = (state: State | undefined): void => {
    if (districtName && state !== value) field.form.setValue(districtName, undefined as never, { shouldDirty: true });
    onPick?.(state);
  };
  return <ChoicesField {...field} choices={useStateChoices(value)} onPick={pick} />;
}

export function DistrictSheet({ state, ...sheet }: SheetProps<string> & InState): ReactElement {
  return <ChoicesSheet {...sheet} choices={useDistrictChoices(sheet.value, state)} />;
}

/** Shows once a state is chosen. */
export function DistrictChip({ state, ...chip }: ChipProps<string> & InState): ReactElement | null {
  const choices = useDistrictChoices(chip.value, state);
  return state ? <ChoicesChip {...chip} choices={choices} /> : null;
}

export function DistrictField<Values extends FieldValues, Output>({
  state,
  ...field
}: FormFieldProps<Values, Output, string> & InState): ReactElement {
  const t = useT();
  const choices = useDistrictChoices(useField(field.form, field.name).value, state);
  return (
    <ChoicesField
      {...field}
      {...(!state && { disabled: true, placeholder: t('catalogue.stateFirst') })}
      choices={choices}
    />
  );
}
