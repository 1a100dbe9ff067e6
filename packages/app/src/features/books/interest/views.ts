import type { InterestFields, InterestTerms } from '@tarazu/domain/books';
import type { Words } from '#i18n';
import type { KindView } from '../shared/views';

import { interestKind, interestTermsKind } from '@tarazu/domain/books';
import { formatNumber } from '@tarazu/domain/format';
import { joinFacts } from '#i18n';
import { stated } from '../shared/facts';
import { formatPaise } from '../shared/words';
import { partyOf } from '../store/reading';

/** "1.5% a month of 30 days" */
export function termsInWords({ t }: Words, { rate, per, graceDays }: InterestTerms): string {
  return joinFacts(
    t(`interest.rates.${per}`, { rate: formatNumber(rate) }),
    !!graceDays && t('interest.grace', { count: graceDays }),
  );
}

export const interestTermsView: KindView<InterestTerms> = {
  kind: interestTermsKind,
  title: 'interest.usualRate',
  facts: (words, _, terms) => [[words.t('interest.rate'), termsInWords(words, terms)]],
};

export const interestView: KindView<InterestFields> = {
  kind: interestKind,
  title: 'interest.title',
  facts(words, { parties }, { voided, partyId, date, from, terms, amount, note }) {
    const { t, format } = words;
    return stated([
      [t('books.status.label'), voided && t('books.status.voided')],
      [t('books.parties.title'), partyOf(parties, partyId)?.name],
      [t('books.entries.amount'), amount === 0 ? t('interest.waived') : formatPaise(amount)],
      [t('interest.rate'), termsInWords(words, terms)],
      [t('interest.from'), from && format.day(from)],
      [t('interest.upTo'), format.day(date)],
      [t('books.entries.note'), note],
    ]);
  },
  line: (words, { record }) => ({
    title: words.t('interest.title'),
    details: joinFacts(
      record.amount === 0 ? words.t('interest.waived') : termsInWords(words, record.terms),
      record.note,
    ),
  }),
  screen: ({ kind, id }) => ['BookRecord', { kind, id }],
  edit: ({ id }) => ['InterestForm', { id }],
  form: (changeId) => ['InterestForm', { changeId }],
};
