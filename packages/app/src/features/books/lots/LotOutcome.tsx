import type { ReactElement, ReactNode } from 'react';
import type { LotFormOf } from './formValues';

import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { awaitsRate, lotChargeListField, lotFiguresSchema, lotSettlementSchema, soldParts } from '@tarazu/domain/books';
import { useWords } from '#i18n';
import { Chip, Notice, Row, space, Text } from '#ui';
import { useBooks } from '../hooks';
import { fillIn, withAnyPaths } from '../shared/formPaths';
import { chargeInWords } from '../shared/words';
import { partiesNamed, partyOf } from '../store/reading';
import { ChargesSheet } from './ChargesSheet';
import { LotSums } from './LotSums';
import { SettlementSheet } from './SettlementSheet';

interface LotOutcomeProps {
  form: LotFormOf;
  /** Of the lot that is being corrected. */
  lotId?: string;
  /** The form's own chips. */
  children: ReactNode;
}

/** The lot's charges and settlement, and what it comes to as it is typed. */
export function LotOutcome({ form, lotId, children }: LotOutcomeProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { parties } = useBooks().overview;
  const [sheet, setSheet] = useState<'charges' | 'settlement'>();
  const close = (): void => setSheet(undefined);

  useWatch({ control: form.control });
  const values = form.getValues();
  const charges = lotChargeListField.decode(values.charges);
  const settlement = lotSettlementSchema.decode(values);
  // A correction may leave too little for the advance, and its sheet must still open.
  const goods = lotFiguresSchema.safeParse({ ...values, advance: null, interest: null, paid: null }).data;
  const lot = goods && { ...goods, ...settlement, id: lotId, date: values.date };
  const isSold = !!lot && soldParts(lot).length > 0;
  const [named, namesake] = partiesNamed(parties, values.farmerName ?? '');
  const farmer = partyOf(parties, values.farmerId) ?? (namesake ? undefined : named);

  // An advance and its interest are one farmer's, and do not pass to another.
  const debtorId = useRef(farmer?.id);
  useEffect(() => {
    if (farmer?.id === debtorId.current) return;
    debtorId.current = farmer?.id;
    for (const name of ['advance', 'interest'] as const) if (form.getValues(name)) form.setValue(name, null);
  }, [form, farmer?.id]);

  return (
    <>
      <Row wrap gap="none" style={{ columnGap: space.sm }}>
        <Chip
          icon="percent"
          label={t(charges.length > 0 ? 'lots.charges.title' : 'lots.charges.set')}
          onPress={() => setSheet('charges')}
        />
        <Chip
          icon="hand-coins"
          label={t('lots.settle.title')}
          disabled={!isSold}
          onPress={() => setSheet('settlement')}
        />
        {children}
      </Row>
      {!isSold && charges.length > 0 && (
        <Text variant="caption">{charges.map((charge) => chargeInWords(words, charge)).join(', ')}</Text>
      )}
      {lot && awaitsRate(lot) && <Notice message={t(isSold ? 'lots.form.restWaits' : 'lots.form.rateLater')} />}
      {lot && <LotSums lot={lot} farmerName={values.farmerName} />}
      {sheet === 'charges' && (
        <ChargesSheet
          commodityId={values.commodityId}
          commodity={values.commodity}
          charges={charges}
          isCorrection={!!lotId}
          onDone={(changed) => form.setValue('charges', lotChargeListField.encode(changed), { shouldDirty: !!lotId })}
          onClose={close}
        />
      )}
      {sheet === 'settlement' && lot && (
        <SettlementSheet
          lot={lot}
          farmer={farmer}
          onDone={(changed) =>
            Object.entries(lotSettlementSchema.encode(changed)).forEach((field) => fillIn(withAnyPaths(form), ...field))
          }
          onClose={close}
        />
      )}
    </>
  );
}
