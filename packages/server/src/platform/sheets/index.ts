export type { TreeEvent } from './records/tree';
export type { SheetOptions, Worksheet } from './worksheet';
export { tooManyColumns, tooManyRows } from './limits';
export { openSheets } from './open';
export { readXmlTree } from './records/xml';
export { readOpening } from './text';
export { DITTO, filledWidth, sheetOf } from './worksheet';
export * from './writeWorkbook';
export { xmlText } from './xmlText';
