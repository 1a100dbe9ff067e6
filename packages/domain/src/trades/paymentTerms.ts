import type { Language } from '../format';
import type { Wording } from '../messages';

export const DEFAULT_PAYMENT_TERMS: Wording = { en: 'On delivery', hi: 'डिलीवरी पर' };

export const USUAL_PAYMENT_TERMS: Wording[] = [
  DEFAULT_PAYMENT_TERMS,
  { en: 'In advance', hi: 'एडवांस' },
  { en: 'Within 7 days', hi: '7 दिन में' },
  { en: 'Within 15 days', hi: '15 दिन में' },
];

/** Payment terms are free text, but the usual ones reach each reader in their own language. */
export function paymentTermsIn(terms: string, language: Language): string {
  return USUAL_PAYMENT_TERMS.find((usual) => Object.values(usual).includes(terms))?.[language] ?? terms;
}
