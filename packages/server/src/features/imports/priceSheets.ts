import type { Platform } from '#platform';
import type { Worksheet } from '#platform/sheets';
import type { Survey } from './table/survey';

import { stat } from 'node:fs/promises';

import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES, MAX_RATE_MESSAGE_LENGTH } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { readCatalogue } from '#features/catalogue';
import { openSheets, readOpening, sheetOf } from '#platform/sheets';
import { readRateMessage } from './messages/rateMessage';
import { hasDaySections, withDayColumn } from './table/daySections';
import { roleOfHeading } from './table/headings';
import { surveySheet } from './table/survey';

export interface PriceSheet {
  sheet: Worksheet;
  survey: Survey;
}

/** A Hindi letter takes three bytes. */
const MAX_MESSAGE_BYTES = 3 * MAX_RATE_MESSAGE_LENGTH;

async function surveyed(sheet: Worksheet): Promise<PriceSheet> {
  const survey = await surveySheet(sheet);
  if (!hasDaySections(survey)) return { sheet, survey };
  const dated = withDayColumn(sheet, survey);
  return { sheet: dated, survey: await surveySheet(dated) };
}

async function openRateMessage(platform: Platform, path: string): Promise<PriceSheet | undefined> {
  const rows = readRateMessage(await readOpening(path, MAX_MESSAGE_BYTES), await readCatalogue(platform));
  return rows.length > 0 ? surveyed(sheetOf('records', rows)) : undefined;
}

/** A file's tables of prices. A workbook's cover and notes are passed over, and short text with no table is a message. */
export async function openPriceSheets(platform: Platform, path: string): Promise<PriceSheet[]> {
  const { size } = await stat(path);
  if (size > MAX_IMPORT_BYTES) throw new Refusal('too_large', 'import_too_large');
  const opened = await openSheets(path, {
    layout: platform.layout,
    maxMegabytes: MAX_IMPORT_MEGABYTES,
    knowsHeading: (heading) => roleOfHeading(heading) !== 'ignore',
  });
  const sheets: PriceSheet[] = [];
  for (const sheet of opened) sheets.push(await surveyed(sheet));

  const isProse = sheets.some(({ sheet, survey }) => sheet.kind === 'text' && !survey.isTable);
  const message = isProse && size <= MAX_MESSAGE_BYTES && (await openRateMessage(platform, path));
  if (message) return [message];
  const priced = sheets.filter(({ survey }) => survey.hasPriceRows);
  return priced.length > 0 ? priced : sheets.slice(0, 1);
}
