import type { ReactElement } from 'react';
import type { TradeForm } from './values';

import { useWatch } from 'react-hook-form';

import { addDays } from '@tarazu/domain/days';
import { DELIVERY_TERMS, MAX_VALIDITY_DAYS, USUAL_PAYMENT_TERMS } from '@tarazu/domain/trades';
import { DistrictField, StateField } from '#features/catalogue';
import { FulfilmentTermsFields, QualityBasisFields } from '#features/deliveries';
import { useLanguage, useT } from '#i18n';
import { today } from '#state';
import { Chip, ChoiceField, DateField, NumberField, Row, Section, space, Stack, SwitchField, TextField } from '#ui';
import { ClientField } from '../shared/ClientField';

function PaymentTermsField({ form }: { form: TradeForm }): ReactElement {
  const t = useT();
  const language = useLanguage();
  return (
    <Stack gap="xs">
      <TextField form={form} name="paymentTerms" label={t('trades.terms.payment')} />
      <Row wrap style={{ rowGap: 0 }}>
        {USUAL_PAYMENT_TERMS.map(({ [language]: terms }) => (
          <Chip key={terms} label={terms} onPress={() => form.setValue('paymentTerms', terms, { shouldDirty: true })} />
        ))}
      </Row>
    </Stack>
  );
}

function PartsFields({ form }: { form: TradeForm }): ReactElement {
  const t = useT();
  const [side, inParts, unit = 'quintal'] = useWatch({ control: form.control, name: ['side', 'inParts', 'unit'] });
  return (
    <Stack style={{ paddingHorizontal: space.lg }}>
      <SwitchField form={form} name="inParts" label={t(`deals.parts.${side}`)} hint={t('deals.parts.hint')} />
      {inParts && (
        <NumberField
          form={form}
          name="minQuantity"
          label={t('deals.parts.least')}
          suffix={t(`unitsShort.${unit}`)}
          optional
        />
      )}
    </Stack>
  );
}

/** Quality and terms, all of which are optional or have a default. */
export function FurtherFields({ form }: { form: TradeForm }): ReactElement {
  const t = useT();
  const [state, delivery = 'ex_warehouse'] = useWatch({ control: form.control, name: ['state', 'deliveryTerms'] });

  return (
    <>
      <PartsFields form={form} />
      <Section title={t('trades.terms.quality')} hint={t('trades.form.qualityHint')} padded>
        <Row align="flex-start" gap="md">
          <TextField form={form} name="variety" label={t('trades.terms.variety')} grow />
          <TextField form={form} name="grade" label={t('trades.terms.grade')} grow />
        </Row>
        <QualityBasisFields form={form} />
        <TextField
          form={form}
          name="specsNote"
          label={t('trades.terms.specsNote')}
          placeholder={t('trades.form.specsExample')}
          multiline
        />
      </Section>
      <Section title={t('trades.terms.title')} padded>
        <ChoiceField
          form={form}
          name="deliveryTerms"
          label={t('trades.terms.delivery')}
          hint={t(`trades.deliveryHints.${delivery}`)}
          options={DELIVERY_TERMS.map((terms) => ({ value: terms, label: t(`trades.delivery.${terms}`) }))}
        />
        <StateField form={form} name="state" districtName="district" />
        <DistrictField form={form} name="district" state={state} />
        <PaymentTermsField form={form} />
        <DateField
          form={form}
          name="validUntil"
          label={t('trades.terms.validUntil')}
          min={today()}
          max={addDays(today(), MAX_VALIDITY_DAYS)}
        />
        <FulfilmentTermsFields form={form} earliest={today()} />
        <ClientField form={form} name="onBehalfOf" />
      </Section>
    </>
  );
}
