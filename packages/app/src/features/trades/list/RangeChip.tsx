import type { Range, RangeSchema } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { Words } from '#i18n';

import { useState } from 'react';

import { useT } from '#i18n';
import { FilterChip, NumberField, Row, Sheet, SubmitButton, useForm } from '#ui';

interface RangeChipProps<Figure> {
  label: string;
  /** The unit. */
  suffix: string;
  write: (figure: Figure) => string;
  schema: RangeSchema<Figure>;
  range: Range<Figure>;
  onChange: (range: Range<Figure>) => void;
}

function RangeSheet<Figure extends number>(props: RangeChipProps<Figure> & { onClose: () => void }): ReactElement {
  const { label, suffix, schema, range, onChange, onClose } = props;
  const t = useT();
  const form = useForm<Range<number>, Range<Figure>>({
    schema,
    defaultValues: range,
    onSubmit(chosen) {
      onChange(chosen);
      onClose();
    },
  });
  return (
    <Sheet title={label} onClose={onClose} footer={<SubmitButton form={form} label={t('common.apply')} />}>
      <Row align="flex-start" gap="md">
        <NumberField form={form} name="min" label={t('trades.list.atLeast')} suffix={suffix} grow />
        <NumberField
          form={form}
          name="max"
          label={t('trades.list.atMost')}
          suffix={suffix}
          grow
          onSubmitEditing={form.submit}
        />
      </Row>
    </Sheet>
  );
}

export function describeRange<Figure>(
  t: Words['t'],
  { min, max }: Range<Figure>,
  write: (figure: Figure) => string,
  suffix: string,
): string | undefined {
  if (max === undefined) {
    return min === undefined ? undefined : t('trades.list.from', { figure: `${write(min)} ${suffix}` });
  }
  const figure = `${write(max)} ${suffix}`;
  return min === undefined ? t('trades.list.upTo', { figure }) : `${write(min)} – ${figure}`;
}

export function RangeChip<Figure extends number>(props: RangeChipProps<Figure>): ReactElement {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  const { label, suffix, write, range, onChange } = props;

  return (
    <>
      <FilterChip
        label={label}
        value={describeRange(t, range, write, suffix)}
        onPress={() => setOpen(true)}
        onClear={() => onChange({})}
      />
      {isOpen && <RangeSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
