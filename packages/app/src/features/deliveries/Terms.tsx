import type { Day } from '@tarazu/domain/days';
import type { FulfilmentTerms } from '@tarazu/domain/deliveries';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import type { Form } from '#ui';

import { useState } from 'react';

import { FINAL_WEIGHTS } from '@tarazu/domain/deliveries';
import { useT, useWords } from '#i18n';
import { Button, ChoiceField, DateField, KeyValueRow, NumberField, Row, Stack, Text } from '#ui';
import { termFacts } from './words';

interface TermsFormProps<Values extends FulfilmentTerms, Output> {
  /** Any form whose schema includes `fulfilmentTermsSchema`. */
  form: Form<Values, Output>;
}

const FURTHER_TERMS = ['deliverBy', 'tolerancePct', 'creditDays', 'cashDiscountPct'] as const;

/** The compiler cannot see that a key of the terms is a path of every form that holds them. */
const fieldOf = <Values extends FulfilmentTerms, Output>(
  form: Form<Values, Output>,
  name: keyof FulfilmentTerms,
): TermsFormProps<Values, Output> & { name: Path<Values> } => ({ form, name: name as Path<Values> });

export function QualityBasisFields<Values extends FulfilmentTerms, Output>({
  form,
}: TermsFormProps<Values, Output>): ReactElement {
  const t = useT();
  return (
    <Stack gap="xs">
      <Row align="flex-start" gap="md">
        <NumberField {...fieldOf(form, 'moisturePct')} label={t('deliveries.claims.moisture')} suffix="%" grow />
        <NumberField
          {...fieldOf(form, 'foreignMatterPct')}
          label={t('deliveries.claims.foreignMatter')}
          suffix="%"
          grow
        />
      </Row>
      <Text variant="caption">{t('deliveries.terms.basisHint')}</Text>
    </Stack>
  );
}

/** One button until a term is stated, since most deals need none. Start the form with a `finalWeight`. */
export function FulfilmentTermsFields<Values extends FulfilmentTerms, Output>({
  form,
  earliest,
}: TermsFormProps<Values, Output> & { earliest?: Day }): ReactElement {
  const t = useT();
  const [isAskedFor, setAskedFor] = useState(false);
  const terms = form.getValues();
  const isStated = terms.finalWeight === 'loaded' || FURTHER_TERMS.some((name) => terms[name] != null);
  if (isStated && !isAskedFor) setAskedFor(true);

  if (!isAskedFor) {
    return (
      <Button
        compact
        variant="secondary"
        icon="plus"
        label={t('deliveries.terms.add')}
        onPress={() => setAskedFor(true)}
      />
    );
  }
  return (
    <>
      <DateField {...fieldOf(form, 'deliverBy')} label={t('deliveries.terms.deliverBy')} min={earliest} optional />
      <ChoiceField
        {...fieldOf(form, 'finalWeight')}
        label={t('deliveries.terms.finalWeight')}
        options={FINAL_WEIGHTS.map((value) => ({ value, label: t(`deliveries.terms.weights.${value}`) }))}
      />
      <NumberField
        {...fieldOf(form, 'tolerancePct')}
        label={t('deliveries.terms.tolerance')}
        hint={t('deliveries.terms.toleranceHint')}
        suffix="%"
        optional
      />
      <Row align="flex-start" gap="md">
        <NumberField
          {...fieldOf(form, 'creditDays')}
          label={t('deliveries.terms.credit')}
          suffix={t('deliveries.terms.days')}
          inputMode="numeric"
          grow
        />
        <NumberField
          {...fieldOf(form, 'cashDiscountPct')}
          label={t('deliveries.claims.cashDiscount')}
          suffix="%"
          grow
        />
      </Row>
    </>
  );
}

/** A row for each of the terms of `FulfilmentTermsFields` that was stated. */
export function FulfilmentTermsRows({ terms, bare }: { terms: FulfilmentTerms; bare?: boolean }): ReactElement {
  return (
    <>
      {termFacts(useWords(), terms).map(([label, value]) => (
        <KeyValueRow key={label} bare={bare} label={label} value={value} />
      ))}
    </>
  );
}
