import type { Thread } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { useFormState } from 'react-hook-form';

import { MAX_NOTE_LENGTH } from '@tarazu/domain/input';
import { messageFormSchema } from '@tarazu/domain/trades';
import { useT } from '#i18n';
import { IconButton, Input, Notice, useField, useForm, useLeaveGuard } from '#ui';
import { useSendEntry } from './useSendEntry';

export function Composer({ thread }: { thread: Thread }): ReactElement {
  const t = useT();
  const sendEntry = useSendEntry({ id: thread.tradeId }, thread.offers);
  const form = useForm({
    schema: messageFormSchema,
    defaultValues: { message: '' },
    async onSubmit({ message }): Promise<void> {
      await sendEntry({ negotiationId: thread.id, message });
      // On a slow network the next message is already being typed behind this one.
      form.setValue('message', form.getValues('message').replace(message, '').trimStart(), { shouldDirty: true });
    },
  });
  const { value = '', onChange, error } = useField(form, 'message');
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const failure = errors.root?.message ?? (value && error);
  const isEmpty = value.trim() === '';
  useLeaveGuard(form);

  return (
    <>
      {!!failure && <Notice kind="error" message={failure} />}
      <Input
        label={t('trades.thread.message')}
        placeholder={t('trades.thread.write')}
        value={value}
        maxLength={MAX_NOTE_LENGTH}
        enterKeyHint="send"
        blurOnSubmit={false}
        onChangeText={onChange}
        onSubmitEditing={() => !isEmpty && form.submit()}
        trailing={
          <IconButton
            icon="send"
            tone="accent"
            label={t('trades.thread.send')}
            disabled={isEmpty || isSubmitting}
            onPress={form.submit}
          />
        }
      />
    </>
  );
}
