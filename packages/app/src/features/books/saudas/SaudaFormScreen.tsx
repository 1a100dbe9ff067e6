import type { Party, Sauda, SaudaFields, SaudaSide } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { FormOf } from '#ui';
import type { Pages } from '../store/pages';
import type { FormStart } from '../store/queue';

import { useState } from 'react';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { chargeRateSchema, paperNumber, SAUDA_SIDES, saudaFieldsSchema, saudaKind } from '@tarazu/domain/books';
import { ZERO_RUPEES } from '@tarazu/domain/money';
import { tradeUnit, UNITS, unitsConvert } from '@tarazu/domain/units';
import { CommodityField, useCommodity } from '#features/catalogue';
import { useWords } from '#i18n';
import { router, today } from '#state';
import { DateField, Notice, NumberField, Screen, SubmitButton, TextField, useForm, useLeaveGuard } from '#ui';
import { useBooks, useBooksQuery, useFormStart, useRecord } from '../hooks';
import { partyIdFor, PartyNameField } from '../parties/PartyNameField';
import { Found } from '../shared/Found';
import { GoodsFields, RateFields } from '../shared/GoodsFields';
import { saving } from '../store/queue';
import { partyOf, readSaudaEntries, readSaudas } from '../store/reading';

const SAUDAS_TO_LEARN_FROM = 200;

const startSchema = z.object(saudaFieldsSchema.shape).partial();

/** Newest first. They tell what each party usually pays. */
async function readRecent(pages: Pages): Promise<Sauda[]> {
  return (await readSaudas(pages, {}, SAUDAS_TO_LEARN_FROM)).filter(({ voided }) => !voided);
}

function SaudaForm(props: FormStart<SaudaFields, Sauda>): ReactElement {
  const { t } = useWords();
  const record = useRecord();
  const { parties } = useBooks().overview;
  // An edit names the version that the form was filled from, whatever arrives while it is open.
  const [{ record: sauda, fields, refused }] = useState(props);
  const { data: recent = [] } = useBooksQuery(['recentSaudas', !sauda], async (pages) =>
    sauda ? [] : readRecent(pages),
  );
  const { data: hasReceivedBrokerage } = useBooksQuery(
    ['hasReceived', sauda?.id],
    async (pages) => !!sauda && (await readSaudaEntries(pages, sauda)).some(({ entry }) => entry.receivedOn),
  );
  const given = startSchema.encode(fields);

  const form: FormOf<typeof saudaFieldsSchema> = useForm({
    schema: saudaFieldsSchema,
    defaultValues: {
      date: today(),
      unit: 'quintal',
      ...given,
      sellerName: partyOf(parties, given.sellerId)?.name ?? given.sellerName,
      buyerName: partyOf(parties, given.buyerId)?.name ?? given.buyerName,
      sellerBrokerage: given.sellerBrokerage ?? { basis: 'per_quintal', rate: sauda && ZERO_RUPEES },
      buyerBrokerage: given.buyerBrokerage ?? { basis: 'per_quintal', rate: sauda && ZERO_RUPEES },
    },
    async onSubmit(values) {
      const idOf = (side: SaudaSide): string =>
        partyIdFor(parties, `${side}Name`, values[`${side}Id`], values[`${side}Name`] ?? '');
      const names = listed ?? (values.commodityId === sauda?.commodityId ? sauda.commodity : undefined);
      const step = saving(
        saudaKind,
        { record: sauda, refused },
        {
          ...values,
          sellerId: idOf('seller'),
          buyerId: idOf('buyer'),
          commodity: names && pick(names, ['name', 'nameHi']),
        },
      );
      if ((await record(step, refused)) && !sauda) router.replace('Sauda', { saudaId: step.id });
      else router.back();
    },
  });
  useLeaveGuard(form);
  const listed = useCommodity(useWatch({ control: form.control, name: 'commodityId' }));

  function suggestBrokerage(side: SaudaSide, party: Party): void {
    const usual = recent.find((earlier) => earlier[`${side}Id`] === party.id)?.[`${side}Brokerage`];
    if (usual && !form.getFieldState(`${side}Brokerage`).isDirty)
      form.setValue(`${side}Brokerage`, chargeRateSchema.encode(usual));
  }

  return (
    <Screen
      padded
      width="narrow"
      title={sauda && t('books.saudas.edit')}
      subtitle={sauda && t('books.saudas.numbered', { number: paperNumber(sauda) })}
      footer={<SubmitButton form={form} label={t('books.saudas.save')} />}
    >
      {hasReceivedBrokerage && <Notice kind="warning" message={t('books.saudas.alreadyReceived')} />}
      {SAUDA_SIDES.map((side) => (
        <PartyNameField
          key={side}
          form={form}
          name={`${side}Name`}
          idName={`${side}Id`}
          label={t(`books.saudas.${side}`)}
          onPick={(party) => suggestBrokerage(side, party)}
        />
      ))}
      <CommodityField
        form={form}
        name="commodityId"
        onPick={(commodity) => commodity && form.setValue('unit', tradeUnit(commodity.unit))}
      />
      <GoodsFields form={form} units={UNITS.filter((unit) => !listed || unitsConvert(unit, tradeUnit(listed.unit)))} />
      <NumberField form={form} name="bags" label={t('books.lot.bags')} optional inputMode="numeric" />
      {SAUDA_SIDES.map((side) => (
        <RateFields
          key={side}
          form={form}
          name={`${side}Brokerage`}
          rateLabel={t(`books.saudas.${side}Brokerage`)}
          basisLabel={t(`books.saudas.${side}Basis`)}
          placeholder={t('books.saudas.zeroIfNone')}
        />
      ))}
      <TextField
        form={form}
        name="terms"
        label={t('books.saudas.terms')}
        placeholder={t('books.saudas.termsExample')}
        optional
        multiline
      />
      <DateField form={form} name="date" label={t('common.date')} />
    </Screen>
  );
}

export default function SaudaFormScreen({ params: { saudaId, changeId } }: ScreenProps<'SaudaForm'>): ReactElement {
  const query = useFormStart(saudaKind, { id: saudaId, changeId }, async (pages) => {
    // A broker's next deal is mostly like the last, but for its parties and figures.
    const [last] = await readRecent(pages);
    return last ? pick(last, ['commodityId', 'unit', 'sellerBrokerage', 'buyerBrokerage', 'terms']) : {};
  });
  return <Found query={query}>{(start) => <SaudaForm {...start} />}</Found>;
}
