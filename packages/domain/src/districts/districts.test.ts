import { expect, test } from 'vitest';

import { stateName, STATES } from '../places';
import { districtName, districtsOf, isKnownPlace, requireKnownPlace } from '.';

test('every state and district has a Hindi name', () => {
  expect(STATES).toHaveLength(36);
  for (const state of STATES) {
    expect(stateName(state, 'hi')).not.toMatch(/[a-z]/i);
    expect(districtsOf(state).length).toBeGreaterThan(0);
    for (const district of districtsOf(state)) expect(districtName(district, 'hi')).not.toMatch(/[a-z]/i);
  }
});

test('a district belongs to its own state only', () => {
  expect(isKnownPlace('Madhya Pradesh', 'Indore')).toBe(true);
  expect(isKnownPlace('Madhya Pradesh', 'constructor')).toBe(false);
  expect(() => requireKnownPlace('Punjab', 'Indore')).toThrow('Choose a district of this state');
});

test('a district too new for the list shows as it was written', () => {
  expect(districtName('Navnagar', 'hi')).toBe('Navnagar');
});
