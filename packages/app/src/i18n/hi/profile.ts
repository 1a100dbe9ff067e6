import type { Texts } from '../en';

export const profile: Texts['profile'] = {};
