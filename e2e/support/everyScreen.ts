import type { Page } from '@playwright/test';
import type { SampleContext } from '@tarazu/dev/sample/context';
import type { TestUser } from '@tarazu/server/test/harness';

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { DEAL_STAGES } from '@tarazu/domain/trades';
import { bookRecords } from '@tarazu/server/schema/books';

const FEATURES = path.join(import.meta.dirname, '../../packages/app/src/features');

/** Read from the app's source, so that a new screen cannot be left out. */
function declaredPaths(): string[] {
  return readdirSync(FEATURES, { recursive: true, encoding: 'utf8' })
    .filter((file) => path.basename(file) === 'screens.ts')
    .flatMap((file) => readFileSync(path.join(FEATURES, file), 'utf8').match(/(?<=path: ')[^']+/g) ?? []);
}

/** An address for each screen, on a sample record, under the sample user who has something to see there. */
export async function everyScreen({
  server,
  users: { admin, trader, broker, agent, orgAdmin },
}: SampleContext): Promise<Map<TestUser, string[]>> {
  const list = async (user: TestUser, route: string) => (await user.get(route)).items;
  const firstId = async (user: TestUser, route: string) => (await list(user, route))[0].id;
  const trades = await Promise.all(
    (await list(trader, '/trades?limit=200')).map(({ id }) => trader.get(`/trades/${id}`)),
  );
  const documented = trades.find(({ documents }) => documents.length > 0);
  const deals = (await Promise.all(DEAL_STAGES.map((stage) => list(trader, `/my-deals?stage=${stage}`)))).flat();
  const withTrucks = await trader.get(`/trades/${deals.find(({ turn }) => turn === 'answer_truck').trade.id}`);

  const samples: Record<string, (user: TestUser, screen: string) => unknown> = {
    userId: () => broker.id,
    commodityId: (user) => firstId(user, '/commodities?q=Soybean'),
    mandiId: (user) => firstId(user, '/mandis?q=Indore'),
    postId: (user) => firstId(user, '/news'),
    analysisId: (user) => firstId(user, '/analyses?kind=forecast'),
    importId: (user) => firstId(user, '/imports'),
    reportId: (user) => firstId(user, '/reports'),
    partyId: (user) => firstId(user, '/ledger/parties'),
    entryId: (user) => firstId(user, '/ledger'),
    lotId: (user) => firstId(user, '/lots'),
    saudaId: (user) => firstId(user, '/saudas'),
    fileKey: () => documented.documents[0].fileKey,
    negotiationId: () => deals.find(({ negotiation }) => negotiation).negotiation.id,
    truckId: () => withTrucks.deal.trucks.at(-1).id,
    tradeId(_user, screen) {
      if (screen.includes('truck')) return withTrucks.id;
      if (screen.endsWith('/edit')) return trades.find(({ ownerId }) => ownerId === trader.id).id;
      return /rate$|^books/.test(screen)
        ? deals.find(({ trade }) => trade.status === 'completed').trade.id
        : documented.id;
    },
  };
  const records = await server.platform.db.select().from(bookRecords);
  const recordId = (user: TestUser, kind: string) =>
    records.find((row) => row.bookId === user.id && row.kind === kind)!.id;
  /** For the screens that take their record from the query string. */
  const queries: Record<string, string> = {
    'books/record': `?kind=transfer&id=${recordId(agent, 'transfer')}`,
    'books/interest': `?partyId=${recordId(agent, 'party')}`,
    'books/sauda/truck': `?id=${recordId(broker, 'truck')}`,
    'books/sauda/truck-form': `?id=${recordId(broker, 'truck')}`,
    'books/brokerage-bill': `?id=${recordId(broker, 'brokerageBill')}`,
    'books/brokerage-receipt': `?id=${recordId(broker, 'brokerageReceipt')}`,
    'books/brokerage-receipt-form': `?id=${recordId(broker, 'brokerageReceipt')}`,
  };
  const viewers: [RegExp, TestUser][] = [
    [/^staff/, admin],
    [/corporate/, orgAdmin],
    [/sauda|brokerage/, broker],
    [/^books(?!\/deals)/, agent],
  ];

  const addresses = new Map<TestUser, string[]>();
  for (const screen of declaredPaths()) {
    const user = viewers.find(([pattern]) => pattern.test(screen))?.[1] ?? trader;
    const parts = await Promise.all(
      screen.split('/').map((part) => (part.startsWith(':') ? samples[part.slice(1)]!(user, screen) : part)),
    );
    addresses.set(user, [...(addresses.get(user) ?? []), parts.join('/') + (queries[screen] ?? '')]);
  }
  return addresses;
}

/** Resolves once the screen has drawn and has nothing left to load. */
export async function visit(page: Page, address: string): Promise<void> {
  await page.goto(address);
  await expect(page.getByRole('main')).toBeVisible();
  await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
}
