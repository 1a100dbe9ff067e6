import type { UsualRate } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { FormOf } from '#ui';

import { useState } from 'react';
import { compact, pick, sortBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { SAUDA_SIDES, settingUsualRate, usualRateKind, usualRateSchema, voiding } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { CommodityField, useCommodity } from '#features/catalogue';
import { joinFacts, useT, useWords } from '#i18n';
import { Button, ChoiceField, EmptyState, FormSheet, List, PickerField, Text, useAction, useForm } from '#ui';
import { useBooks, useRecord } from '../hooks';
import { RateFields } from '../shared/GoodsFields';
import { BookLine } from '../shared/Lines';
import { OnceFetched } from '../shared/SyncStatus';
import { listParties, partyOf, residentsOf } from '../store/reading';
import { usualRateInWords } from './views';

const SIDES = ['both', ...SAUDA_SIDES] as const;
const formSchema = usualRateSchema.extend({ side: z.enum(SIDES) });

function RateSheet({ rate, onClose }: { rate?: UsualRate; onClose: () => void }): ReactElement {
  const t = useT();
  const record = useRecord();
  const { overview } = useBooks();
  const form: FormOf<typeof formSchema> = useForm({
    schema: formSchema,
    defaultValues: {
      brokerage: { basis: 'per_quintal' },
      ...(rate && usualRateSchema.encode(rate)),
      side: rate?.side ?? 'both',
    },
    async onSubmit({ side, ...fields }) {
      const step = settingUsualRate(residentsOf(overview, usualRateKind), {
        ...fields,
        side: side === 'both' ? null : side,
        commodity: listed ? pick(listed, ['name', 'nameHi']) : fields.commodity,
      });
      await record(compact([rate && rate.id !== step.id && voiding(usualRateKind, rate), step]));
      onClose();
    },
  });
  const listed = useCommodity(useWatch({ control: form.control, name: 'commodityId' }) ?? undefined);
  const remove = useAction({ run: (held: UsualRate) => record(voiding(usualRateKind, held)), onSuccess: onClose });
  const parties = sortBy(listParties(overview.parties), ['name']).map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormSheet form={form} title={t('brokerage.rates.title')} submitLabel={t('brokerage.rates.save')} onClose={onClose}>
      <RateFields
        form={form}
        name="brokerage"
        rateLabel={t('books.brokerage.title')}
        basisLabel={t('books.lot.basis')}
      />
      <Text variant="caption">{t('brokerage.rates.blankForAll')}</Text>
      <PickerField
        form={form}
        name="partyId"
        label={t('books.parties.title')}
        placeholder={t('brokerage.rates.everyParty')}
        searchLabel={t('books.parties.search')}
        options={parties}
        optional
      />
      <CommodityField form={form} name="commodityId" optional />
      <ChoiceField
        form={form}
        name="side"
        label={t('brokerage.rates.side')}
        options={SIDES.map((value) => ({ value, label: t(`brokerage.rates.sides.${value}`) }))}
      />
      {rate && (
        <Button
          compact
          variant="plain"
          icon="trash-2"
          label={t('brokerage.rates.remove')}
          onPress={() => remove.mutate(rate)}
        />
      )}
    </FormSheet>
  );
}

export function AddRateButton(): ReactElement {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button icon="plus" label={t('brokerage.rates.add')} onPress={() => setOpen(true)} />
      {isOpen && <RateSheet onClose={() => setOpen(false)} />}
    </>
  );
}

export function UsualRates(): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const { overview, role } = useBooks();
  const [edited, setEdited] = useState<UsualRate>();
  const rates = residentsOf(overview, usualRateKind)
    .filter(({ voided }) => !voided)
    .map((rate) => ({
      rate,
      party: partyOf(overview.parties, rate.partyId)?.name ?? '',
      commodity: rate.commodity ? localName(rate.commodity, language) : '',
    }));

  return (
    <>
      <List
        items={sortBy(rates, ['party', 'commodity'])}
        keyOf={({ rate }) => rate.id}
        empty={
          <OnceFetched>
            <EmptyState
              icon="percent"
              title={t('brokerage.rates.emptyTitle')}
              message={t('brokerage.rates.emptyMessage')}
            />
          </OnceFetched>
        }
        renderItem={({ rate, party, commodity }) => (
          <BookLine
            title={party || t('brokerage.rates.everyParty')}
            detail={joinFacts(
              commodity || t('brokerage.rates.everyCommodity'),
              rate.side && t(`brokerage.rates.sides.${rate.side}`),
            )}
            amount={usualRateInWords(words, rate.brokerage)}
            pending={rate.pending}
            onPress={role === 'reader' ? undefined : () => setEdited(rate)}
          />
        )}
      />
      {edited && <RateSheet rate={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
