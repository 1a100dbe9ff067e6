import type { BillRun, BrokerageBillFields, Unbilled } from '@tarazu/domain/books';
import type { DayRange } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { FormOf } from '#ui';

import { useState } from 'react';
import { chunk, compact, sortBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';

import {
  adding,
  BILLED_WEIGHTS,
  billSums,
  billTermsSchema,
  brokerageBillKind,
  draftBills,
  readUnbilled,
} from '@tarazu/domain/books';
import { sumPaise } from '@tarazu/domain/money';
import { joinFacts, useT } from '#i18n';
import { newId } from '#platform/ids';
import { router, today } from '#state';
import {
  ChoiceField,
  DateField,
  EmptyState,
  List,
  Notice,
  NumberField,
  PeriodChip,
  ProgressBar,
  Row,
  Screen,
  Stack,
  SubmitButton,
  SwitchRow,
  toast,
  useAction,
  useForm,
} from '#ui';
import { useBooks, useBooksQuery, useRecordEach } from '../hooks';
import { Found } from '../shared/Found';
import { ListTools } from '../shared/Lines';
import { SyncNotices } from '../shared/SyncStatus';
import { formatPaise } from '../shared/words';
import { OVERVIEW } from '../store/pages';
import { findRecord, partyOf, readByDate } from '../store/reading';
import { readerOf } from '../store/shelf';
import { SendBillsButton } from './Bills';
import { BillRow } from './Lines';
import { withAccounts } from './reading';

const BILLS_PER_WRITE = 40;

interface BillingProps {
  unbilled: Unbilled;
  /** The latest bill, whose weight and tax are offered again. */
  last: BillRun | undefined;
  onMake: (bills: BrokerageBillFields[]) => void;
}

function Billing({ unbilled, last, onMake }: BillingProps): ReactElement {
  const t = useT();
  const { parties, accounts } = useBooks().overview;
  const [range, setRange] = useState<DayRange>({});
  const [switched, setSwitched] = useState<Record<string, boolean>>({});

  const form: FormOf<typeof billTermsSchema> = useForm({
    schema: billTermsSchema,
    defaultValues: { date: today(), weight: last?.weight ?? 'agreed', taxPct: last?.taxPct },
    onSubmit: () => onMake(chosen),
  });
  const { date = today(), weight = 'agreed', taxPct: typedTax } = useWatch({ control: form.control });
  const taxPct = billTermsSchema.shape.taxPct.safeParse(typedTax).data;
  const { bills, heldBack } = draftBills(unbilled, { ...range, date, weight, taxPct });

  const nameOf = ({ partyId }: BrokerageBillFields): string => partyOf(parties, partyId)?.name ?? '';
  const owes = ({ partyId }: BrokerageBillFields): boolean => (accounts[partyId]?.brokerage.due ?? 0) > 0;
  const isChosen = (bill: BrokerageBillFields): boolean => switched[bill.partyId] ?? owes(bill);
  const listed = sortBy(bills, [nameOf]);
  const chosen = listed.filter(isChosen);
  const amount = formatPaise(sumPaise(chosen.map((bill) => billSums(bill).total)));

  const header = (
    <>
      <SyncNotices />
      <Stack padded gap="sm" style={{ paddingBottom: 0 }}>
        <ChoiceField
          form={form}
          name="weight"
          label={t('brokerage.bill.weight')}
          options={BILLED_WEIGHTS.map((value) => ({ value, label: t(`brokerage.bill.weights.${value}`) }))}
        />
        <Row align="flex-start" gap="md">
          <NumberField grow form={form} name="taxPct" label={t('brokerage.bill.taxToAdd')} suffix="%" />
          <DateField grow short form={form} name="date" label={t('brokerage.bill.date')} />
        </Row>
      </Stack>
      <ListTools>
        <PeriodChip range={range} onRangeChange={setRange} />
      </ListTools>
      {heldBack > 0 && (
        <Notice
          inset
          icon="truck"
          message={t('brokerage.bill.heldBack', { count: heldBack })}
          action={{ label: t('brokerage.pending.title'), onPress: () => router.open('PendingSaudas') }}
        />
      )}
    </>
  );
  return (
    <Screen
      scroll={false}
      width="narrow"
      footer={
        chosen.length > 0 && (
          <SubmitButton form={form} label={t('brokerage.bill.confirm', { count: chosen.length, amount })} />
        )
      }
    >
      <List
        items={listed}
        keyOf={({ partyId, lines }) => partyId + lines[0]?.entryId}
        header={header}
        empty={
          <EmptyState
            icon="scroll-text"
            title={t('brokerage.bill.nothingTitle')}
            message={t('brokerage.bill.nothingMessage')}
          />
        }
        renderItem={(bill) => (
          <SwitchRow
            label={nameOf(bill)}
            hint={joinFacts(
              formatPaise(billSums(bill).total),
              t('brokerage.bill.saudas', { count: bill.lines.length }),
              !owes(bill) && t('brokerage.bill.owesNothing'),
            )}
            value={isChosen(bill)}
            onChange={(isOn) => setSwitched({ ...switched, [bill.partyId]: isOn })}
          />
        )}
      />
    </Screen>
  );
}

function BillsToMake({ partyId, onMake }: { partyId?: string } & Pick<BillingProps, 'onMake'>): ReactElement {
  const query = useBooksQuery(['unbilled', partyId], async (pages) => {
    const payers = Object.entries((await pages.read(OVERVIEW)).accounts).flatMap(([id, { brokerage }]) =>
      brokerage.due || brokerage.received ? id : [],
    );
    const [last] = await readByDate(pages, brokerageBillKind, {}, 1);
    return { last, unbilled: await readUnbilled(readerOf(pages), partyId ? [partyId] : payers) };
  });
  return <Found query={query}>{(found) => <Billing {...found} onMake={onMake} />}</Found>;
}

function MadeBills({ ids }: { ids: string[] }): ReactElement {
  const t = useT();
  const query = useBooksQuery(['madeBills', ids], async (pages) =>
    withAccounts(pages, compact(await Promise.all(ids.map((id) => findRecord(pages, brokerageBillKind, id))))),
  );
  return (
    <Found query={query}>
      {(bills) => (
        <Screen
          title={t('brokerage.bill.made', { count: bills.length })}
          scroll={false}
          width="narrow"
          footer={<SendBillsButton variant="primary" bills={bills} />}
        >
          <SyncNotices />
          <List items={bills} keyOf={({ bill }) => bill.id} renderItem={(bill) => <BillRow {...bill} named />} />
        </Screen>
      )}
    </Found>
  );
}

export default function BillingScreen({ params: { partyId } }: ScreenProps<'BrokerageBilling'>): ReactElement {
  const t = useT();
  const recordEach = useRecordEach();
  const [progress, setProgress] = useState(0);
  const making = useAction({
    async run(bills: BrokerageBillFields[]) {
      const steps = bills.map((bill) => adding(brokerageBillKind, newId(), bill));
      setProgress(0);
      async function make(some: typeof steps): Promise<void> {
        for (const refusal of await recordEach(some).catch((error: unknown) => [error])) toast.error(refusal);
        setProgress((share) => share + some.length / steps.length);
      }
      // A change each, so that one which another device has already billed does not take the others with it.
      // They are asked for together, or a sync would come between every two.
      await Promise.all(chunk(steps, BILLS_PER_WRITE).map(make));
      return steps.map(({ id }) => id);
    },
  });

  if (making.data) return <MadeBills ids={making.data} />;
  if (!making.isPending) return <BillsToMake partyId={partyId} onMake={making.mutate} />;
  return (
    <Screen padded width="narrow">
      <ProgressBar label={t('brokerage.bill.makeAll')} value={progress} />
    </Screen>
  );
}
