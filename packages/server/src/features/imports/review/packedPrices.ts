import type { PriceFigures } from '@tarazu/domain/prices';
import type { WrittenPrice } from '../table/writtenPrice';

import { Refusal } from '@tarazu/domain/messages';
import { nearestPaise } from '@tarazu/domain/money';

const MAX_DISTINCT_VALUES = 50_000;

/** A column's different values, each kept once with the first row that had it. */
class Distinct {
  readonly entries: { first: WrittenPrice; rows: number }[] = [];
  private readonly positions = new Map<string, number>();

  add(key: string, price: WrittenPrice): number {
    const position = this.positions.get(key) ?? this.entries.length;
    const entry = this.entries[position];
    if (entry) {
      entry.rows++;
    } else if (position < MAX_DISTINCT_VALUES) {
      // A cell is a slice of the text around it, all of which it would keep in memory unless copied.
      this.positions.set(structuredClone(key), position);
      this.entries.push({ first: structuredClone(price), rows: 1 });
    } else {
      throw new Refusal('too_large', 'import_too_many_names', { params: { limit: MAX_DISTINCT_VALUES } });
    }
    return position;
  }
}

/** Each text is its position among its column's distinct values. */
export interface PackedPrice extends PriceFigures {
  line: number;
  date: number;
  commodity: number;
  mandi: number;
  labels: number;
}

const NUMBERS_IN_ROW = 9;
const ROWS_IN_BLOCK = 8192;
const NO_ARRIVALS = -1;

/** A file's sound rows at 36 bytes each, outside the heap, since rows can be judged only once all have been seen. */
export class PackedPrices {
  readonly dates = new Distinct();
  readonly commodities = new Distinct();
  readonly mandis = new Distinct();
  /** Variety and grade. */
  readonly labels = new Distinct();
  size = 0;
  private readonly blocks: Int32Array[] = [];

  add(line: number, price: WrittenPrice): void {
    if (this.size % ROWS_IN_BLOCK === 0) this.blocks.push(new Int32Array(ROWS_IN_BLOCK * NUMBERS_IN_ROW));
    const numbers = [
      line,
      this.dates.add(price.date, price),
      this.commodities.add(`${price.commodity}\n${price.per}`, price),
      this.mandis.add(`${price.state}\n${price.district}\n${price.mandi}`, price),
      this.labels.add(`${price.variety}\n${price.grade}`, price),
      price.minPrice,
      price.modalPrice,
      price.maxPrice,
      price.arrivalsTonnes === null ? NO_ARRIVALS : Math.round(price.arrivalsTonnes * 1000),
    ];
    this.blocks.at(-1)?.set(numbers, (this.size++ % ROWS_IN_BLOCK) * NUMBERS_IN_ROW);
  }

  at(index: number): PackedPrice {
    const block = this.blocks[Math.floor(index / ROWS_IN_BLOCK)];
    const number = (offset: number): number => block?.[(index % ROWS_IN_BLOCK) * NUMBERS_IN_ROW + offset] ?? 0;
    return {
      line: number(0),
      date: number(1),
      commodity: number(2),
      mandi: number(3),
      labels: number(4),
      minPrice: nearestPaise(number(5)),
      modalPrice: nearestPaise(number(6)),
      maxPrice: nearestPaise(number(7)),
      arrivalsTonnes: number(8) === NO_ARRIVALS ? null : number(8) / 1000,
    };
  }
}
