import type { Texts } from '../en';

export const organisations: Texts['organisations'] = {};
