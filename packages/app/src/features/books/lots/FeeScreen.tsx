import type { DayRange } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { FeeReport, FeeRow } from './feeReport';

import { useState } from 'react';
import { union, uniqBy } from 'es-toolkit';

import { heldChargeNames } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { monthOf, monthRange } from '@tarazu/domain/days';
import { absPaise, ZERO_PAISE } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { router, today } from '#state';
import {
  Button,
  Chip,
  ChipBar,
  EmptyState,
  IconButton,
  PeriodChip,
  PickerChip,
  QueryView,
  Row,
  Screen,
  Table,
  useShareFile,
} from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { PaperButton } from '../papers/PaperButton';
import { BookLine, TotalsBar } from '../shared/Lines';
import { OnceFetched, useSyncStatus } from '../shared/SyncStatus';
import { formatPaise } from '../shared/words';
import { shareTable } from '../sharing/shareTable';
import { feeColumns, feePaper, feeRows, feeTable } from './feeReport';
import { readFeeSources, stillHeld } from './reading';
import { loadInWords } from './words';

function FeeRows({ report, onPickCrop }: { report: FeeReport; onPickCrop: (id?: string) => void }): ReactElement {
  const words = useWords();
  const { t } = words;
  const held = stillHeld(useBooks().overview).get(report.charge) ?? ZERO_PAISE;
  const { rows, total } = feeRows(words, report);
  const open = report.crop ? undefined : ({ lot }: FeeRow) => onPickCrop(lot?.commodityId ?? undefined);
  return (
    <>
      <TotalsBar
        totals={[
          { label: t('lots.fees.collected'), paise: total.fee, tone: 'strong' },
          {
            label: t(held < 0 ? 'lots.fees.paidAhead' : 'lots.fees.toPay'),
            paise: absPaise(held),
            tone: held < 0 ? 'up' : 'down',
          },
        ]}
      />
      <Table
        label={report.charge}
        columns={feeColumns(words, report).map(({ title, text }, index) => ({
          title,
          render: text,
          align: index > 0 ? 'right' : 'left',
        }))}
        items={rows.length > 1 ? [...rows, total] : rows}
        keyOf={(_, index) => String(index)}
        onPressItem={open}
        renderNarrow={(row) => (
          <BookLine
            title={row.label}
            detail={loadInWords(words, row)}
            amount={formatPaise(row.fee)}
            footnote={t('lots.fees.on', { amount: formatPaise(row.value) })}
            onPress={open && row.lot?.commodityId ? () => open(row) : undefined}
          />
        )}
      />
    </>
  );
}

/** What the lots of a period collected for the mandi, or for anyone else, by crop or by day. */
export default function FeeScreen(): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const { overview, role } = useBooks();
  const [range, setRange] = useState<DayRange>(() => monthRange(monthOf(today())));
  const [commodityId, setCommodityId] = useState<string>();
  const [picked, setPicked] = useState<string>();

  const query = useBooksQuery(['feeSources', range], (pages) => readFeeSources(pages, range));
  const all = query.data ?? [];
  const crops = uniqBy(all, (lot) => lot.commodityId).flatMap(({ commodityId: id, commodity }) =>
    id && commodity ? { id, commodity } : [],
  );
  const crop = crops.find(({ id }) => id === commodityId)?.commodity;
  const names = union(heldChargeNames(all), [...stillHeld(overview).keys()]);
  const charge = names.find((name) => name === picked) ?? names[0];
  const lots = crop ? all.filter((lot) => lot.commodityId === commodityId) : all;
  const report = charge === undefined ? undefined : { charge, range, crop, lots };
  const exporting = useShareFile((shown: FeeReport) => shareTable('mandi-fee', feeTable(words, shown)));

  const header = (
    <>
      <ChipBar>
        <PeriodChip required range={range} onRangeChange={setRange} />
        <PickerChip
          label={t('lots.crop')}
          options={crops.map(({ id, commodity }) => ({ value: id, label: localName(commodity, language) }))}
          value={crop && commodityId}
          onChange={setCommodityId}
        />
      </ChipBar>
      {names.length > 1 && (
        <ChipBar>
          {names.map((name) => (
            <Chip key={name} role="radio" label={name} selected={name === charge} onPress={() => setPicked(name)} />
          ))}
        </ChipBar>
      )}
    </>
  );
  const footer = report && (
    <Row align="stretch">
      {role !== 'reader' && (
        <Button
          grow
          compact
          variant="secondary"
          label={t('lots.remit.add')}
          onPress={() => router.open('RemittanceForm', { charge })}
        />
      )}
      <PaperButton
        grow
        compact
        variant="primary"
        label={t('lots.fees.print')}
        describe={(wording) => feePaper(wording, report, today())}
      />
    </Row>
  );

  return (
    <Screen
      subtitle={useSyncStatus()}
      actions={
        report && (
          <IconButton icon="share-2" label={t('books.share.exportCsv')} onPress={() => exporting.mutate(report)} />
        )
      }
      header={header}
      footer={footer}
    >
      <QueryView query={query}>
        {() => (
          <>
            {report && <FeeRows report={report} onPickCrop={setCommodityId} />}
            {!heldChargeNames(lots).some((name) => name === charge) && (
              <OnceFetched>
                <EmptyState icon="landmark" title={t('lots.fees.emptyTitle')} message={t('lots.fees.emptyMessage')} />
              </OnceFetched>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
