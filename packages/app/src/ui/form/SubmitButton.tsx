import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ButtonProps } from '../controls/Button';
import type { Form } from './useForm';

import { useFormState } from 'react-hook-form';

import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { Stack } from '../layout/Stack';

interface SubmitButtonProps<Values extends FieldValues, Output> extends Omit<ButtonProps, 'onPress'> {
  form: Form<Values, Output>;
}

/** Submits the form. A failure that belongs to no field shows just above it, where the eye already is. */
export function SubmitButton<Values extends FieldValues, Output>({
  form,
  grow,
  busy,
  ...button
}: SubmitButtonProps<Values, Output>): ReactElement {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <Stack gap="sm" grow={grow}>
      {!!errors.root?.message && <Notice kind="error" message={errors.root.message} />}
      <Button {...button} busy={isSubmitting || busy} onPress={() => form.submit()} />
    </Stack>
  );
}
