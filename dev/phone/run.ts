// Jest dresses its tests up as a phone, so the real server runs out here.
import type { MyDeal } from '@tarazu/domain/trades';
import type { TestServer } from '@tarazu/server/test/harness';

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

import { getUser, startSession } from '@tarazu/server/features/accounts';
import startPostgres from '@tarazu/server/test/globalSetup';
import { startTestServer } from '@tarazu/server/test/harness';
import { waitOutMidnight } from '@tarazu/server/test/midnight';
import { loadSample } from '../sample';

const JEST = createRequire(import.meta.url).resolve('jest/bin/jest');

function newSession({ platform }: TestServer, userId: string): ReturnType<typeof startSession> {
  return platform.transaction(async (tx) => startSession(tx, await getUser(tx, userId), null, platform.now()));
}

await waitOutMidnight();
const stopPostgres = await startPostgres();
const server = await startTestServer();
try {
  const { users } = await loadSample(server);
  const first = async (user: typeof users.trader, path: string) => (await user.get(path)).items[0];
  const ids = {
    tradeId: (await first(users.trader, '/trades')).id,
    commodityId: (await first(users.trader, '/commodities?q=Wheat')).id,
    userId: users.trader.id,
    postId: (await first(users.admin, '/news')).id,
    analysisId: (await first(users.admin, '/analyses')).id,
    importId: (await first(users.admin, '/imports')).id,
    reportId: (await first(users.admin, '/reports')).id,
  };
  const deals: MyDeal[] = (await users.trader.get('/my-deals')).items;
  const withTrucks = await users.trader.get(`/trades/${deals.find(({ turn }) => turn === 'answer_truck')?.trade.id}`);
  const truckIds = { tradeId: withTrucks.id, truckId: withTrucks.deal.trucks.at(-1).id };
  const tradersIds = {
    negotiationId: deals.find((deal) => deal.negotiation)?.negotiation?.id,
    partyId: (await first(users.trader, '/ledger/parties')).id,
    entryId: (await first(users.trader, '/ledger')).id,
  };
  const phoneSessions = async () => ({
    trader: await newSession(server, users.trader.id),
    admin: await newSession(server, users.admin.id),
  });
  const sessions = { ios: await phoneSessions(), android: await phoneSessions() };
  const jest = spawn(process.execPath, [JEST, ...process.argv.slice(2)], {
    cwd: import.meta.dirname,
    env: { ...process.env, SAMPLE_INSTALL: JSON.stringify({ url: server.url, sessions, ids, tradersIds, truckIds }) },
    stdio: 'inherit',
  });
  const [code] = await once(jest, 'exit');
  process.exitCode = code ?? 1;
} finally {
  await server.close();
  await stopPostgres();
}
