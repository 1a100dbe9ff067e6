import type { MoneyAccount, MoneyAccountFields } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { FormStart } from '../store/queue';

import { useState } from 'react';
import * as z from 'zod';

import { CASH_ID, isStandingAccount, moneyAccountKind, moneyAccountSchema, voiding } from '@tarazu/domain/books';
import { MAX_AMOUNT_RUPEES, moneyBetween } from '@tarazu/domain/input';
import { absPaise, signedPaise, toRupees, ZERO_PAISE } from '@tarazu/domain/money';
import { useT, useWords } from '#i18n';
import { router } from '#state';
import {
  IconButton,
  NumberField,
  Screen,
  SubmitButton,
  SwitchField,
  TextField,
  useAction,
  useForm,
  useLeaveGuard,
} from '#ui';
import { useBooks, useFormStart, useRecord } from '../hooks';
import { Found } from '../shared/Found';
import { saving } from '../store/queue';
import { residentsOf } from '../store/reading';
import { moneyAccountName } from './accounts';

/** Nobody types a minus. */
const formSchema = moneyAccountSchema
  .extend({ openingBalance: moneyBetween(0, MAX_AMOUNT_RUPEES).optional(), isOverdrawn: z.boolean() })
  .transform(({ name, openingBalance = ZERO_PAISE, isOverdrawn }): MoneyAccountFields => ({
    name,
    openingBalance: signedPaise(isOverdrawn ? -1 : 1, openingBalance),
  }));

function DeleteButton({ account }: { account: MoneyAccount }): ReactElement {
  const t = useT();
  const record = useRecord();
  const label = t('cash.account.delete');
  const remove = useAction({
    ask: () => ({
      title: t('books.parties.deleteTitle', { name: account.name }),
      message: t('cash.account.deleteMessage'),
      confirmLabel: label,
      danger: true,
    }),
    run: () => record(voiding(moneyAccountKind, account)),
    onSuccess: () => router.backTo('MoneyAccounts'),
  });
  return <IconButton icon="trash-2" label={label} onPress={remove.mutate} />;
}

interface AccountFormProps extends FormStart<MoneyAccountFields, MoneyAccountFields> {
  /** Set for cash and the unnamed bank, which have only an opening balance to give. */
  standingId?: string;
}

function AccountForm({ standingId, ...props }: AccountFormProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const record = useRecord();
  const { overview } = useBooks();
  const [{ record: account, fields: given, refused }] = useState(props);
  const { openingBalance: opening = ZERO_PAISE } = given;
  const name = standingId ? moneyAccountName(words, overview, standingId) : given.name;

  const form = useForm({
    schema: formSchema,
    defaultValues: { name, openingBalance: toRupees(absPaise(opening)) || undefined, isOverdrawn: opening < 0 },
    async onSubmit(fields) {
      await record(saving(moneyAccountKind, { record: account, refused }, fields, standingId), refused);
      router.back();
    },
  });
  useLeaveGuard(form);

  return (
    <Screen
      padded
      width="narrow"
      title={name}
      actions={account && !standingId && <DeleteButton account={account} />}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      {!standingId && (
        <TextField
          form={form}
          name="name"
          label={t('books.parties.name')}
          hint={t('cash.account.nameHint')}
          autoFocus={!account}
          autoComplete="off"
        />
      )}
      <NumberField
        form={form}
        name="openingBalance"
        label={t('books.balance.opening')}
        hint={t('cash.account.openingHint')}
        optional
        prefix="₹"
        autoFocus={!!standingId}
      />
      {standingId !== CASH_ID && <SwitchField form={form} name="isOverdrawn" label={t('cash.account.overdrawn')} />}
    </Screen>
  );
}

export default function AccountFormScreen({ params: { id, changeId } }: ScreenProps<'MoneyAccountForm'>): ReactElement {
  const standingId = id && isStandingAccount(id) ? id : undefined;
  const held = residentsOf(useBooks().overview, moneyAccountKind);
  const isUnwritten = standingId && !held.some((account) => account.id === id);
  const query = useFormStart(moneyAccountKind, { id: isUnwritten ? undefined : id, changeId });
  return (
    <Found query={query}>{(start) => <AccountForm key={start.record?.id} {...start} standingId={standingId} />}</Found>
  );
}
