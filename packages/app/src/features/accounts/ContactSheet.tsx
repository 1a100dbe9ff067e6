import type { ReactElement } from 'react';
import type { Write } from '#api';

import { contactInputSchema } from '@tarazu/domain/accounts';
import { perform } from '#api';
import { useT } from '#i18n';
import { FormSheet, TextField, toast, useForm } from '#ui';

interface ContactSheetProps {
  title: string;
  hint: string;
  submitLabel: string;
  send: Write<string>;
  /** The words of a toast. */
  success: string;
  onSent?: () => void;
  onClose: () => void;
}

/** Asks for someone else's mobile number or e-mail address. */
export function ContactSheet({ hint, send, success, onSent, ...sheet }: ContactSheetProps): ReactElement {
  const t = useT();
  const form = useForm({
    schema: contactInputSchema,
    defaultValues: { contact: '' },
    async onSubmit({ contact }) {
      await perform(send, contact);
      toast.success(success);
      onSent?.();
      sheet.onClose();
    },
  });
  return (
    <FormSheet form={form} {...sheet}>
      <TextField
        form={form}
        name="contact"
        label={t('accounts.contactLabels.both')}
        hint={hint}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
