import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { dayInIndia } from '@tarazu/domain/days';
import { multiplyPaise } from '@tarazu/domain/money';
import { useServer } from '#test/useServer';
import { indiaDayOf, roundHalfUp } from '.';

const server = useServer();
const valueOf = async (fragment) => (await server.platform.db.execute(sql`select ${fragment} as value`)).rows[0].value;

test.each(['2026-03-31T18:29:59.999Z', '2026-03-31T18:30:00Z'])(
  'SQL and the domain agree on the day of %s',
  async (instant) => {
    expect(await valueOf(indiaDayOf(sql`${instant}::timestamptz`))).toBe(dayInIndia(new Date(instant)));
  },
);

test.each([0.5, 2.5, 2.499, -2.5])('SQL and the domain round %d alike', async (exact) => {
  expect(Number(await valueOf(roundHalfUp(sql`${exact}::float8`)))).toBe(multiplyPaise(1, exact));
});
