import type { AgentLot, Load } from '@tarazu/domain/books';
import type { Paise } from '@tarazu/domain/money';
import type { ReactElement } from 'react';
import type { Column } from '#ui';
import type { Shown } from '../store/pages';

import { uniq } from 'es-toolkit';

import { awaitsRate, loadOf, paperNumber, soldParts, workLot } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { formatNumber, NO_VALUE } from '@tarazu/domain/format';
import { joinFacts, useWords } from '#i18n';
import { router } from '#state';
import { Badge, Row, Stack, Table, Text } from '#ui';
import { useBooks } from '../hooks';
import { BookLine, PendingBadge } from '../shared/Lines';
import { formatPaise } from '../shared/words';
import { partyOf } from '../store/reading';
import { buyersInWords, loadInWords, partInWords, quantitiesInWords } from './words';

const openLot = ({ id }: AgentLot): void => router.open('Lot', { lotId: id });
const loadIn = ({ sales, unit }: AgentLot): Load => loadOf(sales.map((part) => ({ ...part, unit })));
const orDash = (amount: Paise): string => (amount ? formatPaise(amount) : NO_VALUE);

export function LotLine({ lot }: { lot: Shown<AgentLot> }): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const { overview } = useBooks();
  const [part, another] = lot.sales;
  const goods = part && !another ? partInWords(words, part, lot.unit) : loadInWords(words, loadIn(lot));
  return (
    <BookLine
      title={partyOf(overview.parties, lot.farmerId)?.name}
      aside={localName(lot.commodity, language)}
      detail={joinFacts(goods, buyersInWords(overview, lot.sales))}
      amount={orDash(workLot(lot).farmer.value)}
      footnote={paperNumber(lot)}
      badge={awaitsRate(lot) && <Badge hue="warning" label={t('lots.noRate')} />}
      pending={lot.pending}
      voided={lot.voided}
      onPress={() => openLot(lot)}
    />
  );
}

/** The register as a wide screen shows it. */
export function LotTable({ lots }: { lots: Shown<AgentLot>[] }): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const { overview } = useBooks();
  const columns: Column<Shown<AgentLot>>[] = [
    { title: t('lots.lot'), flex: 1.3, render: (lot) => <Text variant="caption">{paperNumber(lot)}</Text> },
    {
      title: t('lots.farmer'),
      flex: 2.4,
      render: ({ farmerId, commodity }) => (
        <Stack grow gap="none">
          <Text>{partyOf(overview.parties, farmerId)?.name}</Text>
          <Text variant="caption">{localName(commodity, language)}</Text>
        </Stack>
      ),
    },
    {
      title: t('lots.buyer'),
      flex: 2,
      render: (lot) => (
        <Row grow wrap gap="xs">
          <Text>{buyersInWords(overview, lot.sales)}</Text>
          {awaitsRate(lot) && <Badge hue="warning" label={t('lots.noRate')} />}
          {lot.pending && <PendingBadge />}
        </Row>
      ),
    },
    { title: t('books.lot.bags'), flex: 0.6, align: 'right', render: (lot) => formatNumber(loadIn(lot).bags) },
    { title: t('lots.weight'), flex: 1.3, align: 'right', render: (lot) => quantitiesInWords(words, loadIn(lot)) },
    {
      title: t('books.lot.rate'),
      flex: 1.2,
      align: 'right',
      render: (lot) => uniq(soldParts(lot).map(({ pricePerUnit }) => formatPaise(pricePerUnit))).join('\n') || NO_VALUE,
    },
    {
      title: t('books.lot.value'),
      flex: 1.8,
      align: 'right',
      render: (lot) =>
        lot.voided ? <Badge label={t('books.status.voided')} /> : <Text bold>{orDash(workLot(lot).farmer.value)}</Text>,
    },
  ];
  return <Table label={t('lots.title')} columns={columns} items={lots} keyOf={({ id }) => id} onPressItem={openLot} />;
}
