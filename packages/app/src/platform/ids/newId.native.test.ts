import { native } from '#test/phone/nativeModules';
import { newId } from '.';

test("an id is a version 4 UUID of the system's random bytes", () => {
  native.RNGetRandomValues.getRandomBase64.mockReturnValueOnce(Buffer.alloc(16, 0xff).toString('base64'));
  expect(newId()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});
