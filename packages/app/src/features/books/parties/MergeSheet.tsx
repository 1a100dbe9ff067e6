import type { ReactElement } from 'react';
import type { PartyAccount } from './usePartySearch';

import { acting, mergeParty } from '@tarazu/domain/books';
import { addPaise } from '@tarazu/domain/money';
import { joinFacts, useWords } from '#i18n';
import { confirm, KeyValueRow, PickerSheet, toast } from '#ui';
import { useRecord } from '../hooks';
import { balanceInWords } from '../shared/words';
import { usePartySearch } from './usePartySearch';

export function MergeSheet({ party, account, onClose }: PartyAccount & { onClose: () => void }): ReactElement {
  const words = useWords();
  const { t } = words;
  const search = usePartySearch();
  const record = useRecord();

  async function mergeInto(target: PartyAccount): Promise<void> {
    const names = { source: party.name, target: target.party.name };
    const isConfirmed = await confirm({
      title: t('books.parties.mergeTitle', names),
      message: t('books.parties.mergeMessage', names),
      details: (
        <KeyValueRow
          bare
          bold
          label={t('books.parties.mergeBalance')}
          value={balanceInWords(words, addPaise(account.balance, target.account.balance))}
        />
      ),
      confirmLabel: t('books.parties.mergeConfirm'),
      danger: true,
    });
    if (isConfirmed) await record(acting(mergeParty, { id: party.id, intoId: target.party.id })).catch(toast.error);
  }

  return (
    <PickerSheet
      title={t('books.parties.merge')}
      searchLabel={t('books.parties.search')}
      options={(text) =>
        search(text)
          .filter((other) => other.party.id !== party.id)
          .map((other) => ({
            other,
            value: other.party.id,
            label: other.party.name,
            hint: joinFacts(balanceInWords(words, other.account.balance), other.party.phone),
          }))
      }
      onPick={({ other }) => mergeInto(other)}
      onClose={onClose}
    />
  );
}
