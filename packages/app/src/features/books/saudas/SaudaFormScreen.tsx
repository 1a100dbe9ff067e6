import type { Party, Sauda, SaudaFields, SaudaSide } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { FormOf } from '#ui';
import type { QueuedChange } from '../store/changes';

import { useState } from 'react';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { chargeRateSchema, partyNameKey, SAUDA_SIDES, saudaFieldsSchema } from '@tarazu/domain/books';
import { Refusal } from '@tarazu/domain/messages';
import { ZERO_RUPEES } from '@tarazu/domain/money';
import { UNITS, unitsConvert } from '@tarazu/domain/units';
import { CommodityField, useCommodity } from '#features/catalogue';
import { useWords } from '#i18n';
import { router, today } from '#state';
import { DateField, Notice, NumberField, Screen, SubmitButton, TextField, useForm, useLeaveGuard } from '#ui';
import { useBooks, useBooksQuery, useRecord, useRefusedChange } from '../hooks';
import { partyIdFor, PartyNameField } from '../parties/PartyNameField';
import { Found } from '../shared/Found';
import { GoodsFields, RateFields } from '../shared/GoodsFields';
import { findSauda, partyOf, readSaudaEntries, readSaudas } from '../store/reading';

const SAUDAS_TO_LEARN_FROM = 200;

const startSchema = z.object(saudaFieldsSchema.shape).partial();

interface SaudaStart {
  /** The sauda to edit. */
  sauda?: Sauda;
  fields: Partial<SaudaFields>;
  refused?: QueuedChange;
  hasReceivedBrokerage?: boolean;
  /** Newest first. They tell what each party usually pays. */
  recent?: Sauda[];
}

function SaudaForm(props: SaudaStart): ReactElement {
  const { t } = useWords();
  const record = useRecord();
  const { parties, lastSaudaNumber } = useBooks().overview;
  // An edit names the version that the form was filled from, whatever arrives while it is open.
  const [{ sauda, fields, refused, hasReceivedBrokerage, recent = [] }] = useState(props);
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
      const [sellerId, buyerId] = [idOf('seller'), idOf('buyer')];
      const isOneNewName =
        !parties[buyerId] && partyNameKey(values.sellerName ?? '') === partyNameKey(values.buyerName ?? '');
      if (sellerId === buyerId || isOneNewName)
        throw new Refusal('invalid', 'sauda_same_party', { field: 'buyerName' });

      const names = listed ?? (values.commodityId === sauda?.commodityId && sauda.commodity);
      if (!names) throw new Refusal('invalid', 'sauda_commodity_unknown', { field: 'commodityId' });
      const written = { fields: { ...values, sellerId, buyerId }, commodity: pick(names, ['name', 'nameHi']) };
      if (sauda) {
        await record({ kind: 'editSauda', base: sauda, ...written }, refused);
        router.back();
      } else {
        router.replace('Sauda', {
          saudaId: await record({ kind: 'addSauda', number: lastSaudaNumber + 1, ...written }, refused),
        });
      }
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
      subtitle={t('books.saudas.numbered', { number: sauda?.number ?? lastSaudaNumber + 1 })}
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
        onPick={(commodity) => commodity && form.setValue('unit', commodity.unit)}
      />
      <GoodsFields form={form} units={UNITS.filter((unit) => !listed || unitsConvert(unit, listed.unit))} />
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
  const refused = useRefusedChange(changeId);
  const query = useBooksQuery(['saudaForm', saudaId, changeId], async (pages): Promise<SaudaStart | null> => {
    const change = refused?.change;
    if (change?.kind === 'addSauda') return { fields: change.fields, refused };
    if (change?.kind === 'editSauda') return { sauda: change.base, fields: change.fields, refused };
    if (changeId) return null;
    if (saudaId) {
      const sauda = await findSauda(pages, saudaId);
      if (!sauda) return null;
      return {
        sauda,
        fields: sauda,
        hasReceivedBrokerage: (await readSaudaEntries(pages, sauda)).some(({ entry }) => entry.receivedOn),
      };
    }
    // A broker's next deal is mostly like the last, but for its parties and figures.
    const recent = (await readSaudas(pages, {}, SAUDAS_TO_LEARN_FROM)).filter(({ voided }) => !voided);
    return {
      recent,
      fields: recent[0] ? pick(recent[0], ['commodityId', 'unit', 'sellerBrokerage', 'buyerBrokerage', 'terms']) : {},
    };
  });
  return <Found query={query}>{(start) => <SaudaForm {...start} />}</Found>;
}
