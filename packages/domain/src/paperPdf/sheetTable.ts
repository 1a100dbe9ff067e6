import type { PaperRow, PaperTable } from '#papers';
import type { Block, TextStyle } from './blocks';
import type { Typesetter } from './typesetter';

import { sum, sumBy, uniq } from 'es-toolkit';

import { padded, rule, shaded, sideBySide, stack } from './blocks';

const SIZE = 9.5;
const CELL_MARGIN = 6;
// Widths of columns are in ems until the size of the type is known.
const NARROWEST_WRAPPED = 8;
/** Letters differ in width, so the cell with the most need not be the widest. */
const LONGEST_MEASURED = 20;
const SPARE = 0.3;

interface Column {
  left: number;
  width: number;
  align: TextStyle['align'];
}

/** Figures are never wrapped. Words take the rest of the width, and if that is too little the type is made smaller. */
function fitColumns(table: PaperTable, width: number, type: Typesetter): { size: number; columns: Column[] } {
  const wants = table.columns.map(({ title, figure }, index) => {
    const cells = uniq(table.rows.map((row) => row.cells[index] ?? '')).sort((a, b) => b.length - a.length);
    const samples = [title, table.totals?.[index] ?? '', ...cells.slice(0, LONGEST_MEASURED)];
    const whole = Math.max(...samples.map((text) => type.widthOf(text, 1))) + SPARE;
    const least = figure ? whole : Math.min(whole, NARROWEST_WRAPPED);
    return { figure, least, lacking: whole - least };
  });

  const room = width - 2 * CELL_MARGIN * wants.length;
  const [least, lacking] = [sumBy(wants, (want) => want.least), sumBy(wants, (want) => want.lacking)];
  const size = Math.min(SIZE, room / least);
  const toUnwrap = Math.min(room / size - least, lacking);
  const toSpread = room / size - least - toUnwrap;
  const widths = wants.map(
    (want) => size * (want.least + (lacking && (toUnwrap * want.lacking) / lacking) + toSpread / wants.length),
  );
  const columns = widths.map((own, index): Column => {
    const left = sum(widths.slice(0, index)) + (2 * index + 1) * CELL_MARGIN;
    return { left, width: own, align: wants[index]?.figure ? 'right' : 'left' };
  });
  return { size, columns };
}

export function tableBlocks(table: PaperTable, width: number, type: Typesetter): Block[] {
  const { size, columns } = fitColumns(table, width, type);
  const noteLeft = columns.filter(({ align }) => align === 'left').at(-1)?.left ?? CELL_MARGIN;

  function row({ cells, note }: PaperRow, bold?: boolean): Block {
    const placed = columns.map(
      ({ left, width: own, align }, index) => [left, type.text(cells[index], own, { size, align, bold })] as const,
    );
    const smallPrint = type.text(note, width - noteLeft - CELL_MARGIN, { size: size - 1, ink: 'grey' });
    return padded(stack(sideBySide(...placed), sideBySide([noteLeft, smallPrint])), 2.5);
  }

  const head = shaded(row({ cells: table.columns.map(({ title }) => title) }, true), width);
  const rows = [...table.rows.map((each) => row(each)), ...(table.totals ? [row({ cells: table.totals }, true)] : [])];
  return rows.map((block, index) => {
    const ruled = stack(block, rule(width, 0.5, 'hairline'));
    return index === 0 ? stack(head, ruled) : { ...ruled, head };
  });
}
