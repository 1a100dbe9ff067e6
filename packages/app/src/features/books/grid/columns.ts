import type { EntryFields, entryFieldsSchema, EntryType } from '@tarazu/domain/books';
import type * as z from 'zod';

import { useMemo } from 'react';
import { compact, sortBy } from 'es-toolkit';

import { ENTRY_TYPES, isGoodsType, movesMoney, PAYMENT_MODES } from '@tarazu/domain/books';
import { allNames, localName } from '@tarazu/domain/catalogue';
import { createSearch } from '@tarazu/domain/search';
import { tradeUnit } from '@tarazu/domain/units';
import { useCommodities } from '#features/catalogue';
import { joinFacts, useWords } from '#i18n';
import { today } from '#state';
import { banksOf, paidByInWords } from '../cash/accounts';
import { useBooks } from '../hooks';
import { usePartySearch } from '../parties/usePartySearch';
import { balanceInWords } from '../shared/words';
import { stockTool } from '../stock/tool';
import { partiesNamed, partyOf } from '../store/reading';
import { useIsToolOn } from '../tools/tool';
import { readTypedDay } from './typedDay';

const MAX_MATCHES = 6;

export type RowValues = z.input<typeof entryFieldsSchema>;

export interface Suggestion {
  label: string;
  hint?: string;
  values: Partial<RowValues>;
}

export interface Choosing {
  /** The cell's words for what the row holds. */
  show(row: RowValues): string | null | undefined;
  suggest(typed: string, row: RowValues): Suggestion[];
  /** What the row holds while the cell is empty. */
  blank: Partial<RowValues>;
}

export interface GridColumn {
  /** The field that takes its focus and its errors. */
  name: keyof EntryFields;
  title: string;
  flex: number;
  content: 'text' | 'number' | Choosing;
  /** Without it, the cell is open to every type. */
  isFor?(type: EntryType): boolean;
}

/** A few fixed choices, found by their first letters or by their number. */
function fromList(all: Suggestion[]): Choosing['suggest'] {
  const numbered = all.map((suggestion, index) => ({ ...suggestion, hint: String(index + 1) }));
  const search = createSearch(numbered, ({ label }) => [label]);
  return (typed) => {
    const start = typed.trim().toLowerCase();
    const begun = numbered.filter(({ label, hint }) => hint === start || label.toLowerCase().startsWith(start));
    return begun.length > 0 ? begun : search(typed);
  };
}

export function useColumns(): GridColumn[] {
  const words = useWords();
  const { t, format, language } = words;
  const { overview } = useBooks();
  const keepsStock = useIsToolOn()(stockTool);
  const searchParties = usePartySearch();
  const { data: commodities } = useCommodities(keepsStock);
  const searchCommodities = useMemo(
    () => createSearch(commodities?.filter(({ active }) => active) ?? [], allNames),
    [commodities],
  );

  const day = (name: 'date' | 'dueDate'): Choosing => ({
    blank: { [name]: undefined },
    show: (row) => row[name] && format.recentDay(row[name]),
    suggest(typed, row) {
      const read = readTypedDay(typed, (name === 'dueDate' && row.date) || today());
      return read ? [{ label: format.day(read), values: { [name]: read } }] : [];
    },
  });
  const type: Choosing = {
    blank: { type: undefined },
    show: (row) => row.type && t(`books.types.${row.type}`),
    suggest: fromList(ENTRY_TYPES.map((value) => ({ label: t(`books.types.${value}`), values: { type: value } }))),
  };
  const party: Choosing = {
    blank: { partyId: null, partyName: null },
    show: ({ partyId, partyName }) => partyOf(overview.parties, partyId)?.name ?? partyName,
    suggest(typed) {
      const named = partiesNamed(overview.parties, typed);
      const found = sortBy(searchParties(typed), [({ party: each }) => Number(!named.includes(each))]);
      const known = found.slice(0, MAX_MATCHES).map(({ party: { id, name, village }, account }) => ({
        label: name,
        hint: joinFacts(village, balanceInWords(words, account.balance)),
        values: { partyId: id, partyName: name },
      }));
      const added = { label: typed, hint: t('grid.newParty'), values: { partyId: null, partyName: typed } };
      return named.length > 0 || !typed.trim() ? known : [...known, added];
    },
  };
  const bankIds = banksOf(overview).map(({ id }) => id);
  const paidBy: Choosing = {
    blank: { paymentMode: null, bankId: null },
    show: (row) => paidByInWords(words, overview, row),
    suggest: fromList(
      PAYMENT_MODES.flatMap((paymentMode) =>
        (paymentMode === 'cash' || bankIds.length === 0 ? [null] : bankIds).map((bankId) => ({ paymentMode, bankId })),
      ).map((values) => ({ label: paidByInWords(words, overview, values), values })),
    ),
  };
  const commodity: Choosing = {
    blank: { commodityId: null, commodity: null, unit: null },
    show: (row) => row.commodity && joinFacts(localName(row.commodity, language), row.unit && t(`units.${row.unit}`)),
    suggest: (typed) =>
      searchCommodities(typed)
        .slice(0, MAX_MATCHES)
        .map(({ id, name, nameHi, unit }) => ({
          label: localName({ name, nameHi }, language),
          hint: t(`units.${tradeUnit(unit)}`),
          values: { commodityId: id, commodity: { name, nameHi }, unit: tradeUnit(unit) },
        })),
  };

  return compact<GridColumn | false>([
    { name: 'date', title: t('common.date'), flex: 4, content: day('date') },
    { name: 'type', title: t('books.entries.type'), flex: 5, content: type },
    { name: 'partyName', title: t('books.parties.title'), flex: 6, content: party },
    keepsStock && {
      name: 'commodityId',
      title: t('books.saudas.commodity'),
      flex: 5,
      content: commodity,
      isFor: isGoodsType,
    },
    keepsStock && { name: 'quantity', title: t('books.lot.quantity'), flex: 3, content: 'number', isFor: isGoodsType },
    { name: 'amount', title: t('books.entries.amount'), flex: 4, content: 'number' },
    { name: 'paymentMode', title: t('books.entries.paymentMode'), flex: 4, content: paidBy, isFor: movesMoney },
    {
      name: 'billNumber',
      title: t('grid.bill'),
      flex: 3,
      content: 'text',
      isFor: (each) => !movesMoney(each),
    },
    {
      name: 'dueDate',
      title: t('grid.due'),
      flex: 3,
      content: day('dueDate'),
      isFor: (each) => !movesMoney(each),
    },
    { name: 'note', title: t('books.entries.note'), flex: 4, content: 'text' },
  ]);
}
