import type { Discovery } from '@tarazu/domain/discovery';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../feature';

import { useState } from 'react';

import { formatDayMonth, formatNumber, formatRupees, NO_VALUE } from '@tarazu/domain/format';
import { percentChange } from '@tarazu/domain/money';
import { useLanguage, useT } from '../../../i18n';
import { router } from '../../../state';
import {
  AsOf,
  Change,
  ChipBar,
  Divider,
  EmptyState,
  FilterChip,
  KeyValueRow,
  ListRow,
  Notice,
  QueryView,
  Row,
  Screen,
  Section,
  Stat,
  Text,
} from '../../../ui';
import { CommoditySheet, useCommodityName, usePlaceName } from '../../catalogue';
import { useDiscovery } from '../queries';
import { SeeTradesButton } from '../SeeTradesButton';
import { PriceBands } from './PriceBands';
import { SpreadTable } from './SpreadTable';

function Medians({ discovery }: { discovery: Discovery }): ReactElement {
  const t = useT();
  const { mandiMedian, mandiPriceCount, mandiCount, dealMedian, dealCount } = discovery;
  const counted = (count: number): Record<string, string | number> => ({ count, figure: formatNumber(count) });
  const rupees = (median: number | null): string => (median === null ? NO_VALUE : formatRupees(median));

  return (
    <>
      <Row padded wrap align="flex-start" justify="space-between">
        <Stat
          size="large"
          label={t('commodity.discovery.mandiMedian')}
          value={rupees(mandiMedian)}
          hint={`${t('commodity.discovery.priceCount', counted(mandiPriceCount))} · ${t('commodity.mandiCount', { count: mandiCount })}`}
        />
        <Stat
          size="large"
          align="right"
          label={t('commodity.discovery.dealMedian')}
          value={rupees(dealMedian)}
          hint={t('commodity.discovery.dealCount', counted(dealCount))}
        />
      </Row>
      <Divider />
      {mandiMedian !== null && dealMedian !== null && (
        <KeyValueRow
          label={t('commodity.discovery.gap')}
          value={<Change rupees={dealMedian - mandiMedian} percent={percentChange(mandiMedian, dealMedian)} />}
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

export function PriceDiscoveryScreen({
  params: { commodityId },
  setParams,
}: ScreenProps<'PriceDiscovery'>): ReactElement {
  const t = useT();
  const language = useLanguage();
  const commodityName = useCommodityName();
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
          <FilterChip
            label={t('commodity.title')}
            value={commodityName(commodityId)}
            onPress={() => setPicking(true)}
          />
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
