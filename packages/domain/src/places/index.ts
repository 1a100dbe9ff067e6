import type { Language } from '../format';

import * as z from 'zod';

import { nameField } from '../input';
import { nameIn } from '../languages';
import { STATES } from './states';

export * from './distance';
export * from './states';

export function stateName(state: string, language: Language): string {
  return nameIn('states', state, language);
}

export const stateField = z.enum(STATES);

/** Only the shape: the server checks it against the list of districts, which forms need not load. */
export const districtField = nameField;
