import type { BookChange, Step } from '@tarazu/domain/books';
import type { Words } from '#i18n';
import type { Destination } from '#state';
import type { Fact } from '../shared/facts';
import type { Overview, Pages } from '../store/pages';
import type { QueuedChange } from '../store/queue';

import { uniq } from 'es-toolkit';

import { waitingKind } from '@tarazu/domain/books';
import { findConflict } from '../store/conflicts';
import { OVERVIEW } from '../store/pages';
import { residentsOf } from '../store/reading';
import { viewOfAct, viewOfKind } from '../views';

export interface Description {
  title: string;
  facts: Fact[];
}

function describeStep(words: Words, overview: Overview, step: Step): Description {
  const { t } = words;
  if (step.action === 'decide') {
    const waiting = residentsOf(overview, waitingKind).find(({ id }) => id === step.id);
    return waiting
      ? describeChange(words, overview, waiting.change)
      : { title: t('attention.subjects.other'), facts: [] };
  }
  if (step.action === 'act') {
    const view = viewOfAct(step.name);
    return {
      title: t(view?.title ?? 'attention.subjects.other'),
      facts: view?.facts?.(words, overview, step.input) ?? [],
    };
  }
  const view = viewOfKind(step.kind);
  const voided = step.action === 'void' && step.base && { ...step.base, voided: true };
  const value = ('fields' in step && step.fields) || ('record' in step && step.record) || voided;
  return {
    title: t(`attention.actions.${step.action}`, { subject: t(view?.title ?? 'attention.subjects.other') }),
    facts: view && value ? view.facts(words, overview, value) : [],
  };
}

export function describeChange(words: Words, overview: Overview, { steps }: BookChange): Description {
  const parts = steps.map((step) => describeStep(words, overview, step));
  return { title: uniq(parts.map(({ title }) => title)).join(', '), facts: parts.flatMap(({ facts }) => facts) };
}

/** What the user needs in order to decide about a refused change. */
export interface Review extends Description {
  /** Where another device got there first: what it wrote, and my change as made on top of that. */
  conflict?: { theirs: Fact[]; authorId?: string | null; override: Step[] };
  /** The form in which it can be corrected. */
  form?: Destination;
}

export async function reviewChange(words: Words, pages: Pages, item: QueuedChange): Promise<Review> {
  const { change, refusal } = item;
  const [overview, conflict] = await Promise.all([pages.read(OVERVIEW), findConflict(pages, item)]);
  const [step, ...others] = change.steps;
  const isCorrectable = step && 'fields' in step && others.length === 0 && refusal?.code !== 'books_changed_elsewhere';
  const review = {
    ...describeChange(words, overview, change),
    form: isCorrectable ? viewOfKind(step.kind)?.form?.(change.id) : undefined,
  };
  if (!conflict) return review;

  const { records, override } = conflict;
  const factsOf = (whose: 'mine' | 'theirs'): Fact[] =>
    records.flatMap(({ [whose]: record }) => viewOfKind(record.kind)?.facts(words, overview, record) ?? []);
  return {
    ...review,
    facts: factsOf('mine'),
    conflict: { theirs: factsOf('theirs'), authorId: records[0]?.theirs.authorId, override },
  };
}
