import type { PartyFields } from '@tarazu/domain/books';
import type { Paise } from '@tarazu/domain/money';

import { partyFieldsSchema, refuseTooManyParties } from '@tarazu/domain/books';
import { readDelimited } from '@tarazu/domain/delimited';
import { parseOrRefuse, readTypedNumber } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { absPaise, signedPaise, subtractPaise, toRupees, ZERO_PAISE } from '@tarazu/domain/money';
import { nameKey } from '@tarazu/domain/search';

const keysOf = (names: string): Set<string> => new Set(names.split(',').map(nameKey));

// In the user's own books a party who owes is a debtor, so Dr is "get" and Cr is "give".
const GET = keysOf(
  'you will get, will get, to get, get, receivable, to receive, debit, dr, lena, लेना, लेने हैं, आपको मिलेंगे, नामे',
);
const GIVE = keysOf(
  'you will give, will give, to give, give, payable, to pay, credit, cr, dena, देना, देने हैं, आपको देने हैं, जमा',
);
const TOTAL = keysOf('total, grand total, sub total, कुल, योग, कुल योग');

const HEADINGS = {
  name: keysOf(
    'name, party, party name, name of party, customer, customer name, supplier, supplier name, particulars, ledger, ledger name, account name, नाम, पार्टी, पार्टी का नाम',
  ),
  phone: keysOf(
    'phone, phone no, phone number, mobile, mobile no, mobile number, contact no, contact number, फ़ोन, फ़ोन नंबर, मोबाइल, मोबाइल नंबर',
  ),
  balance: keysOf('balance, opening balance, closing balance, net balance, amount, बाकी, बकाया, शेष, रकम'),
  toGet: new Set([...GET, ...keysOf('receivable balance, debit amount')]),
  toGive: new Set([...GIVE, ...keysOf('payable balance, credit amount')]),
  direction: keysOf('dr/cr, cr/dr, debit/credit, get/give, type, balance type, लेना/देना'),
};
type Column = keyof typeof HEADINGS;
type Columns = Partial<Record<Column, number>>;

const UNIT_IN_HEADING = /\((₹|rs\.?|inr)\)/i;
const DIRECTION_AFTER_FIGURE = /^(.*?)\s*\(?(dr|cr)\.?\)?$/i;
/** What a spreadsheet, or our own export, puts before a phone number to keep its plus. */
const TEXT_MARK = /^'(?=[=+\-@\d])/;
const SPLIT_FIGURE = /^[^\d\n]{0,4}[1-9]\d{0,2}(\n\d\d){0,3}\n\d{3}(\.\d+)?(\n|$)/;
const BLANK = /^[-–—]?$/;
const NEGATIVE = /^\((.*)\)$|^[-−]\s*₹\s*(.*)$|^(.*\d)-$/;

export type PartyLine = { line: number; name: string } & ({ party: PartyFields } | { refusal: Refusal });

const headingKey = (cell: string): string => nameKey(cell.replace(UNIT_IN_HEADING, ''));

function readHeadings(cells: string[]): Columns {
  const columns: Columns = {};
  for (const column of Object.keys(HEADINGS) as Column[]) {
    const [first, second] = cells.filter((cell) => HEADINGS[column].has(headingKey(cell)));
    if (first && second) throw new Refusal('invalid', 'party_file_two_columns', { params: { first, second } });
    if (first) columns[column] = cells.indexOf(first);
  }
  // Otherwise a heading we do not know would bring in every party with a balance of nothing.
  if ((columns.balance ?? columns.toGet ?? columns.toGive) === undefined)
    throw new Refusal('invalid', 'party_file_no_balances');
  return columns;
}

function readMoney(text: string): Paise {
  if (BLANK.test(text)) return ZERO_PAISE;
  const reading = readTypedNumber(text.replace(NEGATIVE, '-$1$2$3'));
  if ('fault' in reading) throw new Refusal('invalid', reading.fault);
  // 8.400 may be eight thousand four hundred.
  if (/\d\.\d{3}(?!\d)/.test(text)) throw new Refusal('invalid', 'too_many_decimals', { params: { places: 2 } });
  return parseOrRefuse(partyFieldsSchema.shape.openingBalance, reading.value);
}

/** An unquoted 25,000 spills into the next column, and would leave a balance of 25. */
function isSplitFigure(cells: string[], column = cells.length): boolean {
  return SPLIT_FIGURE.test(cells.slice(column).join('\n'));
}

function readBalance(cell: (column: Column) => string): Paise {
  if (cell('toGet') || cell('toGive')) {
    const [toGet, toGive] = [readMoney(cell('toGet')), readMoney(cell('toGive'))];
    // Some lists write what is to be given with a minus, and others would mean the opposite by it.
    if (toGive < 0) throw new Refusal('invalid', 'party_row_direction', { params: { text: cell('toGive') } });
    return subtractPaise(toGet, toGive);
  }

  const [, figure = cell('balance'), direction = cell('direction')] =
    DIRECTION_AFTER_FIGURE.exec(cell('balance').slice(0, 100)) ?? [];
  const amount = readMoney(figure);
  if (!direction || amount === 0) return amount;
  if (GET.has(nameKey(direction)) && amount > 0) return amount;
  if (GIVE.has(nameKey(direction))) return signedPaise(-1, absPaise(amount));
  throw new Refusal('invalid', 'party_row_direction', { params: { text: `${figure} ${direction}` } });
}

/** Reads a list of parties as a spreadsheet or an accounts program saves it. A bad line spoils only itself. */
export function readPartyList(text: string): PartyLine[] {
  const rows = readDelimited(text);
  const heading = rows.find(
    ({ cells }) => cells.some((cell) => HEADINGS.name.has(headingKey(cell))) && cells.filter(Boolean).length > 1,
  );
  if (!heading) throw new Refusal('invalid', 'party_file_no_names');
  const columns = readHeadings(heading.cells);
  const body = rows.slice(rows.indexOf(heading) + 1);
  refuseTooManyParties(body.length);

  return body.flatMap(({ line, cells }): PartyLine[] => {
    const cell = (column: Column): string => (cells[columns[column] ?? -1] ?? '').replace(TEXT_MARK, '');
    const name = cell('name');
    const isTotal = TOTAL.has(nameKey(name || (cells[0] ?? '')));
    const isRule = nameKey(cells.join()) === '';
    if (isTotal || isRule || cells.join() === heading.cells.join()) return [];
    try {
      if (cells.slice(heading.cells.length).some(Boolean) || isSplitFigure(cells, columns.balance))
        throw new Refusal('invalid', 'party_row_too_wide');
      const party = parseOrRefuse(partyFieldsSchema, {
        name,
        phone: BLANK.test(cell('phone')) ? null : cell('phone').replace(/\.0+$/, ''),
        openingBalance: toRupees(readBalance(cell)),
      });
      return [{ line, name, party }];
    } catch (error) {
      if (error instanceof Refusal) return [{ line, name, refusal: error }];
      throw error;
    }
  });
}
