// Apart from the chips and sheets, so that a list's filters do not bring the form library into a browser's first load.
import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { State } from '@tarazu/domain/places';
import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { FieldProps } from '#ui';
import type { MandiScope } from './mandis';
import type { Choices } from './Picker';
import type { InState } from './places';

import { useT } from '#i18n';
import { PickerField, useField } from '#ui';
import { useCommodityChoices } from './commodities';
import { useMandiChoices } from './mandis';
import { useDistrictChoices, useStateChoices } from './places';

interface FormFieldProps<Values extends FieldValues, Output, Picked> extends Omit<FieldProps<Values, Output>, 'label'> {
  label?: string;
  placeholder?: string;
  /** Called after the form has the new value. */
  onPick?: (record: Picked | undefined) => void;
}

function ChoicesField<Values extends FieldValues, Output, Picked>({
  choices,
  label = choices.label,
  onPick,
  ...field
}: FormFieldProps<Values, Output, Picked> & { choices: Choices<Picked> }): ReactElement {
  return (
    <PickerField
      {...field}
      label={label}
      options={choices.options}
      searchLabel={choices.searchLabel}
      valueLabel={choices.valueLabel}
      onPick={(option) => {
        if (option) choices.remember?.(option.record);
        onPick?.(option?.record);
      }}
    />
  );
}

export function CommodityField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output, Commodity>,
): ReactElement {
  return <ChoicesField {...props} choices={useCommodityChoices(useField(props.form, props.name).value)} />;
}

export function MandiField<Values extends FieldValues, Output>({
  state,
  commodityId,
  withUnused,
  ...field
}: FormFieldProps<Values, Output, Mandi> & MandiScope): ReactElement {
  const { value } = useField(field.form, field.name);
  return <ChoicesField {...field} choices={useMandiChoices(value, { state, commodityId, withUnused })} />;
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
