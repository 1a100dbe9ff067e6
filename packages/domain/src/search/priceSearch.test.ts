import { sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createPriceSearch } from '.';

// prettier-ignore
const HINDI = {
  Potato: 'आलू', Moong: 'मूंग', Wheat: 'गेहूं', Marigold: 'गेंदा', Chana: 'चना', 'Kabuli Chana': 'काबुली चना', Soybean: 'सोयाबीन',
  Agra: 'आगरा', Agar: 'आगर', Achnera: 'अछनेरा', Aligarh: 'अलीगढ़', Indore: 'इंदौर', 'Indore (F&V)': 'इंदौर (फल-सब्ज़ी)', Mhow: 'महू',
  Mahuva: 'महुवा', Jaora: 'जावरा', Jawar: 'जावर', 'Neem Ka Thana': 'नीम का थाना', Mandi: 'मंडी', Sharbati: 'शरबती',
};

const PRICES = [
  'Moong/Aligarh//Aligarh/Uttar Pradesh',
  'Potato/Achnera//Agra/Uttar Pradesh',
  'Potato/Agra//Agra/Uttar Pradesh',
  'Potato/Indore (F&V)//Indore/Madhya Pradesh',
  'Potato/Indore//Indore/Madhya Pradesh',
  'Potato/Mandi//Mandi/Himachal Pradesh',
  'Marigold/Mahuva//Bhavnagar/Gujarat',
  'Kabuli Chana/Indore//Indore/Madhya Pradesh',
  'Chana/Mhow//Indore/Madhya Pradesh',
  'Chana/Neem Ka Thana//Sikar/Rajasthan',
  'Wheat/Jawar/Sharbati/Sehore/Madhya Pradesh',
  'Wheat/Agar//Agar Malwa/Madhya Pradesh',
  'Soybean/Jaora//Ratlam/Madhya Pradesh',
].map((row) => row.split('/'));

const [commodity, mandi, variety, district, state] = [0, 1, 2, 3, 4].map((at) => ({
  keyOf: (row) => row[at],
  namesOf: (row) => [row[at], HINDI[row[at]]],
}));
const search = createPriceSearch(PRICES, { commodity, mandi, variety, district, state });

function find(text, isEligible) {
  const { match, ranks } = search(text, isEligible);
  return [match, ...sortBy([...ranks], [1]).map(([[crop, place]]) => `${crop} at ${place}`)];
}

test.each([
  ['आलू आगरा', 'Potato at Agra', 'Potato at Achnera'],
  ['agra potato', 'Potato at Agra', 'Potato at Achnera'],
  ['आगरा मंडी में आज आलू का भाव', 'Potato at Agra', 'Potato at Achnera'],
  ['potato indore', 'Potato at Indore', 'Potato at Indore (F&V)'],
  ['f&v potato indore', 'Potato at Indore (F&V)'],
  ['chana indore kabuli', 'Kabuli Chana at Indore'],
  ['chana', 'Chana at Mhow', 'Chana at Neem Ka Thana', 'Kabuli Chana at Indore'],
  ['chana raj', 'Chana at Neem Ka Thana'],
  ['neemkathana', 'Chana at Neem Ka Thana'],
  ['mandi', 'Potato at Mandi'],
  ['महू', 'Chana at Mhow'],
  ['जावरा', 'Soybean at Jaora'],
  ['शरबती', 'Wheat at Jawar'],
  ['गेहूँ agar', 'Wheat at Agar'],
])('%s is exact', (text, ...prices) => {
  expect(find(text)).toEqual(['exact', ...prices]);
});

test.each([
  ['गेंहू', 'Wheat at Jawar', 'Wheat at Agar'],
  ['soyabeen jaora', 'Soybean at Jaora'],
  ['kabli chana', 'Kabuli Chana at Indore'],
  ['सरबती', 'Wheat at Jawar'],
])('%s is only near, and says so', (text, ...prices) => {
  expect(find(text)).toEqual(['near', ...prices]);
});

test('a mandi that lacks the crop is not swapped for a look-alike that has it', () => {
  expect(find('potato agar')).toEqual(['exact']);
});

test('nonsense finds nothing, and neither does what is not eligible', () => {
  expect(find('%')).toEqual(['exact']);
  expect(find('zzzzzz')).toEqual(['exact']);
  expect(find('indore', ([crop]) => crop === 'Chana')).toEqual(['exact', 'Chana at Mhow']);
});
