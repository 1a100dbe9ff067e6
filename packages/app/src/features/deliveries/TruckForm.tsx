import type { Contract, Settlement, Truck } from '@tarazu/domain/deliveries';
import type { ReactElement, ReactNode } from 'react';
import type { FormOf } from '#ui';

import { useFieldArray, useWatch } from 'react-hook-form';

import {
  assertTruckFits,
  MAX_DEDUCTIONS_PER_TRUCK,
  pendingQuantity,
  truckFieldsSchema,
} from '@tarazu/domain/deliveries';
import { ZERO_RUPEES } from '@tarazu/domain/money';
import { useFormat, useT } from '#i18n';
import { today } from '#state';
import {
  Button,
  DateField,
  IconButton,
  NumberField,
  Row,
  Screen,
  space,
  Stack,
  SubmitButton,
  SwitchField,
  TextField,
  useForm,
  useLeaveGuard,
} from '#ui';
import { TruckSum } from './Truck';
import { TESTS } from './words';

interface PartProps {
  form: FormOf<typeof truckFieldsSchema>;
}

function DeductionFields({ form }: PartProps): ReactElement {
  const t = useT();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'deductions' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Row key={id} align="flex-start">
          <TextField
            form={form}
            name={`deductions.${index}.name`}
            label={t('deliveries.truck.deductionName')}
            placeholder={t('deliveries.truck.deductionExample')}
            grow
          />
          <NumberField
            form={form}
            name={`deductions.${index}.amount`}
            label={t('deliveries.truck.deductionAmount')}
            prefix="₹"
            selectTextOnFocus
            grow
          />
          <Stack style={{ marginTop: space.xl }}>
            <IconButton
              icon="x"
              tone="muted"
              label={t('deliveries.truck.removeDeduction')}
              onPress={() => remove(index)}
            />
          </Stack>
        </Row>
      ))}
      {fields.length < MAX_DEDUCTIONS_PER_TRUCK && (
        <Button
          compact
          variant="secondary"
          icon="plus"
          label={t('deliveries.truck.addDeduction')}
          onPress={() => append({ name: '', amount: ZERO_RUPEES })}
        />
      )}
    </>
  );
}

function SumSoFar({ form, contract }: PartProps & { contract: Contract }): ReactElement | null {
  const { data: truck } = truckFieldsSchema.safeParse(useWatch({ control: form.control }));
  return truck ? <TruckSum contract={contract} truck={truck} /> : null;
}

interface TruckFormProps {
  contract: Contract;
  /** Left out for a new one. */
  truck?: Truck;
  others: readonly Truck[];
  settlements?: readonly Settlement[];
  submitLabel: string;
  /** Stores it and leaves the screen. Whatever it throws shows in the form. */
  onSave: (truck: Truck) => unknown;
  /** Above the fields. */
  children?: ReactNode;
}

/** The whole screen on which a truck is recorded or corrected. */
export function TruckForm({
  contract,
  truck,
  others,
  settlements,
  submitLabel,
  onSave,
  children,
}: TruckFormProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const form = useForm({
    schema: truckFieldsSchema,
    defaultValues: { date: today(), deductions: [], ...(truck && truckFieldsSchema.encode(truck)) },
    onSubmit(typed) {
      assertTruckFits(contract, typed, others, settlements);
      return onSave(typed);
    },
  });
  useLeaveGuard(form);
  const { unit, cashDiscountPct } = contract;
  const shortUnit = t(`unitsShort.${unit}`);
  const pending = format.quantity(pendingQuantity(contract, others, settlements), unit);

  return (
    <Screen padded footer={<SubmitButton form={form} label={submitLabel} />}>
      {children}
      <TextField
        form={form}
        name="vehicle"
        label={t('deliveries.truck.vehicle')}
        autoCapitalize="characters"
        autoCorrect={false}
        optional
      />
      <Row align="flex-start" gap="md">
        <DateField form={form} name="date" label={t('common.date')} max={today()} short grow />
        <NumberField form={form} name="bags" label={t('deliveries.truck.bags')} inputMode="numeric" grow />
      </Row>
      <Row align="flex-start" gap="md">
        <NumberField
          form={form}
          name="loadedQuantity"
          label={t('deliveries.truck.loaded')}
          hint={t('deliveries.truck.pendingHint', { quantity: pending })}
          suffix={shortUnit}
          grow
        />
        <NumberField
          form={form}
          name="receivedQuantity"
          label={t('deliveries.truck.received')}
          hint={t('deliveries.truck.receivedHint')}
          suffix={shortUnit}
          grow
        />
      </Row>
      <Row align="flex-start" gap="md">
        {TESTS.map((test) => {
          const percent = contract[`${test}Pct`];
          return (
            <NumberField
              key={test}
              form={form}
              name={`${test}Pct`}
              label={t(`deliveries.claims.${test}`)}
              hint={percent == null ? undefined : t('deliveries.truck.basis', { percent })}
              suffix="%"
              grow
            />
          );
        })}
      </Row>
      {!!cashDiscountPct && (
        <SwitchField
          form={form}
          name="paidAtOnce"
          label={t('deliveries.truck.paidAtOnce', { percent: cashDiscountPct })}
        />
      )}
      <DeductionFields form={form} />
      <SumSoFar form={form} contract={contract} />
    </Screen>
  );
}
