import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Me } from '@tarazu/domain/accounts';

import { json } from 'node:stream/consumers';

import { accounts } from '../../packages/domain/src/languages/en/server';

/** By the id of the passkey that opens each. */
export type KnownSessions = Map<string, { token: string; user: Me }>;

/** `POST /auth/passkey/verify` for where no authenticator can sign: it goes by the passkey's id alone. */
export async function verifyPasskey(
  sessions: KnownSessions,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const assertion = (await json(request).catch(() => null)) as { id?: string } | null;
  const session = sessions.get(assertion?.id ?? '');
  response.writeHead(session ? 200 : 401, { 'content-type': 'application/json' });
  response.end(JSON.stringify(session ?? { code: 'passkey_refused', message: accounts.refusals.passkey_refused }));
}
