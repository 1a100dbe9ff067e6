import { afterEach, expect, test } from 'vitest';

import { addMinutes } from '@tarazu/domain/days';
import { addPasskey, Authenticator } from '#test/authenticator';
import { itemsAt } from '#test/people';
import { addUsers, outcomeOf } from '#test/trades';
import { useServer } from '#test/useServer';

const OUR_CERTIFICATE = Buffer.alloc(32, 0xab);
const REFUSED = '401 passkey_refused';

const server = useServer({ environment: { ANDROID_CERT_FINGERPRINTS: Array(32).fill('ab').join(':') } });
afterEach(() => server.setTime());

const androidOrigin = (certificate) => `android:apk-key-hash:${certificate.toString('base64url')}`;
const challenge = () => server.visitor.post('/auth/passkey/options');
const verify = (assertion) => outcomeOf(server.visitor.request('POST', '/auth/passkey/verify', assertion));
const signIn = async (authenticator) => verify(authenticator.get(await challenge()));

test('a passkey signs its owner in, and the list shows its use', async () => {
  const user = await server.addUser();
  const authenticator = await addPasskey(user);
  expect(await itemsAt(user, '/me/passkeys')).toMatchObject([{ lastUsedAt: null }]);

  const signedIn = await server.visitor.post('/auth/passkey/verify', authenticator.get(await challenge()));
  expect(signedIn).toMatchObject({ token: expect.any(String), user: { id: user.id } });
  expect(await itemsAt(user, '/me/passkeys')).toMatchObject([{ lastUsedAt: expect.any(String) }]);
});

test('an assertion works once, even when sent twice at the same moment', async () => {
  const assertion = (await addPasskey(await server.addUser())).get(await challenge());
  expect((await Promise.all([verify(assertion), verify(assertion)])).sort()).toEqual(['200', REFUSED]);
  expect(await verify(assertion)).toBe(REFUSED);
});

test('a challenge must be recent, ours, and meant for signing in', async () => {
  const user = await server.addUser();
  const authenticator = await addPasskey(user);
  const options = await challenge();
  const forAdding = await user.post('/me/passkeys/options');
  expect(await verify(authenticator.get({ ...options, challenge: 'made-up' }))).toBe(REFUSED);
  expect(await verify(authenticator.get({ ...options, challenge: forAdding.challenge }))).toBe(REFUSED);
  server.setTime(addMinutes(new Date(), 6));
  expect(await verify(authenticator.get(options))).toBe(REFUSED);
});

test.each([
  ['another key', { keys: new Authenticator('').keys }],
  ['another site', { origin: 'https://tarazu.example' }],
  ['an app signed by someone else', { origin: androidOrigin(Buffer.alloc(32)) }],
  ['no screen lock', { verifiesUser: false }],
])('an assertion made with %s is refused', async (_, fault) => {
  const authenticator = await addPasskey(await server.addUser());
  expect(await signIn(Object.assign(authenticator, fault))).toBe(REFUSED);
});

test('an unknown or empty credential is refused', async () => {
  expect(await signIn(new Authenticator(server.url))).toBe(REFUSED);
  expect(await verify({})).toBe(REFUSED);
});

test('our Android app can add and use a passkey', async () => {
  expect(await signIn(await addPasskey(await server.addUser(), androidOrigin(OUR_CERTIFICATE)))).toBe('200');
});

test("one user cannot answer another's challenge for adding a passkey", async () => {
  const [user, other] = await addUsers(server, 2);
  const registration = new Authenticator(server.url).create(await user.post('/me/passkeys/options'));
  expect(await outcomeOf(other.request('POST', '/me/passkeys', registration))).toBe('400 passkey_not_saved');
});

test('only its owner can remove a passkey, and then it stops working', async () => {
  const [user, other] = await addUsers(server, 2);
  const authenticator = await addPasskey(user);
  const [{ id }] = await itemsAt(user, '/me/passkeys');
  await other.delete(`/me/passkeys/${id}`);
  expect(await signIn(authenticator)).toBe('200');
  await user.delete(`/me/passkeys/${id}`);
  expect(await signIn(authenticator)).toBe(REFUSED);
});

test('a phone goes by its model, and signing it out from another takes its passkey too', async () => {
  const user = await server.addUser();
  const authenticator = await addPasskey(user);
  const phone = { 'user-agent': 'okhttp/4.12', 'sec-ch-ua-model': '"Redmi 9A"' };
  await server.visitor.post('/auth/passkey/verify', authenticator.get(await challenge()), phone);
  const lost = (await itemsAt(user, '/me/sessions')).find(({ current }) => !current);
  expect(lost.deviceName).toBe('Redmi 9A · Android');

  await user.request('DELETE', `/me/sessions/${lost.id}`);
  expect(await signIn(authenticator)).toBe(REFUSED);
});
