import type { Json } from './client';
import type { TestServer, TestUser } from './harness';

import { ApiClient } from './client';

/** Signs in as a person does, with a code from the inbox. */
export async function signInWithCode(
  server: TestServer,
  contact: string,
  headers?: Record<string, string>,
): Promise<TestUser> {
  await server.visitor.post('/auth/code', { contact });
  const { token, user } = await server.visitor.post(
    '/auth/code/verify',
    { contact, code: server.inbox.codeFor(contact) },
    headers,
  );
  return Object.assign(new ApiClient(server.url, token), { id: user.id, user });
}

export async function joinOrganisation(admin: TestUser, member: TestUser): Promise<void> {
  const { id } = await admin.post('/organisation/invitations', { contact: member.user.contact });
  await member.post(`/invitations/${id}/accept`);
}

export async function foundOrganisation(admin: TestUser, members: TestUser[] = [], name = 'Test Mills'): Promise<void> {
  await admin.post('/organisation', { name });
  for (const member of members) await joinOrganisation(admin, member);
}

export async function itemsAt(client: ApiClient, path: string): Promise<Json[]> {
  return (await client.get(path)).items;
}

/** Follows the cursor to the end. The path must already have a query. */
export async function allPages(client: ApiClient, path: string, cursor = ''): Promise<Json[]> {
  const { items, nextCursor } = await client.get(`${path}&cursor=${cursor}`);
  return nextCursor ? [...items, ...(await allPages(client, path, nextCursor))] : items;
}
