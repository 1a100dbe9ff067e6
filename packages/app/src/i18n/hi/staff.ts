import type { Texts } from '../en';

export const staff: Texts['staff'] = {};
