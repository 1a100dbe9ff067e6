import type { BrokerageReceipt } from '@tarazu/domain/books';
import type { Day, DayRange } from '@tarazu/domain/days';
import type { Paper, PaperRow } from '@tarazu/domain/papers';
import type { Words } from '#i18n';
import type { Overview } from '../store/pages';
import type { ShownLine } from '../store/reading';
import type { BillInAccount, PartyBrokerage } from './reading';

import { compact, pick } from 'es-toolkit';

import { billSums, paperNumber, postedLines, sideOf } from '@tarazu/domain/books';
import { subtractPaise, ZERO_PAISE } from '@tarazu/domain/money';
import { joinFacts } from '#i18n';
import { paperParty } from '../papers/paperParty';
import { statementPaper } from '../papers/statementPaper';
import { formatPaise, rateInWords } from '../shared/words';
import { partyOf } from '../store/reading';
import { earnedOn, taxInWords } from './words';

type Parties = Overview['parties'];

export function billPaper(words: Words, parties: Parties, { bill, account }: BillInAccount): Paper {
  const { t, format } = words;
  const { brokerage, tax, total } = billSums(bill);
  const left = account.unpaid[bill.id] ?? ZERO_PAISE;
  const rows = bill.lines.map(({ entryId, quantity, amount }): PaperRow => {
    // A void bill's entry may since have gone to another party.
    const entry = account.entries[entryId];
    if (!entry) return { cells: ['', t('books.brokerage.title'), '', '', '', formatPaise(amount)] };
    const sauda = account.saudas[entry.saudaId ?? ''];
    const rate = sauda?.[`${sideOf(sauda, entry)}Brokerage`];
    const { goods, details } = earnedOn(words, parties, account, entry);
    const working =
      sauda && rate
        ? [
            format.quantity(quantity ?? sauda.quantity, sauda.unit),
            formatPaise(sauda.pricePerUnit),
            rateInWords(words, rate),
          ]
        : ['', '', ''];
    return { cells: [format.day(entry.date), goods, ...working, formatPaise(amount)], note: details };
  });

  return {
    title: t('brokerage.bill.title'),
    number: paperNumber(bill),
    ...pick(bill, ['date', 'voided']),
    party: paperParty(t('books.parties.title'), account.party),
    facts: [[t('brokerage.bill.weight'), t(`brokerage.bill.weights.${bill.weight}`)]],
    table: {
      columns: [
        { title: t('common.date') },
        { title: t('books.saudas.title') },
        { title: t('books.lot.quantity'), figure: true },
        { title: t('books.lot.rate'), figure: true },
        { title: t('books.brokerage.title'), figure: true },
        { title: t('books.entries.amount'), figure: true },
      ],
      rows,
    },
    sums:
      tax > 0
        ? [
            { label: t('books.brokerage.title'), amount: brokerage },
            { label: taxInWords(words, bill), amount: tax, signed: true },
          ]
        : [],
    total: { label: t('brokerage.bill.total'), amount: total },
    afterTotal:
      left < total && !bill.voided
        ? [
            { label: t('brokerage.bill.cleared'), amount: subtractPaise(total, left) },
            { label: t('brokerage.bill.left'), amount: left },
          ]
        : [],
  };
}

export function receiptPaper({ t }: Words, parties: Parties, receipt: BrokerageReceipt): Paper {
  const { amount, paymentMode, taxDeducted, discount, isRefund, note } = receipt;
  const texts = `papers.receipt.${isRefund ? 'payment_out' : 'payment_in'}` as const;
  return {
    title: t(isRefund ? 'brokerage.receipt.refund' : 'brokerage.receipt.title'),
    number: paperNumber(receipt),
    ...pick(receipt, ['date', 'voided', 'revised']),
    party: paperParty(t(`${texts}.party`), partyOf(parties, receipt.partyId)),
    facts: paymentMode ? [[t('books.entries.paymentMode'), t(`books.modes.${paymentMode}`)]] : [],
    total: { label: t(`${texts}.total`), amount },
    afterTotal: compact([
      !!taxDeducted && { label: t('brokerage.receipt.taxDeducted'), amount: taxDeducted },
      !!discount && { label: t('brokerage.receipt.discount'), amount: discount },
    ]),
    notes: compact([note]),
    partySigns: !!isRefund,
  };
}

/** The party's brokerage as a ledger of its own, with each sauda told in full. */
export function brokerageLedger(words: Words, parties: Parties, account: PartyBrokerage): ShownLine[] {
  return postedLines(account.records, {})
    .filter((line) => line.account === `due:${account.party.id}`)
    .map((line) => {
      const entry = account.entries[line.record.id];
      const sauda = account.saudas[entry?.saudaId ?? ''];
      if (!entry || !sauda) return line;
      const { goods, details } = earnedOn(words, parties, account, entry);
      const note = joinFacts(details, `${goods} ${words.format.quantity(sauda.quantity, sauda.unit)}`);
      return { ...line, record: { ...line.record, saudaNumber: null, note } };
    });
}

export function brokerageStatementPaper(
  words: Words,
  parties: Parties,
  account: PartyBrokerage,
  range: DayRange,
  today: Day,
): Paper {
  const party = { ...account.party, openingBalance: ZERO_PAISE };
  return {
    ...statementPaper(words, party, brokerageLedger(words, parties, account), range, today),
    title: words.t('books.brokerage.statement'),
  };
}
