import type { Texts } from '../en';

export const news: Texts['news'] = {};
