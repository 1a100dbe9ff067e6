import type { Day } from '@tarazu/domain/days';
import type { TestServer, TestUser } from '@tarazu/server/test/harness';
import type { LoginName } from '../logins';

export interface SampleContext {
  server: TestServer;
  users: Record<LoginName, TestUser>;
  today: Day;
  /** Real files that take the place of the made-up prices. */
  priceFiles?: string[];
}

export type SampleStep = (context: SampleContext) => Promise<void>;
