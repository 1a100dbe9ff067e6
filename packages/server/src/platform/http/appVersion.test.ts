import { once } from 'node:events';

import { expect, test } from 'vitest';
import WebSocket from 'ws';

import { APP_VERSION_HEADER } from '@tarazu/domain/live';
import { outcomeOf, postTrade, samplePdf, uploadDocument } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer({ environment: { MIN_APP_VERSION: '0.10.0' } });

async function handshake(...protocols) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/socket`, ['tarazu', ...protocols.filter(Boolean)]);
  await once(socket, 'open');
  socket.close();
}

test.each(['0.1.0', '0.9.12', '0.9.0-beta'])('the app %s is asked to update, and stays signed in', async (version) => {
  const user = await server.addUser({ language: 'hi' });
  const stated = { [APP_VERSION_HEADER]: version };
  expect(await user.request('GET', '/me', undefined, stated)).toMatchObject({
    status: 426,
    body: { code: 'app_outdated', message: expect.stringContaining('अपडेट') },
  });
  const upload = uploadDocument(user, await postTrade(user), samplePdf(), 'report.pdf', stated);
  expect(await outcomeOf(upload)).toBe('426 app_outdated');
  await expect(handshake(user.token, version)).rejects.toThrow('426');
  expect(await user.get('/me')).toMatchObject({ id: user.id });
});

test.each(['0.10.0', '0.10.1', '1.0.0', 'nightly', ''])('a caller that states %j is served', async (version) => {
  const user = await server.addUser();
  expect(await outcomeOf(user.request('GET', '/me', undefined, { [APP_VERSION_HEADER]: version }))).toBe('200');
  await handshake(user.token, version);
});
