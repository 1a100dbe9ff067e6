export type { Format } from './format';
export type { TextKey, Translate } from './translate';
export type { Words } from './words';
export { createFormat, joinFacts } from './format';
export { loadLanguage, translate, translatorFor } from './translate';
export { createWords, useFormat, useLanguage, useT, useWords, WordsProvider } from './words';
