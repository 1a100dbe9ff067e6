import type { Weighing } from '@tarazu/domain/books';
import type { Unit } from '@tarazu/domain/units';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Form } from '#ui';

import { StyleSheet } from 'react-native';

import { weighedGoodsSchema, weighedQuantity, weighingSchema } from '@tarazu/domain/books';
import { useT } from '#i18n';
import { Chip, Field, NumberInput, Row, Stack, useField } from '#ui';
import { fillIn, withAnyPaths } from './formPaths';

type FigureName = keyof Weighing | 'quantity' | 'pricePerUnit';

const scaleSchema = weighingSchema.extend({ bags: weighedGoodsSchema.shape.bags });

function weighedAt(form: Form<FieldValues>, at: string): number | undefined {
  const typed = scaleSchema.keyof().options.map((name) => [name, form.getValues(at + name)]);
  const weighing = scaleSchema.safeParse(Object.fromEntries(typed)).data;
  return weighing && weighedQuantity(weighing, form.getValues('unit'));
}

export function forgetWeighing(form: Form<FieldValues>, at: string): void {
  for (const name of weighingSchema.keyof().options)
    if (form.getValues(at + name) != null) fillIn(form, at + name, null);
}

interface FigureProps extends Omit<ComponentProps<typeof NumberInput>, 'value' | 'onChange'> {
  form: Form<FieldValues>;
  at: string;
  name: FigureName;
}

/** The quantity follows the weighing. Typed by hand, it takes the weighing's place. */
function Figure({ form, at, name, ...input }: FigureProps): ReactElement {
  const { error, onChange, ...binding } = useField(form, at + name);
  const change = (value: unknown): void => {
    const before = weighedAt(form, at);
    onChange(value);
    const after = weighedAt(form, at);
    if (name === 'quantity') forgetWeighing(form, at);
    else if (after !== before) fillIn(form, `${at}quantity`, after ?? null);
  };
  return (
    <Field grow label={input.label} error={error}>
      <NumberInput {...input} {...binding} invalid={!!error} onChange={change} />
    </Field>
  );
}

interface WeightFieldsProps<Values extends { unit: Unit }, Output> {
  form: Form<Values, Output>;
  /** The prefix under which the form holds the fields of `weighedGoodsSchema`, but for the unit. */
  at?: string;
  byGross: boolean;
  inOneRow?: boolean;
  /** Enter was pressed in the rate. */
  onDone?: () => void;
}

/** Bags, weight and rate. Enter goes to the next figure that is still needed. */
export function WeightFields<Values extends { unit: Unit }, Output>({
  at = '',
  byGross,
  inOneRow,
  onDone,
  ...props
}: WeightFieldsProps<Values, Output>): ReactElement {
  const t = useT();
  const form = withAnyPaths(props.form);
  const unit: Unit = useField(form, 'unit').value;
  const [first, second] = byGross ? (['grossKg', 'tareKg'] as const) : (['kgPerBag', 'looseKg'] as const);
  const isWeight = unit !== 'litre';

  const has = (name: FigureName): boolean => !!form.getValues(at + name);
  const rateOr = (name: FigureName): FigureName => (has('quantity') ? 'pricePerUnit' : name);
  const figure = (name: FigureName, next?: () => FigureName): Omit<FigureProps, 'label'> => ({
    form,
    at,
    name,
    enterKeyHint: 'next',
    blurOnSubmit: false,
    onSubmitEditing: next ? () => form.focus(at + next()) : onDone,
  });
  const Rows = inOneRow ? Row : Stack;

  return (
    <Rows gap="sm" align="stretch">
      <Row align="flex-start" style={inOneRow && styles.half}>
        <Figure
          {...figure('bags', () => rateOr(isWeight ? first : 'quantity'))}
          label={t('books.lot.bags')}
          inputMode="numeric"
        />
        {isWeight && (
          <>
            <Figure {...figure(first, () => (has(first) ? second : 'quantity'))} label={t(`lots.weighing.${first}`)} />
            <Figure {...figure(second, () => rateOr('quantity'))} label={t(`lots.weighing.${second}`)} />
          </>
        )}
      </Row>
      <Row align="flex-start" style={inOneRow && styles.half}>
        <Figure
          {...figure('quantity', () => 'pricePerUnit')}
          label={t('books.lot.quantity')}
          suffix={t(`unitsShort.${unit}`)}
        />
        <Figure
          {...figure('pricePerUnit')}
          label={t('books.lot.rate')}
          prefix="₹"
          suffix={`/${t(`unitsShort.${unit}`)}`}
        />
      </Row>
    </Rows>
  );
}

interface GrossChipProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  goodsAt?: string[];
  value: boolean;
  onChange: (byGross: boolean) => void;
}

/** Switches `WeightFields` between the bags' weight and a weighbridge's two readings. */
export function GrossChip<Values extends FieldValues, Output>({
  form,
  goodsAt = [''],
  value,
  onChange,
}: GrossChipProps<Values, Output>): ReactElement {
  const flip = (): void => {
    for (const at of goodsAt) forgetWeighing(withAnyPaths(form), at);
    onChange(!value);
  };
  return <Chip icon="truck" label={useT()('lots.weighing.byGross')} selected={value} onPress={flip} />;
}

const styles = StyleSheet.create({ half: { flex: 1 } });
