import type { PartyColumn } from '@tarazu/domain/partyLists';
import type { PartyTable } from './table';

import { filledWidth } from '#platform/sheets';
import { isOtherGroup, isPartyGroup } from './words';

/** A line's cells by what they are, still as written. */
export interface PartyRow extends Record<Exclude<PartyColumn, 'phone' | 'ignore'>, string> {
  line: number;
  phones: string[];
  /** An unquoted 25,000 spills into the next column, and would leave a balance of 25. */
  hasSlipped: boolean;
}

const MONEY: PartyColumn[] = ['balance', 'toGet', 'toGive'];
const SPLIT_FIGURE = /^[^\d\n]{0,4}[1-9]\d{0,2}(\n\d\d){0,3}\n\d{3}(\.\d+)?( ?[dc]r\.?)?(\n|$)/i;

/** In a trial balance a group is a line above its ledgers, with their total. Such a line is no party. */
export function readRows({ body }: PartyTable, roles: PartyColumn[], isDelimited: boolean): PartyRow[] {
  const cellOf = (cells: string[], role: PartyColumn): string => cells[roles.indexOf(role)] ?? '';
  const labelOf = (cells: string[]): string => cellOf(cells, 'name') || (cells.find(Boolean) ?? '');
  const moneyColumns = [...roles.keys()].filter((column) => MONEY.includes(roles[column] ?? 'ignore'));
  const hasSections = body.some(({ cells }) => isPartyGroup(labelOf(cells)));
  let section = '';

  return body.flatMap(({ line, cells }) => {
    const label = labelOf(cells);
    if (hasSections && (isPartyGroup(label) || isOtherGroup(label))) {
      section = label;
      return [];
    }
    const isSplit = isDelimited && moneyColumns.some((column) => SPLIT_FIGURE.test(cells.slice(column).join('\n')));
    return {
      line,
      name: cellOf(cells, 'name'),
      phones: cells.filter((cell, column) => cell && roles[column] === 'phone'),
      balance: cellOf(cells, 'balance'),
      toGet: cellOf(cells, 'toGet'),
      toGive: cellOf(cells, 'toGive'),
      side: cellOf(cells, 'side'),
      group: cellOf(cells, 'group') || section,
      hasSlipped: isSplit || (isDelimited && filledWidth(cells) > roles.length),
    };
  });
}
