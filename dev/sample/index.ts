import type { TestServer } from '@tarazu/server/test/harness';
import type { SampleContext, SampleStep } from './context';

import { sampleBookMembers } from './bookMembers';
import { sampleBooks } from './books';
import { sampleBroker } from './broker';
import { sampleContent } from './content';
import { sampleDeliveries } from './deliveries';
import { sampleDesk } from './desk';
import { sampleFirm } from './firm';
import { sampleImports } from './imports';
import { sampleLetterheads } from './letterheads';
import { sampleLots } from './lots';
import { sampleModeration } from './moderation';
import { sampleOrganisation } from './organisations';
import { sampleOutlooks } from './outlooks';
import { samplePrices } from './prices';
import { sampleSavedSearches } from './savedSearches';
import { sampleTrades } from './trades';
import { signUpLogins } from './users';

/** In the order of the server's features, since each may build on those before it. */
// prettier-ignore
const STEPS: SampleStep[] = [
  samplePrices,
  sampleImports,
  sampleDesk,
  sampleContent,
  sampleOrganisation,
  sampleDeliveries,
  sampleTrades,
  sampleSavedSearches,
  sampleBooks,
  sampleBroker,
  sampleLots,
  sampleLetterheads,
  sampleBookMembers,
  sampleFirm,
  sampleOutlooks,
  sampleModeration,
];

export async function loadSample(server: TestServer, priceFiles?: string[]): Promise<SampleContext> {
  const context = { server, users: await signUpLogins(server), today: server.today(), priceFiles };
  for (const step of STEPS) {
    await step(context);
    server.setTime();
  }
  return context;
}
