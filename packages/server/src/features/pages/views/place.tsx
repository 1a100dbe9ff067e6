/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Mandi } from '@tarazu/domain/catalogue';
import type { ListedSeries } from '#features/prices';
import type { Page, PageFinder, Visit } from '../page';
import type { LinkedRate } from '../parts/lists';

import { orderBy, partition, sortBy, uniqBy } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { formatDay } from '@tarazu/domain/format';
import { nameIn } from '@tarazu/domain/languages';
import { orNotFound } from '@tarazu/domain/messages';
import { stateName } from '@tarazu/domain/places';
import { latestDateOf } from '#features/prices';
import { stateOfSlug } from '../addresses';
import { ROWS_IN_A_CARD } from '../cards/card';
import { cropRate, levelOf } from '../levels';
import { cropsOf, mainCrops, mandiOfSlug, pricedMandis, seenFrom } from '../listed';
import { AgeWarning, SearchForm, Section, Title } from '../parts/blocks';
import { Chips, Rates } from '../parts/lists';
import { mandiPath, pricePath, statePath } from '../paths';
import {
  distanceOf,
  facts,
  figuresOf,
  mandiCount,
  placeName,
  ratesInBrief,
  shortDay,
  unusualUnit,
  varietyName,
} from '../wording';

const MAIN_CROPS = 12;
const NEARBY_MANDIS = 8;

function composeState(visit: Visit, state: string): Page {
  const { t, language, board } = visit;
  const title = t('pages.state.title', { state: stateName(state, language) });
  const hint = facts(t('pages.level'), t('perUnit.quintal'));
  const rates = mainCrops(board, MAIN_CROPS, state).map(({ commodity, byState }) =>
    cropRate(visit, commodity, levelOf(byState.get(state) ?? []), state),
  );
  const mandis = pricedMandis(board, state).map((mandi) => ({
    path: mandiPath(visit, mandi),
    label: localName(mandi, language),
    note: mandi.name.startsWith(mandi.district) ? null : nameIn('districts', mandi.district, language),
  }));

  return {
    title,
    description: ratesInBrief(rates),
    card: { title, subtitle: hint, rates: rates.slice(0, ROWS_IN_A_CARD) },
    trail: [],
    action: { screen: 'prices', label: t('pages.front.action') },
    body: (
      <>
        <Title title={title} subtitle={mandiCount(visit, mandis.length)} />
        <SearchForm visit={visit} />
        <Section title={t('pages.mainCrops')} hint={hint}>
          <Rates visit={visit} items={rates} inColumns />
        </Section>
        <Section title={t('pages.byMandi')}>
          <Chips visit={visit} items={sortBy(mandis, ['label'])} />
        </Section>
      </>
    ),
  };
}

export const findState: PageFinder = (visit, params) => {
  const state = stateOfSlug(params.state ?? '');
  if (!state || !cropsOf(visit.board).some(({ byState }) => byState.has(state))) return undefined;
  return { path: statePath(state), stamp: visit.board.version, compose: () => composeState(visit, state) };
};

function composeMandi(visit: Visit, mandi: Mandi): Page {
  const { t, language, board } = visit;
  const spread = ({ commodityId }: ListedSeries): number =>
    board.priced.get(commodityId)?.byState.get(mandi.state)?.length ?? 0;
  const series = orderBy(
    cropsOf(board).flatMap(({ byMandi }) => byMandi.get(mandi.id) ?? []),
    [spread],
    ['desc'],
  );
  const date = orNotFound(latestDateOf(series));
  const toRate = (one: ListedSeries): LinkedRate => ({
    ...figuresOf(one),
    path: pricePath(visit, one),
    crop: one.commodity,
    label: localName(one.commodity, language),
    note: facts(
      varietyName(visit, one, one.commodity),
      unusualUnit(visit, one.commodity),
      one.latestDate !== date && shortDay(visit, one.latestDate),
    ),
  });
  const [latest, earlier] = partition(series, ({ latestDate }) => latestDate === date);
  const leading = uniqBy(latest, ({ commodityId }) => commodityId)
    .slice(0, ROWS_IN_A_CARD)
    .map(toRate);

  const nearness = seenFrom(board, mandi);
  const priced = new Set(pricedMandis(board).map(({ id }) => id));
  const neighbours = nearness.mandis
    .filter(({ id }) => id !== mandi.id && priced.has(id))
    .slice(0, NEARBY_MANDIS)
    .map((one) => ({
      path: mandiPath(visit, one),
      label: localName(one, language),
      note: distanceOf(visit, nearness.distanceOf(one)),
    }));

  const title = t('pages.mandi.title', { mandi: localName(mandi, language) });
  const day = formatDay(date, language);
  return {
    title,
    previewTitle: `${title}, ${shortDay(visit, date)}`,
    description: ratesInBrief(leading),
    card: {
      title,
      subtitle: facts(day, t('pages.modalPerQuintal')),
      rates: leading,
      leftOut: latest.length - leading.length,
    },
    trail: [{ label: stateName(mandi.state, language), path: statePath(mandi.state) }],
    action: { screen: `mandis/${mandi.id}`, label: t('pages.mandi.action') },
    body: (
      <>
        <Title title={title} subtitle={placeName(visit, mandi)} />
        <AgeWarning visit={visit} date={date} />
        <Section title={day} hint={t('pages.modalPerQuintal')}>
          <Rates visit={visit} items={latest.map(toRate)} inColumns />
        </Section>
        {earlier.length > 0 && (
          <Section title={t('pages.mandi.earlier')}>
            <Rates visit={visit} items={orderBy(earlier, ['latestDate'], ['desc']).map(toRate)} inColumns />
          </Section>
        )}
        {neighbours.length > 0 && (
          <Section title={t('pages.nearby')}>
            <Chips visit={visit} items={neighbours} />
          </Section>
        )}
      </>
    ),
  };
}

export const findMandi: PageFinder = (visit, params) => {
  const mandi = mandiOfSlug(visit, params.state, params.mandi);
  if (!mandi || !cropsOf(visit.board).some(({ byMandi }) => byMandi.has(mandi.id))) return undefined;
  return { path: mandiPath(visit, mandi), stamp: visit.board.version, compose: () => composeMandi(visit, mandi) };
};
