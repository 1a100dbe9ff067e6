import type { EntryContent, EntryFields, EntryType, Goods, Lot } from '@tarazu/domain/books';
import type { Paise } from '@tarazu/domain/money';
import type { ReactElement, ReactNode } from 'react';
import type { FormOf } from '#ui';
import type { FormStart } from '../store/queue';

import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  chargesKind,
  derivedId,
  ENTRY_TYPES,
  entryFieldsSchema,
  entryKind,
  goodsValue,
  isGoodsType,
  isPaymentType,
  lotSchema,
  lotTotal,
  movesMoney,
} from '@tarazu/domain/books';
import { toRupees, ZERO_PAISE } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { router, today } from '#state';
import {
  Button,
  Card,
  ChoiceField,
  confirm,
  DateField,
  IconButton,
  NumberField,
  Row,
  Screen,
  SubmitButton,
  TextField,
  toast,
  useForm,
  useLeaveGuard,
} from '#ui';
import { useBrokerageShare } from '../brokerage/useBrokerageShare';
import { PaidByFields } from '../cash/PaidByFields';
import { TradeField } from '../deals/TradeField';
import { BillsField } from '../dues/BillsField';
import { useBooks, useOpenBooks, useRecord } from '../hooks';
import { useBookTitle } from '../members/BookNotices';
import { partyIdFor, PartyNameField } from '../parties/PartyNameField';
import { lotFacts } from '../shared/facts';
import { FactRows } from '../shared/Lines';
import { balanceInWords, bookedInWords, formatPaise } from '../shared/words';
import { StockFields } from '../stock/StockFields';
import { stockTool } from '../stock/tool';
import { saving } from '../store/queue';
import { findRecord, partiesNamed, partyOf, readTradeEntries, settingOf } from '../store/reading';
import { useIsToolOn } from '../tools/tool';
import { BrokerageSheet } from './BrokerageSheet';
import { LotSheet } from './LotSheet';
import { fieldsForeignTo, lotFor } from './retyping';
import { entriesTool } from './tool';

export interface EntryStart extends FormStart<EntryFields, EntryContent> {
  /** A deal's goods. If they did not yield a lot, more figures are needed, and the calculator opens at once. */
  goods?: Goods;
}

export function EntryForm({ notice, ...props }: EntryStart & { notice?: ReactNode }): ReactElement {
  const words = useWords();
  const { t } = words;
  const record = useRecord();
  const { books } = useOpenBooks();
  const { overview } = useBooks();
  const { parties, accounts } = overview;
  const isOn = useIsToolOn();
  const bookTitle = useBookTitle();
  // An edit names the version that the form was filled from, whatever arrives while it is open.
  const [{ record: entry, fields: given, refused, goods }] = useState(props);
  const [isCalculating, setCalculating] = useState(!!goods && !given.lot);
  const [showsMore, setShowsMore] = useState(!!(given.billNumber ?? given.dueDate ?? given.tradeId));
  const givenParty = partyOf(parties, given.partyId);
  const fixedParty = entry || refused || given.tradeId ? undefined : givenParty;

  async function isMeantTwice({ tradeId, type }: EntryFields): Promise<boolean> {
    const booked =
      tradeId && tradeId !== entry?.tradeId ? await books.read((pages) => readTradeEntries(pages, tradeId)) : [];
    const twin = booked.find((other) => other.type === type && !movesMoney(type));
    return (
      !twin ||
      confirm({
        title: t('books.deal.duplicateTitle'),
        message: bookedInWords(words, twin),
        confirmLabel: t('books.deal.addAgain'),
      })
    );
  }

  /** A deal's first entry has the same id on every device, so two that book it offline make one entry. */
  async function idForDeal({ tradeId, type }: EntryFields): Promise<string | undefined> {
    if (!tradeId || movesMoney(type)) return undefined;
    const id = derivedId(tradeId, type);
    return (await books.read((pages) => findRecord(pages, entryKind, id)))?.voided === false ? undefined : id;
  }

  const form: FormOf<typeof entryFieldsSchema> = useForm({
    schema: entryFieldsSchema,
    defaultValues: {
      date: today(),
      ...given,
      amount: given.amount && toRupees(given.amount),
      lot: given.lot && lotSchema.encode(given.lot),
      type: given.type ?? 'sale',
      partyName: givenParty?.name ?? given.partyName,
    },
    async onSubmit({ partyId, partyName, ...details }) {
      // A deal's party is found by its account, unless the user has named another.
      const isOtherSide = !!details.partyAccountId && partyName === given.partyName;
      const fields = {
        ...details,
        partyName,
        partyId: partyName && !isOtherSide ? partyIdFor(parties, 'partyName', partyId, partyName) : partyId,
      };
      if (!(await isMeantTwice(fields))) return;
      const isMade = await record(
        brokerage?.stepsFor(fields) ?? saving(entryKind, { record: entry, refused }, fields, await idForDeal(fields)),
        refused,
      );
      router.back();
      if (isMade && !fixedParty && !entry)
        toast.success(
          t('books.entries.saved', { type: t(`books.types.${fields.type}`), amount: formatPaise(fields.amount) }),
        );
    },
  });
  useLeaveGuard(form);
  const share = useBrokerageShare(form);
  const brokerage = entry || refused || given.billIds ? undefined : share;

  const [type, date, lotInRupees, paymentMode, typedName, pickedId] = useWatch({
    control: form.control,
    name: ['type', 'date', 'lot', 'paymentMode', 'partyName', 'partyId'],
  });
  const lot = lotInRupees && lotSchema.decode(lotInRupees);
  const lotType = isGoodsType(type) ? type : undefined;
  const focusAmount = (): void => form.setFocus('amount');
  const setAmount = (amount: Paise): void =>
    form.setValue('amount', toRupees(amount), { shouldDirty: true, shouldValidate: true });
  const setLot = (worked: Lot | null): void => {
    form.setValue('lot', worked && lotSchema.encode(worked), { shouldDirty: true });
    if (worked) setAmount(lotTotal(worked));
  };

  function retype(picked: EntryType): void {
    for (const name of fieldsForeignTo(picked)) form.setValue(name, null);
    if (!lot) return;
    const recharged =
      isGoodsType(picked) && (lotFor(picked, lot, settingOf(overview, chargesKind)) ?? { ...lot, charges: [] });
    setLot(recharged || null);
    if (!recharged) setAmount(goodsValue(lot));
  }

  const types = ENTRY_TYPES.filter(
    (each) => isOn(entriesTool) || isPaymentType(each) || each === (given.type ?? 'sale'),
  );
  const namesakes =
    given.partyAccountId && !pickedId && typedName === given.partyName ? partiesNamed(parties, typedName ?? '') : [];
  const isNamesake = namesakes.length > 0 && namesakes.every(({ accountId }) => accountId);

  return (
    <Screen
      padded
      width="narrow"
      title={entry ? t('books.entries.edit') : fixedParty?.name}
      subtitle={fixedParty ? balanceInWords(words, accounts[fixedParty.id]?.balance ?? ZERO_PAISE) : bookTitle}
      footer={<SubmitButton form={form} label={t('books.entries.save')} />}
    >
      {notice}
      <ChoiceField
        form={form}
        name="type"
        label={t('books.entries.type')}
        hint={type === 'brokerage' || type === 'expense' ? t('books.entries.outsideBalance') : undefined}
        options={types.map((value) => ({ value, label: t(`books.types.${value}`) }))}
        onPick={(picked) => {
          if (picked !== type) retype(picked);
          if (fixedParty) focusAmount();
        }}
      />
      {!fixedParty && (
        <PartyNameField
          form={form}
          name="partyName"
          idName="partyId"
          label={t('books.parties.title')}
          hint={isNamesake ? t('books.deal.namesake') : undefined}
          optional={type === 'expense'}
          onPick={focusAmount}
        />
      )}
      {lotType && (isOn(stockTool) || !!entry?.commodityId) && <StockFields form={form} />}
      <NumberField
        form={form}
        name="amount"
        label={t('books.entries.amount')}
        prefix="₹"
        autoFocus={!!fixedParty}
        readOnly={!!lot}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        trailing={
          (lotType || type === 'brokerage') && (
            <IconButton
              icon="calculator"
              tone="accent"
              label={t(lotType ? 'books.lot.title' : 'books.lot.brokerageTitle')}
              onPress={() => setCalculating(true)}
            />
          )
        }
      />
      {lot && (
        <Card>
          <FactRows bare facts={lotFacts(words, lot)} />
          <Row justify="space-between" wrap>
            <Button compact variant="plain" label={t('books.lot.change')} onPress={() => setCalculating(true)} />
            <Button compact variant="plain" label={t('books.lot.typeInstead')} onPress={() => setLot(null)} />
          </Row>
        </Card>
      )}
      {brokerage?.choice}
      {(movesMoney(type) || !!paymentMode) && <PaidByFields form={form} />}
      {isPaymentType(type) && <BillsField form={form} entryId={entry?.id} />}
      <DateField form={form} name="date" label={t('common.date')} />
      <TextField form={form} name="note" label={t('books.entries.note')} hint={t('books.entries.noteHint')} optional />
      {showsMore ? (
        <>
          <TextField
            form={form}
            name="billNumber"
            label={t('books.entries.billNumber')}
            optional
            autoCapitalize="characters"
          />
          <DateField form={form} name="dueDate" label={t('books.entries.dueDate')} optional min={date} />
          <TradeField form={form} />
        </>
      ) : (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t('books.entries.more')}
          onPress={() => setShowsMore(true)}
        />
      )}
      {isCalculating && lotType && (
        <LotSheet type={lotType} start={lot ?? goods} onDone={setLot} onClose={() => setCalculating(false)} />
      )}
      {isCalculating && !lotType && (
        <BrokerageSheet start={goods} onDone={setAmount} onClose={() => setCalculating(false)} />
      )}
    </Screen>
  );
}
