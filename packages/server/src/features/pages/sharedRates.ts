import type { RateCard, RateCardInput } from '@tarazu/domain/pages';
import type { Platform } from '#platform';
import type { Card } from './cards/card';
import type { Visit } from './page';

import { uniq } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { formatDay } from '@tarazu/domain/format';
import { orNotFound } from '@tarazu/domain/messages';
import { perPlatform } from '#platform';
import { urlOf } from './addresses';
import { drawCard } from './cards/drawCard';
import { createLane } from './lane';
import { startVisit } from './page';
import { commodityScreen, cropPath, mandiPath, pricePath } from './paths';
import { PICTURE_LANE } from './replies';
import { facts, perUnit, shortDay, unusualUnit } from './wording';

/** A chat crops a picture that is much taller than it is wide. */
const MAX_ROWS = 12;

type SharedRates = RateCardInput['rates'];

/** Apart from the strangers' lane, so that no crawler keeps a user waiting. */
const laneOf = perPlatform(() => createLane(PICTURE_LANE));

function sharedBy(rates: SharedRates, field: 'commodityId' | 'mandiId'): string | undefined {
  const [only, ...others] = uniq(rates.map((rate) => rate[field]));
  return others.length === 0 ? only : undefined;
}

/** The page that shows most of these rates, or the app's screen for them where the pages are closed. */
function linkTo(visit: Visit, rates: SharedRates): string {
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

function cardOf(visit: Visit, shared: SharedRates): Card {
  const { t, language, board } = visit;
  const named = shared.map((rate) => {
    const crop = orNotFound(board.catalogue.commoditiesById.get(rate.commodityId));
    const mandi = rate.mandiId && orNotFound(board.catalogue.mandisById.get(rate.mandiId));
    return {
      ...rate,
      crop,
      cropName: localName(crop, language),
      place: mandi ? localName(mandi, language) : t('pages.allIndiaLevel'),
    };
  });
  const first = orNotFound(named[0]);
  const newest = named.reduce((day, { date }) => (date > day ? date : day), '');
  const day = formatDay(newest, language);
  if (named.length === 1) {
    const figure = { ...first, note: perUnit(visit, first.crop) };
    return { title: first.cropName, subtitle: facts(first.place, first.variety, day), crop: first.crop, figure };
  }

  const isOneCrop = !!sharedBy(shared, 'commodityId');
  const isOneMandi = !!sharedBy(shared, 'mandiId');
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
  const card = cardOf(visit, rates);
  const picture = await laneOf(platform)(userId, () => drawCard(visit, card));
  return { picture: picture.toString('base64'), url: linkTo(visit, rates) };
}
