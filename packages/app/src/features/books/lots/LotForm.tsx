import type { LotContent, LotFields } from '@tarazu/domain/books';
import type { Commodity } from '@tarazu/domain/catalogue';
import type { ReactElement, ReactNode } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type { FormStart } from '../store/queue';
import type { LotFormOf, LotValues } from './formValues';

import { useEffect, useRef, useState } from 'react';
import { compact, pick } from 'es-toolkit';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  adding,
  lotChargeListField,
  lotFieldsSchema,
  lotKind,
  MAX_LOT_PARTS,
  splitOffUnsold,
} from '@tarazu/domain/books';
import { tradeUnit, UNITS, unitsConvert } from '@tarazu/domain/units';
import { CommodityField } from '#features/catalogue';
import { useT } from '#i18n';
import { newId } from '#platform/ids';
import { router, today } from '#state';
import {
  Button,
  Chip,
  DateField,
  Row,
  Screen,
  Stack,
  SubmitButton,
  Text,
  TextField,
  useForm,
  useIsWide,
  useLeaveGuard,
} from '#ui';
import { useBooks, useRecord } from '../hooks';
import { PartyNameField } from '../parties/PartyNameField';
import { UnitField } from '../shared/UnitField';
import { GrossChip } from '../shared/WeightFields';
import { saving } from '../store/queue';
import { withPartyIds } from './formValues';
import { LotOutcome } from './LotOutcome';
import { PartFields } from './PartFields';
import { chargesFor } from './reading';

interface LotFormProps extends FormStart<LotFields, LotContent> {
  values: DefaultValues<LotValues>;
  subtitle?: string;
  actions?: ReactNode;
  recentBuyerIds: string[];
  onNext: (saved: LotFields & { id: string }) => void;
  /** Under the form. */
  children?: ReactNode;
}

// Left undefined, a new part would take the values of one that was removed from its place.
const BLANK_PART = Object.fromEntries(lotFieldsSchema.shape.sales.element.keyof().options.map((name) => [name, null]));

export function LotForm({ subtitle, actions, recentBuyerIds, onNext, children, ...start }: LotFormProps): ReactElement {
  const t = useT();
  const isWide = useIsWide();
  const record = useRecord();
  const { overview } = useBooks();
  // An edit names the version that the form was filled from, whatever arrives while it is open.
  const [{ record: lot, refused, fields, values }] = useState(start);
  const [byGross, setByGross] = useState(!!fields.sales?.some(({ grossKg }) => grossKg));
  const [showsMore, setShowsMore] = useState(!!(values.dueDate ?? values.note));
  const isNew = !lot && !refused;
  const isLast = useRef(false);

  const form: LotFormOf = useForm({
    schema: lotFieldsSchema,
    defaultValues: values,
    async onSubmit(typed) {
      const [sold, rest] = splitOffUnsold(withPartyIds(overview, typed));
      const step = saving(lotKind, { record: lot, refused }, sold);
      const others = compact([rest && adding(lotKind, newId(), rest), ...(refused?.change.steps.slice(1) ?? [])]);
      const isMade = await record([step, ...others], refused);
      if (isNew && !isLast.current) onNext({ ...sold, id: step.id });
      else if (isNew && isMade) router.replace('Lot', { lotId: step.id });
      else router.back();
    },
  });
  useLeaveGuard(form);
  const parts = useFieldArray({ control: form.control, name: 'sales' });
  const [unit, date] = useWatch({ control: form.control, name: ['unit', 'date'] });
  const goodsAt = parts.fields.map((_, index) => `sales.${index}.`);
  const focusBags = (index: number): void => form.focus(`sales.${index}.bags`);

  const unpriced = lot?.sales.findIndex(({ pricePerUnit }) => !pricePerUnit) ?? -1;
  useEffect(() => {
    if (unpriced >= 0) form.setFocus(`sales.${unpriced}.pricePerUnit`);
  }, [form, unpriced]);

  function takeCrop(crop: Commodity): void {
    form.setValue('commodity', pick(crop, ['name', 'nameHi']));
    if (!unitsConvert(unit, tradeUnit(crop.unit))) form.setValue('unit', tradeUnit(crop.unit));
    const usual = isNew && chargesFor(overview, crop.id);
    if (usual) form.setValue('charges', lotChargeListField.encode(usual));
  }
  function addPart(): void {
    const { kgPerBag = null, pricePerUnit = null } = form.getValues('sales').at(-1) ?? {};
    parts.append({ ...BLANK_PART, kgPerBag, pricePerUnit } as LotValues['sales'][number], {
      focusName: `sales.${parts.fields.length}.bags`,
    });
  }
  async function saveLast(): Promise<void> {
    isLast.current = true;
    await form.submit();
    isLast.current = false;
  }

  const footer = isNew ? (
    <Row align="flex-end" style={isWide && styles.wideFooter}>
      <Button variant="secondary" label={t('lots.form.save')} onPress={saveLast} />
      <SubmitButton grow form={form} label={t('lots.form.next')} />
    </Row>
  ) : (
    <SubmitButton form={form} label={t('lots.form.save')} style={isWide && styles.wideFooter} />
  );
  const Line = isWide ? Row : Stack;

  return (
    <Screen width="wide" title={lot && t('lots.edit')} subtitle={subtitle} actions={actions} footer={footer}>
      <Stack padded gap={isWide ? 'lg' : 'sm'}>
        <Row align="flex-start" style={styles.head}>
          <CommodityField
            grow
            form={form}
            name="commodityId"
            label={t('lots.crop')}
            onPick={(crop) => crop && takeCrop(crop)}
          />
          <DateField grow short form={form} name="date" label={t('common.date')} max={today()} />
        </Row>
        <Line gap="sm" align="stretch">
          <PartyNameField
            grow={isWide}
            form={form}
            name="farmerName"
            idName="farmerId"
            label={t('lots.farmer')}
            autoFocus={isNew && !!values.commodityId}
            rankOf={({ id }) => (recentBuyerIds.includes(id) ? 1 : 0)}
            onPick={() => focusBags(0)}
            onEnter={() => focusBags(0)}
          />
          <Stack gap="sm" style={isWide && styles.parts}>
            {parts.fields.map(({ id }, index, { length }) => (
              <PartFields
                key={id}
                form={form}
                index={index}
                byGross={byGross}
                recentBuyerIds={recentBuyerIds}
                onRemove={length > 1 ? () => parts.remove(index) : undefined}
                onDone={index + 1 < length ? () => focusBags(index + 1) : form.submit}
              />
            ))}
          </Stack>
        </Line>
        {showsMore && (
          <Line gap="sm" align="stretch">
            <Row grow={isWide} align="flex-start">
              <UnitField form={form} units={UNITS.filter((other) => unitsConvert(other, unit))} goodsAt={goodsAt} />
              <DateField grow short optional form={form} name="dueDate" label={t('lots.form.dueDate')} min={date} />
            </Row>
            <TextField grow={isWide} optional form={form} name="note" label={t('lots.form.note')} />
          </Line>
        )}
        <LotOutcome form={form} lotId={lot?.id}>
          {parts.fields.length < MAX_LOT_PARTS && (
            <Chip icon="user-plus" label={t('lots.form.split')} onPress={addPart} />
          )}
          {unit !== 'litre' && <GrossChip form={form} goodsAt={goodsAt} value={byGross} onChange={setByGross} />}
          {!showsMore && <Chip icon="chevron-down" label={t('lots.form.more')} onPress={() => setShowsMore(true)} />}
        </LotOutcome>
        {isWide && isNew && <Text variant="caption">{t('lots.form.keys')}</Text>}
      </Stack>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { maxWidth: 480 },
  parts: { flex: 3.4 },
  wideFooter: { width: 400, alignSelf: 'flex-end' },
});
