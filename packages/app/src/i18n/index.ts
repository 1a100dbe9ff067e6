export type { Format } from './format';
export type { TextKey, Translate } from './translate';

export { createFormat, joinFacts, useFormat } from './format';
export { loadLanguage, translate, translatorFor, useLanguage, useT } from './translate';
