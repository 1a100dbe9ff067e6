import type { Posting } from '@tarazu/domain/books';
import type { DayRange } from '@tarazu/domain/days';
import type { Language } from '@tarazu/domain/format';
import type { Translate } from '@tarazu/domain/languages';
import type { Paise } from '@tarazu/domain/money';
import type { WrittenCell, WrittenRow, WrittenSheet } from '#platform/sheets';
import type { LedgerNamer } from './ledgerNames';
import type { Ledger, Period } from './period';
import type { Voucher } from './vouchers';

import { maxBy, memoize, sortBy } from 'es-toolkit';

import { balanceTotals } from '@tarazu/domain/books';
import { translator } from '@tarazu/domain/languages';
import { Refusal } from '@tarazu/domain/messages';
import { absPaise, addPaise, sumPaise, toRupees } from '@tarazu/domain/money';

/** The ledgers are sorted in memory, and a sheet ends at about a million rows. */
const MAX_LINES = 500_000;

const WIDTHS = {
  date: 13,
  type: 10,
  number: 14,
  billNumber: 12,
  ledger: 34,
  group: 22,
  particulars: 34,
  narration: 40,
  debit: 16,
  credit: 16,
  balance: 16,
  side: 7,
  openingDebit: 16,
  openingCredit: 16,
  closingDebit: 16,
  closingCredit: 16,
};

type PostedLedger = Ledger & { closing: Paise; entries: { voucher: Voucher; amount: Paise }[] };

/** The debits' total and the credits', each blank where there is none. */
function sides(amounts: Paise[]): WrittenCell[] {
  const { toGet: debits, toGive: credits } = balanceTotals(amounts);
  return [debits, credits].map((total) => toRupees(total) || undefined);
}

const movementsOf = ({ entries }: PostedLedger): Paise[] => entries.map(({ amount }) => amount);

function voucherCells(t: Translate, { date, type, number }: Voucher): WrittenCell[] {
  return [{ day: date }, t(`accountant.types.${type}`), number];
}

function* dayBookRows(t: Translate, vouchers: Voucher[], nameOf: LedgerNamer): Generator<WrittenRow> {
  for (const voucher of vouchers) {
    const head = voucherCells(t, voucher);
    for (const { account, amount } of voucher.lines)
      yield { cells: [...head, nameOf(account), ...sides([amount]), voucher.billNumber, voucher.narration] };
  }
}

function* ledgerRows(
  t: Translate,
  ledgers: PostedLedger[],
  nameOf: LedgerNamer,
  { from, to }: DayRange,
): Generator<WrittenRow> {
  const standing = (balance: Paise): WrittenCell[] => [
    toRupees(absPaise(balance)),
    balance === 0 ? '' : t(balance > 0 ? 'accountant.debitSide' : 'accountant.creditSide'),
  ];
  for (const ledger of ledgers) {
    const { name, entries, closing } = ledger;
    let balance = ledger.opening;
    yield {
      bold: true,
      cells: [name, from && { day: from }, '', '', t('accountant.opening'), '', '', ...standing(balance)],
    };
    for (const { voucher, amount } of entries) {
      balance = addPaise(balance, amount);
      const against = maxBy(voucher.lines as [Posting], (line) => -Math.sign(amount) * line.amount);
      const figures = [...sides([amount]), ...standing(balance)];
      yield { cells: [name, ...voucherCells(t, voucher), nameOf(against.account), ...figures, voucher.narration] };
    }
    const totals = [...sides(movementsOf(ledger)), ...standing(closing)];
    yield { bold: true, cells: [name, to && { day: to }, '', '', t('accountant.closing'), ...totals] };
  }
}

function trialBalanceRows(t: Translate, ledgers: PostedLedger[]): WrittenRow[] {
  const figures = (some: PostedLedger[]): WrittenCell[] =>
    [some.map(({ opening }) => opening), some.flatMap(movementsOf), some.map(({ closing }) => closing)].flatMap(sides);
  return [
    ...ledgers.map((ledger) => ({ cells: [ledger.name, ledger.group, ...figures([ledger])] })),
    { bold: true, cells: [t('accountant.total'), '', ...figures(ledgers)] },
  ];
}

async function gather(pages: Period['vouchers']): Promise<Voucher[]> {
  const vouchers: Voucher[] = [];
  let lines = 0;
  for await (const page of pages) {
    vouchers.push(...page);
    lines += page.flatMap((voucher) => voucher.lines).length;
    if (lines > MAX_LINES) throw new Refusal('too_large', 'workbook_too_long', { params: { limit: MAX_LINES } });
  }
  return sortBy(vouchers, ['date']);
}

export async function accountantSheets(period: Period, range: DayRange, language: Language): Promise<WrittenSheet[]> {
  // The same few words are asked for in every row.
  const t: Translate = memoize(translator(language));
  const vouchers = await gather(period.vouchers);
  const entriesOf = new Map(period.ledgers.map(({ name }): [string, PostedLedger['entries']] => [name, []]));
  for (const voucher of vouchers) {
    for (const { account, amount } of voucher.lines) entriesOf.get(period.nameOf(account))?.push({ voucher, amount });
  }
  const ledgers = period.ledgers.flatMap((ledger): PostedLedger[] => {
    const entries = entriesOf.get(ledger.name) ?? [];
    const closing = addPaise(ledger.opening, sumPaise(entries.map(({ amount }) => amount)));
    return entries.length > 0 || closing !== 0 ? [{ ...ledger, entries, closing }] : [];
  });

  const columns = (...names: (keyof typeof WIDTHS)[]): WrittenSheet['columns'] =>
    names.map((name) => ({ title: t(`accountant.columns.${name}`), width: WIDTHS[name] }));
  return [
    {
      name: t('accountant.sheets.dayBook'),
      columns: columns('date', 'type', 'number', 'ledger', 'debit', 'credit', 'billNumber', 'narration'),
      rows: dayBookRows(t, vouchers, period.nameOf),
    },
    {
      name: t('accountant.sheets.ledgers'),
      columns: columns(
        'ledger',
        'date',
        'type',
        'number',
        'particulars',
        'debit',
        'credit',
        'balance',
        'side',
        'narration',
      ),
      rows: ledgerRows(t, ledgers, period.nameOf, range),
    },
    {
      name: t('accountant.sheets.trialBalance'),
      columns: columns(
        'ledger',
        'group',
        'openingDebit',
        'openingCredit',
        'debit',
        'credit',
        'closingDebit',
        'closingCredit',
      ),
      rows: trialBalanceRows(t, ledgers),
    },
  ];
}
