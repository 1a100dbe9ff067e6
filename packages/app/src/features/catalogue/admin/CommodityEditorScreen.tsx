import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { StoredCommodity } from '#queries/catalogue';

import { COMMODITY_CATEGORIES, commodityInputSchema } from '@tarazu/domain/catalogue';
import { PRICE_UNITS } from '@tarazu/domain/units';
import { perform } from '#api';
import { useT } from '#i18n';
import { saveCommodity, useCommodityToEdit } from '#queries/catalogue';
import { ChoiceField, ScreenFor, useForm } from '#ui';
import { EditorScreen, leaveSaved } from './EditorScreen';

function CommodityForm({ stored, name = '' }: { stored?: StoredCommodity; name?: string }): ReactElement {
  const t = useT();
  const form = useForm({
    schema: commodityInputSchema,
    defaultValues: stored
      ? { ...stored, nameHi: stored.needsHindiName ? '' : stored.nameHi }
      : { name, nameHi: '', otherNames: [], category: 'other', unit: 'quintal' },
    onSubmit: (input) => perform(saveCommodity, { ...input, id: stored?.id }).then(leaveSaved),
  });

  return (
    <EditorScreen list="commodities" form={form} stored={stored}>
      <ChoiceField
        form={form}
        name="category"
        label={t('catalogue.form.category')}
        options={COMMODITY_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
      />
      <ChoiceField
        form={form}
        name="unit"
        layout="segments"
        label={t('catalogue.form.unit')}
        hint={t(stored?.unitLocked ? 'catalogue.form.unitLocked' : 'catalogue.form.unitHint')}
        disabled={stored?.unitLocked}
        options={PRICE_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
      />
    </EditorScreen>
  );
}

export default function CommodityEditorScreen({
  params: { commodityId: id, name },
}: ScreenProps<'CommodityEditor'>): ReactElement {
  const query = useCommodityToEdit(id);
  if (!id) return <CommodityForm name={name} />;
  return <ScreenFor query={query}>{(stored) => <CommodityForm stored={stored} />}</ScreenFor>;
}
