import type { PhoneDealValues, PositionDeal } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { FormOf } from '#ui';

import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { phoneDealSchema } from '@tarazu/domain/trades';
import { tradeUnit, unitsConvert } from '@tarazu/domain/units';
import { perform } from '#api';
import { CommodityField } from '#features/catalogue';
import { useT } from '#i18n';
import { newId } from '#platform/ids';
import { removePhoneDeal, savePhoneDeal } from '#queries/position';
import { today } from '#state';
import {
  Button,
  ChoiceField,
  DateField,
  FloatingAction,
  FormSheet,
  NumberField,
  Row,
  SwitchField,
  TextField,
  useAction,
  useForm,
} from '#ui';
import { QuantityAndPrice } from '../shared/QuantityAndPrice';
import { UnitField } from '../shared/UnitField';
import { $positionUnit } from './filter';

type Start = Partial<Pick<PhoneDealValues, 'side' | 'commodityId' | 'unit'>>;

interface PhoneDealSheetProps {
  /** Left out for a new one. */
  deal?: PositionDeal;
  start?: Start;
  onClose: () => void;
}

function RemoveButton({ deal, onDone }: { deal: PositionDeal; onDone: () => void }): ReactElement {
  const t = useT();
  const label = t('common.remove');
  const { mutate, isPending } = useAction({
    ...removePhoneDeal,
    ask: () => ({
      title: t('position.phone.removeQuestion'),
      message: deal.partyName,
      confirmLabel: label,
      danger: true,
    }),
    onSuccess: onDone,
  });
  return <Button variant="danger" icon="trash-2" label={label} busy={isPending} onPress={() => mutate(deal.id)} />;
}

export function PhoneDealSheet({ deal, start, onClose }: PhoneDealSheetProps): ReactElement {
  const t = useT();
  const [id] = useState(() => deal?.id ?? newId());
  const form: FormOf<typeof phoneDealSchema> = useForm({
    schema: phoneDealSchema,
    defaultValues: deal
      ? { ...deal, closed: deal.pendingQuantity === 0 && deal.deliveredQuantity < deal.quantity }
      : { side: 'buy', date: today(), ...start, unit: start?.unit ?? $positionUnit.get() ?? 'quintal' },
    onSubmit: (fields) => perform(savePhoneDeal, { ...fields, id }).then(onClose),
  });
  const side = useWatch({ control: form.control, name: 'side' });
  const unit = useWatch({ control: form.control, name: 'unit' });
  const shortUnit = t(`unitsShort.${unit}`);

  return (
    <FormSheet form={form} title={t('position.phone.title')} submitLabel={t('common.save')} onClose={onClose}>
      <ChoiceField
        form={form}
        name="side"
        label={t('position.phone.side')}
        options={(['buy', 'sell'] as const).map((value) => ({
          value,
          label: t(`position.phone.sides.${value}`),
          hue: value,
        }))}
      />
      <TextField
        form={form}
        name="partyName"
        label={t(side === 'buy' ? 'trades.deal.sell' : 'trades.deal.buy')}
        hint={t('position.phone.hint')}
      />
      <CommodityField
        form={form}
        name="commodityId"
        onPick={(commodity) =>
          commodity && !unitsConvert(commodity.unit, unit) && form.setValue('unit', tradeUnit(commodity.unit))
        }
      />
      <UnitField
        form={form}
        name="unit"
        unit={unit}
        quantities={['quantity', 'deliveredQuantity']}
        price="pricePerUnit"
      />
      <QuantityAndPrice form={form} quantity="quantity" price="pricePerUnit" unit={unit} />
      <Row align="flex-start" gap="md">
        <NumberField
          form={form}
          name="deliveredQuantity"
          label={t(`position.phone.soFar.${side}`)}
          suffix={shortUnit}
          selectTextOnFocus
          grow
        />
        <DateField form={form} name="date" label={t('common.date')} max={today()} short grow />
      </Row>
      {deal && <SwitchField form={form} name="closed" label={t('position.phone.closed')} />}
      {deal && <RemoveButton deal={deal} onDone={onClose} />}
    </FormSheet>
  );
}

/** A screen's floating action. */
export function AddPhoneDeal({ start }: { start?: Start }): ReactElement {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <FloatingAction icon="phone" label={t('position.phone.add')} onPress={() => setOpen(true)} />
      {isOpen && <PhoneDealSheet start={start} onClose={() => setOpen(false)} />}
    </>
  );
}
