import type { StandardSchemaV1 } from '@standard-schema/spec';
import type { WritableAtom } from 'nanostores';

import { attempt, isPlainObject, omit } from 'es-toolkit';
import { atom } from 'nanostores';
import * as v from 'valibot';

import { storage } from '#platform/storage';

/** Valibot's, since zod would add 15 kB to the first download. A draft that follows a form's rules may be zod's. */
type Schema<Value = unknown> = StandardSchemaV1<unknown, Value>;

export interface StoredShape<Value> {
  schema: Schema<Value>;
  initial: NoInfer<Value>;
  /** Append one when the shape changes: a schema that reads the shape before it and transforms that into the next. */
  upgrades?: Schema[];
}

const recordSchema = v.object({ version: v.pipe(v.number(), v.minValue(1)), value: v.unknown() });

function validate<Value>(schema: Schema<Value>, value: unknown): StandardSchemaV1.Result<Value> {
  const result = schema['~standard'].validate(value);
  if (result instanceof Promise) throw new TypeError('A stored shape has to be read at once');
  return result;
}

/** Undefined unless the text is JSON of that shape. */
export function parseJson<Value>(schema: Schema<Value>, text: string | null): Value | undefined {
  const [, value] = attempt(() => JSON.parse(text ?? 'null'));
  const result = validate(schema, value);
  return result.issues ? undefined : result.value;
}

/** Gives up the smallest part that holds the fault: it goes back to its initial value, or is left out. */
function withoutFault(value: unknown, [step, ...deeper]: PropertyKey[], initial?: unknown): unknown {
  if (step === undefined) return initial;
  if (Array.isArray(value)) {
    const items = value.map((item, index) => (index === step ? withoutFault(item, deeper) : item));
    return step in value ? items.filter((item) => item !== undefined) : initial;
  }
  if (!isPlainObject(value)) return initial;
  const part = withoutFault(value[step], deeper, isPlainObject(initial) ? initial[step] : undefined);
  if (part === value[step]) return initial;
  return part === undefined ? omit(value, [step]) : { ...value, [step]: part };
}

function salvage<Value>(schema: Schema<Value>, value: unknown, initial: Value): Value {
  while (value !== initial) {
    const result = validate(schema, value);
    if (!result.issues) return result.value;
    const path = result.issues[0]?.path?.map((step) => (typeof step === 'object' ? step.key : step));
    value = withoutFault(value, path ?? [], initial);
  }
  return initial;
}

export function readStored<Value>(key: string, { schema, initial, upgrades = [] }: StoredShape<Value>): Value {
  const stored = parseJson(recordSchema, storage.get(key));
  if (!stored || stored.version > upgrades.length + 1) return initial;
  const due = upgrades.slice(stored.version - 1);
  const upgraded = due.reduce((value, upgrade) => salvage(upgrade, value, undefined), stored.value);
  return salvage(schema, upgraded, initial);
}

/** On a full device, or where a later release has left its own value, this one holds only until the app closes. */
export function writeStored<Value>(key: string, { upgrades = [] }: StoredShape<Value>, value: Value): void {
  const version = upgrades.length + 1;
  if ((parseJson(recordSchema, storage.get(key))?.version ?? 0) > version) return;
  attempt(() => storage.set(key, JSON.stringify({ version, value })));
}

/** A small JSON value that outlasts the app and is the same for everyone who uses the device. */
export function deviceStore<Value>(name: string, shape: StoredShape<Value>): WritableAtom<Value> {
  const key = `device/${name}`;
  const $store = atom(readStored(key, shape));
  $store.listen((value) => writeStored(key, shape, value));
  return $store;
}

export const STORED_FLAG: StoredShape<boolean> = { schema: v.boolean(), initial: false };
export const STORED_IDS: StoredShape<string[]> = { schema: v.array(v.string()), initial: [] };
