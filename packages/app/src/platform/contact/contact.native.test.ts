import { Linking } from 'react-native';

import { callPhone, writeEmail } from '.';

test('a contact reaches the dialler or the mail app as an address and nothing more', async () => {
  await callPhone('+91 98765-43210');
  await writeEmail('mill?bcc=other@example.com');
  expect(jest.mocked(Linking.openURL).mock.calls.flat()).toEqual([
    'tel:+919876543210',
    'mailto:mill%3Fbcc%3Dother@example.com',
  ]);
});
