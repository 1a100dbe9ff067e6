import type { Party } from '@tarazu/domain/books';
import type { Day } from '@tarazu/domain/days';
import type { Words } from '#i18n';
import type { ShownLine } from '../store/reading';

import { compact } from 'es-toolkit';

import { balanceAfter, brokerageDueOn, unsettledDues } from '@tarazu/domain/books';
import { sumPaise } from '@tarazu/domain/money';
import { formatPaise } from '../shared/words';
import { isOverdue } from '../store/reading';

interface PartyLedger {
  party: Party;
  ledger: ShownLine[];
}

export function reminderText({ t, format }: Words, user: string, { party, ledger }: PartyLedger, today: Day): string {
  const counted = ledger.filter(({ date }) => date <= today);
  const balance = balanceAfter(party.openingBalance, counted);
  const late = unsettledDues(balance, counted).filter(
    ({ line, dueDate }) => line.effect > 0 && isOverdue(dueDate, today),
  );
  const brokerage = brokerageDueOn(today, ledger);
  const addressed = { party: party.name, date: format.day(today) };
  const sentences = [
    balance > 0 && t('books.share.reminderText', { ...addressed, amount: formatPaise(balance) }),
    late[0] &&
      t('books.share.reminderOverdue', {
        amount: formatPaise(sumPaise(late.map(({ unpaid }) => unpaid))),
        date: format.day(late[0].dueDate),
      }),
    brokerage > 0 &&
      t(balance > 0 ? 'brokerage.reminderAlso' : 'brokerage.reminder', {
        ...addressed,
        amount: formatPaise(brokerage),
      }),
    t('books.share.reminderClose'),
  ];
  return `${compact(sentences).join(' ')}\n\n${user}`;
}
