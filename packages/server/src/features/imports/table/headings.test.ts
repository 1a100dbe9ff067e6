import { expect, test } from 'vitest';

import { LANGUAGES } from '@tarazu/domain/format';
import { COLUMN_ROLES, columnName } from '@tarazu/domain/imports';
import { roleOfHeading } from './headings';

test.each([
  ['min', ['Min_x0020_Price', 'min_price', 'minPrice', 'Price Minimum (Rs/q)', 'Price (Min)', 'न्यूनतम मूल्य (रु./क्विंटल)']],
  ['modal', ['MODAL PRICE', 'Model Rate', 'Modal price per bag']],
  ['date', ['Arrival_Date', 'Price Date', 'Reported Date', 'Date (dd/mm/yyyy)', 'दिनांक']],
  ['mandi', ['Market Name', "APMC's", 'Name of the Market', 'मण्डी का नाम']],
  ['arrivals', ['Arrivals (Tonnes)', 'Arrival Quantity']],
  [
    'ignore',
    ['Commodity Group', 'Commodity_Code', 'State Code', 'Sl no.', 'Price', 'Average Price', 'MSP (Rs./Quintal)', ''],
  ],
])('%s', (role, headings) => {
  expect(headings.filter((heading) => roleOfHeading(heading) !== role)).toEqual([]);
});

test('our own column names are recognised in both languages', () => {
  for (const language of LANGUAGES) {
    expect(COLUMN_ROLES.map((role) => roleOfHeading(columnName(role, language)))).toEqual(COLUMN_ROLES);
  }
});
