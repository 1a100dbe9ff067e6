import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useState } from 'react';

import { useT } from '#i18n';
import { router } from '#state';
import { Button, Screen, Segmented } from '#ui';
import { useBooks } from '../hooks';
import { useSyncStatus } from '../shared/SyncStatus';
import { Bills } from './Bills';
import { Payers } from './Payers';
import { AddRateButton, UsualRates } from './UsualRates';

const VIEWS = ['parties', 'bills', 'rates'] as const;
const LISTS = { parties: Payers, bills: Bills, rates: UsualRates };

export default function BrokerageScreen({ params }: ScreenProps<'Brokerage'>): ReactElement {
  const t = useT();
  const { role } = useBooks();
  const [view, setView] = useState(VIEWS.find((name) => name === params.view) ?? 'parties');
  const Shown = LISTS[view];
  const options = VIEWS.map((value) => ({ value, label: t(`brokerage.views.${value}`) }));
  const makeBills = (
    <Button icon="scroll-text" label={t('brokerage.bill.makeAll')} onPress={() => router.open('BrokerageBilling')} />
  );

  return (
    <Screen
      scroll={false}
      subtitle={useSyncStatus()}
      header={<Segmented inset label={t('books.views.label')} options={options} value={view} onChange={setView} />}
      footer={role !== 'reader' && (view === 'rates' ? <AddRateButton /> : makeBills)}
    >
      <Shown />
    </Screen>
  );
}
