import type { Quote } from '../prices';

import { labelKey, sumArrivals } from '../prices';

/** How a batch treats what is already stored. */
export interface Manner {
  /** It was typed into the form, and so stands against later files. */
  isTyped: boolean;
  /** Staff chose that it replaces a typed price. */
  replacesTyped: boolean;
  /** A grade that is new to a point goes beside the others, and not in their place. */
  addsGrades: boolean;
}

export const AS_FILE: Manner = { isTyped: false, replacesTyped: false, addsGrades: false };

/** What one batch said about one series on one day. */
export interface Revision extends Manner {
  batchId: number;
  quotes: Quote[];
  /** How many of the point's earliest revisions lost to it in a merge. They count again once it is undone. */
  hides: number;
  origin: string | null;
}

export interface Standing {
  quotes: Quote[];
  /** The batch that last changed them. */
  batchId: number;
  isTyped: boolean;
}

type Said = Quote & { key: string; batchId: number };

const isGraded = ({ grade }: Quote): boolean => labelKey(grade) !== '';

const haveSameGrade = (a: Quote, b: Quote): boolean => a.grade === b.grade || labelKey(a.grade) === labelKey(b.grade);

/** Tells a point's quotes apart: by grade or, where there is none, by all their figures. */
export function quoteKey({ grade, minPrice, modalPrice, maxPrice, arrivalsTonnes }: Quote): string {
  return labelKey(grade) || ` ${[modalPrice, minPrice, maxPrice, arrivalsTonnes].join()}`;
}

/** A quote with no grade speaks for the whole point. */
export function speakOfOneGrade(a: Quote, b: Quote): boolean {
  return !isGraded(a) || !isGraded(b) || haveSameGrade(a, b);
}

/** Arrivals that are left out contradict nothing. */
function agreesWith(quote: Quote, stored: Quote): boolean {
  return (
    quote.minPrice === stored.minPrice &&
    quote.modalPrice === stored.modalPrice &&
    quote.maxPrice === stored.maxPrice &&
    (quote.arrivalsTonnes ?? stored.arrivalsTonnes) === stored.arrivalsTonnes
  );
}

function repeatsOneOf(quote: Quote, stored: readonly Quote[]): boolean {
  return stored.some((other) => agreesWith(quote, other) && haveSameGrade(quote, other));
}

/**
 * Grades that the point has replace only themselves, so a mended row cannot wipe out its neighbours. Any other quote
 * replaces all that other batches said. A quote without arrivals keeps those of what it replaces.
 */
function revise(before: Said[], { batchId, quotes, addsGrades }: Revision): Said[] {
  const given = new Map(quotes.map((quote) => [quoteKey(quote), quote]));
  const isWhole = [...given].some(
    ([key, quote]) => !isGraded(quote) || (!addsGrades && !before.some((old) => old.key === key)),
  );
  const kept = before.filter((old) => !given.has(old.key) && (old.batchId === batchId || (!isWhole && isGraded(old))));
  const replaced = before.filter((old) => !kept.includes(old));
  const added = [...given].map(([key, { grade, minPrice, modalPrice, maxPrice, arrivalsTonnes }]) => {
    const inherited = sumArrivals(replaced.filter((old) => given.size === 1 || old.key === key));
    return { key, batchId, grade, minPrice, modalPrice, maxPrice, arrivalsTonnes: arrivalsTonnes ?? inherited };
  });
  return [...kept, ...added].sort((a, b) => (a.key < b.key ? -1 : 1));
}

/** As nearly every revision of a file that is saved twice does. */
function onlyRepeats({ quotes, hides, isTyped }: Revision, first: Revision): boolean {
  return (
    quotes.length === 1 &&
    hides === 0 &&
    isTyped === first.isTyped &&
    quotes.every((one) => repeatsOneOf(one, first.quotes))
  );
}

/** What stands after these revisions, oldest first. It depends on nothing else, which is what makes any undo exact. */
export function replay(revisions: readonly Revision[]): Standing {
  const [first] = revisions;
  if (first && revisions.every((revision) => onlyRepeats(revision, first))) return first;
  const standing = { quotes: [] as Said[], batchId: NaN, isTyped: false };
  let said: Said[] = [];
  for (const revision of revisions.slice(Math.max(0, ...revisions.map(({ hides }) => hides)))) {
    if (standing.isTyped && !revision.isTyped && !revision.replacesTyped) continue;
    said = revise(said, revision);
    standing.isTyped = revision.isTyped;
    const isRepeat = said.length === standing.quotes.length && said.every((one) => repeatsOneOf(one, standing.quotes));
    if (!isRepeat) Object.assign(standing, { quotes: said, batchId: revision.batchId });
  }
  return standing;
}

export function keepRevisions(revisions: readonly Revision[], isKept: (revision: Revision) => boolean): Revision[] {
  return revisions
    .filter(isKept)
    .map((revision) => ({ ...revision, hides: revisions.slice(0, revision.hides).filter(isKept).length }));
}

/** For a day that both sides of a merge priced. The loser's price shows only when all of the winner's are undone. */
export function mergeRevisions(losing: readonly Revision[], winning: readonly Revision[]): Revision[] {
  return [...losing, ...winning.map((revision) => ({ ...revision, hides: revision.hides + losing.length }))];
}

/** `regrades`: it brings a new grade while its file leaves out a stored one. `typed`: it differs from a typed price. */
export type QuoteEffect = 'new' | 'same' | 'replaces' | 'regrades' | 'typed';

/** What each of a file's quotes for one point would do to it. */
export function effectsOf(quotes: readonly Quote[], { quotes: stored, isTyped }: Standing): QuoteEffect[] {
  if (stored.length === 1 && quotes.every((quote) => repeatsOneOf(quote, stored))) return quotes.map(() => 'same');
  const given = new Set(quotes.map(quoteKey));
  const leavesSomeOut = stored.some((old) => !given.has(quoteKey(old)));
  return quotes.map((quote) => {
    if (isTyped) return stored.some((old) => agreesWith(quote, old)) ? 'same' : 'typed';
    if (repeatsOneOf(quote, stored) && (isGraded(quote) || given.size >= stored.length)) return 'same';
    if (stored.some((old) => speakOfOneGrade(quote, old))) return 'replaces';
    return leavesSomeOut ? 'regrades' : 'new';
  });
}
