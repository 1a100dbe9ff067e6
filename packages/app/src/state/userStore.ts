import type { WritableAtom } from 'nanostores';
import type { StoredShape } from './stored';

import { atom } from 'nanostores';

import { storage } from '#platform/storage';
import { $session } from './session';
import { readStored, writeStored } from './stored';

function folderOf(userId: string): string {
  return `preferences/${userId}/`;
}

/** Like `deviceStore`, but it always holds the signed-in user's own value. Signing out erases it. */
export function userStore<Value>(name: string, shape: StoredShape<Value>): WritableAtom<Value> {
  const $store = atom(shape.initial);
  let userId: string | undefined;

  $session.subscribe((session) => {
    if (session?.user.id === userId) return;
    userId = session?.user.id;
    $store.set(userId ? readStored(folderOf(userId) + name, shape) : shape.initial);
  });
  $store.listen((value) => {
    if (userId) writeStored(folderOf(userId) + name, shape.version, value);
  });
  return $store;
}

export async function eraseUserStores(userId: string): Promise<void> {
  for (const key of await storage.keys(folderOf(userId))) storage.remove(key);
}
