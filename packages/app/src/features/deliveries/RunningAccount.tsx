import type { Contract, Fulfilment } from '@tarazu/domain/deliveries';
import type { ReactElement } from 'react';

import { absPaise } from '@tarazu/domain/money';
import { useFormat, useT } from '#i18n';
import { Card, Divider, KeyValueRow, ProgressBar, Row, Stack, Stat } from '#ui';
import { asMoney, asTakenOff } from './words';

/** How much has come, how much is still to come, and what is owed for it. */
export function RunningAccount({ contract, account }: { contract: Contract; account: Fulfilment }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { loadedQuantity, settledQuantity, goodsValue, deductions, difference, payable } = account;
  const weight = (quantity: number): string => format.quantity(quantity, contract.unit);
  return (
    <Card testID="running-account">
      <Stack gap="sm">
        <Row wrap justify="space-between" align="flex-start">
          <Stat label={t('deliveries.account.delivered')} value={weight(account.deliveredQuantity)} />
          {settledQuantity > 0 && <Stat label={t('deliveries.account.settled')} value={weight(settledQuantity)} />}
          <Stat align="right" label={t('deliveries.account.pending')} value={weight(account.pendingQuantity)} />
        </Row>
        <ProgressBar
          label={t('deliveries.account.progress', {
            loaded: weight(loadedQuantity),
            agreed: weight(contract.quantity),
          })}
          value={loadedQuantity / contract.quantity}
        />
        <Stack gap="xs">
          <KeyValueRow bare label={t('deliveries.account.goods')} value={asMoney(goodsValue)} />
          {deductions > 0 && (
            <KeyValueRow bare label={t('deliveries.account.deductions')} value={asTakenOff(deductions)} />
          )}
          {difference !== 0 && (
            <KeyValueRow bare label={t('deliveries.account.difference')} value={asTakenOff(difference)} />
          )}
          <Divider />
          <KeyValueRow
            bare
            bold
            label={t(payable < 0 ? 'deliveries.account.sellerPays' : 'deliveries.account.buyerPays')}
            value={asMoney(absPaise(payable))}
          />
        </Stack>
      </Stack>
    </Card>
  );
}
