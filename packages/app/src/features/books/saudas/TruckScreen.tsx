import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { paperNumber, saudaKind, truckKind } from '@tarazu/domain/books';
import { TruckFacts, TruckSum } from '#features/deliveries';
import { joinFacts, useT } from '#i18n';
import { router } from '#state';
import { Notice, Screen, Stack } from '#ui';
import { useBooksQuery } from '../hooks';
import { Found } from '../shared/Found';
import { History } from '../shared/History';
import { RecordActions } from '../shared/RecordActions';
import { findRecord } from '../store/reading';

export default function TruckScreen({ params: { id = '' } }: ScreenProps<'SaudaTruck'>): ReactElement {
  const t = useT();
  const query = useBooksQuery(['truck', id], async (pages) => {
    const truck = await findRecord(pages, truckKind, id);
    const sauda = truck && (await findRecord(pages, saudaKind, truck.saudaId));
    return truck && sauda ? { truck, sauda } : null;
  });
  const edit = (): void => router.open('SaudaTruckForm', { id });

  return (
    <Found query={query}>
      {({ truck, sauda }) => (
        <Screen
          title={truck.vehicle ?? undefined}
          subtitle={joinFacts(
            t('books.saudas.numbered', { number: paperNumber(sauda) }),
            truck.pending && t('books.status.pending'),
          )}
          actions={<RecordActions texts="brokerage.truck" kind={truckKind} record={truck} onEdit={edit} />}
        >
          {truck.voided && <Notice inset kind="warning" icon="ban" message={t('books.entries.isVoid')} />}
          <TruckFacts contract={sauda} truck={truck} />
          <Stack padded>
            <TruckSum contract={sauda} truck={truck} />
          </Stack>
          <History record={truck} />
        </Screen>
      )}
    </Found>
  );
}
