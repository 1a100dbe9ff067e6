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
  let key: string | undefined;
  let onDevice = shape.initial;

  $session.subscribe((session) => {
    const usersKey = session ? folderOf(session.user.id) + name : undefined;
    if (usersKey === key) return;
    key = usersKey;
    onDevice = key ? readStored(key, shape) : shape.initial;
    $store.set(onDevice);
  });
  $store.listen((value) => {
    // Writing back what was just read would erase the parts that only another release understands.
    if (key && value !== onDevice) writeStored(key, shape, (onDevice = value));
  });
  return $store;
}

export async function eraseUserStores(userId: string): Promise<void> {
  for (const key of await storage.keys(folderOf(userId))) storage.remove(key);
}
