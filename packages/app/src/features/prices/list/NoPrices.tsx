import type { ReactElement } from 'react';

import { isStaff } from '#features';
import { useT } from '#i18n';
import { router, useUser } from '#state';
import { Button, EmptyState } from '#ui';

interface NoPricesProps {
  isSearch: boolean;
  /** Each is given only while there is something for it to clear. */
  onClearDay?: () => void;
  onClearFilters?: () => void;
}

export function NoPrices({ isSearch, onClearDay, onClearFilters }: NoPricesProps): ReactElement {
  const t = useT();
  const user = useUser();
  const title = t('prices.empty.title');

  if (onClearDay) {
    const action = { label: t('prices.empty.showLatest'), onPress: onClearDay };
    return <EmptyState icon="calendar" title={title} message={t('prices.empty.onDay')} action={action} />;
  }
  if (onClearFilters) {
    const action = { label: t('prices.empty.showAll'), onPress: onClearFilters };
    return (
      <EmptyState
        icon="search"
        title={isSearch ? t('states.noMatches') : title}
        message={t('prices.empty.filtered')}
        action={action}
      />
    );
  }
  if (!isStaff(user)) return <EmptyState icon="wheat" title={title} message={t('prices.empty.notYet')} />;
  return (
    <EmptyState
      icon="file-spreadsheet"
      title={title}
      message={t('prices.empty.forStaff')}
      action={{ label: t('prices.empty.upload'), icon: 'upload', onPress: () => router.open('Imports') }}
    >
      <Button variant="plain" label={t('prices.entry.title')} onPress={() => router.open('PriceEntry')} />
    </EmptyState>
  );
}
