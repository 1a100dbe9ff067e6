import type { ReactElement } from 'react';

import { contactInputSchema } from '@tarazu/domain/accounts';
import { useT } from '#i18n';
import { FormSheet, TextField, useForm } from '#ui';

interface ContactSheetProps {
  title: string;
  hint: string;
  submitLabel: string;
  /** The sheet closes when this resolves, and shows what it throws. */
  onSubmit: (contact: string) => Promise<void>;
  onClose: () => void;
}

/** Asks for someone else's mobile number or e-mail address. */
export function ContactSheet({ hint, onSubmit, ...sheet }: ContactSheetProps): ReactElement {
  const t = useT();
  const form = useForm({
    schema: contactInputSchema,
    defaultValues: { contact: '' },
    onSubmit: ({ contact }) => onSubmit(contact).then(sheet.onClose),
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
