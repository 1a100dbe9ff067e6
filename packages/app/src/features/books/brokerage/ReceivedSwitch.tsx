import type { Entry } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { Shown } from '../store/pages';

import { chunk, compact } from 'es-toolkit';

import { acting, markReceived, MAX_RECEIPT_ENTRIES } from '@tarazu/domain/books';
import { joinFacts, useWords } from '#i18n';
import { today } from '#state';
import { SwitchRow, toast } from '#ui';
import { useRecord } from '../hooks';

/** Marks one party's brokerage entries as received today, or as due again. */
export function useMarkReceived(): (entries: Entry[], isReceived: boolean) => Promise<void> {
  const record = useRecord();
  return async (entries, isReceived) => {
    for (const entryIds of chunk(
      entries.map(({ id }) => id),
      MAX_RECEIPT_ENTRIES,
    )) {
      await record(acting(markReceived, { entryIds, receivedOn: isReceived ? today() : null })).catch(toast.error);
    }
  };
}

export function ReceivedSwitch({
  entry,
  label,
  detail,
}: {
  entry: Shown<Entry>;
  label: string;
  detail?: string;
}): ReactElement {
  const { t, format } = useWords();
  const mark = useMarkReceived();
  const { receivedOn, pending } = entry;
  const status = receivedOn
    ? t('books.brokerage.receivedOn', { date: format.day(receivedOn) })
    : t('books.brokerage.notReceived');
  return (
    <SwitchRow
      label={label}
      hint={compact([detail, joinFacts(status, pending && t('books.status.pending'))]).join('\n')}
      value={!!receivedOn}
      onChange={(isReceived) => mark([entry], isReceived)}
    />
  );
}
