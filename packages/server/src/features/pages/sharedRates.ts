import type { Commodity } from '@tarazu/domain/catalogue';
import type { Day } from '@tarazu/domain/days';
import type { RateCard, RateCardInput } from '@tarazu/domain/pages';
import type { Platform } from '#platform';
import type { Card, Rate } from './cards/card';
import type { Visit } from './page';

import { compact, uniq } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { formatDay } from '@tarazu/domain/format';
import { orNotFound } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { currentPriceOf, latestChangeOf, listPricePoints, seriesOf } from '#features/prices';
import { perPlatform } from '#platform';
import { urlOf } from './addresses';
import { drawCard } from './cards/drawCard';
import { createLane } from './lane';
import { startVisit } from './page';
import { commodityScreen, cropPath, mandiPath, pricePath } from './paths';
import { PICTURE_LANE } from './replies';
import { facts, perUnit, shortDay, unusualUnit, varietyName } from './wording';

/** A chat crops a picture that is much taller than it is wide. */
const MAX_ROWS = 12;

type SharedRates = RateCardInput['rates'];

interface NamedRate extends Pick<SharedRates[number], 'commodityId' | 'mandiId'>, Pick<Rate, 'price' | 'change'> {
  crop: Commodity;
  cropName: string;
  place: string;
  variety: string | null;
  date: Day;
}

/** A user is waiting, so this lane rests less than the strangers', and no crawler is in it. */
const laneOf = perPlatform(() => createLane({ ...PICTURE_LANE, share: 0.5 }));

function sharedBy(rates: NamedRate[], field: 'commodityId' | 'mandiId'): string | undefined {
  const [only, ...others] = uniq(rates.map((rate) => rate[field]));
  return others.length === 0 ? only : undefined;
}

/** The page that shows most of these rates, or the app's screen for them where the pages are closed. */
function linkTo(visit: Visit, rates: NamedRate[]): string {
  const commodityId = sharedBy(rates, 'commodityId');
  const mandiId = rates[0]?.mandiId;
  const either = (path: string, screen: string): string =>
    visit.directory.isOpen ? urlOf(visit, path) : `${visit.platform.settings.PUBLIC_URL}/app/${screen}`;

  if (commodityId) {
    const path = mandiId ? pricePath(visit, { commodityId, mandiId }) : cropPath(visit, { id: commodityId });
    return either(path, commodityScreen({ commodityId, mandiId }));
  }
  return mandiId ? either(mandiPath(visit, { id: mandiId }), `mandis/${mandiId}`) : either('/', 'prices');
}

/** A card bears our name, so each figure and word on it is the server's own. Null where there is no such price. */
async function readRate(visit: Visit, { date, ...selection }: SharedRates[number]): Promise<NamedRate | null> {
  const { t, language, board, platform } = visit;
  const series = seriesOf(board, selection);
  const [first] = series;
  const latest = currentPriceOf(series);
  if (!first || !latest) return null;

  const { mandiId, variety } = selection;
  const names = {
    ...selection,
    crop: first.commodity,
    cropName: localName(first.commodity, language),
    place: mandiId ? localName(first.mandi, language) : t('pages.allIndiaLevel'),
    variety: variety === undefined ? null : varietyName(visit, first, first.commodity),
  };
  if (!date || date === latest.date)
    return {
      ...names,
      date: latest.date,
      price: toRupees(latest.price),
      change: mandiId ? latestChangeOf(series) : null,
    };
  if (!mandiId || series.length > 1) return null;

  const [point] = (await listPricePoints(platform.db, board, { ...selection, from: date, to: date, limit: 1 })).items;
  return point ? { ...names, date, price: point.modalPrice, change: point.change } : null;
}

function cardOf(visit: Visit, named: NamedRate[]): Card {
  const { t, language } = visit;
  const first = orNotFound(named[0]);
  const newest = named.reduce((day, { date }) => (date > day ? date : day), '');
  const day = formatDay(newest, language);
  if (named.length === 1) {
    const figure = { ...first, note: perUnit(visit, first.crop) };
    return { title: first.cropName, subtitle: facts(first.place, first.variety, day), crop: first.crop, figure };
  }

  const isOneCrop = !!sharedBy(named, 'commodityId');
  const isOneMandi = !!sharedBy(named, 'mandiId');
  const rates = named.slice(0, MAX_ROWS).map(({ crop, cropName, place, variety, date, price, change }) => ({
    label: isOneCrop ? place : cropName,
    note: facts(
      !isOneCrop && !isOneMandi && place,
      variety,
      unusualUnit(visit, crop),
      date !== newest && shortDay(visit, date),
    ),
    crop: isOneCrop ? undefined : crop,
    price,
    change,
  }));
  const list = { subtitle: facts(day, t('pages.modalPerQuintal')), rates, leftOut: named.length - rates.length };
  if (isOneCrop) return { ...list, title: t('pages.crop.title', { crop: first.cropName }), crop: first.crop };
  return { ...list, title: isOneMandi ? t('pages.mandi.title', { mandi: first.place }) : t('pages.rates') };
}

export async function makeRateCard(
  platform: Platform,
  userId: string,
  { language, rates }: RateCardInput,
): Promise<RateCard> {
  const visit = await startVisit(platform, language);
  const named = compact(await Promise.all(rates.map((rate) => readRate(visit, rate))));
  const card = cardOf(visit, named);
  const picture = await laneOf(platform)(userId, () => drawCard(visit, card));
  return { picture: picture.toString('base64'), url: linkTo(visit, named) };
}
