/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Commodity } from '@tarazu/domain/catalogue';
import type { ListedSeries, PricedCommodity } from '#features/prices';
import type { Page, PageFinder, Visit } from '../page';

import { groupBy, orderBy } from 'es-toolkit';

import { COMMODITY_CATEGORIES, localName } from '@tarazu/domain/catalogue';
import { formatDay, formatRupees } from '@tarazu/domain/format';
import { orNotFound } from '@tarazu/domain/messages';
import { stateName } from '@tarazu/domain/places';
import { listHistory, readChart, readSummary, stampOf } from '#features/prices';
import { stateOfSlug } from '../addresses';
import { ROWS_IN_A_CARD } from '../cards/card';
import { levelOf, nationalRates } from '../levels';
import { cropOfSlug, mainCrops, widestFirst } from '../listed';
import { AgeWarning, performanceStats, Quote, SearchForm, Section, Stats, supportStats, Title } from '../parts/blocks';
import { CHART_DAYS, ChartSection, HISTORY_ROWS, HistorySection } from '../parts/history';
import { Chips, Rates } from '../parts/lists';
import { commodityScreen, cropPath, pricePath, statePath } from '../paths';
import { facts, figuresOf, mandiCount, perUnit, ratesInBrief, shortDay, varietyName } from '../wording';

const MAX_MANDI_ROWS = 500;

async function composeCrop(visit: Visit, { commodity: crop, byState }: PricedCommodity): Promise<Page> {
  const {
    t,
    language,
    board,
    today,
    platform: { db },
  } = visit;
  const selection = { commodityId: crop.id };
  const summary = await readSummary(db, board, selection, today);
  const chart = await readChart(db, board, { ...selection, days: CHART_DAYS });
  const history = await listHistory(db, board, { ...selection, limit: HISTORY_ROWS });
  const [spot, level] = [orNotFound(summary.spot), orNotFound(summary.level)];

  const name = localName(crop, language);
  const title = t('pages.crop.title', { crop: name });
  const day = formatDay(spot.date, language);
  const note = facts(perUnit(visit, crop), mandiCount(visit, level.mandiCount));
  const levels = [...byState].map(([state, series]) => ({ state, ...levelOf(series) }));
  const states = orderBy(levels, ['mandiCount'], ['desc']).map((one) => ({
    path: cropPath(visit, crop, one.state),
    label: stateName(one.state, language),
    note: facts(mandiCount(visit, one.mandiCount), shortDay(visit, one.date)),
    price: one.price,
  }));

  return {
    title,
    previewTitle: `${t('pages.crop.inIndia', { crop: name })} ${formatRupees(level.price)}`,
    description: facts(day, ratesInBrief(states)),
    card: {
      title,
      subtitle: facts(day, t('pages.allIndiaLevel')),
      crop,
      figure: { price: level.price, note },
      trend: { days: chart.days, values: chart.level },
    },
    trail: [{ label: t('pages.crops.short'), path: '/crops' }],
    action: { screen: commodityScreen(selection), label: t('pages.price.action') },
    body: (
      <div class="split">
        <div>
          <Title title={title} subtitle={t('pages.allIndiaLevel')} crop={crop} />
          <Quote price={level.price} note={facts(day, note)} />
          <p class="hint">
            {facts(t('pages.spot', { price: formatRupees(spot.price) }), mandiCount(visit, spot.mandiCount))}
          </p>
          <AgeWarning visit={visit} date={spot.date} />
          <Stats
            stats={[
              ...performanceStats(visit, summary.levelPerformance),
              ...supportStats(visit, level.price, summary.msp),
            ]}
          />
          <ChartSection visit={visit} chart={chart} values={chart.level} caption={t('pages.level')} msp={summary.msp} />
        </div>
        <div>
          <Section title={t('pages.byState')} hint={t('pages.levelHint')}>
            <Rates visit={visit} items={states} />
          </Section>
        </div>
        <HistorySection visit={visit} rows={history.items} />
      </div>
    ),
  };
}

export const findCrop: PageFinder = (visit, params) => {
  const priced = cropOfSlug(visit, params.crop);
  return (
    priced && {
      path: cropPath(visit, priced.commodity),
      stamp: stampOf(visit.board, priced.commodity.id),
      compose: () => composeCrop(visit, priced),
    }
  );
};

function composeCropInState(visit: Visit, crop: Commodity, state: string, series: ListedSeries[]): Page {
  const { t, language } = visit;
  const names = { crop: localName(crop, language), state: stateName(state, language) };
  const title = t('pages.crop.inState', names);
  const level = levelOf(series);
  const day = formatDay(level.date, language);
  const note = facts(perUnit(visit, crop), mandiCount(visit, level.mandiCount));
  const rates = series.slice(0, MAX_MANDI_ROWS).map((one) => ({
    ...figuresOf(one),
    path: pricePath(visit, one),
    label: localName(one.mandi, language),
    note: facts(varietyName(visit, one, crop), shortDay(visit, one.latestDate)),
  }));

  return {
    title,
    previewTitle: `${title} ${formatRupees(level.price)}`,
    description: facts(day, ratesInBrief(rates)),
    card: {
      title: facts(names.crop, names.state),
      subtitle: facts(day, t('pages.level')),
      crop,
      figure: { price: level.price, note },
    },
    trail: [
      { label: names.state, path: statePath(state) },
      { label: names.crop, path: cropPath(visit, crop) },
    ],
    action: { screen: commodityScreen({ commodityId: crop.id }), label: t('pages.price.action') },
    body: (
      <>
        <Title title={title} subtitle={t('pages.level')} crop={crop} />
        <Quote price={level.price} note={facts(day, note)} />
        <AgeWarning visit={visit} date={level.date} />
        <Section title={t('pages.byMandi')} hint={t('pages.modalPer', { unit: perUnit(visit, crop) })}>
          <Rates visit={visit} items={rates} inColumns />
        </Section>
      </>
    ),
  };
}

export const findCropInState: PageFinder = (visit, params) => {
  const priced = cropOfSlug(visit, params.crop);
  const state = stateOfSlug(params.state ?? '');
  const series = state && priced?.byState.get(state);
  if (!priced || !state || !series) return undefined;
  return {
    path: cropPath(visit, priced.commodity, state),
    stamp: stampOf(visit.board, priced.commodity.id),
    compose: () => composeCropInState(visit, priced.commodity, state, series),
  };
};

async function composeCrops(visit: Visit): Promise<Page> {
  const { t } = visit;
  const rates = await nationalRates(visit, widestFirst(visit.board));
  const groups = groupBy(rates, ({ crop }) => crop.category);
  const categories = COMMODITY_CATEGORIES.filter((category) => category in groups);
  const shortcuts = categories.map((category) => ({ label: t(`categories.${category}`), path: `/crops#${category}` }));
  const leading = await nationalRates(visit, mainCrops(visit.board, ROWS_IN_A_CARD));
  const title = t('pages.crops.title');
  const subtitle = facts(t('pages.allIndiaLevel'), t('perUnit.quintal'));
  return {
    title,
    description: ratesInBrief(leading) || t('pages.front.description'),
    card: { title, subtitle, rates: leading },
    trail: [],
    action: { screen: 'prices', label: t('pages.front.action') },
    body: (
      <>
        <Title title={title} subtitle={subtitle} />
        <SearchForm visit={visit} />
        {rates.length === 0 && <p class="note">{t('pages.front.empty')}</p>}
        {shortcuts.length > 1 && <Chips visit={visit} items={shortcuts} />}
        {categories.map((category) => (
          <Section id={category} title={t(`categories.${category}`)}>
            <Rates visit={visit} items={groups[category]} inColumns />
          </Section>
        ))}
      </>
    ),
  };
}

export const findCrops: PageFinder = (visit) => ({
  path: '/crops',
  stamp: visit.board.version,
  compose: () => composeCrops(visit),
});
