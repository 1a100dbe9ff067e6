import type { BookRecord } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { Shown } from '../store/pages';
import type { KindView } from './views';

import { useWords } from '#i18n';
import { router } from '#state';
import { Notice, Row, Screen } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { findRecord } from '../store/reading';
import { viewOfKind } from '../views';
import { Found } from './Found';
import { History } from './History';
import { FactRows, PendingBadge } from './Lines';
import { RecordActions } from './RecordActions';

function RecordDetail({ view, record }: { view: KindView; record: Shown<BookRecord> }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { overview } = useBooks();
  const edit = (): void => view.edit && router.open(...view.edit(record));
  return (
    <Screen
      title={t(view.title)}
      actions={<RecordActions texts="books.entries" kind={view.kind} record={record} onEdit={edit} />}
    >
      {record.voided && <Notice inset kind="warning" icon="ban" message={t('books.entries.isVoid')} />}
      <FactRows facts={view.facts(words, overview, { ...record, voided: false })} />
      {record.pending && (
        <Row padded>
          <PendingBadge />
        </Row>
      )}
      <History record={record} />
    </Screen>
  );
}

/** The page of a record that has nothing to show but its facts. */
export default function RecordScreen({ params: { kind = '', id = '' } }: ScreenProps<'BookRecord'>): ReactElement {
  const view = viewOfKind(kind);
  const query = useBooksQuery(['record', kind, id], async (pages) => {
    const record = view?.edit && (await findRecord(pages, view.kind, id));
    return view && record ? { view, record } : null;
  });
  return <Found query={query}>{(found) => <RecordDetail {...found} />}</Found>;
}
