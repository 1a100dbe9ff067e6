import type { Worksheet } from '../worksheet';
import type { TreeEvent } from './tree';

import { LRUCache } from 'lru-cache';

import { tidyCell } from '@tarazu/domain/delimited';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { tooManyColumns, tooManyRows } from '../limits';

type Tree = AsyncIterable<TreeEvent[]>;
type IsKnown = (heading: string) => boolean;
type Value = Extract<TreeEvent, { type: 'value' }>;

interface Node {
  /** Counted in the order in which nodes open. */
  id: number;
  parent: Node | undefined;
  values: Value[];
  holdsRecords: boolean;
}

const MIN_KNOWN_VALUES = 2;

/** The records, which are the innermost nodes with known values, and the nodes around them, as each closes. */
async function* readNodes(tree: Tree, isKnown: IsKnown): AsyncGenerator<Node[]> {
  let node: Node | undefined;
  let opened = 0;
  for await (const events of tree) {
    const closed: Node[] = [];
    for (const event of events) {
      if (event.type === 'open') {
        node = { id: opened++, parent: node, values: [], holdsRecords: false };
      } else if (event.type === 'value') {
        if (node && node.values.length <= MAX_IMPORT_COLUMNS) node.values.push(event);
      } else if (node) {
        if (node.holdsRecords || node.values.filter(({ name }) => isKnown(name)).length >= MIN_KNOWN_VALUES) {
          closed.push(node);
          if (node.parent) node.parent.holdsRecords = true;
        }
        node = node.parent;
      }
    }
    yield closed;
  }
}

/**
 * A table with a row for each record, numbered from 1. Records leave out what they lack, and a node may state a date or
 * unit for those inside it only after them, so the file is read through once first.
 */
export async function openRecords(readTree: () => Tree, knowsHeading: IsKnown): Promise<Worksheet> {
  const known = new LRUCache<string, boolean>({
    max: 10 * MAX_IMPORT_COLUMNS,
    memoMethod: (name) => knowsHeading(name),
  });
  const isKnown: IsKnown = (name) => known.memo(name);
  const columns = new Map<string, number>();
  const sharedValues = new Map<number, Value[]>();
  let count = 0;

  for await (const nodes of readNodes(readTree(), isKnown)) {
    for (const { id, values, holdsRecords } of nodes) {
      const used = holdsRecords ? values.filter(({ name }) => isKnown(name)) : values;
      // A value is a slice of the text around it, all of which it would keep in memory unless copied.
      if (holdsRecords && used.length > 0) sharedValues.set(id, structuredClone(used));
      for (const { name } of used) if (!columns.has(name)) columns.set(name, columns.size);
      if (Math.max(columns.size, used.length) > MAX_IMPORT_COLUMNS) throw tooManyColumns();
      if (!holdsRecords) count++;
      if (Math.max(count, sharedValues.size) > MAX_IMPORT_ROWS) throw tooManyRows();
    }
  }
  if (count === 0) throw new Refusal('invalid', 'file_records_unknown');

  function cellsOf(record: Node): string[] {
    const cells = Array<string>(columns.size).fill('');
    for (let node: Node | undefined = record; node; node = node.parent) {
      for (const { name, text } of (node === record ? node.values : sharedValues.get(node.id)) ?? []) {
        cells[columns.get(name) ?? columns.size] ||= tidyCell(text);
      }
    }
    return cells;
  }

  return {
    name: '',
    kind: 'records',
    async *read() {
      let line = 0;
      yield [{ line, cells: [...columns.keys()] }];
      for await (const nodes of readNodes(readTree(), isKnown)) {
        yield nodes.filter((node) => !node.holdsRecords).map((record) => ({ line: ++line, cells: cellsOf(record) }));
      }
    },
  };
}
