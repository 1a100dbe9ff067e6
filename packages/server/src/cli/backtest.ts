import type { Day } from '@tarazu/domain/days';
import type { BacktestResult } from '#features/outlooks';
import type { Layout } from '#platform/layout';

import { Command, InvalidArgumentError } from 'commander';
import * as z from 'zod';

import { formatNumber, formatPercentChange, formatRupees } from '@tarazu/domain/format';
import { dayField, refusalFromError } from '@tarazu/domain/input';
import { percentChange } from '@tarazu/domain/money';
import { OUTLOOK_MIN_REPORTS } from '@tarazu/domain/outlooks';
import { backtest, MAX_HORIZON_DAYS } from '#features/outlooks';
import { withInstall } from './install';
import { withProgress } from './progress';

const NOTHING_SCORED = `Nothing to score: no series has ${OUTLOOK_MIN_REPORTS} earlier reports and a later one in that period.`;

function checkedBy<Value>(schema: z.ZodType<Value>): (typed: string) => Value {
  return (typed) => {
    const result = schema.safeParse(typed);
    if (!result.success) throw new InvalidArgumentError(refusalFromError(result.error).message);
    return result.data;
  };
}

function describe({ commodity, forecasts, mae, naiveMae, coverage }: BacktestResult): string {
  const change = naiveMae > 0 ? ` (${formatPercentChange(percentChange(naiveMae, mae))})` : '';
  return (
    `${commodity}: ${formatNumber(forecasts)} forecasts, mean error ${formatRupees(mae)} against ` +
    `${formatRupees(naiveMae)} for the last price${change}, ${(coverage * 100).toFixed(1)}% in range`
  );
}

export function backtestCommand(layout: Layout): Command {
  return new Command('backtest')
    .description('score the computed outlook on the stored prices, using only what was known on each day')
    .requiredOption('--from <day>', 'the first day to forecast from, as YYYY-MM-DD', checkedBy(dayField))
    .option('--horizon <days>', 'how far ahead', checkedBy(z.coerce.number().int().min(1).max(MAX_HORIZON_DAYS)), 7)
    .option('--json', 'print the results as JSON')
    .action(async ({ from, horizon, json }: { from: Day; horizon: number; json?: boolean }) => {
      const results = await withInstall(layout, ({ db }) =>
        withProgress('backtest', (onProgress) => backtest(db, from, horizon, onProgress)),
      );
      process.stdout.write(`${json ? JSON.stringify(results) : results.map(describe).join('\n') || NOTHING_SCORED}\n`);
    });
}
