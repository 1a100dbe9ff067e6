import type { DealAccount, DealTruck } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useState } from 'react';

import { TruckForm } from '#features/deliveries';
import { useT } from '#i18n';
import { correctTruck } from '#queries/dealRecords';
import { router } from '#state';
import { Notice } from '#ui';
import { isUnderWayForReader } from './Answers';
import { DealScreen } from './DealScreen';

function Correction({ account, truck }: { account: DealAccount; truck: DealTruck }): ReactElement {
  const t = useT();
  // The revision that the form began with is the one it names, so it cannot overwrite what the other side enters meanwhile.
  const [original] = useState(truck);
  return (
    <TruckForm
      contract={account.contract}
      truck={original}
      others={account.trucks.filter(({ id }) => id !== truck.id)}
      submitLabel={t('deals.record.send')}
      onSave={async (corrected) => {
        await correctTruck(original, corrected);
        router.backTo('Truck', { tradeId: truck.tradeId, truckId: truck.id });
      }}
    >
      {!!original.objection && <Notice kind="error" title={t('deals.record.disputed')} message={original.objection} />}
    </TruckForm>
  );
}

export default function CorrectTruckScreen({ params }: ScreenProps<'CorrectTruck'>): ReactElement {
  const t = useT();
  return (
    <DealScreen tradeId={params.tradeId} unavailable={t('deals.trucks.closed')}>
      {(trade, account) => {
        const truck = account.trucks.find(({ id }) => id === params.truckId);
        return truck && isUnderWayForReader(trade) && <Correction account={account} truck={truck} />;
      }}
    </DealScreen>
  );
}
