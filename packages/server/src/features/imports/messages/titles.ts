import type { Mandi } from '@tarazu/domain/catalogue';
import type { Catalogue } from '#features/catalogue';

import { compact } from 'es-toolkit';

import { tidyCell } from '@tarazu/domain/delimited';
import { MandiFinder } from '#features/catalogue';
import { wholeWords } from './words';

const MAX_WORDS_IN_NAME = 3;
const MANDI_WORD = wholeWords('mandi|market|apmc|मंडी|मण्डी|मंड़ी|बाज़?ार ?भाव|बाज़?ार');
const TITLE_WORD = wholeWords(
  "today'?s?|daily|rates?|prices?|dated?|on|of|for|the|yard|krishi|upaj|samiti|bhaa?v|aaj|k[aei]|(mon|tues|wednes|thurs|fri|satur|sun)day|" +
    'आज|आजचे|का|के|की|भाव|दर|दिनांक|तारीख़?|कृषि|कृषी|उपज|उत्पन्न|समिति|समिती|अनाज|सब्ज़?ी|(सोम|मंगल|बुध|गुरु|शुक्र|शनि|रवि)वार',
);

/** The name beside "mandi" in a title, or a known mandi's name that is all that a title says. */
export function mandiNameIn(title: string, catalogue: Catalogue): string | undefined {
  const parts = title.split(MANDI_WORD);
  const names = compact(
    parts.map((part) => tidyCell(part.replace(TITLE_WORD, ' ').replace(/[^\p{L}\p{M}]/gu, ' '))),
  ).filter((name) => name.split(' ').length <= MAX_WORDS_IN_NAME && !catalogue.commodityNamed(name));
  return (
    names.find((name) => new MandiFinder(catalogue).named(name).length > 0) ?? (parts.length > 1 ? names[0] : undefined)
  );
}

export function mandisInTitle(title: string, catalogue: Catalogue): Mandi[] {
  const name = mandiNameIn(title, catalogue);
  if (!name) return [];
  const inUse = catalogue.mandisNamed(name);
  return inUse.length > 0 ? inUse : new MandiFinder(catalogue).named(name);
}
