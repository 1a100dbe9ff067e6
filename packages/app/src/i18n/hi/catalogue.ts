import type { Texts } from '../en';

export const catalogue: Texts['catalogue'] = {
  commodity: 'जिंस',
  mandi: 'मंडी',
  state: 'राज्य',
  district: 'ज़िला',
  allCommodities: 'सभी जिंस',
  allMandis: 'सभी मंडियाँ',
  allStates: 'सभी राज्य',
  allDistricts: 'सभी ज़िले',
  searchCommodities: 'जिंस खोजें',
  searchMandis: 'मंडी या ज़िला खोजें',
  searchStates: 'राज्य खोजें',
  searchDistricts: 'ज़िला खोजें',
  stateFirst: 'पहले राज्य चुनें',
};
