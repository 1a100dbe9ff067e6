import type { Texts } from '../en';

export const commodity: Texts['commodity'] = {};
