import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { ENTRY_TYPES, entryKind } from '@tarazu/domain/books';
import { useFormStart } from '../hooks';
import { Found } from '../shared/Found';
import { EntryForm } from './EntryForm';

export default function EntryFormScreen({ params }: ScreenProps<'EntryForm'>): ReactElement {
  const query = useFormStart(entryKind, { ...params, id: params.entryId }, async () => ({
    partyId: params.partyId,
    type: ENTRY_TYPES.find((type) => type === params.type),
  }));
  return <Found query={query}>{(start) => <EntryForm {...start} />}</Found>;
}
