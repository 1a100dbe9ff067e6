import type { LotCharge, SavedLotCharges, Step } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { FormOf } from '#ui';
import type { CommonCharge } from '../shared/ChargeEditor';

import { compact } from 'es-toolkit';
import * as z from 'zod';

import { derivedId, LOT_SIDES, lotChargeListField, lotChargesKind, voiding } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { useWords } from '#i18n';
import { ChoiceField, FormSheet, useForm } from '#ui';
import { useBooks, useRecord } from '../hooks';
import { ChargeEditor, useWhoseChoice } from '../shared/ChargeEditor';
import { saving } from '../store/queue';
import { savedChargesOf } from './reading';

const formSchema = z.object({ charges: lotChargeListField, scope: z.enum(['lot', 'crop', 'all']) });

function sidesOf(common?: CommonCharge): Pick<LotCharge, 'borneBy' | 'isIncome'> {
  return {
    borneBy: common === 'commission' || common === 'mandiFee' ? 'buyer' : 'farmer',
    isIncome: common === 'commission',
  };
}

interface ChargesSheetProps extends SavedLotCharges {
  /** A correction is not taken for a change of the usual charges. */
  isCorrection: boolean;
  onDone: (charges: LotCharge[]) => void;
  onClose: () => void;
}

export function ChargesSheet({
  commodityId,
  commodity,
  isCorrection,
  onDone,
  onClose,
  ...given
}: ChargesSheetProps): ReactElement {
  const { t, language } = useWords();
  const record = useRecord();
  const { overview } = useBooks();
  const ofCrop = commodityId ? savedChargesOf(overview, commodityId) : undefined;

  const remembering = (saved: SavedLotCharges): Step => {
    const held = saved.commodityId ? ofCrop : savedChargesOf(overview);
    return saving(lotChargesKind, { record: held }, saved, derivedId(lotChargesKind.name, saved.commodityId ?? ''));
  };
  const usualScope = ofCrop ? 'crop' : 'all';
  const form: FormOf<typeof formSchema> = useForm({
    schema: formSchema,
    defaultValues: formSchema.encode({ charges: given.charges, scope: isCorrection ? 'lot' : usualScope }),
    async onSubmit({ charges, scope }) {
      if (scope === 'crop') await record(remembering({ commodityId, commodity, charges }));
      if (scope === 'all') await record(compact([remembering({ charges }), ofCrop && voiding(lotChargesKind, ofCrop)]));
      onDone(charges);
      onClose();
    },
  });

  const choices = [
    {
      name: 'borneBy',
      label: t('lots.charges.borneBy'),
      options: LOT_SIDES.map((value) => ({ value, label: t(`lots.charges.borne.${value}`) })),
    },
    useWhoseChoice(),
  ];
  const scopes = compact([
    { value: 'lot', label: t('lots.charges.thisLot') },
    commodity && { value: 'crop', label: localName(commodity, language) },
    { value: 'all', label: t('lots.charges.allCrops') },
  ]);

  return (
    <FormSheet form={form} title={t('lots.charges.title')} submitLabel={t('lots.charges.save')} onClose={onClose}>
      <ChoiceField form={form} name="scope" label={t('lots.charges.scope')} options={scopes} />
      <ChargeEditor form={form} choices={choices} startWith={sidesOf} />
    </FormSheet>
  );
}
