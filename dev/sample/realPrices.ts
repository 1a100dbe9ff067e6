import type { Day } from '@tarazu/domain/days';
import type { Findings } from '@tarazu/domain/imports';
import type { Platform } from '@tarazu/server';
import type { SampleContext } from './context';

import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { toCsv } from '@tarazu/domain/csv';
import { addDays, daysBetween } from '@tarazu/domain/days';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { examineFile, importFile, openPriceSheets, readDay } from '@tarazu/server/features/imports';
import { temporaryFolder } from '@tarazu/server/test/harness';

const ANSWERS = { createMissing: true };

interface RealFile {
  file: string;
  findings: Findings;
  lastDay: Day;
}

async function survey(platform: Platform, file: string): Promise<RealFile> {
  try {
    const { outcome } = await examineFile(platform, file, ANSWERS);
    if ('code' in outcome) throw new Refusal('invalid', outcome.code, outcome);
    return { file, findings: outcome.findings, lastDay: outcome.report.lastDate ?? '' };
  } catch (cause) {
    throw new Error(`${file}: ${(cause as Error).message}`, { cause });
  }
}

/** The file as CSV with only its dates changed, so that its faults are met as they are. */
async function movedOn(
  platform: Platform,
  { file, findings: { sheet, layout, dateOrder } }: RealFile,
  days: number,
): Promise<string> {
  const column = layout.columns.indexOf('date');
  const moved: string[][] = [];
  const opened = orNotFound((await openPriceSheets(platform, file)).find((each) => each.sheet.name === sheet));
  for await (const rows of opened.sheet.read()) {
    for (const { cells } of rows) {
      const day = readDay(cells[column] ?? '')[dateOrder];
      moved.push(day ? cells.with(column, addDays(day, days)) : cells);
    }
  }
  return toCsv(moved);
}

/** Imports the real price files, moved so that their last day is yesterday. */
export async function importRealPrices({ server, users, today }: SampleContext, priceFiles: string[]): Promise<void> {
  const files: RealFile[] = [];
  for (const file of priceFiles) files.push(await survey(server.platform, file));
  files.sort((one, other) => one.lastDay.localeCompare(other.lastDay));
  const days = daysBetween(files.at(-1)?.lastDay || today, today) - 1;

  const folder = await temporaryFolder();
  for (const each of files) {
    const copy = { path: path.join(folder, 'moved.csv'), name: path.basename(each.file), authorId: users.admin.id };
    await writeFile(copy.path, await movedOn(server.platform, each, days));
    const { saved, held, rejected } = await importFile(server.platform, copy, { ...ANSWERS, language: 'en' });
    console.log(`${copy.name}: ${saved} saved, ${held} held, ${rejected} rejected`);
  }
  await rm(folder, { recursive: true });
}
