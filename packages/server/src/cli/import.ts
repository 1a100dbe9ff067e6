import type { BulkReport, Question } from '@tarazu/domain/imports';
import type { Platform } from '#platform';
import type { Layout } from '#platform/layout';

import path from 'node:path';

import { Command, Option } from 'commander';

import {
  ARRIVALS_UNITS,
  COLUMN_ROLES,
  DATE_ORDERS,
  OTHER_GRADES,
  PRICE_PERIODS,
  SEVERAL_STATES,
} from '@tarazu/domain/imports';
import { refusalFromError } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { nameKey } from '@tarazu/domain/search';
import { UNITS } from '@tarazu/domain/units';
import { mandiKey, mandiSearchNames, readCatalogue, searchWithUnused } from '#features/catalogue';
import { importFile, typedAnswersSchema } from '#features/imports';
import { OperatorError } from '#platform/operatorError';
import { describeImport } from './importReport';
import { withInstall } from './install';
import { withProgress } from './progress';

type Answers = ReturnType<typeof typedAnswersSchema.parse>;

const HOW_TO_ANSWER: Record<string, string> = {
  sheet: '--sheet <name>',
  columns: `--columns with one of these for each column, in order: ${COLUMN_ROLES.join(', ')}`,
  priceUnit: `--price-unit ${UNITS.join('|')}`,
  arrivalsUnit: `--arrivals-unit ${ARRIVALS_UNITS.join('|')}`,
  commodityId: '--commodity <name>',
  mandiId: '--mandi <name>',
  date: '--date <YYYY-MM-DD>',
  period: '--period daily, if they are the prices of those days',
  state: `--state <name of a state>, or --state ${SEVERAL_STATES}`,
  dateOrder: `--date-order ${DATE_ORDERS.join('|')}`,
  otherGrades: `--other-grades ${OTHER_GRADES.join('|')}`,
} satisfies Record<Question, string>;

function explain(refusal: Refusal): string {
  const option = HOW_TO_ANSWER[refusal.field?.split('.')[0] ?? ''];
  return option ? `${refusal.message}. Use ${option}` : refusal.message;
}

async function commodityIdOf(platform: Platform, name: string): Promise<string> {
  const { commodityNamed, searchCommodities } = await readCatalogue(platform);
  const commodity = commodityNamed(name);
  if (commodity) return commodity.id;
  const [likely] = searchCommodities(name);
  throw new OperatorError(
    `--commodity: There is no commodity “${name}”.${likely ? ` Did you mean ${likely.name}?` : ''}`,
  );
}

async function mandiIdOf(platform: Platform, written: string): Promise<string> {
  const [name = '', place = ''] = written.split(',');
  const found = searchWithUnused(await readCatalogue(platform), name);
  const named = found.filter(
    (mandi) =>
      mandiSearchNames(mandi).map(mandiKey).includes(mandiKey(name)) &&
      ['', mandi.district, mandi.state].map(nameKey).includes(nameKey(place)),
  );
  if (named[0] && named.length === 1) return named[0].id;
  const likely = (named.length > 0 ? named : found.slice(0, 1)).map(
    (mandi) => `“${mandi.name}, ${mandi.district || mandi.state}”`,
  );
  const cause = named.length > 0 ? `Several mandis are called “${name}”.` : `There is no mandi “${written}”.`;
  throw new OperatorError(`--mandi: ${cause}${likely.length > 0 ? ` Did you mean ${likely.join(' or ')}?` : ''}`);
}

function importWithProgress(platform: Platform, file: string, answers: Answers): Promise<BulkReport> {
  const name = path.basename(file);
  return withProgress(name, (onProgress) =>
    importFile(platform, { path: file, name, authorId: null }, { ...answers, language: 'en', onProgress }),
  );
}

/** What is wrong with this one file. Any other fault ends the command. */
function describeFailure(error: unknown): { code: string; message: string } {
  if (error instanceof Refusal) return { code: error.code, message: explain(error) };
  if (error instanceof Error && 'syscall' in error) return { code: 'file_unreadable', message: error.message };
  throw error;
}

export function importCommand(layout: Layout): Command {
  return new Command('import')
    .description('import price files: CSV, Excel, JSON, XML, or a rate message as text')
    .argument('<file...>')
    .option('--create-missing', 'add the mandis and commodities that are not in the lists')
    .option('--commodity <name>', 'for a file with no commodity column')
    .option('--mandi <name>', 'for a file with no mandi column; of namesakes, “name, district”')
    .option('--date <day>', 'for a file with no date column, as YYYY-MM-DD')
    .option('--state <name>', `for a file with no state column; “${SEVERAL_STATES}” if its mandis are in many`)
    .option('--columns <list>', `for a file with no clear header, in order: ${COLUMN_ROLES.join(', ')}`)
    .option('--sheet <name>', 'for a workbook with prices on several sheets')
    .addOption(new Option('--price-unit <unit>', 'what the prices are for').choices(UNITS))
    .addOption(new Option('--arrivals-unit <unit>', 'what the arrivals are counted in').choices(ARRIVALS_UNITS))
    .addOption(new Option('--date-order <order>', 'for dates such as 03/04/2026').choices(DATE_ORDERS))
    .addOption(new Option('--period <period>', 'for a file with one date in each month').choices(PRICE_PERIODS))
    .option('--modal-for-zero', 'use the modal price where the min or max is zero')
    .addOption(
      new Option('--other-grades <way>', 'for rows with another grade than their day’s stored price').choices(
        OTHER_GRADES,
      ),
    )
    .option('--replace-typed', 'replace prices that staff typed for the same days')
    .option('--release-all', 'save implausible prices instead of holding them')
    .option('--dry-run', 'report what would happen and save nothing')
    .option('--json', 'print one line of JSON for each file')
    .action(async (files: string[], options: { commodity?: string; mandi?: string; json?: boolean }) => {
      const { data: answers, error } = typedAnswersSchema.safeParse(options);
      if (error) throw new OperatorError(explain(refusalFromError(error)));

      await withInstall(layout, async (platform) => {
        if (options.commodity) answers.commodityId = await commodityIdOf(platform, options.commodity);
        if (options.mandi) answers.mandiId = await mandiIdOf(platform, options.mandi);
        for (const file of files) {
          const outcome = await importWithProgress(platform, file, answers).catch(describeFailure);
          if ('code' in outcome) process.exitCode = 1;
          if (options.json) process.stdout.write(`${JSON.stringify({ file, ...outcome })}\n`);
          if ('code' in outcome) process.stderr.write(`${file}: ${outcome.message}\n`);
          else if (!options.json) process.stdout.write(describeImport(file, outcome));
        }
        if (!answers.dryRun) await platform.engine.tidy();
      });
    });
}
