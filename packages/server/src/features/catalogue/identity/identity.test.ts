import { beforeAll, expect, test } from 'vitest';

import { districtsOf } from '@tarazu/domain/districts';
import { loadNames } from '@tarazu/domain/languages';
import { distanceKm, STATES } from '@tarazu/domain/places';
import { writeInHindi } from '../hindi/writeInHindi';
import { recogniseDistrict } from '../placeNames';
import { districtCentre, mandiPosition } from '../positions';
import { knownMandiAt, knownMandis } from './knownMandis';
import { tidyMandiName } from './mandiNames';

beforeAll(() => Promise.all([loadNames('districts'), loadNames('commodities')]));

test.each([
  ['Agriculture Produce Market Committee Katol', 'Katol'],
  ['KATOL AGRICULTURAL PRODUCE MARKETING COMITEE', 'Katol'],
  ['KRISHI UPAJ MANDI SAMITI (APMC) KANKER', 'Kanker'],
  ['कृषि उपज मंडी समिति, नीमच', 'नीमच'],
  ['HUBBALLI A.P.M.C.', 'Hubballi'],
  ['Deesa(Deesa Veg Yard) APMC', 'Deesa (F&V)'],
  ['Fruit and Vegetable Market Udhampur', 'Udhampur (F&V)'],
  ['New Grain Market , Sirsa', 'Sirsa (Grain)'],
  ['Kukatpally,RBZ', 'Kukatpally (Rythu Bazar)'],
  ['Jetpur(Dist.Rajkot)', 'Jetpur'],
  ['Lasalgaon(Niphad)', 'Lasalgaon (Niphad)'],
  ['Bhawani Mandi APMC', 'Bhawani Mandi'],
  ['Mandi(Mandi)', 'Mandi'],
  ['Macharla', 'Macharla'],
  ['Market', 'Market'],
])('%s is shown as %s', (written, shown) => {
  expect(tidyMandiName(written)).toBe(shown);
});

test('each name and district of a known mandi leads to it alone, and its Hindi has no Latin letter', () => {
  const astray = knownMandis().filter((known) =>
    [known.name, ...known.otherNames].some((name) =>
      [known.district, ...known.otherDistricts].some(
        (district) => knownMandiAt({ ...known, name, district }) !== known,
      ),
    ),
  );
  expect(astray).toEqual([]);
  expect(knownMandis().filter((known) => /[a-z]/i.test(known.nameHi) || !mandiPosition(known))).toEqual([]);
});

test('every district has a centre, and is not taken for another', () => {
  for (const state of STATES) {
    const isSound = (district) => districtCentre(state, district) && recogniseDistrict(state, district) === district;
    expect(districtsOf(state).filter((district) => !isSound(district))).toEqual([]);
  }
});

test.each([
  ['Indore', 'Indore', 36],
  ['Bagli', 'Dewas', 47],
  ['Ashta', 'Sehore', 68],
  ['Khurai', 'Sagar', 260],
])('from Dewas to %s in %s it is %i km', (name, district, km) => {
  const at = (address) => mandiPosition({ ...address, state: 'Madhya Pradesh', otherNames: [] });
  expect(Math.round(distanceKm(at({ name: 'Dewas', district: 'Dewas' }), at({ name, district })))).toBe(km);
});

test.each([
  ['Mhow (F&V)', 'महू (फल-सब्ज़ी)', false],
  ['Desi (Whole)', 'देसी (साबुत)', false],
  ['MTU-1010', 'एमटीयू-1010', false],
  ['B P T', 'बीपीटी', false],
  ['Chandankheda', 'चंदनखेड़ा', true],
  ['Sundarabad Road', 'सुंदराबाद रोड', true],
  ['Prempalli', 'प्रेमपल्ली', true],
])('%s is written %s', (name, nameHi, needsHindiName) => {
  expect(writeInHindi(name)).toEqual({ nameHi, needsHindiName });
});
