import { tidyCell } from '@tarazu/domain/delimited';

function cellText(value: unknown): string {
  // A date cell has no zone; the reader puts its day and time in UTC.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '?';
  // Excel shows 15 digits, which hides the binary residue of 2564.9999999999995.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return tidyCell(String(value ?? ''));
}

export function cellTexts(values: unknown[]): string[] {
  return values.slice(0, values.findLastIndex((value) => value !== null) + 1).map(cellText);
}
