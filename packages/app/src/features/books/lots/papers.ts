import type { AgentLot, BuyerBill, LotPart } from '@tarazu/domain/books';
import type { Paper, PaperTable } from '@tarazu/domain/papers';
import type { Unit } from '@tarazu/domain/units';
import type { Words } from '#i18n';
import type { Overview } from '../store/pages';

import { compact } from 'es-toolkit';

import { awaitsRate, goodsValue, loadOf, paperNumber, soldParts } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { formatNumber } from '@tarazu/domain/format';
import { sumPaise, toRupees, ZERO_PAISE } from '@tarazu/domain/money';
import { joinFacts } from '#i18n';
import { paperParty } from '../papers/paperParty';
import { stated } from '../shared/facts';
import { formatPaise, weightInWords } from '../shared/words';
import { partyOf } from '../store/reading';
import { buyerNameOf, chargeSums, farmerSums, quantitiesInWords, weighingInWords } from './words';

interface GoodsRow extends LotPart {
  unit: Unit;
  /** One for each of the table's own first columns. */
  names: string[];
  note?: string;
}

function goodsTable(words: Words, titles: string[], rows: GoodsRow[]): PaperTable {
  const { t, format } = words;
  const figures = [t('books.lot.bags'), t('lots.weight'), t('books.lot.rate'), t('books.entries.amount')];
  const values = rows.map(({ pricePerUnit, ...row }) => (pricePerUnit ? goodsValue({ ...row, pricePerUnit }) : null));
  const [load, value] = [loadOf(rows), sumPaise(values.map((each) => each ?? ZERO_PAISE))];
  const bagsIn = (bags?: number | null): string => (bags ? formatNumber(bags) : '');
  const totals = [
    ...titles.map((_, index) => (index === 0 ? t('lots.total') : '')),
    ...[bagsIn(load.bags), quantitiesInWords(words, load), '', value ? formatPaise(value) : ''],
  ];
  return {
    columns: [...titles.map((title) => ({ title })), ...figures.map((title) => ({ title, figure: true }))],
    rows: rows.map((row, index) => ({
      cells: [
        ...row.names,
        bagsIn(row.bags),
        weightInWords(words, row.quantity, row.unit),
        row.pricePerUnit ? format.price(toRupees(row.pricePerUnit), row.unit) : '',
        values[index] == null ? '' : formatPaise(values[index]),
      ],
      note: joinFacts(row.note, weighingInWords(words, row)),
    })),
    totals: rows.length > 1 ? totals : undefined,
  };
}

export function slipPaper(words: Words, overview: Overview, lot: AgentLot): Paper {
  const { t, format, language } = words;
  const rows = lot.sales.map((part) => ({
    ...part,
    unit: lot.unit,
    names: [buyerNameOf(overview, part) || t('lots.noRate')],
  }));
  return {
    title: t(soldParts(lot).length > 0 ? 'lots.papers.slip' : 'lots.papers.weighingSlip'),
    number: paperNumber(lot),
    date: lot.date,
    voided: lot.voided,
    revised: lot.revised,
    party: paperParty(t('lots.farmer'), partyOf(overview.parties, lot.farmerId)),
    facts: stated([
      [t('lots.crop'), localName(lot.commodity, language)],
      [t('lots.weighedOn'), lot.weighedOn && format.day(lot.weighedOn)],
    ]),
    table: goodsTable(words, [t('lots.buyer')], rows),
    ...farmerSums(words, overview, lot),
    notes: compact([awaitsRate(lot) && t('lots.papers.notSold'), lot.note]),
    partySigns: true,
  };
}

/** It tells nothing of the other buyers' parts, nor of what the farmers were charged. */
export function billPaper(words: Words, overview: Overview, bill: BuyerBill): Paper {
  const { t, format, language } = words;
  const { shares, date, revised } = bill;
  const [dueDate] = compact(shares.map(({ lot }) => lot.dueDate)).sort();
  const rows = shares.flatMap(({ lot, parts }) =>
    parts.map((part) => ({
      ...part,
      names: [paperNumber(lot), localName(lot.commodity, language)],
      note: partyOf(overview.parties, lot.farmerId)?.name,
    })),
  );
  return {
    title: t('lots.papers.bill'),
    number: bill.numbers.join(', '),
    date,
    revised,
    party: paperParty(t('lots.buyer'), partyOf(overview.parties, bill.buyerId)),
    facts: stated([[t('books.entries.dueDate'), dueDate && format.day(dueDate)]]),
    table: goodsTable(words, [t('lots.lot'), t('lots.crop')], rows),
    sums: [
      { label: t('books.lot.value'), amount: sumPaise(shares.map(({ value }) => value)) },
      ...chargeSums(
        words,
        1,
        shares.flatMap(({ charges }) => charges),
      ),
    ],
    total: { label: t('lots.buyerOwes'), amount: bill.total },
  };
}
