import type { Texts } from '../en';

export const prices: Texts['prices'] = {};
