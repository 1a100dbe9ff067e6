import type { TextParams } from '../languages';
import type { MessageCode } from '../messages';
import type { Paise } from '../money';
import type { ColumnRole, DateOrder, Question } from './answers';
import type { FileName, FilePrice, ListedOutcome } from './records';

/** Why a row or a file was not simply saved. It is stored unworded, since each reader has their own language. */
export interface Reason {
  code: MessageCode;
  params?: TextParams;
  prices?: Record<string, Paise>;
  columns?: ColumnRole[];
}

export interface Doubt extends Reason {
  question: Question;
}

/** What a price is for, or a quantity is counted in: so many kilograms, or a litre. */
export type Measure = number | 'litre';

/** All that is needed to read a sheet's rows. */
export interface TableLayout {
  headerLine: number;
  columns: ColumnRole[];
  /** Unset where the file names none: mandi prices are then for a quintal, as on every portal. */
  priceMeasure?: Measure;
  arrivalsMeasure?: Measure;
  /** What staff answered for every row, in place of a column. */
  given?: Partial<Record<ColumnRole, string>>;
  /** Columns that are blank so often that a blank plainly means "as above". */
  groupedColumns: number[];
}

type Figure = 'minPrice' | 'modalPrice' | 'maxPrice';
export type PriceFinding = Omit<FilePrice, Figure> & Record<Figure, Paise>;

export interface RowFinding {
  line: number;
  price?: PriceFinding;
  text?: string;
  reason?: Reason;
}

export type NameFinding = Omit<FileName, 'suggestions'>;

export interface Rejection {
  reason: Reason;
  lines: number[];
}

/** What a review found beyond its counts. */
export interface Findings {
  sheet: string;
  layout: TableLayout;
  dateOrder: DateOrder;
  names: NameFinding[];
  listed: Record<ListedOutcome, RowFinding[]>;
  rejections: Rejection[];
}
