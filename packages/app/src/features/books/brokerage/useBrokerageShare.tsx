import type { EntryFields, entryFieldsSchema, Step } from '@tarazu/domain/books';
import type { ReactNode } from 'react';
import type { FormOf } from '#ui';

import { useState } from 'react';
import { compact, pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';

import { adding, brokerageReceiptKind, brokerageShare, entryKind, isPaymentType } from '@tarazu/domain/books';
import { amountField } from '@tarazu/domain/input';
import { subtractPaise, ZERO_PAISE } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { newId } from '#platform/ids';
import { Checkbox } from '#ui';
import { useBooks } from '../hooks';
import { formatPaise } from '../shared/words';
import { NEW_ACCOUNT } from '../store/pages';
import { typedParty } from '../store/reading';
import { brokerageDueInWords } from './words';

interface BrokerageShare {
  /** Shows only while a part of the payment can be brokerage. */
  choice: ReactNode;
  /** A receipt for the brokerage and an entry for the rest. Undefined where none of the payment is brokerage. */
  stepsFor: (payment: EntryFields) => Step[] | undefined;
}

/** For a form that adds a payment, so that money which settles brokerage does not move the party's balance. */
export function useBrokerageShare(form: FormOf<typeof entryFieldsSchema>): BrokerageShare {
  const words = useWords();
  const { parties, accounts } = useBooks().overview;
  const [chosen, setChosen] = useState<boolean>();
  const [type, typed, pickedId, name] = useWatch({
    control: form.control,
    name: ['type', 'amount', 'partyId', 'partyName'],
  });
  const party = isPaymentType(type) ? typedParty(parties, pickedId, name) : undefined;
  const {
    balance,
    brokerage: { due },
  } = accounts[party?.id ?? ''] ?? NEW_ACCOUNT;
  const { share, isLikely } = brokerageShare(
    { type, amount: amountField.safeParse(typed).data ?? ZERO_PAISE },
    { balance, due },
  );
  const isTaken = chosen ?? isLikely;

  return {
    choice: share > 0 && (
      <Checkbox
        label={words.t('brokerage.receipt.isBrokerage', { amount: formatPaise(share) })}
        hint={brokerageDueInWords(words, due)}
        value={isTaken}
        onChange={setChosen}
      />
    ),
    stepsFor(payment) {
      if (!party || share === 0 || !isTaken) return undefined;
      const rest = subtractPaise(payment.amount, share);
      const receipt = { ...pick(payment, ['date', 'paymentMode', 'bankId', 'note']), partyId: party.id, amount: share };
      return compact([
        adding(brokerageReceiptKind, newId(), { ...receipt, isRefund: type === 'payment_out' || null }),
        rest > 0 && adding(entryKind, newId(), { ...payment, partyId: party.id, amount: rest }),
      ]);
    },
  };
}
