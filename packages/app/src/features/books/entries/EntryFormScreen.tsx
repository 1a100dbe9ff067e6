import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { EntryStart } from './EntryForm';

import { ENTRY_TYPES } from '@tarazu/domain/books';
import { useBooksQuery, useRefusedChange } from '../hooks';
import { Found } from '../shared/Found';
import { findEntry } from '../store/reading';
import { EntryForm } from './EntryForm';

export default function EntryFormScreen({ params }: ScreenProps<'EntryForm'>): ReactElement {
  const { entryId, changeId, partyId } = params;
  const refused = useRefusedChange(changeId);
  const query = useBooksQuery(['entryForm', params], async (pages): Promise<EntryStart | null> => {
    const change = refused?.change;
    if (change?.kind === 'addEntry') return { fields: change.fields, refused };
    if (change?.kind === 'editEntry') return { entry: change.base, fields: change.fields, refused };
    if (!entryId)
      return changeId ? null : { fields: { partyId, type: ENTRY_TYPES.find((type) => type === params.type) } };
    const entry = await findEntry(pages, entryId, partyId);
    return entry ? { entry, fields: entry } : null;
  });
  return <Found query={query}>{(start) => <EntryForm {...start} />}</Found>;
}
