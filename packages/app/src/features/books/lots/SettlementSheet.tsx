import type { BookRecord, LotFigures, LotSettlement, Party } from '@tarazu/domain/books';
import type { Day } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { ReactElement } from 'react';
import type * as z from 'zod';
import type { FormOf } from '#ui';

import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import {
  checked,
  hasSettlement,
  interestTermsKind,
  interestTermsSchema,
  ledgerLines,
  lotFiguresSchema,
  lotSettlementSchema,
  proposeInterest,
  setting,
  statementOf,
  workLot,
} from '@tarazu/domain/books';
import { extentOf, subtractPaise, toRupees, ZERO_PAISE } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { Button, Card, Divider, FormSheet, NumberField, QueryView, Row, Sheet, Text, useForm } from '#ui';
import { PaidByFields } from '../cash/PaidByFields';
import { useBooks, useBooksQuery, useRecord } from '../hooks';
import { termsFor } from '../interest/reading';
import { TermsFields } from '../interest/TermsFields';
import { formatPaise } from '../shared/words';
import { settingOf } from '../store/reading';
import { readOfParty } from '../store/shelf';
import { FarmerSums } from './LotSums';

const formSchema = lotSettlementSchema.extend({ terms: interestTermsSchema, interest: lotSettlementSchema.shape.paid });

function settlementOf({
  advance,
  terms,
  interest,
  paid,
  paymentMode,
  bankId,
}: z.output<typeof formSchema>): LotSettlement {
  return {
    advance: advance || null,
    // With an advance taken back, no interest means that it was waived.
    interest: interest || (advance && terms.rate > 0) ? { terms, amount: interest ?? ZERO_PAISE } : null,
    paid: paid || null,
    paymentMode: (paid && paymentMode) || null,
    bankId: (paid && bankId) || null,
  };
}

interface SettlementProps {
  lot: LotFigures & { id?: string; date: Day };
  farmer: Party | undefined;
  onDone: (settlement: LotSettlement) => unknown;
  onClose: () => void;
}

/** `records` are the farmer's, without this lot. */
function SettlementForm({
  lot,
  farmer,
  records,
  onDone,
  onClose,
}: SettlementProps & { records: BookRecord[] }): ReactElement {
  const { t } = useWords();
  const record = useRecord();
  const { overview } = useBooks();
  const upTo = { to: lot.date };
  const owed = farmer ? statementOf(farmer.openingBalance, ledgerLines(farmer.id, records), upTo).closing : ZERO_PAISE;
  const isSettled = hasSettlement(lot);
  const terms = lot.interest?.terms ?? termsFor(overview, records) ?? { rate: 0, per: 'month' };

  const interestAt = (typed: unknown): Paise => {
    const valid = interestTermsSchema.safeParse(typed).data;
    return farmer && valid && owed > 0 ? proposeInterest(farmer, records, valid, upTo).amount : ZERO_PAISE;
  };
  const recoverable = (interest: Paise): Paise | undefined => {
    const { low } = extentOf([owed, subtractPaise(workLot(lot).farmer.total, interest)]);
    return low > 0 ? low : undefined;
  };

  const form: FormOf<typeof formSchema> = useForm({
    schema: formSchema,
    defaultValues: formSchema.encode({
      ...lot,
      terms,
      interest: isSettled ? lot.interest?.amount : interestAt(terms) || undefined,
      advance: isSettled ? lot.advance : recoverable(interestAt(terms)),
    }),
    async onSubmit(values) {
      const settlement = settlementOf(values);
      checked(lotFiguresSchema, { ...lot, ...settlement });
      if (values.terms.rate > 0 && !settingOf(overview, interestTermsKind))
        await record(setting(interestTermsKind, undefined, values.terms));
      await onDone(settlement);
      onClose();
    },
  });
  const values = useWatch({ control: form.control });
  const typed = formSchema.safeParse(values).data;
  const settled = { ...lot, ...(typed && settlementOf(typed)) };
  const { payable } = workLot(settled);

  // The interest follows a change of terms, and can then be changed or waived.
  const proposed = interestAt(values.terms);
  const followed = useRef(proposed);
  useEffect(() => {
    if (proposed !== followed.current) form.setValue('interest', toRupees(proposed));
    followed.current = proposed;
  }, [form, proposed]);

  return (
    <FormSheet form={form} title={t('lots.settle.title')} submitLabel={t('lots.settle.save')} onClose={onClose}>
      {(owed > 0 || !!lot.advance || !!lot.interest) && (
        <>
          {farmer && owed > 0 && <Text>{t('lots.settle.owed', { name: farmer.name, amount: formatPaise(owed) })}</Text>}
          <Row align="flex-start">
            <NumberField grow form={form} name="advance" label={t('lots.settle.advance')} prefix="₹" />
            <NumberField grow form={form} name="interest" label={t('interest.title')} prefix="₹" />
          </Row>
          <TermsFields form={form} />
          <Divider />
        </>
      )}
      <NumberField
        form={form}
        name="paid"
        label={t('lots.settle.paid')}
        prefix="₹"
        trailing={
          payable > 0 && (
            <Button
              compact
              variant="plain"
              label={t('lots.settle.payAll', { amount: formatPaise(payable) })}
              onPress={() => form.setValue('paid', toRupees(payable), { shouldDirty: true })}
            />
          )
        }
      />
      {!!values.paid && <PaidByFields form={form} />}
      <Card>
        <FarmerSums lot={settled} />
      </Card>
    </FormSheet>
  );
}

/** What a slip takes back of an advance, with its interest, and what the farmer is paid on the spot. */
export function SettlementSheet(props: SettlementProps): ReactElement | null {
  const { t } = useWords();
  const { farmer, lot, onClose } = props;
  const query = useBooksQuery(['otherRecords', farmer?.id, lot.id], async (pages) =>
    farmer ? (await readOfParty(pages, farmer.id)).filter(({ id }) => id !== lot.id) : [],
  );
  if (query.data) return <SettlementForm {...props} records={query.data} />;
  if (!query.isError) return null;
  return (
    <Sheet title={t('lots.settle.title')} onClose={onClose}>
      <QueryView query={query}>{() => null}</QueryView>
    </Sheet>
  );
}
