import type { Charge, Goods, Lot } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { FormOf } from '#ui';

import { useEffect, useState } from 'react';
import { isEqual } from 'es-toolkit';
import { useFieldArray, useWatch } from 'react-hook-form';
import * as z from 'zod';

import {
  chargeListField,
  chargesKind,
  goodsSchema,
  lotSchema,
  lotTotal,
  MAX_CHARGES,
  NO_SAVED_CHARGES,
  setting,
  weightOfBags,
} from '@tarazu/domain/books';
import { NO_VALUE } from '@tarazu/domain/format';
import { quantityField } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { UNITS } from '@tarazu/domain/units';
import { useT, useWords } from '#i18n';
import {
  Button,
  Card,
  CheckboxField,
  ChoiceField,
  FormSheet,
  IconButton,
  NumberField,
  Row,
  Stack,
  TextField,
  useForm,
} from '#ui';
import { useBooks, useRecord } from '../hooks';
import { lotFacts } from '../shared/facts';
import { GoodsFields, RateFields } from '../shared/GoodsFields';
import { FactRows } from '../shared/Lines';
import { chargeInWords, formatPaise } from '../shared/words';
import { settingOf } from '../store/reading';

const formSchema = lotSchema.safeExtend({ kgPerBag: quantityField.optional(), remember: z.boolean() });
const baggedSchema = z.object({ bags: z.number(), kgPerBag: z.number(), unit: z.enum(UNITS).exclude(['litre']) });

type LotForm = FormOf<typeof formSchema>;

function ChargeFields({ form, index, onRemove }: { form: LotForm; index: number; onRemove: () => void }): ReactElement {
  const t = useT();
  return (
    <Card>
      <Stack>
        <TextField
          form={form}
          name={`charges.${index}.name`}
          label={t('books.lot.chargeName')}
          placeholder={t('books.lot.chargeExample')}
          trailing={<IconButton icon="trash-2" tone="muted" label={t('common.remove')} onPress={onRemove} />}
        />
        <RateFields
          form={form}
          name={`charges.${index}`}
          rateLabel={t('books.lot.chargeRate')}
          basisLabel={t('books.lot.basis')}
        />
        <ChoiceField
          form={form}
          name={`charges.${index}.effect`}
          label={t('books.lot.effect')}
          options={(['add', 'deduct'] as const).map((value) => ({ value, label: t(`books.lot.effects.${value}`) }))}
        />
      </Stack>
    </Card>
  );
}

interface LotSheetProps {
  type: 'sale' | 'purchase';
  start: (Goods & Partial<Lot>) | undefined;
  onDone: (lot: Lot) => void;
  onClose: () => void;
}

/** Bags and weight × rate, plus or minus the user's own charges. */
export function LotSheet({ type, start, onDone, onClose }: LotSheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const record = useRecord();
  const held = settingOf(useBooks().overview, chargesKind);
  const saved = held ?? NO_SAVED_CHARGES;
  const [isEditingCharges, setEditingCharges] = useState(false);

  const form: LotForm = useForm({
    schema: formSchema,
    defaultValues: {
      ...(start ? goodsSchema.encode(start) : { unit: 'quintal' }),
      charges: chargeListField.encode(start?.charges ?? saved[type]),
      remember: saved[type].length === 0,
    },
    async onSubmit({ kgPerBag, remember, ...lot }) {
      if (lotTotal(lot) <= 0) throw new Refusal('invalid', 'lot_total_not_positive');
      if (isEditingCharges && remember && !isEqual(lot.charges, saved[type])) {
        await record(setting(chargesKind, held, { ...saved, [type]: lot.charges }));
      }
      onDone(lot);
      onClose();
    },
  });
  const charges = useFieldArray({ control: form.control, name: 'charges' });
  const values = useWatch({ control: form.control });
  const lot = lotSchema.safeParse(values).data;

  // The weight follows the bags, and can then be corrected to what the scale said.
  useEffect(
    () =>
      form.subscribe({
        name: ['bags', 'kgPerBag', 'unit'],
        formState: { values: true },
        callback({ name, values: changed }) {
          const bagged = name && baggedSchema.safeParse(changed).data;
          if (bagged)
            form.setValue('quantity', weightOfBags(bagged.bags, bagged.kgPerBag, bagged.unit), {
              shouldValidate: true,
            });
        },
      }),
    [form],
  );

  function addCharge(): void {
    setEditingCharges(true);
    charges.append({ name: '', basis: 'percent', effect: type === 'sale' ? 'add' : 'deduct' } as Charge & {
      basis: 'percent';
    });
  }

  const total = lot ? formatPaise(lotTotal(lot)) : undefined;
  return (
    <FormSheet
      form={form}
      title={t('books.lot.title')}
      submitLabel={total ? t('books.lot.useTotal', { total }) : t('books.lot.use')}
      onClose={onClose}
    >
      <Row align="flex-start">
        <NumberField grow form={form} name="bags" label={t('books.lot.bags')} inputMode="numeric" />
        <NumberField grow form={form} name="kgPerBag" label={t('books.lot.kgPerBag')} />
      </Row>
      <GoodsFields form={form} units={UNITS} />
      {isEditingCharges ? (
        charges.fields.map(({ id }, index) => (
          <ChargeFields key={id} form={form} index={index} onRemove={() => charges.remove(index)} />
        ))
      ) : (
        <FactRows
          bare
          facts={
            lot
              ? lotFacts(words, lot)
              : (start?.charges ?? saved[type]).map((charge) => [chargeInWords(words, charge), NO_VALUE])
          }
        />
      )}
      <Row justify="space-between" wrap>
        {charges.fields.length < MAX_CHARGES && (
          <Button compact variant="plain" icon="plus" label={t('books.lot.addCharge')} onPress={addCharge} />
        )}
        {!isEditingCharges && charges.fields.length > 0 && (
          <Button
            compact
            variant="plain"
            icon="pencil"
            label={t('books.lot.editCharges')}
            onPress={() => setEditingCharges(true)}
          />
        )}
      </Row>
      {isEditingCharges && <CheckboxField form={form} name="remember" label={t(`books.lot.remember.${type}`)} />}
    </FormSheet>
  );
}
