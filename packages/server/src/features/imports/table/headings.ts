import type { ColumnRole } from '@tarazu/domain/imports';

import { COLUMN_ROLES } from '@tarazu/domain/imports';
import { nameKey, nameWords } from '@tarazu/domain/search';
import { isUnitWord, wordsOf } from '../cells/measures';

/** In English, Hindi and Marathi. */
const HEADINGS: Record<ColumnRole, string[]> = {
  date: [
    'date',
    'day',
    'dated',
    'arrival date',
    'date arrival',
    'reported date',
    'report date',
    'reporting date',
    'reported on',
    'trade date',
    'auction date',
    'दिनांक',
    'तारीख़',
    'तिथि',
    'आवक दिनांक',
    'आवक तिथि',
    'आवक तारीख़',
    'आगमन तिथि',
  ],
  state: ['state', 'state ut', 'राज्य', 'प्रदेश'],
  district: ['district', 'dist', 'distt', 'ज़िला', 'ज़िले', 'जनपद', 'जिल्हा'],
  mandi: [
    'mandi',
    'market',
    'apmc',
    'apmcs',
    'market yard',
    'market centre',
    'market center',
    'centre',
    'center',
    'मंडी',
    'बाज़ार',
    'मंडी समिति',
    'कृषि उपज मंडी',
    'बाजार समिती',
    'बाजार समिति',
    'कृषी उत्पन्न बाजार समिती',
    'बाजारपेठ',
  ],
  commodity: [
    'commodity',
    'cmdt',
    'crop',
    'produce',
    'product',
    'item',
    'जिंस',
    'फ़सल',
    'उपज',
    'वस्तु',
    'कमोडिटी',
    'शेतमाल',
    'शेतीमाल',
    'पीक',
  ],
  variety: ['variety', 'किस्म', 'प्रजाति', 'जात', 'जात/प्रत', 'वाण'],
  grade: ['grade', 'quality', 'ग्रेड', 'गुणवत्ता', 'प्रत'],
  min: ['min', 'minimum', 'low', 'lowest', 'न्यूनतम', 'कमीत कमी', 'किमान'],
  // "Model price" is a slip so common that some portals print it.
  modal: ['modal', 'model', 'मॉडल', 'मोडल', 'माडल', 'प्रचलित', 'सर्वसाधारण', 'सरासरी'],
  max: ['max', 'maximum', 'high', 'highest', 'अधिकतम', 'उच्चतम', 'जास्तीत जास्त', 'कमाल'],
  arrivals: ['arrivals', 'arrival', 'arrival quantity', 'arrival qty', 'commodity arrivals', 'आवक', 'आवक मात्रा'],
  unit: ['unit', 'units', 'uom', 'unit measure', 'इकाई', 'परिमाण', 'एकक'],
  priceUnit: ['price unit', 'unit price', 'rate unit', 'भाव इकाई', 'मूल्य इकाई'],
  arrivalsUnit: ['arrivals unit', 'arrival unit', 'unit arrival', 'unit arrivals', 'आवक इकाई'],
  ignore: [],
};

const rolesByKey = new Map(COLUMN_ROLES.flatMap((role) => HEADINGS[role].map((heading) => [nameKey(heading), role])));

const JOINING_WORDS = new Set(nameWords('name of the नाम का की नाव'));
const PRICE_WORDS = new Set(nameWords('price prices rate भाव मूल्य दर क़ीमत'));
/** data.gov.in writes a space as XML escapes it. */
const ESCAPED_SPACE = /[_ ]x0020[_ ]/gi;
const QUALIFIER = /[([/]|\bper\b|प्रति/i;

function roleOfWords(text: string): ColumnRole | undefined {
  const words = wordsOf(text).filter((word) => !JOINING_WORDS.has(word) && !isUnitWord(word));
  const key = words.filter((word) => !PRICE_WORDS.has(word)).join('');
  return rolesByKey.get(words.join('')) ?? rolesByKey.get(key.replace(/(price|rate|name)$/, ''));
}

/** Only a heading that is known whole counts, so "Commodity Group" and "State Code" are ignored. */
export function roleOfHeading(heading: string): ColumnRole {
  const text = heading.replace(ESCAPED_SPACE, ' ');
  return roleOfWords(text) ?? roleOfWords(text.split(QUALIFIER)[0] ?? '') ?? 'ignore';
}

/** It says something in brackets or after "per" that we do not know, such as "(maund)". */
export function hasUnknownQualifier(heading: string): boolean {
  return QUALIFIER.test(heading) && !roleOfWords(heading.replace(ESCAPED_SPACE, ' '));
}

export function countRoles(roles: ColumnRole[]): number {
  return new Set(roles.filter((role) => role !== 'ignore')).size;
}
