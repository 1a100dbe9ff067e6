import type { Party } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { FormOf } from '#ui';

import { useState } from 'react';

import { adding, entryFieldsSchema, entryKind } from '@tarazu/domain/books';
import { joinFacts, useT } from '#i18n';
import { newId } from '#platform/ids';
import { today } from '#state';
import { Button, DateField, FormSheet, NumberField, Row, TextField, toast, useForm, useTheme } from '#ui';
import { useBrokerageShare } from '../brokerage/useBrokerageShare';
import { PaidByFields } from '../cash/PaidByFields';
import { cashTool } from '../cash/tool';
import { BillsField } from '../dues/BillsField';
import { useBooks, useRecord } from '../hooks';
import { partyIdFor, PartyNameField } from '../parties/PartyNameField';
import { formatPaise } from '../shared/words';
import { useIsToolOn } from '../tools/tool';

const WAYS = [
  { type: 'payment_out', label: 'books.parties.gave', icon: 'arrow-up-right', hue: 'down' },
  { type: 'payment_in', label: 'books.parties.got', icon: 'arrow-down-left', hue: 'up' },
] as const;
type PaymentType = (typeof WAYS)[number]['type'];

const BUTTON_HEIGHT = 56;

interface PaymentSheetProps {
  type: PaymentType;
  party?: Party;
  onClose: () => void;
}

function PaymentSheet({ type, party, onClose }: PaymentSheetProps): ReactElement {
  const t = useT();
  const record = useRecord();
  const { parties } = useBooks().overview;
  const keepsCash = useIsToolOn()(cashTool);
  const [showsMore, setShowsMore] = useState(false);

  const form: FormOf<typeof entryFieldsSchema> = useForm({
    schema: entryFieldsSchema,
    defaultValues: { type, date: today(), partyId: party?.id },
    async onSubmit(fields) {
      const partyId = partyIdFor(parties, 'partyName', fields.partyId, fields.partyName ?? '');
      const isMade = await record(brokerage.stepsFor(fields) ?? adding(entryKind, newId(), { ...fields, partyId }));
      onClose();
      if (isMade && !party) toast.success(t(`books.entries.dayTotals.${type}`, { amount: formatPaise(fields.amount) }));
    },
  });
  const brokerage = useBrokerageShare(form);

  return (
    <FormSheet
      form={form}
      title={joinFacts(t(`books.parties.ways.${type}`), party?.name)}
      submitLabel={t('books.entries.save')}
      onClose={onClose}
    >
      {!party && (
        <PartyNameField
          form={form}
          name="partyName"
          idName="partyId"
          label={t('books.parties.title')}
          autoFocus
          onPick={() => form.setFocus('amount')}
        />
      )}
      <NumberField
        form={form}
        name="amount"
        label={t('books.entries.amount')}
        prefix="₹"
        autoFocus={!!party}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      {brokerage.choice}
      {(keepsCash || showsMore) && <PaidByFields form={form} />}
      {showsMore ? (
        <>
          <DateField form={form} name="date" label={t('common.date')} />
          <TextField form={form} name="note" label={t('books.entries.note')} optional />
          <BillsField form={form} />
        </>
      ) : (
        <Button
          compact
          variant="plain"
          icon="chevron-down"
          label={t('books.parties.moreOfPayment')}
          onPress={() => setShowsMore(true)}
        />
      )}
    </FormSheet>
  );
}

/** The two things that every user of the books does. Without a `party`, they also ask for its name. */
export function GaveGot({ party }: { party?: Party }): ReactElement {
  const t = useT();
  const { colors } = useTheme();
  const [chosen, setChosen] = useState<PaymentType>();
  return (
    <>
      <Row align="stretch">
        {WAYS.map(({ type, label, icon, hue }) => (
          <Button
            key={type}
            grow
            icon={icon}
            label={t(label)}
            style={{ flexBasis: 0, minHeight: BUTTON_HEIGHT, backgroundColor: colors[hue] }}
            onPress={() => setChosen(type)}
          />
        ))}
      </Row>
      {chosen && <PaymentSheet type={chosen} party={party} onClose={() => setChosen(undefined)} />}
    </>
  );
}
