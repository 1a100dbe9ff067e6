import type { Texts } from '../en';

export const market: Texts['market'] = {};
