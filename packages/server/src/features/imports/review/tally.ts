import type { Day } from '@tarazu/domain/days';
import type { PriceFinding, Reason, RowFinding } from '@tarazu/domain/imports';
import type { FileRow } from './fileRows';
import type { Verdict } from './verdicts';

import { pick, sortBy } from 'es-toolkit';

import { MAX_LISTED_ROWS } from '@tarazu/domain/imports';
import { haveSameFigures } from '@tarazu/domain/prices';

type List = 'added' | 'replaced' | 'overruled' | 'repeated' | 'held';

const COUNT_OF_EFFECT = { new: 'added', replaces: 'replaced', same: 'unchanged' } as const;

export function toPriceFinding(row: PriceFinding): PriceFinding {
  return {
    commodity: pick(row.commodity, ['name', 'nameHi']),
    mandi: pick(row.mandi, ['name', 'nameHi']),
    ...pick(row, ['variety', 'grade', 'date', 'minPrice', 'modalPrice', 'maxPrice']),
  };
}

/** Adds up a file's verdicts, keeping just enough to list some rows and to save them all. */
export class Tally {
  readonly counts = { saved: 0, added: 0, replaced: 0, unchanged: 0, released: 0, repeated: 0, held: 0 };
  readonly span: { firstDate: Day | null; lastDate: Day | null } = { firstDate: null, lastDate: null };
  /** Held rows of earlier imports for which this file has a newer word. */
  readonly supersededIds: string[] = [];
  /** By the row's index: 1 if it is to be saved. */
  readonly toSave: Uint8Array;
  /** By the row's index: the usual price if it is to be held, else 0. */
  readonly toHold: Int32Array;
  private readonly lists: Record<List, RowFinding[]> = {
    added: [],
    replaced: [],
    overruled: [],
    repeated: [],
    held: [],
  };

  constructor(rowCount: number) {
    this.toSave = new Uint8Array(rowCount);
    this.toHold = new Int32Array(rowCount);
  }

  add(verdict: Verdict): void {
    const { row } = verdict;
    this.counts[verdict.outcome]++;
    if (!this.span.firstDate || row.date < this.span.firstDate) this.span.firstDate = row.date;
    if (!this.span.lastDate || row.date > this.span.lastDate) this.span.lastDate = row.date;
    if (verdict.outcome === 'repeated') return this.listRepeat(row, verdict.winner);

    // Released rows stay in the list, so that the analyst can change their mind.
    if (verdict.isDoubted) this.list('held', row, { code: 'row_implausible', prices: { usual: verdict.usualPrice } });
    if (verdict.outcome === 'held' && verdict.isWaiting) return;
    if (verdict.waiting) this.supersededIds.push(verdict.waiting.id);
    if (verdict.outcome === 'held') {
      this.toHold[row.index] = verdict.usualPrice;
      return;
    }
    const count = COUNT_OF_EFFECT[verdict.effect];
    this.toSave[row.index] = 1;
    this.counts[count]++;
    if (verdict.isDoubted) this.counts.released++;
    if (count !== 'unchanged') this.list(count, row, count === 'replaced' ? { code: 'row_replaces' } : undefined);
  }

  /** Repeats that disagree with the winning row come before those that only say it again. */
  listed(): Record<Exclude<List, 'overruled'>, RowFinding[]> {
    const byLine = (list: List): RowFinding[] => sortBy(this.lists[list], ['line']);
    const repeated = [...byLine('overruled'), ...byLine('repeated')].slice(0, MAX_LISTED_ROWS);
    return { added: byLine('added'), replaced: byLine('replaced'), repeated, held: byLine('held') };
  }

  private listRepeat(row: FileRow, winner: FileRow): void {
    const params = { line: String(winner.line) };
    if (haveSameFigures(row, winner)) return this.list('repeated', row, { code: 'row_repeated', params });
    const prices = { min: winner.minPrice, modal: winner.modalPrice, max: winner.maxPrice };
    this.list('overruled', row, { code: 'row_overruled', params, prices });
  }

  private list(list: List, row: FileRow, reason?: Reason): void {
    if (this.lists[list].length < MAX_LISTED_ROWS)
      this.lists[list].push({ line: row.line, price: toPriceFinding(row), reason });
  }
}
