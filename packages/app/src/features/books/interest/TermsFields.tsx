import type { InterestTerms } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import type { Form } from '#ui';

import { INTEREST_PERIODS } from '@tarazu/domain/books';
import { useT } from '#i18n';
import { ChoiceField, NumberField, Row } from '#ui';

export function TermsFields<Values extends { terms: InterestTerms }, Output>({
  form,
}: {
  form: Form<Values, Output>;
}): ReactElement {
  const t = useT();
  const field = (name: keyof InterestTerms): Path<Values> => `terms.${name}` as Path<Values>;
  return (
    <>
      <Row align="flex-start">
        <NumberField grow form={form} name={field('rate')} label={t('interest.rate')} suffix="%" />
        <NumberField
          grow
          form={form}
          name={field('graceDays')}
          label={t('interest.graceDays')}
          placeholder="0"
          inputMode="numeric"
        />
      </Row>
      <ChoiceField
        form={form}
        name={field('per')}
        label={t('interest.per')}
        options={INTEREST_PERIODS.map((value) => ({ value, label: t(`interest.periods.${value}`) }))}
      />
    </>
  );
}
