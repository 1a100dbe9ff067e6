/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { NearbyCrop } from '@tarazu/domain/prices';
import type { ListedSeries } from '#features/prices';
import type { Page, PageFinder, Visit } from '../page';
import type { LinkedRate } from '../parts/lists';

import { maxBy, without } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { formatDay, formatNumber, formatRupees } from '@tarazu/domain/format';
import { orNotFound } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { stateName } from '@tarazu/domain/places';
import { byNearestMandi, kindOf, NEAR_KM, ofLastWeek, PERIOD_DAYS } from '@tarazu/domain/prices';
import { listHistory, readChart, readNearbyCrop, readSummary, stampOf } from '#features/prices';
import { cropOfSlug, mandiOfSlug, seenFrom } from '../listed';
import { AgeWarning, performanceStats, Quote, Section, Stats, supportStats, Title } from '../parts/blocks';
import { CHART_DAYS, ChartSection, HISTORY_ROWS, HistorySection } from '../parts/history';
import { Chips, Rates } from '../parts/lists';
import { commodityScreen, cropPath, mandiPath, pricePath, statePath } from '../paths';
import { distanceOf, facts, figuresOf, perUnit, placeName, priceWithArrow, shortDay, varietyName } from '../wording';

const NEARBY_MANDIS = 8;
const MAX_OTHER_VARIETIES = 8;

/** Of the varieties priced on the latest day, the one that is priced most often. A median of them would be nobody's price. */
function leadingVariety(series: ListedSeries[], nearby: NearbyCrop): ListedSeries {
  const timesPriced = ({ mandiId, variety }: ListedSeries): number =>
    nearby.series.find((one) => one.mandiId === mandiId && (one.variety ?? '') === variety)?.recent.days.length ?? 0;
  return orNotFound(
    maxBy(
      series.filter(({ latestDate }) => latestDate === series[0]?.latestDate),
      timesPriced,
    ),
  );
}

/** Each neighbour's price for the same variety, where it has one. */
function nearbyRates(visit: Visit, nearby: NearbyCrop, lead: ListedSeries): LinkedRate[] {
  const kind = kindOf(lead, nearby);
  return byNearestMandi(ofLastWeek(nearby.series.filter(({ mandiId }) => mandiId !== lead.mandiId)))
    .slice(0, NEARBY_MANDIS)
    .flatMap((series) => series.find((one) => kindOf(one, nearby) === kind) ?? series.slice(0, 1))
    .map((one) => ({
      path: pricePath(visit, one),
      label: localName({ name: one.mandiName, nameHi: one.mandiNameHi }, visit.language),
      note: facts(distanceOf(visit, one), varietyName(visit, one, lead.commodity), shortDay(visit, one.date)),
      price: one.modalPrice,
      change: one.change,
    }));
}

async function compose(visit: Visit, crop: Commodity, mandi: Mandi, series: ListedSeries[]): Promise<Page> {
  const {
    t,
    language,
    board,
    today,
    platform: { db },
  } = visit;
  const reach = { nearness: seenFrom(board, mandi), withinKm: NEAR_KM, days: PERIOD_DAYS.month, today };
  const nearby = await readNearbyCrop(db, board, crop.id, reach);
  const lead = leadingVariety(series, nearby);
  const selection = { commodityId: crop.id, mandiId: mandi.id, variety: lead.variety };
  const { msp, performance } = await readSummary(db, board, selection, today);
  const chart = await readChart(db, board, { ...selection, days: CHART_DAYS });
  const history = await listHistory(db, board, { ...selection, limit: HISTORY_ROWS });

  const names = {
    crop: localName(crop, language),
    mandi: localName(mandi, language),
    state: stateName(mandi.state, language),
  };
  const title = t('pages.price.title', names);
  const figures = figuresOf(lead);
  const variety = varietyName(visit, lead, crop);
  const day = formatDay(lead.latestDate, language);
  const unit = perUnit(visit, crop);
  const [min, max] = [lead.minPrice, lead.maxPrice].map((price) => formatRupees(toRupees(price)));
  const neighbours = nearbyRates(visit, nearby, lead);
  const otherVarieties = without(series, lead)
    .slice(0, MAX_OTHER_VARIETIES)
    .map((one) => ({
      ...figuresOf(one),
      label: varietyName(visit, one, crop) ?? names.crop,
      note: shortDay(visit, one.latestDate),
    }));

  return {
    title,
    previewTitle: `${names.mandi} ${names.crop} ${priceWithArrow(figures)}`,
    description: facts(day, variety, `${min} – ${max} ${unit}`, msp && `${t('pages.msp')} ${formatRupees(msp.price)}`),
    card: {
      title: facts(names.crop, names.mandi),
      subtitle: facts(day, variety, names.state),
      crop,
      figure: { ...figures, note: facts(unit, `${min} – ${max}`) },
      trend: { days: chart.days, values: chart.modal },
    },
    trail: [
      { label: names.state, path: statePath(mandi.state) },
      { label: names.mandi, path: mandiPath(visit, mandi) },
    ],
    action: { screen: commodityScreen(selection), label: t('pages.price.action') },
    body: (
      <div class="split">
        <div>
          <Title title={title} subtitle={placeName(visit, mandi)} crop={crop} />
          <Quote {...figures} note={facts(day, variety, t('pages.modalPer', { unit }))} />
          <AgeWarning visit={visit} date={lead.latestDate} />
          <Stats
            stats={[
              [t('pages.min'), min],
              [t('pages.max'), max],
              lead.arrivalsTonnes !== null && [
                t('pages.arrivals'),
                `${formatNumber(lead.arrivalsTonnes)} ${t('unitsShort.tonne')}`,
              ],
              ...performanceStats(visit, performance),
              ...supportStats(visit, figures.price, msp),
            ]}
          />
          {otherVarieties.length > 0 && (
            <Section title={t('pages.price.otherVarieties')}>
              <Rates visit={visit} items={otherVarieties} />
            </Section>
          )}
          <ChartSection
            visit={visit}
            chart={chart}
            values={chart.modal}
            caption={facts(variety, t('pages.chart.band'))}
            msp={msp}
            hasBand
          />
        </div>
        <div>
          {neighbours.length > 0 && (
            <Section title={t('pages.nearby')}>
              <Rates visit={visit} items={neighbours} />
            </Section>
          )}
          <Section title={t('pages.seeAlso')}>
            <Chips
              visit={visit}
              items={[
                { label: t('pages.mandi.title', names), path: mandiPath(visit, mandi) },
                { label: t('pages.crop.inState', names), path: cropPath(visit, crop, mandi.state) },
                { label: t('pages.crop.inIndia', names), path: cropPath(visit, crop) },
              ]}
            />
          </Section>
        </div>
        <HistorySection visit={visit} rows={history.items} />
      </div>
    ),
  };
}

export const findPrice: PageFinder = (visit, params) => {
  const mandi = mandiOfSlug(visit, params.state, params.mandi);
  const priced = cropOfSlug(visit, params.crop);
  const series = mandi && priced?.byMandi.get(mandi.id);
  if (!mandi || !priced || !series) return undefined;
  const { commodity } = priced;
  return {
    path: pricePath(visit, { commodityId: commodity.id, mandiId: mandi.id }),
    stamp: stampOf(visit.board, commodity.id),
    compose: () => compose(visit, commodity, mandi, series),
  };
};
