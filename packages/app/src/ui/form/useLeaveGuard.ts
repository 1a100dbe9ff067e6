import type { FieldValues } from 'react-hook-form';
import type { Form } from './useForm';

import { useEffect } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { Platform } from 'react-native';

import { translate } from '#i18n';
import { confirm } from '../sheets/confirm';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: translate('unsaved.title'),
    message: translate('unsaved.message'),
    confirmLabel: translate('unsaved.discard'),
    cancelLabel: translate('unsaved.keepEditing'),
    danger: true,
  });
}

/** Asks before the screen closes with unsaved input. Leaving from the form's own `onSubmit` passes. */
export function useLeaveGuard<Values extends FieldValues, Output>(form: Form<Values, Output>): void {
  const navigation = useNavigation();
  const { dirtyFields } = useFormState({ control: form.control });
  const hasChanges = Object.keys(dirtyFields).length > 0;

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return;
    const askFirst = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [hasChanges]);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (form.live.isSubmitting || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
