import type { Catalogue } from '#features/catalogue';
import type { ListedSeries } from './board';

import { groupBy, memoize } from 'es-toolkit';

import { allNames } from '@tarazu/domain/catalogue';
import { namesInEveryLanguage } from '@tarazu/domain/languages';
import { labelKey } from '@tarazu/domain/prices';
import { createSearch, nameWords } from '@tarazu/domain/search';

const MIN_VARIETY_LETTERS = 3;
const MAX_WORDS = 5;

/** People search as they speak: "इंदौर मंडी में आज का भाव". */
const FILLER_WORDS = new Set(
  nameWords(
    'mandi apmc market bhav bhaav rate rates price prices today aaj in of ka ke ki me mein मंडी भाव रेट दाम आज का के की में',
  ),
);

interface Findable {
  field: 'commodityId' | 'mandiId';
  ids: string[];
  names: (string | null)[];
}

type Search = (text: string) => Findable[];
type SeriesTest = (series: ListedSeries) => boolean;

const searches = new WeakMap<Catalogue, (scope: 'all' | 'places') => Search>();

function prepareSearch({ commodities, mandis }: Catalogue, scope: 'all' | 'places'): Search {
  const findables: Findable[] = [];
  for (const commodity of scope === 'all' ? commodities : []) {
    findables.push({ field: 'commodityId', ids: [commodity.id], names: allNames(commodity) });
  }
  for (const mandi of mandis) findables.push({ field: 'mandiId', ids: [mandi.id], names: allNames(mandi) });
  for (const area of ['state', 'district'] as const) {
    for (const [name, inside] of Object.entries(groupBy(mandis, (mandi) => mandi[area]))) {
      findables.push({
        field: 'mandiId',
        ids: inside.map(({ id }) => id),
        names: namesInEveryLanguage(`${area}s`, name),
      });
    }
  }
  return createSearch(findables, ({ names }) => names);
}

/** A word is a commodity or a place, whichever it fits best, so that "gram" does not bring in Gurugram. */
function testFor(text: string, found: Findable[]): SeriesTest {
  const field = found[0]?.field ?? 'mandiId';
  const ids = new Set(found.flatMap((findable) => (findable.field === field ? findable.ids : [])));
  const variety = labelKey(text);
  return (series) =>
    ids.has(series[field]) || (variety.length >= MIN_VARIETY_LETTERS && series.varietyKey.startsWith(variety));
}

/** Reads the text as one name if it is one, else as words that must all fit: "indore soyabean". */
export function searchTest(catalogue: Catalogue, typed: string, scope: 'all' | 'places'): SeriesTest {
  const prepared = searches.get(catalogue) ?? memoize((wanted: typeof scope) => prepareSearch(catalogue, wanted));
  searches.set(catalogue, prepared);
  const search = prepared(scope);

  const words = typed.split(/\s+/).filter((word) => !nameWords(word).every((part) => FILLER_WORDS.has(part)));
  const text = words.join(' ') || typed;
  const found = search(text);
  const fitsWhole = testFor(text, found);
  if (found.length > 0) return fitsWhole;
  const wordTests = text.split(' ', MAX_WORDS).map((word) => testFor(word, search(word)));
  return (series) => fitsWhole(series) || wordTests.every((fits) => fits(series));
}
