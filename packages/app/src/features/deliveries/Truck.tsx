import type { Contract, Truck } from '@tarazu/domain/deliveries';
import type { ReactElement, ReactNode } from 'react';

import { valueOfTruck } from '@tarazu/domain/deliveries';
import { formatNumber } from '@tarazu/domain/format';
import { joinFacts, useFormat, useT } from '#i18n';
import { Card, KeyValueRow, ListRow, Row, Stack, Text } from '#ui';
import { asMoney, asPercent, asTakenOff, deductionsOf, TESTS } from './words';

interface TruckProps {
  contract: Contract;
  truck: Truck;
}

export function TruckRow({
  contract,
  truck,
  badge,
  onPress,
}: TruckProps & { badge?: ReactNode; onPress?: () => void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { finalQuantity, payable } = valueOfTruck(contract, truck);
  return (
    <ListRow
      icon="truck"
      onPress={onPress}
      title={
        <Row>
          <Text bold numberOfLines={1} grow>
            {truck.vehicle || t('deliveries.truck.one')}
          </Text>
          <Text bold>{asMoney(payable)}</Text>
        </Row>
      }
      subtitle={
        <Row>
          <Text variant="caption" grow>
            {joinFacts(
              format.recentDay(truck.date),
              format.quantity(finalQuantity, contract.unit),
              !badge && truck.bags && t('deliveries.truck.bagCount', { count: truck.bags }),
            )}
          </Text>
          {badge}
        </Row>
      }
    />
  );
}

/** How a truck's value is worked out, line by line. */
export function TruckSum({ contract, truck }: TruckProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { finalQuantity, goodsValue, payable, dueOn } = valueOfTruck(contract, truck);
  return (
    <Card>
      <Stack gap="none">
        <KeyValueRow
          bare
          label={`${format.quantity(finalQuantity, contract.unit)} × ${asMoney(contract.pricePerUnit)}`}
          value={asMoney(goodsValue)}
        />
        {deductionsOf(t, contract, truck).map(({ name, amount }, index) => (
          <KeyValueRow key={index} bare label={name} value={asTakenOff(amount)} />
        ))}
        <KeyValueRow bare bold label={t('deliveries.truck.payable')} value={asMoney(payable)} testID="truck-payable" />
        {!!dueOn && <KeyValueRow bare label={t('deliveries.truck.dueOn')} value={format.day(dueOn)} />}
      </Stack>
    </Card>
  );
}

/** All that was recorded of a truck, as rows from edge to edge. */
export function TruckFacts({ contract, truck }: TruckProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { unit } = contract;
  const { bags, receivedQuantity } = truck;
  return (
    <>
      <KeyValueRow label={t('common.date')} value={format.day(truck.date)} />
      {!!bags && <KeyValueRow label={t('deliveries.truck.bags')} value={formatNumber(bags)} />}
      <KeyValueRow label={t('deliveries.truck.loaded')} value={format.quantity(truck.loadedQuantity, unit)} />
      <KeyValueRow
        label={t('deliveries.truck.received')}
        value={receivedQuantity ? format.quantity(receivedQuantity, unit) : t('deliveries.truck.unweighed')}
      />
      {TESTS.map((test) => {
        const [found, basis] = [truck[`${test}Pct`], contract[`${test}Pct`]];
        if (found == null) return null;
        return (
          <KeyValueRow
            key={test}
            label={joinFacts(
              t(`deliveries.claims.${test}`),
              basis != null && t('deliveries.truck.basis', { percent: basis }),
            )}
            value={asPercent(found)}
            tone={found > (basis ?? Infinity) ? 'warning' : undefined}
          />
        );
      })}
    </>
  );
}
