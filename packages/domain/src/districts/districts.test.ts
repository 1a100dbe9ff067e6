import { without } from 'es-toolkit';
import { expect, test } from 'vitest';

import { BASE_LANGUAGE, LANGUAGES } from '../format';
import { loadNames, nameIn } from '../languages';
import { stateName, STATES } from '../places';
import { districtsOf, isKnownPlace, requireKnownPlace } from '.';

await loadNames('districts');

test.each(without(LANGUAGES, BASE_LANGUAGE))('every state and district has a name in %s', (language) => {
  expect(STATES).toHaveLength(36);
  for (const state of STATES) {
    expect(stateName(state, language)).not.toMatch(/[a-z]/i);
    expect(districtsOf(state).length).toBeGreaterThan(0);
    for (const district of districtsOf(state)) expect(nameIn('districts', district, language)).not.toMatch(/[a-z]/i);
  }
});

test('a district belongs to its own state only', () => {
  expect(isKnownPlace('Madhya Pradesh', 'Indore')).toBe(true);
  expect(isKnownPlace('Madhya Pradesh', 'constructor')).toBe(false);
  expect(() => requireKnownPlace('Punjab', 'Indore')).toThrow('Choose a district of this state');
});

test('a district too new for the list shows as it was written', () => {
  for (const name of ['Navnagar', 'constructor']) expect(nameIn('districts', name, 'hi')).toBe(name);
});
