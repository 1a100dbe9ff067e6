import type { Commodity } from '@tarazu/domain/catalogue';
import type { Day } from '@tarazu/domain/days';
import type { Rupees } from '@tarazu/domain/money';
import type { NamedVariety } from '@tarazu/domain/prices';
import type { ListedSeries } from '#features/prices';
import type { Rate } from './cards/card';
import type { Visit } from './page';

import { compact } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { formatDay, formatDayMonth, formatNumber, formatRupees } from '@tarazu/domain/format';
import { nameIn } from '@tarazu/domain/languages';
import { toRupees } from '@tarazu/domain/money';
import { stateName } from '@tarazu/domain/places';
import { varietyToShow } from '@tarazu/domain/prices';
import { standardUnit } from '@tarazu/domain/units';
import { changeInRupees } from '#features/prices';

export function facts(...all: (string | false | null | undefined)[]): string {
  return compact(all).join(' · ');
}

/** Never "today": a page is forwarded, and read days later. */
export function shortDay({ today, language }: Visit, day: Day): string {
  return (day.slice(0, 4) === today.slice(0, 4) ? formatDayMonth : formatDay)(day, language).replaceAll(' ', '\u00a0');
}

export function placeName({ language }: Visit, { state, district }: { state: string; district: string }): string {
  return compact([nameIn('districts', district, language), stateName(state, language)]).join(', ');
}

/** Null for one that says nothing, such as "Other". */
export function varietyName({ language }: Visit, named: NamedVariety, commodity: Commodity): string | null {
  const shown = varietyToShow(named, commodity);
  return shown?.variety ? localName({ name: shown.variety, nameHi: shown.varietyHi ?? null }, language) : null;
}

export function perUnit({ t }: Visit, { unit }: Commodity): string {
  return t(`perUnit.${standardUnit(unit)}`);
}

/** A list says once that its prices are by the quintal. */
export function unusualUnit(visit: Visit, commodity: Commodity): string | false {
  return standardUnit(commodity.unit) !== 'quintal' && perUnit(visit, commodity);
}

export function figuresOf(series: ListedSeries): Pick<Rate, 'price' | 'change'> {
  return { price: toRupees(series.modalPrice), change: changeInRupees(series) };
}

/** "₹7,161 ▲61", for where there is only plain text. */
export function priceWithArrow({ price, change }: { price: Rupees; change?: Rupees | null }): string {
  return compact([formatRupees(price), change && (change > 0 ? '▲' : '▼') + formatNumber(Math.abs(change))]).join(' ');
}

const RATES_IN_A_PREVIEW = 3;

export function ratesInBrief(rates: Rate[]): string {
  return facts(...rates.slice(0, RATES_IN_A_PREVIEW).map((rate) => `${rate.label} ${priceWithArrow(rate)}`));
}

export function distanceOf({ t }: Visit, { distanceKm }: { distanceKm: number | null }): string | null {
  return distanceKm ? t('pages.distance', { km: formatNumber(distanceKm) }) : null;
}

export function mandiCount({ t }: Visit, count: number): string {
  return t('pages.mandis', { count, number: formatNumber(count) });
}
