import { startPostgres } from './postgres';

/** For Vitest and Playwright alike: one PostgreSQL for the whole run. */
export default async function globalSetup(): Promise<() => Promise<void>> {
  const postgres = await startPostgres();
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.remove;
}
