import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';

export const MEGABYTE = 1024 * 1024;

export function tooManyRows(): Refusal {
  return new Refusal('too_large', 'import_too_many_rows', { params: { limit: MAX_IMPORT_ROWS } });
}

export function tooManyColumns(): Refusal {
  return new Refusal('too_large', 'import_too_many_columns', { params: { limit: MAX_IMPORT_COLUMNS } });
}
