import type { Texts } from '../en';

export const books: Texts['books'] = {};
