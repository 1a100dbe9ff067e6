import { toBase64 } from '@exodus/bytes/base64.js';
import { range } from 'es-toolkit';

import { composeScene, drawStill, viewportOf } from '@tarazu/chart/drawing';
import {
  adding,
  entryKind,
  ledgerLines,
  lotFieldsSchema,
  lotKind,
  partyKind,
  statementOf,
  trialBalance,
  unsettledDues,
} from '@tarazu/domain/books';
import { readDelimited } from '@tarazu/domain/delimited';
import { formatDay, formatPercentChange, formatRupees, fromDayNumber, LANGUAGES } from '@tarazu/domain/format';
import { amountField, nameField, readTypedNumber } from '@tarazu/domain/input';
import { chatText } from '@tarazu/domain/papers';
import { createSearch } from '@tarazu/domain/search';
import { LAST_DAY, lastDays, SETTING, wander } from '../../../chart/test/series';
import { TestBook } from '../../../domain/src/books/test/testBook';
import { sampleSlip, SLIP } from '../../../domain/src/paperPdf/test/samples';

const NAMES = ['Gupta Traders', 'श्री बालाजी ट्रेडर्स', 'रमेश पाटीदार', 'Ramesh  & Sons', 'फ़िरोज़ ख़ान'];
const TYPED = ['1,23,456.50', '१२,३४५', '₹ 5000', '1,2,3', '1.2.3', '0.1', '1e9', '\u200b42', '1.005'];
const ENTRY_TYPES = ['sale', 'purchase', 'payment_in'];
const LOT = {
  commodity: { name: 'Chana', nameHi: 'चना' },
  unit: 'quintal',
  charges: [
    { name: 'Commission', basis: 'percent', rate: 1.75, borneBy: 'buyer', isIncome: true },
    { name: 'Hammali', basis: 'per_bag', rate: 12.5, borneBy: 'farmer', isIncome: false },
  ],
};

const idOf = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
const nameOf = (index) => `${NAMES[index % NAMES.length]} ${index}`;
const dayOf = (index) => fromDayNumber(LAST_DAY - (index % 365));
const rowOf = (index) => ({
  cells: [nameOf(index % 6), `${index}`, `${index}.5`, formatRupees(5000 + index), formatRupees(5111 * index)],
});
const slipOf = (rows) => sampleSlip('hi', { table: { ...SLIP.table, rows: rows.map(rowOf) } });

const OWNER = { id: idOf(0), role: 'owner' };

async function keepBooks(kind, count, fieldsOf) {
  const book = new TestBook();
  for (const index of range(count)) {
    const refusal = await book.refusalOf(adding(kind, idOf(index), fieldsOf(index)), OWNER, idOf(count + index));
    if (refusal) throw new Error(refusal);
  }
  const balances = book.balances();
  const parties = await book.all(partyKind);
  const names = new Map(parties.map(({ id, name }) => [id, name]));
  const ledgers = parties.map(({ id }) => {
    const lines = ledgerLines(id, book.written);
    return [statementOf(0, lines), unsettledDues(balances[`party:${id}`], lines)];
  });
  return [trialBalance(balances, 'hi', (id) => names.get(id)), ledgers];
}

function drawChart(days) {
  const marks = [];
  const mark = (...shape) => marks.push(shape);
  const pen = {
    ...{ box: mark, dot: mark, rule: mark, paths: mark, ribbons: mark, write: mark },
    widthOf: (text) => 6 * text.length,
    within: (_box, _shift, draw) => draw(),
  };
  const lines = range(3).map((index) => ({ ...wander(days, 5000, 40 * index), color: '#1f7a3f' }));
  drawStill({ scene: composeScene({ lines, bars: wander(days, 300) }, SETTING), pen }, viewportOf(lastDays(days)));
  return marks;
}

/** Each gives the same result on every engine. The budgets are in milliseconds, on Hermes. */
export const WORKLOADS = [
  {
    name: 'Books: 300 entries, with ledgers and a trial balance',
    budget: 1500,
    run: () =>
      keepBooks(entryKind, 300, (index) => ({
        partyName: nameOf(index % 10),
        type: ENTRY_TYPES[index % ENTRY_TYPES.length],
        amount: 100_001 * (index + 1),
        date: dayOf(index),
      })),
  },
  {
    name: 'Books: 100 lots, with ledgers and a trial balance',
    budget: 1500,
    run: () =>
      keepBooks(lotKind, 100, (index) => {
        const sales = [{ buyerName: nameOf(index % 3), bags: 41, quantity: 40.125, pricePerUnit: 7000.25 + index }];
        const farmerName = nameOf(3 + (index % 7));
        return lotFieldsSchema.parse({ ...LOT, commodityId: idOf(0), date: dayOf(index), farmerName, sales });
      }),
  },
  {
    name: 'Parsers: 1,000 typed amounts and names',
    budget: 200,
    run: () =>
      range(1000).map((index) => {
        const typed = readTypedNumber(TYPED[index % TYPED.length]);
        return [typed, amountField.safeParse(typed.value).data, nameField.parse(` ${nameOf(index)}\u200b`)];
      }),
  },
  {
    name: 'Parsers: a table of 5,000 rows',
    budget: 500,
    run: () =>
      readDelimited(
        range(5000)
          .map((index) => `${nameOf(index)};"${TYPED[index % TYPED.length]}"\r\n`)
          .join(''),
      ),
  },
  {
    name: 'Search: 2,000 names, in both scripts',
    budget: 500,
    run: () => ['ramesh', 'गुप्ता', 'firoz 14'].map(createSearch(range(2000).map(nameOf), (name) => [name])),
  },
  {
    name: 'Formatters: 5,000 rows',
    budget: 200,
    run: () =>
      range(5000).map((index) => [
        formatRupees(index * 12_345.675 - 99_999),
        formatPercentChange(index / 200 - 9),
        formatDay(dayOf(index), 'hi'),
      ]),
  },
  { name: 'Chart: three lines over a year', budget: 50, run: () => drawChart(365) },
  { name: 'Chart: three lines over ten years', budget: 100, run: () => drawChart(3650) },
  {
    name: 'Papers: a slip as chat text',
    budget: 50,
    run: () => LANGUAGES.map((language) => chatText(sampleSlip(language))),
  },
  {
    name: 'Papers: the first slip, with loading pdfkit and the font',
    budget: 1000,
    run: (draw) => draw([sampleSlip('hi')], 'roll58').then(toBase64),
  },
  {
    name: 'Papers: a day’s 25 slips',
    budget: 2500,
    run: (draw) =>
      draw(
        range(25).map((index) => slipOf([index])),
        'roll58',
      ).then(toBase64),
  },
  { name: 'Papers: 1,000 rows', budget: 5000, run: (draw) => draw([slipOf(range(1000))], 'a4').then(toBase64) },
];
