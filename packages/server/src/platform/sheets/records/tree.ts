import { Refusal } from '@tarazu/domain/messages';

/** JSON or XML in one form: nodes that open and close, and named values inside them. */
export type TreeEvent =
  { type: 'open'; name: string } | { type: 'value'; name: string; text: string } | { type: 'close' };

export const MAX_VALUE_LENGTH = 10_000;
const MAX_DEPTH = 32;

export function requireShallow(depth: number): void {
  if (depth > MAX_DEPTH) throw new Refusal('too_large', 'file_nested_too_deep', { params: { limit: MAX_DEPTH } });
}

export function damagedRecords(format: 'JSON' | 'XML'): Refusal {
  return new Refusal('invalid', 'file_records_damaged', { params: { format } });
}
