import type { Language } from '../format';
import type { Wording } from '../messages';
import type { ColumnRole } from './answers';

/** These also head the file of rejected rows, so each must be a heading that an import recognises. */
const COLUMN_NAMES: Record<ColumnRole, Wording> = {
  date: { en: 'Date', hi: 'तारीख़' },
  state: { en: 'State', hi: 'राज्य' },
  district: { en: 'District', hi: 'ज़िला' },
  mandi: { en: 'Mandi', hi: 'मंडी' },
  commodity: { en: 'Commodity', hi: 'जिंस' },
  variety: { en: 'Variety', hi: 'किस्म' },
  grade: { en: 'Grade', hi: 'ग्रेड' },
  min: { en: 'Min price', hi: 'न्यूनतम भाव' },
  modal: { en: 'Modal price', hi: 'मॉडल भाव' },
  max: { en: 'Max price', hi: 'अधिकतम भाव' },
  arrivals: { en: 'Arrivals', hi: 'आवक' },
  unit: { en: 'Unit', hi: 'इकाई' },
  priceUnit: { en: 'Price unit', hi: 'भाव की इकाई' },
  arrivalsUnit: { en: 'Arrivals unit', hi: 'आवक की इकाई' },
  ignore: { en: 'Not used', hi: 'काम का नहीं' },
};

export function columnName(role: ColumnRole, language: Language): string {
  return COLUMN_NAMES[role][language];
}
