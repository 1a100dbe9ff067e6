import type { ReactElement } from 'react';
import type { Search } from '#queries/savedSearches';

import { isSameSearch } from '@tarazu/domain/trades';
import { askToNotify } from '#features/alerts';
import { useT } from '#i18n';
import { removeSearch, saveSearch, useSavedSearches } from '#queries/savedSearches';
import { router } from '#state';
import { Button, IconButton, useAction } from '#ui';

function useSaving(search: Search): { isSaved: boolean; isBusy: boolean; toggle: () => void } {
  const t = useT();
  const saved = useSavedSearches().data?.find((each) => isSameSearch(each, search));
  const save = useAction({ ...saveSearch, success: t('savedSearches.saved'), onSuccess: () => void askToNotify() });
  const remove = useAction({ ...removeSearch, success: t('savedSearches.removed') });
  return {
    isSaved: !!saved,
    isBusy: save.isPending || remove.isPending,
    toggle: () => (saved ? remove.mutate(saved.id) : save.mutate(search)),
  };
}

/** Beside the search box. */
export function SaveSearchBell({ search }: { search: Search }): ReactElement {
  const t = useT();
  const { isSaved, isBusy, toggle } = useSaving(search);
  return (
    <IconButton
      icon={isSaved ? 'bell-ring' : 'bell-plus'}
      tone={isSaved ? 'accent' : 'strong'}
      role="switch"
      aria-checked={isSaved}
      label={t('savedSearches.save')}
      disabled={isBusy}
      onPress={toggle}
    />
  );
}

/** In a list with no trades. */
export function SaveSearchButton({ search }: { search: Search }): ReactElement {
  const t = useT();
  const { isSaved, isBusy, toggle } = useSaving(search);
  if (isSaved) {
    return (
      <Button
        variant="secondary"
        icon="bell-ring"
        label={t('savedSearches.isOn')}
        onPress={() => router.open('SavedSearches')}
      />
    );
  }
  return (
    <Button variant="secondary" icon="bell-plus" label={t('savedSearches.tellMe')} busy={isBusy} onPress={toggle} />
  );
}
