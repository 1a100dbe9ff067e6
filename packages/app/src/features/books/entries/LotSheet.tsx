import type { Goods, Lot } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { FormOf } from '#ui';

import { useState } from 'react';
import { isEqual } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import {
  chargeListField,
  chargesKind,
  COLLECTING_EFFECT,
  evenBagWeight,
  isOwnIncome,
  lotSchema,
  lotTotal,
  NO_SAVED_CHARGES,
  setting,
  weighedGoodsSchema,
  weighedQuantity,
} from '@tarazu/domain/books';
import { NO_VALUE } from '@tarazu/domain/format';
import { Refusal } from '@tarazu/domain/messages';
import { UNITS } from '@tarazu/domain/units';
import { useWords } from '#i18n';
import { CheckboxField, Chip, FormSheet, Row, useForm } from '#ui';
import { useBooks, useRecord } from '../hooks';
import { ChargeEditor, useWhoseChoice } from '../shared/ChargeEditor';
import { lotFacts } from '../shared/facts';
import { FactRows } from '../shared/Lines';
import { UnitField } from '../shared/UnitField';
import { GrossChip, WeightFields } from '../shared/WeightFields';
import { chargeInWords, formatPaise } from '../shared/words';
import { settingOf } from '../store/reading';

const formSchema = lotSchema.safeExtend({ remember: z.boolean() });

/** So that the quantity follows a change of bags, however it was first entered. */
function withBagWeight(goods: Goods & Partial<Lot>): Omit<Lot, 'charges'> {
  return weighedQuantity(goods, goods.unit) ? goods : { ...goods, kgPerBag: evenBagWeight(goods), looseKg: undefined };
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
  const charges = start?.charges ?? saved[type];
  const effect = COLLECTING_EFFECT[type];
  // 0.1.0 did not ask whose money a charge is.
  const mustAskWhose =
    !start?.charges && charges.some((charge) => charge.effect === effect && charge.isIncome === undefined);
  const [isEditingCharges, setEditingCharges] = useState(charges.length === 0 || mustAskWhose);
  const [byGross, setByGross] = useState(!!start?.grossKg);

  const form: FormOf<typeof formSchema> = useForm({
    schema: formSchema,
    defaultValues: {
      ...(start ? weighedGoodsSchema.encode(withBagWeight(start)) : { unit: 'quintal' }),
      charges: chargeListField.encode(
        charges.map((charge) => (charge.effect === effect ? { ...charge, isIncome: isOwnIncome(charge) } : charge)),
      ),
      remember: saved[type].length === 0 || mustAskWhose,
    },
    async onSubmit({ remember, ...lot }) {
      if (lotTotal(lot) <= 0) throw new Refusal('invalid', 'lot_total_not_positive');
      if (isEditingCharges && remember && !isEqual(lot.charges, saved[type])) {
        await record(setting(chargesKind, held, { ...saved, [type]: lot.charges }));
      }
      onDone(lot);
      onClose();
    },
  });
  const values = useWatch({ control: form.control });
  const lot = lotSchema.safeParse(values).data;
  const whose = useWhoseChoice();
  const effects = (['add', 'deduct'] as const).map((value) => ({ value, label: t(`books.lot.effects.${value}`) }));

  return (
    <FormSheet
      form={form}
      title={t('books.lot.title')}
      submitLabel={lot ? t('books.lot.useTotal', { total: formatPaise(lotTotal(lot)) }) : t('books.lot.use')}
      onClose={onClose}
    >
      <WeightFields form={form} byGross={byGross} onDone={form.submit} />
      <Row align="flex-end">
        <UnitField form={form} units={UNITS} />
        {values.unit !== 'litre' && <GrossChip form={form} value={byGross} onChange={setByGross} />}
      </Row>
      {isEditingCharges && (
        <>
          <ChargeEditor
            form={form}
            choices={[
              { name: 'effect', label: t('books.lot.effect'), options: effects },
              { ...whose, onlyWith: ['effect', effect] },
            ]}
            startWith={(common) => ({ effect, isIncome: !common || common === 'commission' })}
          />
          {!!values.charges?.length && (
            <CheckboxField form={form} name="remember" label={t(`books.lot.remember.${type}`)} />
          )}
        </>
      )}
      {lot && <FactRows bare facts={lotFacts(words, lot)} />}
      {!isEditingCharges && (
        <>
          {!lot && <FactRows bare facts={charges.map((charge) => [chargeInWords(words, charge), NO_VALUE])} />}
          <Row>
            <Chip icon="pencil" label={t('books.lot.editCharges')} onPress={() => setEditingCharges(true)} />
          </Row>
        </>
      )}
    </FormSheet>
  );
}
