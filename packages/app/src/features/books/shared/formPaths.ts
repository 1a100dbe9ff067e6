import type { FieldValues } from 'react-hook-form';
import type { Form } from '#ui';

/** For a group of fields that several forms hold, each under a path of its own. */
export function withAnyPaths<Values extends FieldValues, Output>(form: Form<Values, Output>): Form<FieldValues> {
  return form as unknown as Form<FieldValues>;
}

/** Sets a field that follows from another, as though it had been typed. */
export function fillIn(form: Form<FieldValues>, path: string, value: unknown): void {
  form.setValue(path, value, { shouldDirty: true });
  form.clearErrors(path);
}
