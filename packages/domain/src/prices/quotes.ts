import type { Day } from '../days';
import type { Paise, Rupees } from '../money';

import { extentOf, medianPaise, ZERO_PAISE } from '../money';
import { NATIONAL_NAMES } from './varietyNames';

/** Prices are for a quintal, or a litre, whatever unit they were entered in. */
export interface PriceFigures<Money extends Paise | Rupees = Paise> {
  minPrice: Money;
  modalPrice: Money;
  maxPrice: Money;
  arrivalsTonnes: number | null;
}

/** What a mandi reported for one grade. The grade is empty where none was given. */
export interface Quote extends PriceFigures {
  grade: string;
}

/** One line of a file, or one entry in the form. An empty variety is a series of its own. */
export interface PriceRow extends Quote {
  commodityId: string;
  mandiId: string;
  variety: string;
  date: Day;
  /** The join by which a file's name came to mean this mandi, so that it can be taken back. */
  origin?: string | null;
}

export function isModalInRange({ minPrice, modalPrice, maxPrice }: Omit<PriceFigures, 'arrivalsTonnes'>): boolean {
  return minPrice <= modalPrice && modalPrice <= maxPrice;
}

export function tidyLabel(label: string): string {
  const tidy = label.normalize().trim().replace(/\s+/g, ' ');
  return NATIONAL_NAMES.get(tidy) ?? tidy;
}

/** Varieties, and grades, that differ only in letter case, spacing or punctuation are the same, as are लाल and Red. */
export function labelKey(label: string): string {
  const letters = label.normalize('NFKC').replace(/[\s\p{P}]/gu, '');
  return (NATIONAL_NAMES.get(letters) ?? letters).toLowerCase();
}

export function sumArrivals(parts: readonly PriceFigures[]): number | null {
  let kilograms: number | null = null;
  for (const { arrivalsTonnes } of parts) {
    if (arrivalsTonnes !== null) kilograms = (kilograms ?? 0) + Math.round(arrivalsTonnes * 1000);
  }
  return kilograms === null ? null : kilograms / 1000;
}

/** Grades become a point, and varieties a mandi's day, in the same way. Needs at least one part. */
export function combineFigures(parts: readonly PriceFigures[]): PriceFigures {
  if (parts.length === 1 && parts[0]) return parts[0];
  return {
    minPrice: extentOf(parts.map((part) => part.minPrice)).low,
    modalPrice: medianPaise(parts.map((part) => part.modalPrice)) ?? ZERO_PAISE,
    maxPrice: extentOf(parts.map((part) => part.maxPrice)).high,
    arrivalsTonnes: sumArrivals(parts),
  };
}

export function haveSameFigures(a: PriceFigures, b: PriceFigures): boolean {
  return (
    a.minPrice === b.minPrice &&
    a.modalPrice === b.modalPrice &&
    a.maxPrice === b.maxPrice &&
    a.arrivalsTonnes === b.arrivalsTonnes
  );
}

export function isSameQuote(a: Quote, b: Quote): boolean {
  return haveSameFigures(a, b) && labelKey(a.grade) === labelKey(b.grade);
}
