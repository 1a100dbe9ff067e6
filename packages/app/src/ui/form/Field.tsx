import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, Path, PathValue, RefCallBack } from 'react-hook-form';
import type { Form } from './useForm';

import { useCallback, useEffect, useReducer } from 'react';
import { useController } from 'react-hook-form';

import { useT } from '#i18n';
import { useRevealingRef } from '../layout/Scroller';
import { Stack } from '../layout/Stack';
import { Text } from '../Text';

export interface FieldFrameProps {
  label: string;
  /** A line under the control, which an error replaces. */
  hint?: string;
  optional?: boolean;
  /** Shares the width of a `Row`. Give that row `align="flex-start"`. */
  grow?: boolean;
}

export interface FieldProps<Values extends FieldValues, Output> extends FieldFrameProps {
  form: Form<Values, Output>;
  name: Path<Values>;
  disabled?: boolean;
}

interface BoundField<Value> {
  value: Value | undefined;
  error: string | undefined;
  onChange: (value: unknown) => void;
  onBlur: () => void;
  /** Lets the form bring the first wrong field into view. */
  ref: RefCallBack;
}

/** Binds a control to a form. Draw the control inside a `Field`. */
export function useField<Values extends FieldValues, Output, Name extends Path<Values>>(
  form: Form<Values, Output>,
  name: Name,
): BoundField<PathValue<Values, Name>> {
  const { field, fieldState } = useController({ control: form.control, name });
  const { shownFields, controls } = form.live;
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);

  // The controller takes a field emptied to undefined for one at its default, so the value is read from the form.
  const { subscribe } = form;
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => subscribe({ name, formState: { values: true }, callback: () => redraw() }), [subscribe, name]);

  const { ref: register } = field;
  const ref: RefCallBack = useCallback(
    (control) => {
      controls.set(name, control);
      register(control);
    },
    [controls, name, register],
  );

  return {
    value: form.getValues(name),
    error: fieldState.error?.message,
    onChange: field.onChange,
    onBlur: field.onBlur,
    ref: useRevealingRef(ref),
  };
}

export function FieldError({ error }: { error?: string }): ReactElement | null {
  if (!error) return null;
  return (
    <Text variant="caption" tone="down" role="alert" aria-live="polite">
      {error}
    </Text>
  );
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  optional,
  grow,
  error,
  children,
}: FieldFrameProps & { error?: string; children: ReactNode }): ReactElement {
  const t = useT();
  return (
    <Stack gap="xs" grow={grow}>
      <Text variant="label">
        {label}
        {optional && <Text variant="caption"> {t('common.optional')}</Text>}
      </Text>
      {children}
      <FieldError error={error} />
      {!error && !!hint && <Text variant="caption">{hint}</Text>}
    </Stack>
  );
}
