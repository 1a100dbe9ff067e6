import type { Sauda, SaudaDeliveries, SaudaTruckFields } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { FormStart } from '../store/queue';

import { useState } from 'react';

import { readDeliveries, saudaKind, truckKind } from '@tarazu/domain/books';
import { TruckForm } from '#features/deliveries';
import { useT } from '#i18n';
import { router } from '#state';
import { useBooksQuery, useFormStart, useRecord } from '../hooks';
import { Found } from '../shared/Found';
import { saving } from '../store/queue';
import { findRecord } from '../store/reading';
import { readerOf } from '../store/shelf';

function SaudaTruckForm(props: FormStart<SaudaTruckFields, SaudaTruckFields>): ReactElement {
  const t = useT();
  const record = useRecord();
  const [start] = useState(props);
  const { saudaId = '', date, loadedQuantity } = start.fields;
  const truckId = start.record?.id;
  const query = useBooksQuery(
    ['truckForm', saudaId, truckId],
    async (pages): Promise<({ sauda: Sauda } & SaudaDeliveries) | null> => {
      const sauda = await findRecord(pages, saudaKind, saudaId);
      return sauda ? { sauda, ...(await readDeliveries(readerOf(pages), saudaId, truckId)) } : null;
    },
  );

  return (
    <Found query={query}>
      {({ sauda, trucks, settlements }) => (
        <TruckForm
          contract={sauda}
          truck={date && loadedQuantity ? { ...start.fields, date, loadedQuantity } : undefined}
          others={trucks}
          settlements={settlements}
          submitLabel={t('brokerage.truck.save')}
          onSave={async (truck) => {
            await record(saving(truckKind, start, { ...truck, saudaId }), start.refused);
            router.back();
          }}
        />
      )}
    </Found>
  );
}

export default function TruckFormScreen({ params }: ScreenProps<'SaudaTruckForm'>): ReactElement {
  const query = useFormStart(truckKind, params, async () => ({ saudaId: params.saudaId }));
  return <Found query={query}>{(start) => <SaudaTruckForm {...start} />}</Found>;
}
