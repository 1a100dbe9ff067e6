import { expect, test } from 'vitest';

import { authenticate } from '#features/accounts';
import { useServer } from '#test/useServer';
import { collectPushes } from './devices';

const server = useServer();

test('a device whose session ends during its first collection is asked to sign in', async () => {
  const user = await server.addUser();
  const caller = await authenticate(server.platform, user.token);
  await user.post('/auth/sign-out');
  await expect(collectPushes(server.platform, caller)).rejects.toMatchObject({ code: 'sign_in_needed' });
});
