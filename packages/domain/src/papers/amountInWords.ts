import type { Language } from '#format';
import type { Paise } from '#money';

import { compact, upperFirst } from 'es-toolkit';

import { i18next } from '#languages';

const SCALES = Object.entries({ crore: 10_000_000, lakh: 100_000, thousand: 1000, hundred: 100 });

/** "One lakh twenty-five thousand rupees only". The to-words package is no use here: its Hindi for 1,100 lacks a word. */
export function amountInWords(amount: Paise, language: Language): string {
  const t = i18next.getFixedT(language, null, 'papers.amounts');
  const belowHundred = t('belowHundred').split(' ');

  function spell(count: number): string {
    const [scale, size] = SCALES.find(([, least]) => count >= least) ?? [];
    if (!scale || !size) return belowHundred[count] ?? '';
    return compact([spell(Math.floor(count / size)), t(scale), count % size && spell(count % size)]).join(' ');
  }
  const counted = (unit: string, count: number): string => t(unit, { count, words: spell(count) });

  const [rupees, paise] = [Math.floor(Math.abs(amount) / 100), Math.abs(amount) % 100];
  const parts = [
    amount < 0 && t('minus'),
    (rupees > 0 || paise === 0) && counted('rupees', rupees),
    paise > 0 && counted('paise', paise),
  ];
  return upperFirst(t('only', { words: compact(parts).join(' ') }));
}
