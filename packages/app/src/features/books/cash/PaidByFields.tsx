import type { PaidBy } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { Path, PathValue } from 'react-hook-form';
import type { Form } from '#ui';

import { useEffect } from 'react';

import { PAYMENT_MODES } from '@tarazu/domain/books';
import { useT } from '#i18n';
import { ChoiceField, PickerField, useField } from '#ui';
import { useBooks } from '../hooks';
import { banksOf } from './accounts';

/** The mode of a payment and, where the book has named bank accounts, which one it went through. */
export function PaidByFields<Values extends PaidBy, Output>({ form }: { form: Form<Values, Output> }): ReactElement {
  const t = useT();
  const banks = banksOf(useBooks().overview);
  const [modeName, bankName] = ['paymentMode', 'bankId'] as [Path<Values>, Path<Values>];
  const mode = useField(form, modeName).value;
  const usesBank = !!mode && mode !== 'cash';

  useEffect(() => {
    if (!usesBank && form.getValues(bankName)) form.setValue(bankName, null as PathValue<Values, Path<Values>>);
  }, [form, bankName, usesBank]);

  const offerFirstBank = (picked: PaidBy['paymentMode']): void => {
    if (picked !== 'cash' && !usesBank) form.setValue(bankName, banks[0]?.id as PathValue<Values, Path<Values>>);
  };

  return (
    <>
      <ChoiceField
        form={form}
        name={modeName}
        label={t('books.entries.paymentMode')}
        optional
        options={PAYMENT_MODES.map((value) => ({ value, label: t(`books.modes.${value}`) }))}
        onPick={offerFirstBank}
      />
      {usesBank && banks.length > 0 && (
        <PickerField
          form={form}
          name={bankName}
          label={t('tools.bankAccount')}
          optional
          options={banks.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </>
  );
}
