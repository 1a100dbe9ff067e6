import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useState } from 'react';

import { TruckForm } from '#features/deliveries';
import { useT } from '#i18n';
import { newId } from '#platform/ids';
import { recordTruck } from '#queries/dealRecords';
import { router } from '#state';
import { isUnderWayForReader } from './Answers';
import { DealScreen } from './DealScreen';

export default function NewTruckScreen({ params: { tradeId } }: ScreenProps<'NewTruck'>): ReactElement {
  const t = useT();
  const [truckId] = useState(newId);
  return (
    <DealScreen tradeId={tradeId} unavailable={t('deals.trucks.closed')}>
      {(trade, { contract, trucks }) =>
        isUnderWayForReader(trade) && (
          <TruckForm
            contract={contract}
            others={trucks.filter(({ id }) => id !== truckId)}
            submitLabel={t('deals.record.send')}
            onSave={async (truck) => {
              await recordTruck(tradeId, truckId, truck);
              router.replace('Truck', { tradeId, truckId });
            }}
          />
        )
      }
    </DealScreen>
  );
}
