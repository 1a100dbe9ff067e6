import type { entryFieldsSchema } from '@tarazu/domain/books';
import type { Paise } from '@tarazu/domain/money';
import type { ReactElement } from 'react';
import type { FormOf } from '#ui';

import { useState } from 'react';
import { uniqBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';

import { balanceAfter, openBills } from '@tarazu/domain/books';
import { absPaise, sumPaise, toRupees } from '@tarazu/domain/money';
import { joinFacts, useWords } from '#i18n';
import { Button, Checkbox, Field, InBatches, SelectBox, Sheet, useField } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { formatPaise } from '../shared/words';
import { partiesNamed, partyOf, readLedger } from '../store/reading';
import { lineInWords } from '../views';

interface BillsFieldProps {
  form: FormOf<typeof entryFieldsSchema>;
  /** The payment under edit, without which its bills are unpaid again. */
  entryId?: string;
}

/** Ties a payment to some of its party's unpaid bills. */
export function BillsField({ form, entryId }: BillsFieldProps): ReactElement | null {
  const words = useWords();
  const { t, format } = words;
  const { parties } = useBooks().overview;
  const [isOpen, setOpen] = useState(false);
  const { value, error, onChange } = useField(form, 'billIds');
  const [type, partyId, partyName] = useWatch({ control: form.control, name: ['type', 'partyId', 'partyName'] });
  const party = partyOf(parties, partyId) ?? partiesNamed(parties, partyName ?? '')[0];
  const [tiedBefore] = useState(value ?? []);

  const { data: bills = [] } = useBooksQuery(['openBills', party?.id, type, entryId], async (pages) => {
    if (!party) return [];
    const ledger = (await readLedger(pages, party.id)).filter(({ record }) => record.id !== entryId);
    const tied = ledger.filter(({ record }) => tiedBefore.includes(record.id));
    const all = [
      ...openBills(balanceAfter(party.openingBalance, ledger), ledger),
      ...tied.map((line) => ({ line, unpaid: line.effect })),
    ];
    const payable = all.filter(({ unpaid }) => (type === 'payment_in' ? unpaid > 0 : unpaid < 0));
    return uniqBy(payable, ({ line }) => line.record.id);
  });
  if (bills.length === 0) return null;

  const chosen = (value ?? []).filter((id) => bills.some(({ line }) => line.record.id === id));
  const sumOf = (ids: string[]): Paise =>
    absPaise(sumPaise(bills.filter(({ line }) => ids.includes(line.record.id)).map(({ unpaid }) => unpaid)));

  function choose(ids: string[]): void {
    const amount = form.getValues('amount');
    // The amount follows the bills until the user types another.
    if (ids.length > 0 && (!amount || amount === toRupees(sumOf(chosen))))
      form.setValue('amount', toRupees(sumOf(ids)), { shouldDirty: true, shouldValidate: true });
    onChange(ids);
  }

  const label = t('dues.bills');
  return (
    <Field label={label} optional error={error}>
      <SelectBox
        label={label}
        value={
          chosen.length > 0
            ? joinFacts(t('dues.billCount', { count: chosen.length }), formatPaise(sumOf(chosen)))
            : undefined
        }
        placeholder={t('dues.oldestFirst')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          onClose={() => setOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setOpen(false)} />}
        >
          <InBatches items={bills}>
            {(shown) =>
              shown.map(({ line, unpaid }) => {
                const { id } = line.record;
                const { title, details } = lineInWords(words, line);
                return (
                  <Checkbox
                    key={id}
                    label={joinFacts(formatPaise(absPaise(unpaid)), format.recentDay(line.date))}
                    hint={joinFacts(title, details)}
                    value={chosen.includes(id)}
                    onChange={(isTied) => choose(isTied ? [...chosen, id] : chosen.filter((other) => other !== id))}
                  />
                );
              })
            }
          </InBatches>
        </Sheet>
      )}
    </Field>
  );
}
