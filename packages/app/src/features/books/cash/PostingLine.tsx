import type { ReactElement } from 'react';
import type { Tone } from '#ui';
import type { ShownLine } from '../store/reading';

import { isKind, partiesOf, transferKind } from '@tarazu/domain/books';
import { joinFacts, useWords } from '#i18n';
import { useBooks } from '../hooks';
import { BookLine } from '../shared/Lines';
import { formatPaise } from '../shared/words';
import { partyOf } from '../store/reading';
import { lineInWords, openRecord } from '../views';
import { moneyAccountName } from './accounts';

interface PostingLineProps {
  line: ShownLine;
  /** Where the record has several parties. */
  partyId?: string;
  footnote?: string;
  tone?: Tone;
}

/** A line of the day book or of an account's own, named for whoever was on the other side. */
export function PostingLine({ line, partyId, tone, footnote }: PostingLineProps): ReactElement {
  const words = useWords();
  const { overview } = useBooks();
  const { record, sign, amount } = line;
  const { title, details } = lineInWords(words, line);
  const other = isKind(transferKind, record)
    ? moneyAccountName(words, overview, sign > 0 ? record.fromId : record.toId)
    : partyOf(overview.parties, partyId ?? partiesOf(record)[0])?.name;
  return (
    <BookLine
      footnote={footnote}
      title={other ?? title}
      detail={joinFacts(other && title, details)}
      amount={formatPaise(amount)}
      amountTone={tone ?? (sign > 0 ? 'up' : 'down')}
      pending={record.pending}
      onPress={() => openRecord(record)}
    />
  );
}
