import type { Kind } from './kind';

import { intersection, pick } from 'es-toolkit';

import { saysTheSame } from './records';

/** The stored fields that users type, each by itself or with those that it depends on. */
function fieldGroups({ fields, content, together = [] }: Kind): string[][] {
  const typed = intersection(Object.keys(fields.shape), Object.keys(content.shape));
  return [...together, ...typed.filter((field) => !together.flat().includes(field)).map((field) => [field])];
}

const valuesOf = (record: object, fields: string[]): object => pick(record as Record<string, unknown>, fields);

export function haveSameFields(kind: Kind, one: object, other: object): boolean {
  const fields = fieldGroups(kind).flat();
  return saysTheSame(valuesOf(one, fields), valuesOf(other, fields));
}

/** Takes each field from whoever changed it since `base`. Where both did they clash, and mine is taken. */
export function mergeFields(
  kind: Kind,
  sides: { base: object; mine: object; theirs: object },
): { merged: object; clashes: boolean } {
  const merged = {};
  let clashes = false;
  for (const group of fieldGroups(kind)) {
    const [base, mine, theirs] = [sides.base, sides.mine, sides.theirs].map((side) => valuesOf(side, group));
    const isMineNew = !saysTheSame(base, mine);
    clashes ||= isMineNew && !saysTheSame(base, theirs) && !saysTheSame(mine, theirs);
    Object.assign(merged, isMineNew ? mine : theirs);
  }
  return { merged, clashes };
}
