import type { PriceAlert } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import { NotificationsHint } from '#features/alerts';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { usePriceAlerts } from '#queries/priceAlerts';
import { router } from '#state';
import { Button, EmptyState, ListRow, QueryView, Screen, Text } from '#ui';
import { namesOf, selectionOf } from '../naming';
import { PriceAlertSheet } from './PriceAlertSheet';
import { RemoveAlertButton } from './RemoveAlertButton';

function AlertRow({ alert }: { alert: PriceAlert }): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const names = namesOf(alert, t, language);
  const { direction, threshold, latest } = alert;
  const closest = latest?.variety && namesOf({ ...alert, ...latest }, t, language).variety;
  return (
    <ListRow
      icon={direction === 'above' ? 'trending-up' : 'trending-down'}
      title={<Text bold>{joinFacts(names.commodity, names.variety, names.mandi)}</Text>}
      subtitle={
        <>
          <Text>{t(`prices.alerts.rule.${direction}`, { price: formatRupees(threshold) })}</Text>
          <Text variant="caption">
            {latest
              ? t('prices.alerts.now', {
                  price: format.price(latest.price, alert.unit),
                  day: joinFacts(closest, format.recentDay(latest.date)),
                })
              : t('prices.alerts.noPrice')}
          </Text>
          {alert.reached && (
            <Text variant="caption" tone="accent">
              {t('prices.alerts.reached')}
            </Text>
          )}
        </>
      }
      action={<RemoveAlertButton alert={alert} />}
      onPress={() => router.open('CommodityDetail', selectionOf(alert))}
    />
  );
}

export default function PriceAlertsScreen(): ReactElement {
  const t = useT();
  const alerts = usePriceAlerts();
  const [isAdding, setAdding] = useState(false);
  return (
    <Screen
      onRefresh={alerts.refetch}
      footer={<Button icon="bell-plus" label={t('prices.alerts.new')} onPress={() => setAdding(true)} />}
    >
      {!!alerts.data?.length && <NotificationsHint />}
      <QueryView
        query={alerts}
        empty={
          <EmptyState
            icon="bell-ring"
            title={t('prices.alerts.emptyTitle')}
            message={t('prices.alerts.emptyMessage')}
          />
        }
      >
        {(items) => items.map((alert) => <AlertRow key={alert.id} alert={alert} />)}
      </QueryView>
      {isAdding && <PriceAlertSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
