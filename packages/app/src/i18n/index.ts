export type { Format } from './format';
export type { TextKey, Translate } from '@tarazu/domain/languages';
export type { Words } from './words';
export { createFormat, joinFacts } from './format';
export { LANGUAGE_OPTIONS, loadAllTexts, loadLanguage, loadOpeningTexts, translate, translatorFor } from './translate';
export { createWords, useFormat, useLanguage, useT, useWords, WordsProvider } from './words';
