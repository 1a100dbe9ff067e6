import type { Language } from '../format';

import { nameIn } from '../languages';

export function stateName(state: string, language: Language): string {
  return nameIn('states', state, language);
}
