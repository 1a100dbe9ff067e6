import type { Texts } from '../en';

export const imports: Texts['imports'] = {};
