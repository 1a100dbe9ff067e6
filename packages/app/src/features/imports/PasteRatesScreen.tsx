import type { ReactElement } from 'react';

import { rateMessageSchema } from '@tarazu/domain/imports';
import { useT } from '#i18n';
import { pasteRateMessage } from '#queries/imports';
import { router } from '#state';
import { Screen, SubmitButton, Text, TextField, useForm, useLeaveGuard } from '#ui';

/** It stays under the preview, so that a rejected line can be mended by going back. */
export default function PasteRatesScreen(): ReactElement {
  const t = useT();
  const form = useForm({
    schema: rateMessageSchema,
    defaultValues: { text: '' },
    onSubmit: async (message) => router.open('Import', { importId: await pasteRateMessage(message) }),
  });
  useLeaveGuard(form);

  return (
    <Screen padded footer={<SubmitButton form={form} label={t('imports.paste.read')} />}>
      <Text tone="muted">{t('imports.paste.intro')}</Text>
      <TextField
        form={form}
        name="text"
        multiline
        numberOfLines={10}
        autoCorrect={false}
        label={t('imports.paste.label')}
        placeholder={t('imports.paste.example')}
        hint={t('imports.paste.hint')}
      />
    </Screen>
  );
}
