import type { Language } from '../format';

import { inEveryLanguage, LOCALES } from '../format';

export const DEFAULT_PAYMENT_TERMS = inEveryLanguage((language) => LOCALES[language].paymentTerms.delivery);

export const USUAL_PAYMENT_TERMS = (['delivery', 'advance', 'week', 'fortnight'] as const).map((terms) =>
  inEveryLanguage((language) => LOCALES[language].paymentTerms[terms]),
);

/** Payment terms are free text, but the usual ones reach each reader in their own language. */
export function paymentTermsIn(terms: string, language: Language): string {
  return USUAL_PAYMENT_TERMS.find((usual) => Object.values(usual).includes(terms))?.[language] ?? terms;
}
