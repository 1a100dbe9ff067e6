import type { Sauda, SaudaFields, SaudaSide } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { FormOf } from '#ui';
import type { FormStart } from '../store/queue';

import { useState } from 'react';
import { compact, pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import {
  paperNumber,
  SAUDA_SIDES,
  saudaFieldsSchema,
  saudaKind,
  settingUsualRate,
  usualRateKind,
} from '@tarazu/domain/books';
import { ZERO_RUPEES } from '@tarazu/domain/money';
import { tradeUnit, UNITS, unitsConvert } from '@tarazu/domain/units';
import { CommodityField, useCommodity } from '#features/catalogue';
import { FulfilmentTermsFields, QualityBasisFields } from '#features/deliveries';
import { useWords } from '#i18n';
import { router, today } from '#state';
import {
  Checkbox,
  DateField,
  NumberField,
  Screen,
  SubmitButton,
  Text,
  TextField,
  toast,
  useForm,
  useLeaveGuard,
} from '#ui';
import { usualRateInWords } from '../brokerage/views';
import { useBooks, useFormStart, useRecord } from '../hooks';
import { partyIdFor, PartyNameField } from '../parties/PartyNameField';
import { Found } from '../shared/Found';
import { GoodsFields, RateFields } from '../shared/GoodsFields';
import { saving } from '../store/queue';
import { partyOf, residentsOf } from '../store/reading';
import { BLANK_RATE, useUsualRate } from './useUsualRate';

const startSchema = z.object(saudaFieldsSchema.shape).partial();

function SaudaForm(props: FormStart<SaudaFields, Sauda>): ReactElement {
  const words = useWords();
  const { t } = words;
  const record = useRecord();
  const { overview } = useBooks();
  const { parties } = overview;
  // An edit names the version that the form was filled from, whatever arrives while it is open.
  const [{ record: sauda, fields, refused }] = useState(props);
  const [keepsRates, setKeepsRates] = useState(false);
  const given = startSchema.encode(fields);

  const form: FormOf<typeof saudaFieldsSchema> = useForm({
    schema: saudaFieldsSchema,
    defaultValues: {
      date: today(),
      unit: 'quintal',
      finalWeight: 'received',
      ...given,
      sellerName: partyOf(parties, given.sellerId)?.name ?? given.sellerName,
      buyerName: partyOf(parties, given.buyerId)?.name ?? given.buyerName,
      sellerBrokerage: given.sellerBrokerage ?? { ...BLANK_RATE, rate: sauda && ZERO_RUPEES },
      buyerBrokerage: given.buyerBrokerage ?? { ...BLANK_RATE, rate: sauda && ZERO_RUPEES },
    },
    async onSubmit(values) {
      const idOf = (side: SaudaSide): string =>
        partyIdFor(parties, `${side}Name`, values[`${side}Id`], values[`${side}Name`] ?? '');
      const names = listed ?? (values.commodityId === sauda?.commodityId ? sauda.commodity : undefined);
      const commodity = names && pick(names, ['name', 'nameHi']);
      const ids = { sellerId: idOf('seller'), buyerId: idOf('buyer') };
      const step = saving(saudaKind, { record: sauda, refused }, { ...values, ...ids, commodity });
      const rateSteps = (keepsRates ? unusualSides : []).map((side) => {
        const [brokerage, partyId] = [values[`${side}Brokerage`], ids[`${side}Id`]];
        const scope = { partyId, side, commodityId: values.commodityId, commodity };
        return brokerage && settingUsualRate(residentsOf(overview, usualRateKind), { ...scope, brokerage });
      });
      const isMade = await record(step, refused);
      // Apart from the sauda, which a clash over a rate must not hold up.
      if (isMade) for (const rateStep of compact(rateSteps)) await record(rateStep).catch(toast.error);
      if (isMade && !sauda) router.replace('Sauda', { saudaId: step.id });
      else router.back();
    },
  });
  useLeaveGuard(form);
  const listed = useCommodity(useWatch({ control: form.control, name: 'commodityId' }));

  const isNew = !sauda && !refused;
  const usual = { seller: useUsualRate(form, 'seller', isNew), buyer: useUsualRate(form, 'buyer', isNew) };
  const unusualSides = SAUDA_SIDES.filter((side) => !usual[side]);
  const filledIn = compact(
    SAUDA_SIDES.map(
      (side) => isNew && usual[side] && `${t(`books.saudas.${side}`)} ${usualRateInWords(words, usual[side])}`,
    ),
  );
  // The rates' own fields are below the fold.
  const footer = (
    <>
      {filledIn.length > 0 && (
        <Text variant="caption">{t('brokerage.rates.filled', { rates: filledIn.join(', ') })}</Text>
      )}
      <SubmitButton form={form} label={t('books.saudas.save')} />
    </>
  );

  return (
    <Screen
      padded
      width="narrow"
      title={sauda && t('books.saudas.edit')}
      subtitle={sauda && t('books.saudas.numbered', { number: paperNumber(sauda) })}
      footer={footer}
    >
      {SAUDA_SIDES.map((side) => (
        <PartyNameField
          key={side}
          form={form}
          name={`${side}Name`}
          idName={`${side}Id`}
          label={t(`books.saudas.${side}`)}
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
      {unusualSides.length > 0 && (
        <Checkbox label={t('brokerage.rates.keep')} value={keepsRates} onChange={setKeepsRates} />
      )}
      <QualityBasisFields form={form} />
      <FulfilmentTermsFields form={form} />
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
  const query = useFormStart(saudaKind, { id: saudaId, changeId });
  return <Found query={query}>{(start) => <SaudaForm {...start} />}</Found>;
}
