import type { ColumnRole, Measure, Reason, TableLayout } from '@tarazu/domain/imports';
import type { Paise } from '@tarazu/domain/money';
import type { PriceFigures } from '@tarazu/domain/prices';

import { memoize } from 'es-toolkit';

import { MAX_NAME_LENGTH, MAX_PRICE_RUPEES, MAX_QUANTITY, rupeesSchema } from '@tarazu/domain/input';
import { nearestPaise, toPaise } from '@tarazu/domain/money';
import { isModalInRange, MAX_VARIETY_LENGTH } from '@tarazu/domain/prices';
import { KG_PER_UNIT } from '@tarazu/domain/units';
import { filledWidth } from '#platform/sheets';
import { withoutTime } from '../cells/days';
import { readFigure } from '../cells/figures';
import { isNote, isNotReported, isSpreadsheetError } from '../cells/marks';
import { readMeasure } from '../cells/measures';
import { fault, isReason } from '../reasons';

const TEXT_LIMITS = [
  ['date', MAX_NAME_LENGTH],
  ['state', MAX_NAME_LENGTH],
  ['district', MAX_NAME_LENGTH],
  ['mandi', MAX_NAME_LENGTH],
  ['commodity', MAX_NAME_LENGTH],
  ['variety', MAX_VARIETY_LENGTH],
  ['grade', MAX_VARIETY_LENGTH],
] as const;

/** A row whose figures are sound. Its names and date are still as written: their meaning depends on the whole file. */
export interface WrittenPrice extends PriceFigures, Record<(typeof TEXT_LIMITS)[number][0], string> {
  /** Unset where the file names no unit. */
  per: 'quintal' | 'litre' | undefined;
  /** The modal stands in for a min or max that was zero. */
  hadZeroBound: boolean;
  /** Or for one that the file does not give. */
  isModalOnly: boolean;
  hasLostArrivals: boolean;
}

const NEEDED_TEXTS: ColumnRole[] = ['date', 'state', 'mandi', 'commodity'];
const GARBLED = /[\p{Cc}\ufffd]/u;
const HAS_LETTER = /[\p{L}\p{N}]/u;
/** Rupees have two decimals, so "2.500" may well be 2,500 as Europe writes it. */
const POINT_AS_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/;

/** Whole rupees, which nearly all prices are, need no exact decimals. */
function paiseOf(rupees: number): Paise {
  return Number.isInteger(rupees) ? nearestPaise(rupees * 100) : toPaise(rupeesSchema.parse(rupees));
}

/** Gives the function that reads one row of this layout, or says why it cannot. */
export function createPriceReader(layout: TableLayout): (cells: string[]) => WrittenPrice | Reason {
  const columnOf = new Map(layout.columns.map((role, column) => [role, column]));
  const priceUnitRole = columnOf.has('priceUnit') ? 'priceUnit' : 'unit';
  const arrivalsUnitRole = columnOf.has('arrivalsUnit') ? 'arrivalsUnit' : 'unit';
  const neededTexts = NEEDED_TEXTS.filter((role) => columnOf.has(role));
  const measureIn = memoize(readMeasure);

  function cellOf(cells: string[], role: ColumnRole): string {
    const column = columnOf.get(role);
    return column === undefined ? (layout.given?.[role] ?? '') : (cells[column] ?? '');
  }

  function textFault(cells: string[]): Reason | undefined {
    for (const [role, limit] of TEXT_LIMITS) {
      const text = cellOf(cells, role);
      if (text.length > limit) return fault('row_text_too_long', role);
      if (GARBLED.test(text)) return fault('row_text_garbled', role);
    }
    const blank = neededTexts.find((role) => !HAS_LETTER.test(cellOf(cells, role)));
    return blank && fault('row_value_missing', blank);
  }

  /** A column headed just "Unit" is the arrivals' alone where the price headings name their own. */
  function priceMeasureOf(cells: string[]): Measure | Reason | undefined {
    if (!columnOf.has(priceUnitRole) || (priceUnitRole === 'unit' && layout.priceMeasure)) return layout.priceMeasure;
    const unit = cellOf(cells, priceUnitRole);
    if (!unit) return layout.priceMeasure ?? fault('row_value_missing', priceUnitRole);
    return measureIn(unit) ?? fault('row_unit_unknown', priceUnitRole);
  }

  function readPrice(
    cells: string[],
    role: ColumnRole,
    rowMeasure: Measure | undefined,
  ): { paise: Paise; measure?: Measure } | Reason {
    const cell = cellOf(cells, role);
    if (!cell) return fault('row_value_missing', role);
    const figure = readFigure(cell);
    if ('fault' in figure) return fault(isNotReported(cell) ? 'row_not_reported' : figure.fault, role);
    if (POINT_AS_THOUSANDS.test(cell)) return fault('row_number_ambiguous', role);
    const measure = figure.measure ?? rowMeasure;
    const rupees = typeof measure === 'number' ? (figure.value * KG_PER_UNIT.quintal) / measure : figure.value;
    if (rupees < 0 || rupees > MAX_PRICE_RUPEES) return fault('row_number_out_of_range', role);
    return { paise: paiseOf(rupees), measure };
  }

  /** Arrivals counted in bags or bundles have no weight, and the price is kept without them. */
  function readTonnes(cells: string[]): number | null | Reason {
    const cell = cellOf(cells, 'arrivals');
    if (!cell || isNotReported(cell) || isSpreadsheetError(cell)) return null;
    const figure = readFigure(cell);
    if ('fault' in figure) return fault(figure.fault, 'arrivals');
    const unit = arrivalsUnitRole === 'unit' && layout.arrivalsMeasure ? '' : cellOf(cells, arrivalsUnitRole);
    const measure = figure.measure ?? (unit ? measureIn(unit) : layout.arrivalsMeasure);
    if (typeof measure !== 'number') return null;
    const tonnes = Math.round(figure.value * measure) / KG_PER_UNIT.tonne;
    return tonnes < 0 || tonnes > MAX_QUANTITY ? fault('row_number_out_of_range', 'arrivals') : tonnes;
  }

  function optionalText(cells: string[], role: ColumnRole): string {
    const text = cellOf(cells, role);
    return isNotReported(text) ? '' : text;
  }

  return (cells) => {
    if (filledWidth(cells) > layout.columns.length) return { code: 'row_too_many_cells' };
    if (isNote(cells) && !cellOf(cells, 'modal')) return { code: 'row_in_one_cell' };
    const measure = priceMeasureOf(cells);
    if (typeof measure === 'object') return measure;
    const modal = readPrice(cells, 'modal', measure);
    if (isReason(modal)) return modal;
    const hasRange = cellOf(cells, 'min') !== '' || cellOf(cells, 'max') !== '';
    const min = hasRange && columnOf.has('min') ? readPrice(cells, 'min', measure) : modal;
    if (isReason(min)) return min;
    const max = hasRange && columnOf.has('max') ? readPrice(cells, 'max', measure) : modal;
    if (isReason(max)) return max;
    const arrivalsTonnes = readTonnes(cells);
    if (isReason(arrivalsTonnes)) return arrivalsTonnes;
    if (modal.paise === 0) return { code: 'row_modal_zero' };

    const price: WrittenPrice = {
      date: withoutTime(cellOf(cells, 'date')),
      state: cellOf(cells, 'state'),
      district: optionalText(cells, 'district'),
      mandi: cellOf(cells, 'mandi'),
      commodity: cellOf(cells, 'commodity'),
      variety: optionalText(cells, 'variety'),
      grade: optionalText(cells, 'grade'),
      minPrice: min.paise || modal.paise,
      modalPrice: modal.paise,
      maxPrice: max.paise || modal.paise,
      arrivalsTonnes,
      per: typeof modal.measure === 'number' ? 'quintal' : modal.measure,
      hadZeroBound: min.paise === 0 || max.paise === 0,
      isModalOnly: min === modal || max === modal,
      hasLostArrivals: arrivalsTonnes === null && isSpreadsheetError(cellOf(cells, 'arrivals')),
    };
    return textFault(cells) ?? (isModalInRange(price) ? price : { code: 'modal_out_of_range' });
  };
}
