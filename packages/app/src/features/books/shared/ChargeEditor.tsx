import type { ChargeRate } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Form } from '#ui';

import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { CHARGE_BASES, MAX_CHARGES } from '@tarazu/domain/books';
import { useT } from '#i18n';
import {
  Chip,
  Divider,
  FieldError,
  FilterChip,
  IconButton,
  Input,
  MenuSheet,
  NumberInput,
  Row,
  space,
  Stack,
  useField,
} from '#ui';
import { withAnyPaths } from './formPaths';

/** The charges that most mandis have. Their rates are always the user's own. */
const COMMON_BASES = { commission: 'percent', mandiFee: 'percent', hammali: 'per_bag', weighing: 'per_bag' } as const;
export type CommonCharge = keyof typeof COMMON_BASES;

interface Choice {
  /** Its field in a charge. */
  name: string;
  label: string;
  options: { value: unknown; label: string; hint?: string }[];
  /** It is asked only of a charge whose other field has this value. */
  onlyWith?: [field: string, value: unknown];
}

export function useWhoseChoice(): Choice {
  const t = useT();
  return {
    name: 'isIncome',
    label: t('lots.charges.whose'),
    options: [
      { value: true, label: t('lots.charges.mine') },
      { value: false, label: t('lots.charges.others'), hint: t('lots.charges.othersHint') },
    ],
  };
}

interface ChargeProps {
  form: Form<FieldValues>;
  at: string;
}

function ChoiceChip({ form, at, name, label, options }: ChargeProps & Choice): ReactElement {
  const { value, onChange } = useField(form, at + name);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <FilterChip
        label={options.find((option) => option.value === value)?.label ?? label}
        onPress={() => setOpen(true)}
      />
      <MenuSheet
        visible={isOpen}
        title={label}
        items={options.map((option) => ({ ...option, onPress: () => onChange(option.value) }))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

function ChargeRow({
  form,
  at,
  choices,
  onRemove,
}: ChargeProps & { choices: Choice[]; onRemove: () => void }): ReactElement {
  const t = useT();
  const { error: nameError, onChange: rename, ...name } = useField(form, `${at}name`);
  const { error: rateError, ...rate } = useField(form, `${at}rate`);
  const charge: FieldValues | undefined = useWatch({ control: form.control, name: at.slice(0, -1) });
  const asked = choices.filter(({ onlyWith }) => !onlyWith || charge?.[onlyWith[0]] === onlyWith[1]);
  const bases = CHARGE_BASES.map((value) => ({ value, label: t(`books.bases.${value}`) }));
  return (
    <Stack gap="xs" role="group" aria-label={name.value || t('books.lot.chargeRate')}>
      <Row>
        <Input
          {...name}
          label={t('books.lot.chargeName')}
          placeholder={t('books.parties.name')}
          invalid={!!nameError}
          boxStyle={styles.name}
          onChangeText={rename}
        />
        <NumberInput
          {...rate}
          label={t('books.lot.chargeRate')}
          placeholder={t('lots.charges.rate')}
          invalid={!!rateError}
          boxStyle={styles.rate}
        />
        <ChoiceChip form={form} at={at} name="basis" label={t('books.lot.basis')} options={bases} />
      </Row>
      <FieldError error={nameError ?? rateError} />
      <Row gap="none">
        <Row grow wrap gap="none" style={styles.chips}>
          {asked.map((choice) => (
            <ChoiceChip key={choice.name} form={form} at={at} {...choice} />
          ))}
        </Row>
        <IconButton icon="trash-2" tone="muted" label={t('common.remove')} onPress={onRemove} />
      </Row>
      <Divider />
    </Stack>
  );
}

interface ChargeEditorProps<Values extends { charges: object[] }, Output> {
  form: Form<Values, Output>;
  /** What this form's charges say beyond a name and a rate. */
  choices: Choice[];
  startWith: (common?: CommonCharge) => Omit<Values['charges'][number], 'name' | keyof ChargeRate>;
}

/** Edits a form's `charges`, two short lines each. */
export function ChargeEditor<Values extends { charges: object[] }, Output>({
  choices,
  startWith,
  ...props
}: ChargeEditorProps<Values, Output>): ReactElement {
  const t = useT();
  const form = withAnyPaths(props.form);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'charges' });
  const charges: { name: string }[] = useWatch({ control: form.control, name: 'charges' });

  const nameOf = (common: CommonCharge): string => t(`lots.charges.common.${common}`);
  const unused = (Object.keys(COMMON_BASES) as CommonCharge[]).filter((common) =>
    charges.every(({ name }) => name !== nameOf(common)),
  );
  const add = (common?: CommonCharge): void =>
    append(
      {
        name: common ? nameOf(common) : '',
        rate: null,
        basis: common ? COMMON_BASES[common] : 'percent',
        ...startWith(common),
      },
      { focusName: `charges.${fields.length}.${common ? 'rate' : 'name'}` },
    );

  return (
    <Stack gap="sm">
      {fields.map(({ id }, index) => (
        <ChargeRow key={id} form={form} at={`charges.${index}.`} choices={choices} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_CHARGES && (
        <Row wrap gap="none" style={styles.chips}>
          {unused.map((common) => (
            <Chip key={common} icon="plus" label={nameOf(common)} onPress={() => add(common)} />
          ))}
          <Chip icon="plus" label={t('books.lot.addCharge')} onPress={() => add()} />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, minWidth: 100, paddingHorizontal: space.sm },
  rate: { width: 68, paddingHorizontal: space.sm },
  chips: { columnGap: space.sm },
});
