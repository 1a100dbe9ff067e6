import type { Contract, Settlement, SettlementFields } from '@tarazu/domain/deliveries';
import type { ReactElement, ReactNode } from 'react';

import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { differenceOn, settlementFieldsSchema } from '@tarazu/domain/deliveries';
import { priceField } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { joinFacts, useFormat, useT, useWords } from '#i18n';
import { today } from '#state';
import { DateField, FormSheet, ListRow, Notice, NumberField, Row, Segmented, useForm } from '#ui';
import { settlementInWords, whoOwes } from './words';

interface SettlementRowProps {
  contract: Contract;
  settlement: Settlement;
  badge?: ReactNode;
  /** A control at the end of the row. */
  action?: ReactNode;
}

export function SettlementRow({ contract, settlement, badge, action }: SettlementRowProps): ReactElement {
  const { what, owed } = settlementInWords(useWords(), contract, settlement);
  const day = useFormat().recentDay(settlement.date);
  return <ListRow icon="scale" title={what} subtitle={joinFacts(day, owed)} value={badge} action={action} />;
}

interface SettlementSheetProps {
  contract: Contract;
  /** What is pending. */
  quantity: number;
  submitLabel: string;
  /** The sheet closes once this resolves. Whatever it throws shows in the sheet. */
  onSave: (settlement: SettlementFields) => Promise<unknown>;
  onClose: () => void;
}

export function SettlementSheet({ contract, quantity, onSave, ...sheet }: SettlementSheetProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { unit } = contract;
  const [isAtRate, setAtRate] = useState(true);
  const form = useForm({
    schema: settlementFieldsSchema,
    defaultValues: { date: today() },
    onSubmit(fields) {
      if (isAtRate && !fields.pricePerUnit) throw new Refusal('invalid', 'value_required', { field: 'pricePerUnit' });
      return onSave(fields).then(sheet.onClose);
    },
  });
  const pricePerUnit = priceField.safeParse(useWatch({ control: form.control, name: 'pricePerUnit' })).data;

  return (
    <FormSheet
      {...sheet}
      form={form}
      title={t('deliveries.settlement.title', { quantity: format.quantity(quantity, unit) })}
    >
      <Segmented
        label={t('deliveries.settlement.how')}
        options={[
          { value: true, label: t('deliveries.settlement.atRate') },
          { value: false, label: t('deliveries.settlement.cancel') },
        ]}
        value={isAtRate}
        onChange={(chosen) => {
          setAtRate(chosen);
          if (!chosen) form.setValue('pricePerUnit', null);
        }}
      />
      <Row align="flex-start" gap="md">
        {isAtRate && (
          <NumberField
            form={form}
            name="pricePerUnit"
            label={t('deliveries.settlement.rate')}
            hint={t('deliveries.settlement.agreedRate', { price: format.price(toRupees(contract.pricePerUnit), unit) })}
            prefix="₹"
            suffix={`/${t(`unitsShort.${unit}`)}`}
            grow
          />
        )}
        <DateField form={form} name="date" label={t('common.date')} max={today()} short grow />
      </Row>
      {(!isAtRate || !!pricePerUnit) && (
        <Notice icon="scale" message={whoOwes(t, differenceOn(contract, { quantity, pricePerUnit }))} />
      )}
    </FormSheet>
  );
}
