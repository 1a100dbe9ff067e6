import { Platform } from 'react-native';

import { native } from '#test/phone/nativeModules';
import { passkeys } from '.';

const response = { clientDataJSON: 'Y2xpZW50', signature: 'c2ln' };
const credential = { id: 'a-b_', rawId: 'a-b_', type: 'public-key', response, clientExtensionResults: {} };
// Android answers with JSON text, and iOS with an object that has no type.
const reply = Platform.OS === 'android' ? JSON.stringify(credential) : { id: 'a-b_', response };

test("passes the server's options on, and gives back the shape that the server verifies", async () => {
  const options = {
    challenge: 'Y2g',
    rp: { id: 'tarazu.example', name: 'Tarazu' },
    user: { id: 'dQ', name: 'n', displayName: 'n' },
    pubKeyCredParams: [{ type: 'public-key', alg: -7 }],
    excludeCredentials: [{ id: 'b2xk', type: 'public-key' }],
    authenticatorSelection: { residentKey: 'required' },
  };
  native.Passkey.create.mockResolvedValueOnce(reply);
  native.Passkey.get.mockResolvedValueOnce(reply);

  expect(await passkeys.create(options)).toEqual(credential);
  expect(JSON.parse(native.Passkey.create.mock.lastCall[0])).toMatchObject(options);
  expect(await passkeys.get({ challenge: 'Y2g' })).toEqual(credential);
  expect(JSON.parse(native.Passkey.get.mock.lastCall[0])).toMatchObject({ challenge: 'Y2g', rpId: 'tarazu.example' });
});

test.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'none_on_device'],
  ['CredentialAlreadyExists', 'already_on_device'],
  ['NoCreateOption', 'unsupported'],
  ['BadConfiguration', 'failed'],
])('the system error %s means %s', async (code, reason) => {
  native.Passkey.get.mockRejectedValueOnce({ code });
  await expect(passkeys.get({ challenge: 'Y2g' })).rejects.toMatchObject({ name: 'PasskeyFailure', reason });
});
