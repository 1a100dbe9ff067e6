import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { ENTRY_TYPES, entryKind } from '@tarazu/domain/books';
import { amountField } from '@tarazu/domain/input';
import { useFormStart } from '../hooks';
import { Found } from '../shared/Found';
import { EntryForm } from './EntryForm';

export default function EntryFormScreen({ params }: ScreenProps<'EntryForm'>): ReactElement {
  const query = useFormStart(entryKind, { ...params, id: params.entryId }, async () => ({
    partyId: params.partyId,
    type: ENTRY_TYPES.find((type) => type === params.type),
    amount: amountField.safeParse(Number(params.amount)).data,
    billIds: params.billId ? [params.billId] : undefined,
  }));
  return <Found query={query}>{(start) => <EntryForm {...start} />}</Found>;
}
