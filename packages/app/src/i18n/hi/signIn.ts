import type { Texts } from '../en';

export const signIn: Texts['signIn'] = {};
