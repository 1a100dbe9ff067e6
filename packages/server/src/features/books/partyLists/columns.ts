import type { PartyColumn } from '@tarazu/domain/partyLists';
import type { MoneyHeading } from './headings';
import type { PartyTable } from './table';

import { compact, minBy } from 'es-toolkit';

import { isAmount, looksLikePhone } from './cells';
import {
  isAsideHeading,
  isGroupHeading,
  isPhoneHeading,
  isSideHeading,
  nameRank,
  readMoneyHeading,
  STANDINGS,
} from './headings';
import { sideNamed, usualSideOf } from './words';

interface Column {
  index: number;
  heading: string;
  money: MoneyHeading | undefined;
  /** Its first filled cells. */
  cells: string[];
}

interface Choice {
  chosen: [Column, PartyColumn][];
  isSure: boolean;
}

const SURVEYED_CELLS = 200;
const SIDE_COLUMNS = { get: 'toGet', give: 'toGive' } as const;

function mostly({ cells }: Column, test: (cell: string) => unknown): boolean {
  return cells.filter(test).length > cells.length / 2;
}

function byHeading(columns: Column[]): Choice['chosen'] {
  return columns.map((column) => [column, column.money?.side ? SIDE_COLUMNS[column.money.side] : 'balance']);
}

/** Two columns of figures are Debit and Credit, as in every ledger. Of more, the closing balance comes last. */
function guessMoney(figures: Column[]): Choice['chosen'] {
  if (figures.length !== 2) return figures.slice(-1).map((column) => [column, 'balance']);
  return figures.map((column, index) => [column, index === 0 ? 'toGet' : 'toGive']);
}

/** `unknown` are the columns of figures whose headings say nothing. */
function chooseMoney(columns: Column[], unknown: Column[]): Choice {
  const standingAs = (...standings: string[]): Column[] =>
    columns.filter(({ money }) => money && standings.includes(money.standing));
  const best = STANDINGS.findLast((standing) => standingAs(standing).length > 0);
  if (!best) return { chosen: guessMoney(unknown), isSure: false };

  const isBalance = best === 'balance' || best === 'closing';
  const movement = standingAs('bare', 'movement').filter(({ money }) => money?.side);
  const opening = standingAs('opening').filter(({ money }) => !money?.side);
  if (!isBalance && opening.length === 1 && movement.length === 2) {
    return { chosen: byHeading([...opening, ...movement]), isSure: false };
  }

  const candidates = standingAs(best);
  const [toGet, toGive, plain] = (['get', 'give', undefined] as const).map((side) =>
    candidates.findLast(({ money }) => money?.side === side),
  );
  // One side alone would give a balance of nothing to every party on the other.
  const lone = plain || (toGet && toGive) ? undefined : (toGet ?? toGive);
  const partner = lone && movement.findLast(({ money }) => money?.side !== lone.money?.side);
  if (lone && partner) return { chosen: byHeading([lone, partner]), isSure: false };

  const chosen = toGet && toGive ? [toGet, toGive] : compact([plain ?? toGet ?? toGive]);
  // A net balance beside both of its sides says the same as they do.
  const rivals = isBalance && !lone ? candidates : [...standingAs(...STANDINGS), ...unknown];
  const isSure = rivals.every((rival) => chosen.includes(rival) || (isBalance && rival === plain));
  return { chosen: byHeading(chosen), isSure };
}

/** Busy puts a Dr/Cr after the opening balance and another after the closing one. */
function findSideColumn(columns: Column[], balance: Column, unused: Column[]): Column | undefined {
  const sides = unused.filter((column) => isSideHeading(column.heading) || mostly(column, sideNamed));
  return (
    sides.find(({ index }) => index === balance.index + 1) ?? sides.find(({ index }) => !columns[index - 1]?.money)
  );
}

/** What each column most likely is, and whether the file leaves no doubt of it. */
export function guessColumns({ headings, body }: PartyTable): { roles: PartyColumn[]; isSure: boolean } {
  const columns = headings.map((heading, index): Column => ({
    index,
    heading,
    money: readMoneyHeading(heading),
    cells: compact(body.map(({ cells }) => cells[index])).slice(0, SURVEYED_CELLS),
  }));
  const roles = columns.map((): PartyColumn => 'ignore');
  const unused = (): Column[] => columns.filter(({ index, money }) => roles[index] === 'ignore' && !money);
  function assign(column: Column | undefined, role: PartyColumn): void {
    if (column && roles[column.index] === 'ignore') roles[column.index] = role;
  }

  const named = columns.filter(({ heading }) => nameRank(heading) !== undefined);
  const headedName = minBy(named, ({ heading, cells }) => (cells.length > 0 ? (nameRank(heading) ?? 0) : Infinity));
  const name =
    headedName ?? unused().find((column) => mostly(column, (cell) => /\p{L}/u.test(cell) && !isAmount(cell)));
  assign(name, 'name');
  for (const column of unused()) {
    const isPhone = isPhoneHeading(column.heading) || (!headedName && mostly(column, looksLikePhone));
    if (isPhone) assign(column, 'phone');
  }

  const figures = unused().filter(
    (column) => column.index > (name?.index ?? -1) && !isAsideHeading(column.heading) && mostly(column, isAmount),
  );
  const { chosen, isSure } = chooseMoney(columns, figures);
  for (const [column, role] of chosen) {
    assign(column, role);
    if (role === 'balance') assign(findSideColumn(columns, column, unused()), 'side');
  }

  const groups = unused().filter(({ heading }) => isGroupHeading(heading));
  const saysSide = (column: Column): boolean => column.cells.some(usualSideOf);
  assign(groups.find(saysSide) ?? unused().find((column) => mostly(column, usualSideOf)) ?? groups[0], 'group');
  return { roles, isSure: isSure && !!headedName };
}
