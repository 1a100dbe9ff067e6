import type { RateLimit } from '#platform/limits';

import { bookQuerySchema } from '@tarazu/domain/books';
import { XLSX_MIME_TYPE } from '@tarazu/domain/csv';
import { BASE_LANGUAGE } from '@tarazu/domain/format';
import { rule } from '@tarazu/domain/messages';
import { allow, BINARY, createRouter, languageOf, route, streamReply } from '#platform/http';
import { writeWorkbook } from '#platform/sheets';
import { openBook } from '../access';
import { readPeriod } from './period';
import { tallyXml } from './tally';
import { readWithdrawn } from './withdrawn';
import { accountantSheets } from './workbook';

const EXPORTS: RateLimit = { name: 'book-exports', times: 60, perMinutes: 60 };

const periodQuerySchema = bookQuerySchema
  .pick({ bookId: true, from: true, to: true })
  .refine(({ from, to }) => !from || !to || from <= to, { ...rule('report_period_reversed'), path: ['to'] });

function asFile(name: string, mimeType: string): Record<string, string> {
  return {
    'Content-Type': mimeType,
    'Content-Disposition': `attachment; filename="${name}"`,
    'Cache-Control': 'private, no-store',
  };
}

export const accountantRoutes = createRouter()
  .openapi(
    route('get', '/ledger/tally.xml', allow('signed_in'), {
      summary: 'A period’s ledgers and vouchers, for Tally’s import',
      request: { query: periodQuerySchema },
      responses: { 200: { description: 'An XML file', content: { 'application/xml': { schema: BINARY } } } },
    }),
    async (c) => {
      const [book, range] = [await openBook(c), c.req.valid('query')];
      await book.platform.limits.spend(EXPORTS, book.userId);
      // Tally knows a ledger by its name, which must not depend on who exports.
      const period = await readPeriod(book, range, BASE_LANGUAGE);
      const xml = tallyXml(book.bookId, period, readWithdrawn(book, range));
      return streamReply(c, xml, asFile('tally.xml', 'application/xml'));
    },
  )
  .openapi(
    route('get', '/ledger/accounts.xlsx', allow('signed_in'), {
      summary: 'A period’s day book, ledgers and trial balance',
      request: { query: periodQuerySchema },
      responses: { 200: { description: 'An Excel workbook', content: { [XLSX_MIME_TYPE]: { schema: BINARY } } } },
    }),
    async (c) => {
      const [book, range, language] = [await openBook(c), c.req.valid('query'), languageOf(c)];
      await book.platform.limits.spend(EXPORTS, book.userId);
      const sheets = await accountantSheets(await readPeriod(book, range, language), range, language);
      return streamReply(c, writeWorkbook(sheets), asFile('accounts.xlsx', XLSX_MIME_TYPE));
    },
  );
