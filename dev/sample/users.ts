import type { TestServer, TestUser } from '@tarazu/server/test/harness';
import type { Login, LoginName } from '../logins';

import { appointAdmin } from '@tarazu/server/features/accounts';
import { ApiClient } from '@tarazu/server/test/client';
import { LOGINS } from '../logins';

async function signUp({ url, visitor, inbox }: TestServer, { contact, profile }: Login): Promise<TestUser> {
  await visitor.post('/auth/code', { contact });
  const { token } = await visitor.post('/auth/code/verify', { contact, code: inbox.codeFor(contact) });
  const client = new ApiClient(url, token);
  const user = await client.patch('/me', { ...profile, acceptTerms: true });
  return Object.assign(client, { id: user.id, user });
}

export async function signUpLogins(server: TestServer): Promise<Record<LoginName, TestUser>> {
  await appointAdmin(server.platform, LOGINS.admin.contact);
  const users = {} as Record<LoginName, TestUser>;
  for (const [name, login] of Object.entries(LOGINS) as [LoginName, Login][]) {
    const client = (users[name] = await signUp(server, login));
    if (login.staffRole)
      client.user = await users.admin.put(`/users/${client.id}/staff-role`, { staffRole: login.staffRole });
  }
  return users;
}
