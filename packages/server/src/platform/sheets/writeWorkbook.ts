// The libraries that write several sheets build them in one go, which would stall the server for seconds on a year's books.
import type { Day } from '@tarazu/domain/days';
import type { Rupees } from '@tarazu/domain/money';

import { setImmediate } from 'node:timers/promises';

import { Zip, ZipDeflate } from 'fflate';

import { daysBetween } from '@tarazu/domain/days';
import { xmlText } from './xmlText';

/** A string is stored as text, so it is never taken for a formula, a number or a date. */
export type WrittenCell = string | Rupees | { day: Day } | undefined;

export interface WrittenRow {
  cells: WrittenCell[];
  bold?: boolean;
}

export interface WrittenSheet {
  name: string;
  /** At most 26. A width is in characters. */
  columns: { title: string; width: number }[];
  rows: Iterable<WrittenRow>;
}

const ROWS_PER_STEP = 500;
const EXCEL_DAY_ZERO = '1899-12-30';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = 'application/vnd.openxmlformats';

/** Each format has a plain style, and then a bold one. */
const FORMATS = {
  text: '@',
  day: 'dd\\-mmm\\-yyyy',
  money: '[>=10000000]#\\,##\\,##\\,##0.00;[>=100000]#\\,##\\,##0.00;#,##0.00',
};
const FIRST_OWN_FORMAT = 164;
const styleOf = (format: keyof typeof FORMATS, bold = false): number =>
  1 + 2 * Object.keys(FORMATS).indexOf(format) + Number(bold);

function stylesXml(): string {
  const formats = Object.values(FORMATS).map((code, index) => ({ code, id: FIRST_OWN_FORMAT + index }));
  const font = '<sz val="11"/><name val="Calibri"/>';
  return [
    `<styleSheet xmlns="${MAIN}"><numFmts>`,
    ...formats.map(({ code, id }) => `<numFmt numFmtId="${id}" formatCode="${xmlText(code)}"/>`),
    `</numFmts><fonts><font>${font}</font><font><b/>${font}</font></fonts>`,
    '<fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>',
    '<borders><border/></borders><cellStyleXfs><xf/></cellStyleXfs><cellXfs><xf/>',
    ...formats.flatMap(({ id }) =>
      [0, 1].map((fontId) => `<xf numFmtId="${id}" fontId="${fontId}" applyNumberFormat="1" applyFont="1"/>`),
    ),
    '</cellXfs><cellStyles><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>',
  ].join('');
}

function relationsXml(parts: { type: string; path: string }[]): string {
  const relations = parts.map(
    ({ type, path }, index) => `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relations.join('')}</Relationships>`;
}

function rowXml({ cells, bold }: WrittenRow, line: number): string {
  const written = cells.map((cell, column) => {
    if (cell === undefined || cell === '') return '';
    const place = `r="${String.fromCharCode(65 + column)}${line}"`;
    if (typeof cell === 'string')
      return `<c ${place} s="${styleOf('text', bold)}" t="inlineStr"><is><t>${xmlText(cell)}</t></is></c>`;
    return typeof cell === 'number'
      ? `<c ${place} s="${styleOf('money', bold)}"><v>${cell}</v></c>`
      : `<c ${place} s="${styleOf('day', bold)}"><v>${daysBetween(EXCEL_DAY_ZERO, cell.day)}</v></c>`;
  });
  return `<row r="${line}">${written.join('')}</row>`;
}

function* sheetXml({ columns, rows }: WrittenSheet): Generator<string> {
  const widths = columns.map(
    ({ width }, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const heldHead =
    '<sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView>';
  yield `<worksheet xmlns="${MAIN}"><sheetViews>${heldHead}</sheetViews><cols>${widths.join('')}</cols><sheetData>`;

  let line = 1;
  let text = rowXml({ cells: columns.map(({ title }) => title), bold: true }, line);
  for (const row of rows) {
    text += rowXml(row, ++line);
    if (line % ROWS_PER_STEP > 0) continue;
    yield text;
    text = '';
  }
  yield `${text}</sheetData></worksheet>`;
}

function filesOf(sheets: WrittenSheet[]): [path: string, Iterable<string>][] {
  const parts = [
    ...sheets.map((sheet, index) => ({
      type: 'worksheet',
      path: `worksheets/sheet${index + 1}.xml`,
      texts: sheetXml(sheet),
    })),
    { type: 'styles', path: 'styles.xml', texts: [stylesXml()] },
  ];
  const types = [{ type: 'sheet.main', path: 'workbook.xml' }, ...parts].map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="${TYPES}-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  const relationsType = `<Default Extension="rels" ContentType="${TYPES}-package.relationships+xml"/>`;
  const names = sheets.map(
    ({ name }, index) => `<sheet name="${xmlText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return [
    [
      '[Content_Types].xml',
      [`<Types xmlns="${SCHEMAS}/package/2006/content-types">${relationsType}${types.join('')}</Types>`],
    ],
    ['_rels/.rels', [relationsXml([{ type: 'officeDocument', path: 'xl/workbook.xml' }])]],
    [
      'xl/workbook.xml',
      [`<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>${names.join('')}</sheets></workbook>`],
    ],
    ['xl/_rels/workbook.xml.rels', [relationsXml(parts)]],
    ...parts.map(({ path, texts }): [string, Iterable<string>] => [`xl/${path}`, texts]),
  ];
}

/** An xlsx file, a piece at a time. */
export async function* writeWorkbook(sheets: WrittenSheet[]): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  for (const [path, texts] of filesOf(sheets)) {
    const file = new ZipDeflate(path, { level: 3 });
    zip.add(file);
    file.push(Buffer.from('<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n'));
    for (const text of texts) {
      file.push(Buffer.from(text));
      yield* ready.splice(0);
      await setImmediate();
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}
