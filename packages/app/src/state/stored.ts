import type { WritableAtom } from 'nanostores';

import { atom } from 'nanostores';

import { storage } from '#platform/storage';

export interface StoredShape<Value> {
  /** Raise it when the shape changes: a value of another version gives way to the initial one. */
  version: number;
  initial: Value;
}

export function readStored<Value>(key: string, { version, initial }: StoredShape<Value>): Value {
  try {
    const stored = JSON.parse(storage.get(key) ?? 'null') as { version: number; value: Value } | null;
    return stored?.version === version ? stored.value : initial;
  } catch {
    return initial;
  }
}

export function writeStored(key: string, version: number, value: unknown): void {
  try {
    storage.set(key, JSON.stringify({ version, value }));
  } catch {
    // The device is full. The value still holds until the app closes.
  }
}

/** A small JSON value that outlasts the app and is the same for everyone who uses the device. */
export function deviceStore<Value>(name: string, shape: StoredShape<Value>): WritableAtom<Value> {
  const key = `device/${name}`;
  const $store = atom(readStored(key, shape));
  $store.listen((value) => writeStored(key, shape.version, value));
  return $store;
}
