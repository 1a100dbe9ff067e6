import type { Discovery } from '@tarazu/domain/discovery';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useState } from 'react';

import { formatDayMonth, formatNumber, formatRupees } from '@tarazu/domain/format';
import { percentChange, subtractRupees } from '@tarazu/domain/money';
import { CommoditySheet, useCommodity, useCommodityName, usePlaceName } from '#features/catalogue';
import { joinFacts, useLanguage, useT } from '#i18n';
import { useDiscovery } from '#queries/prices';
import { router } from '#state';
import {
  AsOf,
  ChipBar,
  Divider,
  EmptyState,
  FetchTrouble,
  FilterChip,
  KeyValueRow,
  ListRow,
  Notice,
  PriceChange,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
} from '#ui';
import { SeeTradesButton } from '../SeeTradesButton';
import { TwoPrices } from '../TwoPrices';
import { PriceBands } from './PriceBands';
import { SpreadTable } from './SpreadTable';

function Medians({ discovery }: { discovery: Discovery }): ReactElement {
  const t = useT();
  const { mandiMedian, mandiPriceCount, mandiCount, dealMedian, dealCount } = discovery;
  const prices = t('commodity.discovery.priceCount', { count: mandiPriceCount, figure: formatNumber(mandiPriceCount) });
  const mandis = t('commodity.mandiCount', { count: mandiCount });
  const deals = t('commodity.discovery.dealCount', { count: dealCount, figure: formatNumber(dealCount) });

  return (
    <>
      <Row padded>
        <TwoPrices
          prices={[
            { label: t('commodity.discovery.mandiMedian'), rupees: mandiMedian, hint: joinFacts(prices, mandis) },
            { label: t('commodity.discovery.dealMedian'), rupees: dealMedian, hint: deals },
          ]}
        />
      </Row>
      <Divider />
      {mandiMedian !== null && dealMedian !== null && (
        <KeyValueRow
          label={t('commodity.discovery.gap')}
          value={
            <PriceChange
              rupees={subtractRupees(dealMedian, mandiMedian)}
              percent={percentChange(mandiMedian, dealMedian)}
            />
          }
        />
      )}
    </>
  );
}

function States({ states }: Pick<Discovery, 'states'>): ReactElement {
  const t = useT();
  const placeName = usePlaceName();
  return (
    <Section title={t('commodity.discovery.states')}>
      {states.map(({ state, median, mandiCount }) => (
        <ListRow
          key={state}
          title={placeName(state)}
          subtitle={t('commodity.mandiCount', { count: mandiCount })}
          value={<Text bold>{formatRupees(median)}</Text>}
        />
      ))}
    </Section>
  );
}

export default function PriceDiscoveryScreen({
  params: { commodityId },
  setParams,
}: ScreenProps<'PriceDiscovery'>): ReactElement {
  const t = useT();
  const language = useLanguage();
  const commodityName = useCommodityName()(useCommodity(commodityId)?.id ?? commodityId);
  const [isPicking, setPicking] = useState(false);
  const query = useDiscovery(commodityId);

  const subtitleOf = ({ from, to, unit }: Discovery): string => {
    const days = t('commodity.discovery.days', {
      from: formatDayMonth(from, language),
      to: formatDayMonth(to, language),
    });
    return `${days} · ₹ ${t(`perUnit.${unit}`)}`;
  };

  return (
    <Screen
      subtitle={query.data && subtitleOf(query.data)}
      header={
        <ChipBar>
          <FilterChip label={t('catalogue.commodity')} value={commodityName} onPress={() => setPicking(true)} />
        </ChipBar>
      }
      footer={<SeeTradesButton commodityId={commodityId} />}
      onRefresh={query.refetch}
    >
      <CommoditySheet
        visible={isPicking}
        value={commodityId}
        onPick={({ id }) => setParams({ commodityId: id })}
        onClose={() => setPicking(false)}
      />
      <FetchTrouble query={query} />
      <QueryView query={query}>
        {(discovery) => (
          <>
            <Medians discovery={discovery} />
            {discovery.bands.length > 0 ? (
              <Section title={t('commodity.discovery.spread')} hint={t('commodity.discovery.spreadHint')}>
                <PriceBands discovery={discovery} />
                <SpreadTable discovery={discovery} />
              </Section>
            ) : (
              <EmptyState
                icon="scale"
                title={t('commodity.discovery.emptyTitle')}
                message={t('commodity.discovery.emptyMessage')}
                action={{
                  label: t('commodity.discovery.seePrices'),
                  onPress: () => router.replace('CommodityDetail', { commodityId }),
                }}
              />
            )}
            {discovery.states.length > 1 && <States states={discovery.states} />}
            <Notice inset message={t('commodity.discovery.method')} />
            <AsOf time={query.dataUpdatedAt} onRefresh={query.refetch} refreshing={query.isFetching} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
