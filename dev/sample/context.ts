import type { Day } from '@tarazu/domain/days';
import type { TestServer, TestUser } from '@tarazu/server/test/harness';
import type { LoginName } from '../logins';

export interface SampleContext {
  server: TestServer;
  users: Record<LoginName, TestUser>;
  today: Day;
}

export type SampleStep = (context: SampleContext) => Promise<void>;
