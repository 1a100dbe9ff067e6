import type { BookRecord, Posting } from '@tarazu/domain/books';
import type { Day } from '@tarazu/domain/days';

import { compact, groupBy, partition } from 'es-toolkit';

import { BEFORE_ALL, paperNumber, postingsOf } from '@tarazu/domain/books';
import { sumPaise } from '@tarazu/domain/money';

export type VoucherType = 'Sales' | 'Purchase' | 'Receipt' | 'Payment' | 'Contra' | 'Journal';

export interface Voucher {
  /** Unique in its book, and the same after an edit. */
  key: string;
  type: VoucherType;
  date: Day;
  number: string;
  billNumber?: string;
  narration: string;
  /** They sum to zero. */
  lines: Posting[];
}

/** Fields that several kinds of record have. */
interface Remarks {
  note?: string;
  billNumber?: string;
  saudaPaper?: string;
  commodity?: { name: string };
}

const SELLING = ['sale', 'lot', 'brokerage', 'brokerage_bill'];
/** Accountants write the credit first in these. */
const CREDIT_FIRST: VoucherType[] = ['Purchase', 'Receipt', 'Contra'];

const netOf = (lines: Posting[]): number => sumPaise(lines.map(({ amount }) => amount));

function typeOf(lines: Posting[]): VoucherType {
  const money = lines.filter(({ account }) => account.startsWith('money:'));
  if (money.length === lines.length) return 'Contra';
  if (money.length > 0) return netOf(money) > 0 ? 'Receipt' : 'Payment';
  if (lines.some(({ type }) => type === 'purchase')) return 'Purchase';
  return lines.some(({ type }) => SELLING.includes(type)) ? 'Sales' : 'Journal';
}

/** One for each thing that happened on each day, such as a lot's sale and what was paid for it on the spot. */
export function vouchersOf(record: BookRecord & Remarks): Voucher[] {
  const { kind, id, note, billNumber, saudaPaper, commodity } = record;
  const dated = postingsOf(record).filter(({ date }) => date !== BEFORE_ALL);
  const events = Object.values(groupBy(dated, ({ date, type }) => date + type));
  const [whole, parts] = partition(events, (lines) => netOf(lines) === 0);
  const groups = [...whole, ...Object.values(groupBy(parts.flat(), ({ date }) => date))] as [Posting, ...Posting[]][];

  return groups.map((lines, index) => {
    const [{ date, type: event }] = lines;
    // The first has the record's own key, so that a sale corrected to a purchase takes its place.
    const place = index === 0 ? [] : [event, groups.slice(0, index).filter(([{ type }]) => type === event).length];
    const type = typeOf(lines);
    const [debits, credits] = partition(lines, ({ amount }) => amount > 0);
    return {
      key: [kind, id, ...place].join('/'),
      type,
      date,
      number: saudaPaper ?? paperNumber(record),
      billNumber,
      narration: compact([commodity?.name, note]).join(': '),
      lines: CREDIT_FIRST.includes(type) ? [...credits, ...debits] : [...debits, ...credits],
    };
  });
}
