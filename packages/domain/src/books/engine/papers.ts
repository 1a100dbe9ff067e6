import type { Day } from '#days';
import type { Head } from './records';
import type { BookChange } from './steps';

import { financialYearOf } from '#days';
import { kindNamed } from './rulebook';

// Each device numbers its papers in a series of its own, so no number has to change when two have been offline.

/** The last serial that one series has used, by kind and financial year. */
export type Serials = Record<string, number>;

const LETTERS = 26;

function lettersOf(index: number): string {
  const last = String.fromCharCode(65 + (index % LETTERS));
  return index < LETTERS ? last : lettersOf(Math.floor(index / LETTERS) - 1) + last;
}

/** The API starts in series A. A book's first device has no letter, and later ones B, C and so on. */
const prefixOf = (series: number): string => ['A', ''][series] ?? lettersOf(series - 1);

/** Four letters, for a device that must number a paper before the server has given it a series. */
export function makeshiftSeries(): number {
  return 2 * LETTERS ** 3 + Math.floor(Math.random() * 24 * LETTERS ** 3);
}

function yearLabel(day: Day): string {
  const year = financialYearOf(day);
  return [year, year + 1].map((whole) => String(whole).slice(2)).join('-');
}

/** Gives each new record of a numbered kind the next number of the series, such as "B14/26-27". */
export function numberPapers(
  change: BookChange,
  series: number,
  used: Serials,
  today: Day,
): { change: BookChange; serials: Serials } {
  const serials = { ...used };
  const steps = change.steps.map((step) => {
    if (step.action !== 'add' || step.paper || step.number || !kindNamed(step.kind)?.numbered) return step;
    const year = yearLabel('date' in step.fields && typeof step.fields.date === 'string' ? step.fields.date : today);
    const key = `${step.kind}/${year}`;
    serials[key] = (serials[key] ?? 0) + 1;
    return { ...step, paper: `${prefixOf(series)}${serials[key]}/${year}` };
  });
  return { change: { ...change, steps }, serials };
}

/** After a restore, papers come back that the series' own counter has forgotten. */
export function serialsAfter(records: Head[], series: number, used: Serials): Serials {
  const serials = { ...used };
  for (const { kind, paper } of records) {
    const [, prefix, serial, year] = /^([A-Z]*)(\d{1,9})\/(\d\d-\d\d)$/.exec(paper ?? '') ?? [];
    if (prefix === prefixOf(series))
      serials[`${kind}/${year}`] = Math.max(serials[`${kind}/${year}`] ?? 0, Number(serial));
  }
  return serials;
}
