import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Form } from './useForm';

import { useFormState } from 'react-hook-form';

import { Sheet } from '../sheets/Sheet';
import { SubmitButton } from './SubmitButton';
import { confirmDiscard } from './useLeaveGuard';

interface FormSheetProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  title: string;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet. A stray tap outside it asks before what was typed is lost. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onClose,
  ...sheet
}: FormSheetProps<Values, Output>): ReactElement {
  const { dirtyFields } = useFormState({ control: form.control });
  const close = async (): Promise<void> => {
    // A submit that opens another screen closes the sheet too.
    if (form.live.isSubmitting || Object.keys(dirtyFields).length === 0 || (await confirmDiscard())) onClose();
  };
  return <Sheet {...sheet} onClose={close} footer={<SubmitButton form={form} label={submitLabel} />} />;
}
