import type { Day } from '@tarazu/domain/days';
import type { Manner, QuoteEffect } from '@tarazu/domain/desk';
import type { ImportAnswers, ImportReport, ListedOutcome, Reason, RowFinding } from '@tarazu/domain/imports';
import type { Paise } from '@tarazu/domain/money';
import type { FileRow } from './fileRows';
import type { Verdict } from './verdicts';

import { sortBy } from 'es-toolkit';

import { MAX_LISTED_ROWS } from '@tarazu/domain/imports';
import { haveSameFigures } from '@tarazu/domain/prices';
import { toPriceFinding } from '../records';

type List = Exclude<QuoteEffect, 'same'> | 'overruled' | 'repeated' | 'held';
type Count =
  'saved' | 'repeated' | 'held' | 'added' | 'replaced' | 'unchanged' | 'released' | 'typed' | 'regraded' | 'converted';

function reasonToList(row: FileRow, effect: Exclude<QuoteEffect, 'same'>, stored: Paise | null): Reason | undefined {
  if (stored && effect !== 'new') return { code: `row_${effect}_stored`, prices: { stored } };
  return row.quotedIn && { code: `row_quoted_by_${row.quotedIn}` };
}

/** Adds up a file's verdicts, keeping just enough to list some rows and to save them all. */
export class Tally {
  readonly span: { firstDate: Day | null; lastDate: Day | null } = { firstDate: null, lastDate: null };
  /** Held rows of earlier imports on which this file has a newer word. */
  readonly answeredIds = new Set<string>();
  /** By the row's index: 1 if it is to be saved. */
  readonly toSave: Uint8Array;
  /** By the row's index: the usual price if it is to be held, else 0. */
  readonly toHold: Int32Array;
  private readonly outcomes = { saved: 0, repeated: 0, held: 0, released: 0, converted: 0 };
  private readonly effects: Record<QuoteEffect, number> = { new: 0, same: 0, replaces: 0, regrades: 0, typed: 0 };
  /** Of the rows that bring a new grade, those that mend a held row of that grade. */
  private mendedGrades = 0;
  private readonly lists: Record<List, RowFinding[]> = {
    new: [],
    replaces: [],
    regrades: [],
    typed: [],
    overruled: [],
    repeated: [],
    held: [],
  };

  constructor(
    rowCount: number,
    private readonly answers: ImportAnswers,
  ) {
    this.toSave = new Uint8Array(rowCount);
    this.toHold = new Int32Array(rowCount);
  }

  add(verdict: Exclude<Verdict, { outcome: 'rejected' }>): void {
    const { row } = verdict;
    this.outcomes[verdict.outcome]++;
    if (!this.span.firstDate || row.date < this.span.firstDate) this.span.firstDate = row.date;
    if (!this.span.lastDate || row.date > this.span.lastDate) this.span.lastDate = row.date;
    if (verdict.outcome === 'repeated') return this.listRepeat(row, verdict.winner);

    const { effect, usualPrice, answers } = verdict;
    for (const { id } of answers) this.answeredIds.add(id);
    if (row.quotedIn) this.outcomes.converted++;
    // Released rows stay in the list, so that the analyst can change their mind.
    if (usualPrice) this.list('held', row, { code: 'row_implausible', prices: { usual: usualPrice } });
    if (verdict.outcome === 'held') {
      this.toHold[row.index] = usualPrice ?? 0;
      return;
    }
    this.toSave[row.index] = 1;
    this.effects[effect]++;
    if (usualPrice) this.outcomes.released++;
    if (effect === 'regrades' && answers.length > 0) this.mendedGrades++;
    if (effect !== 'same') this.list(effect, row, reasonToList(row, effect, verdict.storedPrice));
  }

  /**
   * A new grade may correct a stored one, or stand beside it. A file that repeats stored rows is the same day sent
   * again, and so corrects it, and a row that mends a held one completes it. Of any other file there is no telling.
   */
  get leavesGradesOpen(): boolean {
    return !this.answers.otherGrades && this.effects.regrades > this.mendedGrades && this.effects.same === 0;
  }

  get manner(): Manner {
    const { otherGrades, replaceTyped = false } = this.answers;
    const onlyMends = this.mendedGrades > 0 && this.mendedGrades === this.effects.regrades;
    return { isTyped: false, replacesTyped: replaceTyped, addsGrades: otherGrades ? otherGrades === 'add' : onlyMends };
  }

  counts(): Pick<ImportReport, Count> {
    const { same, replaces, regrades, typed } = this.effects;
    const { addsGrades, replacesTyped } = this.manner;
    const replaced = replaces + (addsGrades ? 0 : regrades) + (replacesTyped ? typed : 0);
    const unchanged = same + (replacesTyped ? 0 : typed);
    const added = this.outcomes.saved - replaced - unchanged;
    return { ...this.outcomes, added, replaced, unchanged, typed, regraded: regrades - this.mendedGrades };
  }

  /** The rarer kinds come first: new grades, and repeats that disagree with the winning row. */
  listed(): Record<Exclude<ListedOutcome, 'rejected'>, RowFinding[]> {
    const byLine = (...lists: (List | false)[]): RowFinding[] =>
      lists.flatMap((list) => (list ? sortBy(this.lists[list], ['line']) : [])).slice(0, MAX_LISTED_ROWS);
    const { addsGrades, replacesTyped } = this.manner;
    return {
      added: byLine(addsGrades && 'regrades', 'new'),
      replaced: byLine(replacesTyped && 'typed', !addsGrades && 'regrades', 'replaces'),
      typed: byLine('typed'),
      repeated: byLine('overruled', 'repeated'),
      held: byLine('held'),
    };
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
