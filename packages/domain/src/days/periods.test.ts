import { expect, test } from 'vitest';

import { periodNamed } from '.';

test.each([
  ['last_30_days', '2026-03-10', '2026-02-09', '2026-03-10'],
  ['this_month', '2026-03-01', '2026-03-01', '2026-03-31'],
  ['last_month', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['last_month', '2027-01-07', '2026-12-01', '2026-12-31'],
  ['this_financial_year', '2026-03-31', '2025-04-01', '2026-03-31'],
  ['this_financial_year', '2026-04-01', '2026-04-01', '2027-03-31'],
  ['last_financial_year', '2026-04-01', '2025-04-01', '2026-03-31'],
] as const)('%s on %s runs from %s to %s', (name, today, from, to) => {
  expect(periodNamed(name, today)).toEqual({ from, to });
});
