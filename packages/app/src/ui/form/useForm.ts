import type { DefaultValues, FieldErrors, FieldValues, Path, Resolver, UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { useEffect, useRef, useState } from 'react';
import { get, set, useForm as useHookForm } from 'react-hook-form';

import { refusalFromIssue } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { ApiError, errorMessage, reportIfFault } from '#api';
import { $language } from '#state';
import { toast } from '../feedback/toast';

export interface Form<Values extends FieldValues, Output = Values> extends UseFormReturn<Values, unknown, Output> {
  /** Checks the input and calls `onSubmit`. It never rejects: a failure shows in the form. */
  submit: () => Promise<void>;
  /** Unlike `setFocus` it acts at once, so that a fast typist's next key lands in the right field. */
  focus: (name: Path<Values>) => void;
  /** Read between renders, by the form's own parts. */
  live: {
    /** The fields on the screen, which show their own errors. */
    shownFields: Set<string>;
    controls: Map<string, { focus(): void } | null>;
    isSubmitting: boolean;
  };
}

/** The form of a schema, for passing it to a component. */
export type FormOf<Schema extends z.ZodType<unknown, FieldValues>> = Form<z.input<Schema>, z.output<Schema>>;

interface FormOptions<Values extends FieldValues, Output> {
  /** The domain's schema for this input, the same one that the server applies. */
  schema: z.ZodType<Output, Values>;
  defaultValues?: NoInfer<DefaultValues<Values>>;
  /** Whatever it throws is shown at its field or above the submit button, and the input stays. */
  onSubmit: (values: NoInfer<Output>) => unknown;
}

function resolverFor<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors<Values> = {};
    for (const issue of result.error.issues) {
      const refusal = refusalFromIssue(issue);
      const path = refusal.field ?? WHOLE_FORM;
      if (!get(errors, path)) set(errors, path, { type: refusal.code, message: refusal.messageIn($language.get()) });
    }
    return { values: {}, errors };
  };
}

// Not "root": react-hook-form discards a resolver's error under that name, and submits.
const WHOLE_FORM = 'wholeForm';

/** The first complaint that no field on the screen shows. */
function unshownMessage(errors: object, shownFields: Set<string>, prefix = ''): string | undefined {
  for (const [name, error] of Object.entries(errors)) {
    if (!error || (shownFields.has(prefix + name) && error.message)) continue;
    const message =
      typeof error.message === 'string' ? error.message : unshownMessage(error, shownFields, `${prefix}${name}.`);
    if (message) return message;
  }
  return undefined;
}

export function useForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values, Output> {
  const form = useHookForm<Values, unknown, Output>({ defaultValues, resolver: resolverFor(schema) });
  const [live] = useState<Form<Values>['live']>(() => ({
    shownFields: new Set(),
    controls: new Map(),
    isSubmitting: false,
  }));
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  const save = async (values: Output): Promise<void> => {
    try {
      await onSubmit(values);
    } catch (error) {
      reportIfFault(error);
      // The user may have left while a slow save was under way.
      if (!isMounted.current) return toast.error(error);
      const field = error instanceof ApiError || error instanceof Refusal ? error.field : undefined;
      const place = field && live.shownFields.has(field) ? (field as Path<Values>) : 'root';
      form.setError(place, { message: errorMessage(error) }, { shouldFocus: true });
    }
  };

  const showUnshown = (errors: FieldErrors<Values>): void => {
    const message = unshownMessage(errors, live.shownFields);
    if (message) form.setError('root', { message });
  };

  const submit = async (): Promise<void> => {
    if (live.isSubmitting) return;
    live.isSubmitting = true;
    try {
      await form.handleSubmit(save, showUnshown)();
    } finally {
      live.isSubmitting = false;
    }
  };

  // react-hook-form's object is the same on every render, and effects that depend on the form rely on that.
  return Object.assign(form, { submit, live, focus: (name: string) => live.controls.get(name)?.focus() });
}
