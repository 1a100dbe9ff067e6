import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ESLint } from 'eslint';

// These rules pass in silence when an import cannot be resolved, so each is shown a fault.
const FAULTS = [
  ['app/src/state/today.ts', "export { api } from '#api';", 'import-x/no-cycle'],
  ['app/src/queries/trades.ts', "export type { Watch } from '#queries/watchlist';", 'import-x/no-cycle'],
  ['app/src/platform/token/tokenStore.web.ts', "export * from '#platform/token';", 'import-x/no-cycle'],
  ['domain/src/money/index.ts', "export { totalValue } from '#trades';", 'import-x/no-cycle'],
  ['app/src/api/errors.ts', "export { useTrade } from '#queries/trades';", 'import-x/no-restricted-paths'],
  ['app/src/features/index.ts', "export { api } from '#api';", 'no-restricted-imports'],
  ['app/src/features/index.ts', "export { TRADES_KEY } from '#queries/trades';", 'no-restricted-imports'],
];

const eslint = new ESLint();

for (const [file, code, rule] of FAULTS) {
  test(`${rule} refuses ${code} in ${file}`, async () => {
    const [{ messages }] = await eslint.lintText(code, { filePath: `packages/${file}` });
    assert.ok(messages.some(({ ruleId }) => ruleId === rule));
  });
}
