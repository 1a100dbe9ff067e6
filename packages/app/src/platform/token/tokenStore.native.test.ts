import { keychain, native } from '#test/phone/nativeModules';
import { moveApp } from '#test/phone/system';
import { storage } from '../storage';
import { tokenStore } from '.';

test('a token left in the keychain by an earlier install signs nobody in', async () => {
  keychain.set('sessionToken', 'old');
  expect(await tokenStore.read()).toBeNull();
});

test('the token is in the keychain alone, and can be cleared twice', async () => {
  await tokenStore.save('secret');
  expect(await tokenStore.read()).toBe('secret');
  expect((await storage.keys('')).map(storage.get)).not.toContain('secret');

  await tokenStore.clear();
  await tokenStore.clear();
  expect(keychain.size).toBe(0);
});

test('a start behind the lock screen waits for the user, and then finds the token', async () => {
  await tokenStore.save('secret');
  moveApp('background');
  native.RNEncryptedStorage.getItem.mockRejectedValueOnce(new Error('The keychain is locked'));

  const reading = tokenStore.read();
  await new Promise(setImmediate);
  expect(native.RNEncryptedStorage.getItem).toHaveBeenCalledTimes(1);
  moveApp('active');
  expect(await reading).toBe('secret');
});
